import { execaNode } from 'execa';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { expect, test } from './support/fixtures';
import { ONLY_API, projectOf } from './support/projects';

test('Acceptance 3: restart a project', async ({ page, app, owner, realMac }) => {
  const mac = await realMac(ONLY_API);
  const before = await projectOf(owner, mac);
  await app.open(`/machines/${mac.machineId}`, owner);
  await page.getByRole('button', { name: /^api.*Running/ }).click();
  await expect(app.text(String(before.pid))).toBeVisible();

  await app.button('Restart').click();
  await expect(page.getByRole('dialog', { name: 'Restart api?' })).toContainText('node api.mjs');
  await app.confirm();
  await expect(page.getByRole('dialog', { name: 'Restarted api' })).toBeVisible();
  await app.button('Close').click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await owner.caughtUp();
  const statuses = new Set(owner.heard('command:status').map(({ status }) => status));
  expect([...statuses]).toEqual(['proposed', 'confirmed', 'sent', 'running', 'succeeded']);
  const after = await projectOf(owner, mac);
  expect(after.pid).not.toBe(before.pid);
  await expect(app.text(String(after.pid))).toBeVisible();
  await expect(app.text('Running')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Restarted api You · today/ })).toBeVisible();
});

test('Acceptance 4: Cancel does nothing', async ({ page, app, owner, realMac }) => {
  const mac = await realMac(ONLY_API);
  const { id, pid } = await projectOf(owner, mac);
  await app.open(`/projects/${id}`, owner);

  await app.button('Stop').click();
  await app.button('Cancel').click();

  await expect(page.getByRole('button', { name: /^Stop api Cancelled/ })).toBeVisible();
  expect(await owner.call('GET /commands')).toMatchObject([{ confirmedAt: null }]);
  expect(await projectOf(owner, mac)).toMatchObject({ state: 'running', pid });
  await expect(app.text('Running')).toBeVisible();
});

test('Acceptance 9: a read-only member', async ({ app, server, owner }) => {
  const mac = await server.addMac(owner, { projects: [{ name: 'api' }] });
  const member = await server.addMember(owner);
  await app.open(`/projects/${(await projectOf(owner, mac)).id}`, member);

  await expect(app.text('Read-only access')).toBeVisible();
  await expect(app.button('Stop')).toBeDisabled();
  await expect(app.button('Restart')).toBeDisabled();
  await expect(app.button('Logs')).toBeEnabled();
});

test('a project offers the actions that fit its state', async ({ page, app, server, owner }) => {
  const mac = await server.addMac(owner, { projects: [{ name: 'api' }] });
  await app.open(`/projects/${(await projectOf(owner, mac)).id}`, owner);
  const actions = page.getByRole('button', { name: /^(Start|Stop|Restart)$/ });

  for (const [badge, offered] of Object.entries({
    Running: [/Stop/, /Restart/],
    Stopping: [],
    Stopped: [/Start/],
    Starting: [],
    Crashed: [/Start/, /Restart/],
  })) {
    await mac.setProject({ name: 'api', state: badge.toLowerCase() });
    await expect(app.text(badge)).toBeVisible();
    await expect(actions).toHaveText(offered);
  }

  await mac.emit('projects', []);
  await expect(app.text('This project is gone')).toBeVisible();
});

test('ending the process that holds a project’s port', async ({ page, app, owner, realMac }) => {
  const programs = resolve('dev/macs/projects');
  const holder = execaNode('web.mjs', { cwd: programs, env: { PORT: '0' }, reject: false });
  try {
    const [, port] = /localhost:(\d+)/.exec(String(await once(holder.stdout, 'data')));
    const mac = await realMac({ ...ONLY_API, projects: [] });
    const api = { command: 'node api.mjs', cwd: programs, env: { PORT: port }, autostart: true };
    await writeFile(join(mac.home, 'config.yaml'), JSON.stringify({ projects: { api } }));
    const { id } = await owner.waitFor('project:state', ({ state }) => state === 'crashed');
    await app.open(`/projects/${id}`, owner);

    const held = page.getByText(new RegExp(`^Port ${port} is held by .+ \\(pid ${holder.pid}\\)$`));
    await expect(held).toBeVisible();
    await page.getByRole('button', { name: /^End / }).click();
    await app.confirm();

    expect((await holder).stdout).toContain('Received SIGTERM');
    await expect(held).toBeHidden();
  } finally {
    holder.kill();
  }
});

test('Activity pages through every action', async ({ page, app, server, owner }) => {
  const mac = await server.addMac(owner, { projects: [{ name: 'api' }] });
  const target = { machineId: mac.machineId, projectId: (await projectOf(owner, mac)).id };
  const oldest = await owner.proposeAndConfirm({ ...target, kind: 'restart_project' });
  await owner.commandReaches(oldest.id, 'succeeded');
  for (let count = 0; count < 55; count++) {
    await owner.cancel((await owner.propose({ ...target, kind: 'stop_project' })).id);
  }
  await app.open('/settings/activity', owner);
  await expect(app.text('Stop api').first()).toBeVisible();

  mac.script = 'fail';
  await owner.proposeAndConfirm({ machineId: mac.machineId, kind: 'restart_machine' });
  const failure = page.getByRole('button', { name: /^Couldn’t restart Studio.*Permission denied/ });
  await expect(failure).toBeInViewport();
  await expect(page.getByRole('heading', { name: 'Activity' })).toBeInViewport();

  await failure.hover();
  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    expect(await app.text('Restarted api').isVisible()).toBe(true);
  }).toPass();
  await expect(page.getByText('Confirmed from iPhone').last()).toBeVisible();
});
