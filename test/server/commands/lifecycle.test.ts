import { MESSAGES, MINUTE, SECOND } from '@pomona/protocol';
import { expect } from 'vitest';
import { test } from './fixtures';

test('Acceptance 3: restart a project', async ({ owner, mac, onApi }) => {
  const proposed = await owner.propose(onApi('restart_project'));
  expect(proposed).toMatchObject({ status: 'proposed', source: 'manual', confirmedAt: null });
  await mac.caughtUp();
  expect(mac.heard('command')).toEqual([]);

  expect(await owner.confirm(proposed.id)).toMatchObject({
    status: 'confirmed',
    confirmedBy: owner.user.id,
    confirmedFrom: 'iPhone',
    preview: proposed.preview,
  });
  await owner.commandReaches(proposed.id, 'succeeded');

  expect(owner.heard('command:status').map(({ status, revision }) => [status, revision])).toEqual([
    ['proposed', 1],
    ['confirmed', 2],
    ['sent', 3],
    ['running', 4],
    ['succeeded', 5],
  ]);
  expect(mac.heard('command')).toEqual([
    {
      id: proposed.id,
      kind: 'restart_project',
      project: 'api',
      args: {},
      commandLine: 'npm run dev',
    },
  ]);
  expect(await owner.machine(mac.machineId)).toMatchObject({ inFlight: [], projectsRunning: 2 });
});

test('Acceptance 4: cancel does nothing, and can’t be undone', async ({ owner, mac, onApi }) => {
  const { id } = await owner.propose(onApi('stop_project'));
  const cancelled = await owner.cancel(id);
  expect(cancelled).toMatchObject({ status: 'rejected', confirmedAt: null, deadlineAt: null });
  expect(await owner.cancel(id)).toEqual(cancelled);
  await expect(owner.confirm(id)).rejects.toMatchObject({ status: 422 });
  await mac.caughtUp();
  expect(mac.heard('command')).toEqual([]);
});

test('Acceptance 11: a silent agent fails the command after 60 s', async ({
  server,
  owner,
  mac,
  onApi,
}) => {
  mac.script = 'silent';
  const { id } = await owner.proposeAndConfirm(onApi('restart_project'));
  await owner.waitFor('machine:state', ({ inFlight }) => inFlight[0]?.id === id);
  await server.advance(59 * SECOND);
  await mac.report(id, 'sent');
  expect((await owner.command(id)).status).toBe('sent');

  await server.advance(SECOND);
  expect(await owner.command(id)).toMatchObject({
    status: 'failed',
    resultMessage: MESSAGES.noResponse,
  });
  expect((await owner.machine(mac.machineId)).inFlight).toEqual([]);
  expect((await mac.report(id, 'running')).ok).toBe(false);
});

test('a double tap confirms once, and then it is too late to cancel', async ({
  owner,
  mac,
  onApi,
}) => {
  mac.script = 'silent';
  const { id } = await owner.propose(onApi('restart_project'));
  const replies = await Promise.all(Array.from({ length: 10 }, () => owner.confirm(id)));
  for (const reply of replies) expect(reply).toEqual(replies[0]);
  await expect(owner.cancel(id)).rejects.toMatchObject({ status: 422 });
  await mac.caughtUp();
  expect(mac.heard('command')).toHaveLength(1);
  expect((await owner.machine(mac.machineId)).inFlight).toHaveLength(1);
});

test('of a confirm and a cancel at once, exactly one wins', async ({ owner, mac, onApi }) => {
  for (let round = 0; round < 10; round++) {
    const { id } = await owner.propose(onApi('restart_project'));
    const [confirm, cancel] = await Promise.allSettled([owner.confirm(id), owner.cancel(id)]);
    expect(confirm.status).not.toBe(cancel.status);
    const ran = confirm.status === 'fulfilled';
    await owner.commandReaches(id, ran ? 'succeeded' : 'rejected');
    expect(mac.heard('command').some((command) => command.id === id)).toBe(ran);
  }
});

test('a proposal expires after 10 minutes, even before the job notices', async ({
  server,
  owner,
  onApi,
}) => {
  const { id } = await owner.propose(onApi('stop_project'));
  await server.advance(10 * MINUTE - 1);
  await server.advance(1);
  expect((await owner.command(id)).status).toBe('proposed');
  await expect(owner.confirm(id)).rejects.toThrow('expired');
  await server.advance(SECOND);
  expect((await owner.command(id)).status).toBe('expired');
});

