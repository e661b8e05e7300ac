import { MINUTE, SECOND, type Command } from '@pomona/protocol';
import { expect } from 'vitest';
import { test as base } from '../../support/fixtures';
import { RESTARTABLE } from '../../support/scriptedAgent';

const test = base.extend<{ restart: Command }>({
  /** Running, on a Mac with FileVault that has gone down for it. */
  async restart({ owner, mac }, use) {
    mac.script = 'hang';
    await mac.heartbeat({ restart: { ...RESTARTABLE, fileVault: true } });
    const { id } = await owner.proposeAndConfirm({
      machineId: mac.machineId,
      kind: 'restart_machine',
    });
    const running = await owner.commandReaches(id, 'running');
    mac.disconnect();
    await use(running);
  },
});

test('a restart succeeds only with a new boot id, and says how long it took', async ({
  server,
  owner,
  mac,
  restart,
}) => {
  await server.advance(47 * SECOND);
  await mac.start();
  expect((await mac.report(restart.id, 'succeeded')).ok).toBe(false);

  await mac.heartbeat({ bootId: 'second boot' });
  expect(await owner.command(restart.id)).toMatchObject({
    status: 'running',
    progressMessage: 'Studio is back, and finishing up.',
  });
  await mac.report(restart.id, 'succeeded');
  expect(await owner.command(restart.id)).toMatchObject({
    status: 'succeeded',
    resultMessage: 'Back after 47 s.',
  });
  expect(await owner.machine(mac.machineId)).toMatchObject({ lastRestartSec: 47, inFlight: [] });
});

test('after the boot, the restart is neither sent again nor can it be claimed again', async ({
  server,
  mac,
  restart,
}) => {
  await server.advance(25 * SECOND);
  mac.facts.bootId = 'second boot';
  await mac.start();
  expect(mac.heard('command')).toHaveLength(1);
  expect((await mac.report(restart.id, 'running')).ok).toBe(false);
});

test('a Mac that isn’t back in 10 minutes fails with the likely cause, and only then alerts', async ({
  server,
  owner,
  mac,
  restart,
}) => {
  await server.advance(9 * MINUTE);
  expect(await owner.machine(mac.machineId)).toMatchObject({
    state: 'unreachable',
    inFlight: [{ kind: 'restart_machine' }],
    recentAlerts: [],
  });

  await server.advance(MINUTE);
  const { status, resultMessage } = await owner.command(restart.id);
  expect(status).toBe('failed');
  expect(resultMessage).toMatch(/did not come back within 10 minutes. FileVault is on/);
  expect(await owner.call('GET /alerts')).toMatchObject([
    { type: 'unreachable', evidence: { explanation: resultMessage } },
  ]);
});

test.for([
  ['keeps its boot id has failed', {}, 'failed'],
  ['is back but lost its journal has succeeded', { bootId: 'second boot' }, 'succeeded'],
])('at the deadline, a Mac that %s', async ([, facts, status], { server, owner, mac, restart }) => {
  await mac.connect();
  await mac.heartbeat(facts);
  await server.advance(10 * MINUTE);
  expect((await owner.command(restart.id)).status).toBe(status);
  expect(await owner.call('GET /alerts')).toEqual([]);
});

test('a restart completes though the server was down past its deadline', async ({
  server,
  owner,
  mac,
  restart,
}) => {
  await server.stop();
  await server.advance(15 * MINUTE);
  await server.start();
  await server.advance(89 * SECOND);

  mac.facts.bootId = 'second boot';
  await mac.start();
  await mac.report(restart.id, 'succeeded', '2 projects started again.');
  expect(await owner.command(restart.id)).toMatchObject({
    status: 'succeeded',
    resultMessage: '2 projects started again.',
  });
  expect(await owner.call('GET /alerts')).toEqual([]);
});
