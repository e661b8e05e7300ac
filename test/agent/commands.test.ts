import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { SECOND } from '@pomona/protocol';
import { askAgent, tellAgent } from '@pomona/server/realtime/agentLink';
import { expect, onTestFinished, vi } from 'vitest';
import { failedWith, IDLE_PROJECT, test } from './realAgent';

const TALLY = 'echo ran >> tally';
const withFix = (mac, command = TALLY) => ({ fixes: { tally: { command, cwd: mac.home } } });
const confirmFix = (mac) => mac.confirm('apply_fix', { args: { fix: 'tally' } });
const hasRun = (mac) => existsSync(join(mac.home, 'tally'));

/** Confirms the fix, and lets the server accept the agent's claim while the answer is held back. */
async function holdAcceptance({ server, owner, mac }) {
  const socket = [...server.ctx.agents.sockets.values()].find(
    ({ data }) => data.machineId === mac.machineId,
  );
  const write = vi.spyOn(socket.conn, 'write');
  const held = [];
  socket.prependAny((_event, report) => {
    if (report.status === 'running') write.mockImplementation((...packet) => held.push(packet));
  });
  const command = await confirmFix(mac);
  await owner.commandReaches(command.id, 'running');
  await expect.poll(() => held).not.toEqual([]);
  expect(hasRun(mac)).toBe(false);
  return {
    command,
    dropLink: () => socket.conn.close(),
    release() {
      write.mockRestore();
      for (const packet of held) socket.conn.write(...packet);
    },
  };
}

test('a project is restarted, stopped and started, through every status', async ({
  mac,
  owner,
}) => {
  await mac.start({ projects: { api: IDLE_PROJECT } });
  const { id: projectId, pid } = await mac.project('api');

  const { id } = await mac.confirm('restart_project', { projectId });
  await owner.commandReaches(id, 'succeeded');
  const statuses = owner.heard('command:status').map(({ status }) => status);
  expect(statuses).toEqual(['proposed', 'confirmed', 'sent', 'running', 'succeeded']);
  expect(await mac.project('api')).toMatchObject({ state: 'running' });
  expect((await mac.project('api')).pid).not.toBe(pid);

  await mac.run('stop_project', { projectId });
  expect(await mac.project('api')).toMatchObject({ state: 'stopped' });
  await mac.run('start_project', { projectId });
  expect(await mac.project('api')).toMatchObject({ state: 'running' });
});

test('a process that the agent lists can be ended', async ({ mac, server }) => {
  const child = spawn('sleep', ['600'], { detached: true });
  onTestFinished(() => child.kill());
  const exited = once(child, 'exit');
  await mac.start();
  const [{ pid, startedAt }] = await askAgent(server.ctx, mac.machineId, {
    kind: 'processes',
    limit: 1,
    pid: child.pid,
  });
  expect(pid).toBe(child.pid);

  expect(await mac.run('kill_process', { args: { pid, startedAt } })).toMatchObject({
    status: 'succeeded',
  });
  expect(await exited).toEqual([null, 'SIGTERM']);
});

test('a command confirmed while the agent is away for 20 s runs once', async ({ mac, server }) => {
  await mac.start(withFix(mac));
  await mac.stop();
  const command = await confirmFix(mac);
  await server.advance(20 * SECOND);
  await mac.start();
  expect(await mac.ending(command)).toMatchObject({ status: 'succeeded' });
  expect(mac.read('tally')).toBe('ran\n');
});

test('a command confirmed while the agent is away for 70 s never runs, even if it still arrives', async ({
  mac,
  server,
}) => {
  await mac.start(withFix(mac));
  await mac.stop();
  const { id, kind, args } = await confirmFix(mac);
  await server.advance(70 * SECOND);
  await mac.start();

  tellAgent(server.ctx, mac.machineId, 'command', {
    id,
    kind,
    args,
    project: null,
    commandLine: TALLY,
  });
  await expect.poll(() => mac.printed.join()).toContain('too late');
  expect(await mac.ending({ id })).toMatchObject(failedWith('Machine did not respond'));
  expect(hasRun(mac)).toBe(false);
});

test.for([
  ['the link drops', (_mac, { dropLink }) => dropLink()],
  ['the agent is replaced', (mac) => mac.stop().then(mac.launch)],
])(
  'a command runs once when %s before the claim’s answer arrives',
  async ([, mishap], { server, owner, mac }) => {
    await mac.start(withFix(mac));
    const claim = await holdAcceptance({ server, owner, mac });
    await mishap(mac, claim);
    expect(await mac.ending(claim.command)).toMatchObject({ status: 'succeeded' });
    expect(mac.read('tally')).toBe('ran\n');
  },
);

test('an acceptance that arrives after the Mac has slept is not acted on', async ({
  server,
  owner,
  mac,
}) => {
  await mac.start(withFix(mac));
  const { command, release } = await holdAcceptance({ server, owner, mac });
  await server.advance(70 * SECOND);
  // The time is late but no timer has fired yet, as in the first instant after a sleep.
  mac.clock.now = () => Date.now() + 70 * SECOND;
  release();
  expect(await mac.ending(command)).toMatchObject(failedWith('Nothing was run'));
  expect(hasRun(mac)).toBe(false);
});

test('a command line that changed since Confirm is refused', async ({ mac }) => {
  await mac.start(withFix(mac, 'echo harmless'));
  await mac.stop();
  const command = await confirmFix(mac);
  await mac.start(withFix(mac));
  expect(await mac.ending(command)).toMatchObject(failedWith('no longer the one you confirmed'));
  expect(hasRun(mac)).toBe(false);
});

test('the server’s questions are answered, and the Mac’s own log tells what was done', async ({
  mac,
  server,
  owner,
}) => {
  await mac.start(withFix(mac));
  await mac.ending(await confirmFix(mac));
  const ask = (query) => askAgent(server.ctx, mac.machineId, query, 20 * SECOND);

  expect(await ask({ kind: 'disk' })).toEqual({
    usedPct: 62,
    freeBytes: 93.1e9,
    totalBytes: 245e9,
  });
  expect(await ask({ kind: 'ports' })).toContainEqual(
    expect.objectContaining({ port: Number(new URL(server.url).port), pid: process.pid }),
  );
  expect(await ask({ kind: 'logs', project: null, limit: 5, search: 'CONFIRMED' })).toMatchObject([
    { text: 'Running the confirmed command “apply fix tally”.' },
  ]);

  await owner.emit('logs:subscribe', { machineId: mac.machineId });
  await owner.waitFor('log:line', (lines) => lines.some(({ text }) => text.includes('succeeded')));
});
