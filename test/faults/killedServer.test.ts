import { MINUTE } from '@pomona/protocol';
import { expect } from 'vitest';
import { alertsOf } from '../server/alerts/support';
import { test } from '../support/fixtures';
import { Phone } from '../support/phone';
import { useServerProcess } from './support/programs';
import { startProxy } from './support/proxy';
import { pairRealMac } from './support/realMac';

const startServerProcess = useServerProcess();

/** A real agent and a phone on a server that will be killed. The test's own server takes its place. */
async function onDoomedServer({ server, owner }, dies) {
  const doomed = await startServerProcess(server.databaseUrl, { dies });
  const address = await startProxy(doomed.url);
  const phone = new Phone(doomed.url, owner);
  await phone.connect();
  const mac = await pairRealMac(phone, address.url);
  const agent = await mac.startAgent();
  await mac.isHeardBy(phone);

  async function replaceServer() {
    expect(await doomed.ended).toBe('SIGKILL');
    address.pointAt(server.url);
  }
  return { phone, mac, agent, replaceServer };
}

test.for(['before it sends the command', 'after it stores sent', 'before it stores running'])(
  'a confirmed fix runs once when the server is killed %s',
  async (moment, { server, owner }) => {
    const { phone, mac, replaceServer } = await onDoomedServer({ server, owner }, moment);
    const { id } = await phone.propose(mac.fix);
    await Promise.allSettled([phone.confirm(id)]);
    await replaceServer();

    await owner.waitFor('machine:state', ({ connected }) => connected);
    await expect.poll(() => owner.command(id)).toMatchObject({ status: 'succeeded' });
    expect(await mac.fixRuns()).toBe(1);
    expect(await owner.machine(mac.machineId)).toMatchObject({ inFlight: [], recentAlerts: [] });
  },
);

test.for(['after it stores running', 'before it stores succeeded', 'after it stores succeeded'])(
  'a Mac restarts once when the server is killed %s',
  async (moment, { server, owner }) => {
    const { phone, mac, agent, replaceServer } = await onDoomedServer({ server, owner }, moment);
    async function boot() {
      await expect.poll(mac.restarts).toBe(1);
      await agent.stop();
      await mac.startAgent();
    }
    const { id } = await phone.proposeAndConfirm(mac.restart);
    await Promise.all([replaceServer(), boot()]);

    await expect.poll(mac.journal).toEqual({ unfinished: [], finishedIds: [id] });
    expect(await owner.command(id)).toMatchObject({ status: 'succeeded' });
    expect(mac.restarts()).toBe(1);
    expect(await owner.machine(mac.machineId)).toMatchObject({ inFlight: [], recentAlerts: [] });
  },
);

test('a proposal outlives a killed server, and still waits for Confirm', async ({
  server,
  owner,
}) => {
  const { phone, mac, replaceServer } = await onDoomedServer(
    { server, owner },
    'after it stores proposed',
  );
  await expect(phone.propose(mac.fix)).rejects.toThrow();
  await replaceServer();
  await owner.waitFor('machine:state', ({ connected }) => connected);

  const [{ id, status }] = await owner.call('GET /commands');
  expect([status, await mac.fixRuns()]).toEqual(['proposed', 0]);
  await owner.confirm(id);
  await owner.commandReaches(id, 'succeeded');
});

test.for(['between crashed and its alert', 'after it stores crashed'])(
  'a crash gives one alert when the server is killed %s',
  async (moment, { server, owner }) => {
    const { agent, replaceServer } = await onDoomedServer({ server, owner }, moment);
    await expect(agent.supervisor.start('api')).rejects.toThrow('boom');
    await replaceServer();

    await expect.poll(agent.report).toBe(true);
    await expect.poll(() => alertsOf(owner)).toMatchObject([{ type: 'crash', count: 1 }]);
    const [{ evidence }] = await alertsOf(owner);
    expect(evidence.lines.filter(({ text }) => text === 'Error: boom')).toHaveLength(1);
  },
);

test('a question whose server was killed ends in a message that offers Retry', async ({
  server,
  owner,
  mac,
}) => {
  const doomed = await startServerProcess(server.databaseUrl, { dies: 'while the model thinks' });
  const phone = new Phone(doomed.url, owner);
  await phone.connect();
  const { id, machineId } = await phone.call('POST /threads', {
    body: { machineId: mac.machineId },
  });
  await Promise.allSettled([phone.emit('chat:ask', { threadId: id, machineId, text: 'Status?' })]);
  expect(await doomed.ended).toBe('SIGKILL');

  await server.advance(Date.now() + 3 * MINUTE - server.clock.now().getTime());
  expect(await owner.call('GET /threads/:id/messages', { id })).toMatchObject([
    { failed: true, text: expect.stringContaining('interrupted') },
    { text: 'Status?' },
  ]);
  expect(await owner.emit('chat:retry', { threadId: id })).toEqual({ ok: true });
});
