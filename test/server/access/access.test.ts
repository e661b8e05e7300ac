import { readFile } from 'node:fs/promises';
import { AGENT_NAMESPACE, agentEmits, ERROR_STATUS, phoneEmits, routes } from '@pomona/protocol';
import { expect, test } from 'vitest';
import type { Phone } from '../../support/phone';
import { RecordingSocket } from '../../support/socket';
import { agentEventTable, phoneEventTable } from './eventTable';
import { routeTable, specialCases } from './routeTable';
import { useWorld, withSpareMac, type World } from './world';

const getWorld = useWorld();

async function expectAnswers(
  world: World,
  answers: unknown[],
  attempt: (actor: Phone) => Promise<unknown>,
) {
  const actors = Object.entries(world.actors);
  const actual = [];
  for (const [name, actor] of actors) actual.push([name, await attempt(actor)]);
  expect(Object.fromEntries(actual)).toEqual(
    Object.fromEntries(actors.map(([name], n) => [name, answers[n]])),
  );
}

async function emitAs(url: string, auth: object, event: string, payload: unknown) {
  const client = new RecordingSocket(url, auth);
  const ack = await client.connect().then(
    () => client.emit(event, payload),
    ({ data }) => ({ ok: false, error: data }),
  );
  client.disconnect();
  return ack.ok ? 'ok' : ERROR_STATUS[ack.error.code];
}

test('the tables hold every route and event', () => {
  const names = (table: object) => Object.keys(table).sort();
  expect(names(routeTable)).toEqual(names(routes));
  expect(names(phoneEventTable)).toEqual(names(phoneEmits));
  expect(names(agentEventTable)).toEqual(names(agentEmits));
});

test('the API page names every route, event and error code', async () => {
  const page = await readFile(new URL('../../../docs/api.md', import.meta.url), 'utf8');
  const names = [routes, phoneEmits, agentEmits, ERROR_STATUS].flatMap(Object.keys);
  expect(names.filter((name) => !page.includes(`\`${name}\``))).toEqual([]);
});

test.for([
  ...Object.entries(routeTable).map(([route, row]) => [route, route, row]),
  ...specialCases,
])('who may call: %s', async ([, route, { answers, request, destructive }]) => {
  const world = await getWorld(destructive);
  await expectAnswers(world, answers, async (actor) =>
    actor.call(route, await request?.(world, actor)).then(
      (reply) => {
        const leaked =
          actor === world.actors.stranger && JSON.stringify(reply).includes(world.machineId);
        return leaked ? 'the owner’s Mac' : 'ok';
      },
      ({ status }) => status,
    ),
  );
});

test.for(Object.entries(phoneEventTable))('who may emit as a phone: %s', async ([event, row]) => {
  const world = await getWorld();
  const payload = await row.payload(world);
  await expectAnswers(world, row.answers, ({ token }) =>
    emitAs(world.server.url, { token }, event, payload),
  );
});

test.for(Object.entries(agentEventTable))('who may emit as an agent: %s', async ([event, row]) => {
  const world = await withSpareMac(await getWorld());
  const [url, { hardwareId }] = [world.server.url + AGENT_NAMESPACE, world.mac];
  const payload = await row.payload(world);
  await expectAnswers(world, row.answers, ({ token }) =>
    emitAs(url, { token, hardwareId }, event, payload),
  );
});

test('an agent can’t report on another Mac’s command', async () => {
  const world = await withSpareMac(await getWorld());
  const report = await agentEventTable['command:status'].payload(world);
  for (const account of [world.owner, world.actors.stranger]) {
    const other = await world.server.addMac(account);
    expect(await other.emit('command:status', report)).toMatchObject({
      error: { code: 'not_found' },
    });
  }
});

test('each of the server’s events reaches only those it concerns', async () => {
  const world = await getWorld(true);
  const { owner, mac, machineId, actors } = world;
  const { stranger, reader, operator } = actors;
  const phones = Object.entries({ stranger, reader, operator, owner });
  for (const [, phone] of phones) {
    await phone.emit('logs:subscribe', { machineId });
    phone.forget();
  }

  await owner.emit('chat:ask', await phoneEventTable['chat:ask'].payload(world));
  await owner.waitFor('chat:message', ({ role }) => role === 'assistant');
  for (const event of ['logs', 'heartbeat', 'projects'])
    await mac.emit(event, agentEventTable[event].payload(world));
  await owner.waitFor('log:line');
  await owner.proposeAndConfirm({ machineId, kind: 'unpair_machine' });
  await world.server.settled();
  for (const [, phone] of phones) await phone.caughtUp();

  const team = ['reader', 'operator', 'owner'];
  const audiences = {
    'machine:state': team,
    'machine:removed': team,
    'project:state': team,
    'project:removed': team,
    'log:line': team,
    'alert:new': team,
    'command:status': team,
    'me:changed': team,
    'chat:message': ['owner'],
    'chat:progress': ['owner'],
  };
  for (const [event, audience] of Object.entries(audiences)) {
    const hearers = phones.filter(([, phone]) => phone.heard(event).length > 0);
    expect(
      hearers.map(([name]) => name),
      event,
    ).toEqual(audience);
  }
});
