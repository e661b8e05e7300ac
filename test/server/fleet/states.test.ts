import { DAY, HOUR, MINUTE, SECOND } from '@pomona/protocol';
import { diskSamples, machines } from '@pomona/server/fleet/tables';
import { eq } from 'drizzle-orm';
import { expect, vi } from 'vitest';
import { test } from '../../support/fixtures';
import { ScriptedAgent } from '../../support/scriptedAgent';

test('Acceptance 2: 90 s of silence make a Mac unreachable, and a heartbeat brings it back', async ({
  server,
  owner,
  mac,
}) => {
  mac.silence();
  await server.advance(89 * SECOND);
  expect((await owner.machine(mac.machineId)).state).toBe('online');
  await server.advance(SECOND);
  await owner.waitFor(
    'machine:state',
    ({ state, hasReported }) => state === 'unreachable' && hasReported,
  );
  expect(await owner.call('GET /alerts')).toMatchObject([{ type: 'unreachable', status: 'open' }]);

  await mac.heartbeat();
  expect(await owner.machine(mac.machineId)).toMatchObject({
    state: 'online',
    connected: true,
    recentAlerts: [{ status: 'resolved' }],
  });
});

test('a lost link shows at once, while the state waits', async ({ owner, mac }) => {
  mac.disconnect();
  const lost = await owner.waitFor(
    'machine:state',
    (machine) => machine.hasReported && !machine.connected,
  );
  expect(lost.state).toBe('online');
  const revisions = owner.heard('machine:state').map(({ revision }) => revision);
  expect(revisions).toEqual(revisions.map((_, index) => index + 1));
});

test('a new connection replaces the old, whose end doesn’t count as a lost link', async ({
  server,
  owner,
  mac,
}) => {
  const successor = await new ScriptedAgent(server.url, mac).start();
  await expect.poll(() => mac.socket.connected).toBe(false);
  await server.settled();
  expect((await owner.machine(mac.machineId)).connected).toBe(true);
  successor.disconnect();
});

test('sleep, a background wake and sleep again is asleep throughout, with no alert', async ({
  server,
  owner,
  mac,
}) => {
  await mac.sleep();
  await owner.caughtUp();
  owner.forget();
  for (let darkWakes = 0; darkWakes < 2; darkWakes++) {
    mac.disconnect();
    await server.advance(2 * HOUR);
    await mac.connect();
    await mac.sleep();
    await mac.emit('projects', mac.projects);
  }
  await owner.caughtUp();
  expect(new Set(owner.heard('machine:state').map(({ state }) => state))).toEqual(
    new Set(['asleep']),
  );
  expect(await owner.call('GET /alerts')).toEqual([]);
});

test('a background wake corrects a Mac whose report of sleep was lost', async ({
  server,
  owner,
  mac,
}) => {
  mac.disconnect();
  await server.advance(HOUR);
  await mac.connect();
  await mac.sleep();
  expect(await owner.machine(mac.machineId)).toMatchObject({
    state: 'asleep',
    recentAlerts: [{ status: 'resolved' }],
  });
});

test('after 5 minutes down, the server gives Macs a fresh 90 s and repeats no old alert', async ({
  server,
  owner,
  mac,
}) => {
  const lost = await server.addMac(owner, { name: 'Lost' });
  await mac.heartbeat({ diskUsedPct: 93 });
  const standing = await owner.call('GET /alerts');
  expect(standing).toHaveLength(1);

  await server.stop();
  await server.advance(5 * MINUTE);
  await server.start();
  expect(await owner.machine(mac.machineId)).toMatchObject({ state: 'online', connected: false });
  await server.advance(89 * SECOND);
  await mac.start();
  expect(await owner.call('GET /alerts')).toEqual(standing);

  await server.advance(SECOND);
  expect(await owner.call('GET /alerts')).toMatchObject([
    { type: 'unreachable', machineId: lost.machineId },
    ...standing,
  ]);
});

test('time that the server spent suspended isn’t held against a Mac', async ({
  server,
  owner,
  mac,
}) => {
  mac.silence();
  await server.clock.suspend(HOUR);
  await server.advance(89 * SECOND);
  expect((await owner.machine(mac.machineId)).state).toBe('online');
  await server.advance(SECOND);
  expect((await owner.machine(mac.machineId)).state).toBe('unreachable');
});

test('the links of a server that died are closed, and no others', async ({
  server,
  owner,
  mac,
}) => {
  const { machineId } = await server.addMac(owner);
  await server.ctx.db
    .update(machines)
    .set({ linkServer: 'pomona-gone' })
    .where(eq(machines.id, mac.machineId));
  await server.advance(10 * SECOND);
  expect((await owner.machine(mac.machineId)).connected).toBe(false);
  expect((await owner.machine(machineId)).connected).toBe(true);
});

test('disk history has a sample per 5 minutes and the latest reading, for 24 hours', async ({
  server,
  owner,
  mac,
}) => {
  const history = async () =>
    (await owner.machine(mac.machineId)).diskHistory.map((sample) => sample.diskUsedPct);
  for (const diskUsedPct of [51, 52, 53, 54]) {
    mac.facts.diskUsedPct = diskUsedPct;
    await server.advance(2 * MINUTE);
  }
  expect(await history()).toEqual([50, 53, 54]);
  await server.advance(DAY - 5 * MINUTE);
  expect(await history()).toEqual([53, 54]);
  expect(await server.ctx.db.$count(diskSamples, eq(diskSamples.machineId, mac.machineId))).toBe(2);
});

test('a routine heartbeat costs one statement and one event', async ({ server, owner, mac }) => {
  await Promise.all([server.settled(), owner.caughtUp()]);
  owner.forget();
  const [borrow, query] = [
    vi.spyOn(server.ctx.pool, 'connect'),
    vi.spyOn(server.ctx.pool, 'query'),
  ];
  await mac.heartbeat({ diskUsedPct: 61, cpuPct: 12, battery: { pct: 80, onBattery: true } });
  expect([borrow.mock.calls.length, query.mock.calls.length]).toEqual([1, 1]);
  vi.restoreAllMocks();
  await owner.caughtUp();
  expect(owner.heard('machine:state')).toMatchObject([
    { diskUsedPct: 61, cpuPct: 12, battery: { pct: 80 } },
  ]);
});

test('a Mac’s events reach its owner and team, and nobody else', async ({ server, owner, mac }) => {
  const [member, stranger] = [await server.addMember(owner), await server.signUp()];
  const membersOwn = await server.addMac(member);
  await mac.heartbeat({ diskUsedPct: 77 });
  await member.waitFor('machine:state', ({ diskUsedPct }) => diskUsedPct === 77);
  await Promise.all([owner.caughtUp(), stranger.caughtUp()]);
  expect(stranger.heard('machine:state')).toEqual([]);
  expect(owner.heard('machine:state').map(({ id }) => id)).not.toContain(membersOwn.machineId);
});

test('an unchanged heartbeat is news once a certificate has crossed a threshold', async ({
  server,
  owner,
  mac,
}) => {
  const notAfter = new Date(server.clock.now().getTime() + 14 * DAY + SECOND).toISOString();
  await mac.heartbeat({
    certificates: [{ name: 'shop.test', notBefore: '2020-01-01T00:00:00Z', notAfter }],
  });
  expect(await owner.call('GET /alerts')).toEqual([]);
  await server.advance(2 * SECOND);
  expect(await owner.call('GET /alerts')).toMatchObject([{ type: 'ssl_expiry' }]);
});
