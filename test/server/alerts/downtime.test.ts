import { MINUTE, SECOND } from '@pomona/protocol';
import { expect, onTestFinished, test } from 'vitest';
import { startTestServer } from '../../support/server';
import { alertEvents, alertsOf, crash } from './support';

test('a server that was down for 5 minutes blames no Mac that returns, and repeats no alert', async () => {
  const pushed = [];
  const server = await startTestServer({
    pushSender: { send: async ({ body }) => void pushed.push(body) },
  });
  onTestFinished(server.close);
  const owner = await server.signUp();
  await owner.call('PUT /device-tokens', { body: { token: 'phone', platform: 'ios' } });
  const mac = await server.addMac(owner, { facts: { diskUsedPct: 91 } });
  const dead = await server.addMac(owner, { name: 'Dead' });
  await crash(mac);
  await server.settled();
  const before = await alertsOf(owner);
  expect(pushed.splice(0)).toHaveLength(2);

  await server.stop();
  for (const client of [owner, mac, dead]) client.disconnect();
  await server.clock.advance(5 * MINUTE);
  await server.start();
  owner.forget();
  await owner.connect();
  await server.advance(MINUTE);
  await mac.start();
  expect(await alertsOf(owner)).toEqual(before);

  await server.advance(30 * SECOND);
  expect(await alertEvents(owner)).toMatchObject([{ machineName: 'Dead' }]);
  expect(pushed).toEqual(['Dead stopped answering']);
});
