import { MINUTE, SECOND } from '@pomona/protocol';
import { execa } from 'execa';
import { expect, onTestFinished, test } from 'vitest';
import { alertsOf, crash } from '../server/alerts/support';
import { print, textsHeard } from '../server/logs/support';
import { createTestDatabase } from '../support/database';
import { Phone } from '../support/phone';
import { startTestServer } from '../support/server';
import { startProxy } from './support/proxy';
import { pairRealMac } from './support/realMac';

async function emptyDatabase() {
  const database = await createTestDatabase();
  onTestFinished(database.drop);
  return database.url;
}

async function serverOn(databaseUrl, env) {
  const server = await startTestServer({ databaseUrl, env });
  onTestFinished(server.close);
  return server;
}

async function behindProxy(env) {
  const databaseUrl = await emptyDatabase();
  const proxy = await startProxy(databaseUrl);
  const server = await serverOn(proxy.url, env);
  const database = { url: proxy.url, leave: proxy.cut, comeBack: () => proxy.pointAt(databaseUrl) };
  return { server, database, owner: await server.signUp() };
}

const UNAVAILABLE = { status: 503, code: 'unavailable' };

test('while the database is away all get 503, and nobody is blamed, signed out or unpaired', async () => {
  const { server, database, owner } = await behindProxy();
  const [mac, dead] = [await server.addMac(owner), await server.addMac(owner, { name: 'Dead' })];
  database.leave();
  for (const agent of [mac, dead]) agent.disconnect();

  await expect(owner.call('GET /health')).rejects.toMatchObject(UNAVAILABLE);
  await expect(owner.call('GET /machines')).rejects.toMatchObject(UNAVAILABLE);
  const login = owner.call('POST /auth/login', {
    body: { email: owner.user.email, password: 'any password' },
  });
  await expect(login).rejects.toMatchObject(UNAVAILABLE);
  expect(await owner.emit('logs:subscribe', { machineId: mac.machineId })).toMatchObject({
    error: { code: 'unavailable' },
  });
  for (const client of [mac, new Phone(server.url, owner)]) {
    await expect(client.connect()).rejects.toMatchObject({ data: { code: 'unavailable' } });
  }
  for (let minute = 0; minute < 5; minute++) await server.advance(MINUTE);

  database.comeBack();
  await server.advance(MINUTE);
  expect(await alertsOf(owner)).toEqual([]);
  await mac.start();
  await server.advance(30 * SECOND);
  expect(await alertsOf(owner)).toMatchObject([{ type: 'unreachable', machineName: 'Dead' }]);
  await owner.waitFor('alert:new');
  expect(server.loggedErrors).toEqual([]);
});

test('a result and a crash from during an outage arrive by the next heartbeat', async () => {
  const { server, database, owner } = await behindProxy();
  const mac = await pairRealMac(owner, server.url);
  const agent = await mac.startAgent();
  await mac.isHeardBy(owner);
  const finishFix = await mac.holdFix();
  const { id } = await owner.proposeAndConfirm(mac.fix);
  await expect.poll(mac.fixRuns).toBe(1);

  database.leave();
  const refused = [];
  for (const link of server.ctx.agents.sockets.values()) {
    link.onAny((_event, payload) => refused.push(payload.status ?? payload[0]?.state));
  }
  await Promise.allSettled([finishFix(), agent.supervisor.start('api')]);
  await expect.poll(() => refused).toEqual(expect.arrayContaining(['succeeded', 'crashed']));
  await server.settled();
  database.comeBack();

  await owner.commandReaches(id, 'succeeded');
  await agent.report();
  await expect
    .poll(() => alertsOf(owner))
    .toMatchObject([
      {
        type: 'crash',
        evidence: {
          lines: expect.arrayContaining([expect.objectContaining({ text: 'Error: boom' })]),
        },
      },
    ]);
  expect(await mac.fixRuns()).toBe(1);
  expect(server.loggedErrors).toEqual([]);
});

test('connections cut in the middle of work are refused as 503, and none leaks', async () => {
  const { server, database, owner } = await behindProxy();
  const mac = await server.addMac(owner);
  const codes = new Set();
  for (let round = 0; round < 12; round++) {
    const proposals = Array.from({ length: 12 }, () =>
      owner
        .propose({ machineId: mac.machineId, kind: 'restart_machine' })
        .catch(({ code }) => codes.add(code)),
    );
    await Promise.race(proposals);
    database.leave();
    await Promise.all(proposals);
    database.comeBack();
  }
  expect([...codes]).toEqual(['unavailable']);
  expect(server.ctx.pool.totalCount).toBe(server.ctx.pool.idleCount);
  await expect.poll(() => owner.call('GET /machines')).toHaveLength(1);
  expect(server.loggedErrors).toEqual([]);
});

test('two servers hear each other again after an outage', async () => {
  const { server, database, owner } = await behindProxy({ CLUSTER: 'true' });
  const other = await serverOn(database.url, { CLUSTER: 'true' });
  const mac = await other.addMac(new Phone(other.url, owner));
  database.leave();
  await expect(owner.call('GET /health')).rejects.toMatchObject(UNAVAILABLE);
  database.comeBack();

  async function diskHeard() {
    await mac.heartbeat({ diskUsedPct: 77 });
    return owner.heard('machine:state').at(-1)?.diskUsedPct;
  }
  await expect.poll(diskHeard, { interval: 100 }).toBe(77);
  expect([...server.loggedErrors, ...other.loggedErrors]).toEqual([]);
});

test('a pg_dump restored into a new database serves the same fleet, and its agents reconnect', async () => {
  const old = await serverOn(await emptyDatabase());
  const address = await startProxy(old.url);
  const owner = await old.signUp();
  const mac = await pairRealMac(owner, address.url);
  await mac.startAgent();
  await mac.isHeardBy(owner);
  await owner.commandReaches((await owner.proposeAndConfirm(mac.fix)).id, 'succeeded');
  const sleeper = await old.addMac(owner);
  await crash(sleeper);
  await print(sleeper, 'api', ['last words']);
  await sleeper.sleep();

  const fleetOf = async (phone) => ({
    machines: (await phone.call('GET /machines')).map(({ id, name, state, projectsTotal }) => ({
      id,
      name,
      state,
      projectsTotal,
    })),
    alerts: await alertsOf(phone),
    commands: await phone.call('GET /commands'),
  });
  const before = await fleetOf(owner);
  const restoredUrl = await emptyDatabase();
  await execa`pg_dump --format=custom ${old.databaseUrl}`
    .pipe`pg_restore --single-transaction --no-owner --dbname ${restoredUrl}`;
  const restored = await serverOn(restoredUrl);
  address.pointAt(restored.url);

  const phone = new Phone(restored.url, owner);
  await phone.connect();
  expect(await fleetOf(phone)).toEqual(before);
  await phone.emit('logs:subscribe', { machineId: sleeper.machineId });
  expect(textsHeard(phone)).toEqual(['last words']);

  await old.stop();
  await phone.commandReaches((await phone.proposeAndConfirm(mac.fix)).id, 'succeeded');
  expect(await mac.fixRuns()).toBe(2);
});
