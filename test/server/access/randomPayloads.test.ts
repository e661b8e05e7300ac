import { AGENT_NAMESPACE, ERROR_STATUS, routes } from '@pomona/protocol';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { RecordingSocket } from '../../support/socket';
import { damaged, damages } from './damage';
import { agentEventTable, phoneEventTable } from './eventTable';
import { routeTable } from './routeTable';
import { useWorld, withSpareMac } from './world';

const getWorld = useWorld();

/** `PAYLOAD_SEED=2 PAYLOAD_RUNS=500` searches further than a usual run has time to. */
const seed = Number(process.env.PAYLOAD_SEED ?? 1);
const RUNS = Number(process.env.PAYLOAD_RUNS ?? 10);

let searches = 0;
const search = (numRuns: number, check: (damage) => Promise<void>) =>
  fc.assert(fc.asyncProperty(damages, check), {
    seed: seed * 1000 + searches++,
    numRuns,
    endOnFailure: true,
  });

function expectNoServerFault(reply, sent: unknown) {
  if (!reply?.error) return;
  expect(ERROR_STATUS[reply.error.code], JSON.stringify(sent)).toBeLessThan(500);
  expect(reply.error.message).toMatch(/\w/);
}

const asText = (value: unknown) =>
  (typeof value === 'string' ? value : String(JSON.stringify(value))).toWellFormed();

test.for(Object.entries(routeTable))(
  'no payload faults %s',
  async ([route, { request, destructive }]) => {
    const world = await getWorld(destructive);
    const [method, path] = route.split(' ');
    const { token } = routes[route].auth === 'agent' ? world.mac : world.owner;

    await search(request ? RUNS : 2, async (damage) => {
      // Throttling would soon answer everything before it reached the handler.
      await world.server.ctx.pool.query('delete from attempt_counts; delete from invitations');
      const valid = (await request?.(world, world.owner)) ?? { body: {} };
      if (valid.query) valid.query = { before: world.alertId, ...valid.query };
      const sent = damaged(valid, damage);

      const url = new URL(
        path.replace(':id', encodeURIComponent(asText(sent?.id))),
        world.server.url,
      );
      for (const [name, value] of Object.entries(sent?.query ?? {}).slice(0, 10))
        url.searchParams.set(name, asText(value));
      const body = method === 'GET' ? undefined : JSON.stringify(sent?.body ?? sent);
      const response = await fetch(url, {
        method,
        body,
        headers: { Authorization: `Bearer ${token}` },
      });
      expect(response.status, JSON.stringify(sent)).toBeLessThan(500);
      expectNoServerFault(await response.json(), sent);
    });
  },
);

test.for([
  ...Object.entries(phoneEventTable).map(([event, row]) => [event, row, 'owner']),
  ...Object.entries(agentEventTable).map(([event, row]) => [event, row, 'mac']),
])('no payload faults the event %s', async ([event, { payload }, sender]) => {
  const world = await withSpareMac(await getWorld());
  await search(RUNS * 4, async (damage) => {
    const sent = damaged(await payload(world), damage);
    expectNoServerFault(await world[sender].emit(event, sent), sent);
  });

  // What was accepted must also be readable.
  const { owner, machineId } = world;
  expect(await owner.machine(machineId)).toMatchObject({ id: machineId });
  expect(await owner.emit('logs:subscribe', { machineId })).toEqual({ ok: true });
});

test.for(['/', AGENT_NAMESPACE])('no handshake faults the namespace %s', async (namespace) => {
  const { server, mac } = await withSpareMac(await getWorld());
  await search(RUNS, async (damage) => {
    const auth = { ...damaged({ token: mac.token, hardwareId: mac.hardwareId }, damage) };
    const client = new RecordingSocket(server.url + namespace, auth);
    await client.connect().catch(({ data }) => expectNoServerFault({ error: data ?? {} }, auth));
    client.disconnect();
  });
});