test.for([
  [20, 'runs once', { deliveries: 1, status: 'succeeded' }],
  [70, 'never runs', { deliveries: 0, status: 'failed' }],
] as const)(
  'confirmed while the agent is away for %i s, it %s',
  async ([seconds, , { deliveries, status }], { server, owner, mac, onApi }) => {
    mac.disconnect();
    const { id } = await owner.proposeAndConfirm(onApi('restart_project'));
    await server.advance(seconds * SECOND);
    await mac.start();
    await owner.commandReaches(id, status);
    mac.disconnect();
    await mac.start();
    expect(mac.heard('command')).toHaveLength(deliveries);
  },
);

test('a command is sent again on each connect until it is running', async ({
  owner,
  mac,
  onApi,
}) => {
  mac.script = 'silent';
  const { id } = await owner.proposeAndConfirm(onApi('restart_project'));
  for (const status of ['sent', 'running'] as const) {
    await mac.report(id, status);
    mac.disconnect();
    await mac.start();
    expect(mac.heard('command')).toHaveLength(2);
  }
});

test('a claim may be repeated for 60 s after the confirm, and no longer', async ({
  server,
  owner,
  mac,
  onApi,
}) => {
  mac.script = 'hang';
  const { id } = await owner.proposeAndConfirm(onApi('restart_project'));
  const running = await owner.commandReaches(id, 'running');
  await server.advance(60 * SECOND - 1);
  expect(await mac.report(id, 'sent')).toEqual({ ok: true });
  expect(await mac.report(id, 'running')).toEqual({ ok: true });
  expect(await owner.command(id)).toEqual(running);
  await mac.report(id, 'running', 'Stopping api');
  expect((await owner.command(id)).progressMessage).toBe('Stopping api');

  await server.advance(1);
  expect((await mac.report(id, 'running')).ok).toBe(false);
  expect(await mac.report(id, 'succeeded')).toEqual({ ok: true });
});

test('an agent killed after `running` leaves it interrupted, and the target free', async ({
  server,
  owner,
  mac,
  onApi,
}) => {
  mac.script = 'hang';
  const { id } = await owner.proposeAndConfirm(onApi('restart_project'));
  await owner.commandReaches(id, 'running');
  mac.disconnect();
  await server.advance(2 * MINUTE);
  expect(await owner.command(id)).toMatchObject({
    status: 'failed',
    resultMessage: 'Interrupted: Studio reported no result within 2 minutes.',
  });
  await mac.start();
  expect((await mac.report(id, 'succeeded')).ok).toBe(false);
  expect((await owner.proposeAndConfirm(onApi('restart_project'))).status).toBe('confirmed');
});

test('a failure keeps the agent’s words, and a result never changes', async ({
  owner,
  mac,
  onApi,
}) => {
  mac.script = 'fail';
  const { id } = await owner.proposeAndConfirm(onApi('stop_project'));
  const failed = await owner.commandReaches(id, 'failed');
  expect(failed.resultMessage).toBe('Permission denied.');
  expect(await mac.report(id, 'failed', 'Again')).toEqual({ ok: true });
  expect((await mac.report(id, 'succeeded')).ok).toBe(false);
  expect((await mac.report(id, 'running')).ok).toBe(false);
  expect(await owner.command(id)).toEqual(failed);
});

test('Activity pages newest first, for the account, a Mac or a project', async ({
  server,
  owner,
  mac,
  onApi,
}) => {
  const other = await server.addMac(owner, { name: 'Mini' });
  const first = await owner.propose(onApi('stop_project'));
  const second = await owner.propose({ machineId: mac.machineId, kind: 'restart_machine' });
  const third = await owner.propose({ machineId: other.machineId, kind: 'restart_machine' });
  const list = (query = {}) => owner.call('GET /commands', { query });

  expect(await list({ limit: '', before: '' })).toEqual([third, second, first]);
  expect(await list({ limit: 2 })).toEqual([third, second]);
  expect(await list({ limit: 2, before: second.id })).toEqual([first]);
  expect(await list({ machineId: mac.machineId })).toEqual([second, first]);
  expect(await list({ projectId: first.projectId })).toEqual([first]);
  expect(await list({ machineId: 'nonsense' })).toEqual([]);
  expect(await (await server.signUp()).call('GET /commands')).toEqual([]);
});
