import { DAY, MINUTE, SECOND, TEST_PUSH_MESSAGE, type AlertPrefs } from '@pomona/protocol';
import { expect, onTestFinished } from 'vitest';
import type { Phone } from '../../support/phone';
import { startTestServer } from '../../support/server';
import { PUBLIC_URL, test as base } from '../accounts/withMail';
import { startGateway } from './gateway';

const test = base.extend({
  gateway: [
    async ({}, use) => {
      const gateway = await startGateway();
      await use(gateway);
      gateway.close();
    },
    { scope: 'file' },
  ],
  server: [
    async ({ smtp: { mailer }, gateway: { pushSender } }, use) => {
      const server = await startTestServer({ mailer, pushSender, env: { PUBLIC_URL } });
      await use(server);
      await server.close();
    },
    { scope: 'file' },
  ],
});

test.beforeEach(async ({ server, gateway, smtp }) => {
  await server.settled();
  await server.ctx.pool.query('delete from users');
  gateway.mood = 'accept';
  gateway.requests.length = 0;
  smtp.refusing = false;
});

const WARNING = { diskUsedPct: 91 };
const CRITICAL = { diskUsedPct: 98 };

const enrol = (phone: Phone, token: string, alertPrefs: AlertPrefs = {}) =>
  phone.call('PUT /device-tokens', { body: { token, platform: 'ios', alertPrefs } });
const tokensOf = (pushes: { token: string }[]) => pushes.map(({ token }) => token).sort();

test('an alert is posted once, with its route as its only data', async ({
  server,
  gateway,
  owner,
  mac,
}) => {
  await enrol(owner, 'owner');
  await mac.heartbeat(WARNING);
  const { id, message } = await owner.waitFor('alert:new');
  await server.settled();
  await mac.heartbeat({ diskUsedPct: 92 });
  await server.advance(5 * MINUTE);
  expect(gateway.requests).toEqual([
    {
      push: {
        token: 'owner',
        platform: 'ios',
        title: 'Studio',
        body: message,
        route: `/alerts/${id}`,
      },
      url: '/pomona?title={{.title}}',
      authorization: `Basic ${btoa(':tk_secret')}`,
      mood: 'accept',
    },
  ]);

  await mac.heartbeat(CRITICAL);
  await server.settled();
  expect(gateway.accepted()).toHaveLength(2);
});

test('it goes to the signed-in devices that may see the Mac and want its type', async ({
  server,
  gateway,
  owner,
  mac,
}) => {
  const [member, muted, gone, previousUser] = [
    await server.addMember(owner),
    await server.addMember(owner),
    await server.addMember(owner),
    await server.addMember(owner),
  ];
  await enrol(owner, 'replaced');
  await enrol(owner, 'owner');
  await enrol(member, 'member', { crash: false });
  await enrol(muted, 'muted', { disk_pressure: false });
  await enrol(gone, 'signed out');
  await gone.call('POST /auth/logout');
  await enrol(previousUser, 'handed to a stranger');
  await enrol(await server.signUp(), 'handed to a stranger');

  await mac.heartbeat(WARNING);
  await server.settled();
  expect(tokensOf(gateway.accepted())).toEqual(['member', 'owner']);
});

test('a gateway that fails is retried with backoff, across a restart, until it recovers', async ({
  server,
  gateway,
  owner,
  mac,
}) => {
  await enrol(owner, 'owner');
  gateway.mood = 'fail';
  await mac.heartbeat(WARNING);
  await server.settled();
  gateway.mood = 'drop';
  const attempts = [];
  for (let tick = 0; tick < 4; tick++) {
    await server.advance(5 * SECOND);
    attempts.push(gateway.requests.length);
  }
  expect(attempts).toEqual([2, 2, 3, 3]);

  await server.stop();
  gateway.mood = 'accept';
  await server.start();
  await mac.start();
  await server.advance(15 * SECOND);
  await server.advance(5 * MINUTE);
  expect(tokensOf(gateway.accepted())).toEqual(['owner']);
});

test('two servers share the retries and send each once', async ({
  server,
  gateway,
  owner,
  mac,
}) => {
  const { clock, databaseUrl } = server;
  const other = await startTestServer({ clock, databaseUrl, pushSender: gateway.pushSender });
  onTestFinished(() => other.close());
  await enrol(owner, 'owner');
  gateway.mood = 'fail';
  const problems = Array.from({ length: 30 }, (_, n) => ({ key: `${n}`, message: `Problem ${n}` }));
  await mac.heartbeat({ problems });
  await server.settled();

  gateway.mood = 'accept';
  await Promise.all([server.advance(5 * SECOND), other.advance(0)]);
  expect(gateway.accepted()).toHaveLength(30);
  expect(new Set(gateway.accepted().map(({ route }) => route)).size).toBe(30);
});

test('a gateway that hangs holds up neither alerts, commands nor mail', async ({
  gateway,
  smtp,
  owner,
  mac,
}) => {
  await enrol(owner, 'owner');
  gateway.mood = 'hang';
  await mac.heartbeat(WARNING);
  await expect.poll(() => gateway.requests).toHaveLength(1);

  await mac.heartbeat(CRITICAL);
  await owner.waitFor('alert:new', ({ severity }) => severity === 'critical');
  const { id } = await owner.proposeAndConfirm({
    machineId: mac.machineId,
    kind: 'restart_machine',
  });
  await owner.commandReaches(id, 'succeeded');
  await expect.poll(() => smtp.mailsTo(owner.user.email)).toHaveLength(1);

  gateway.mood = 'accept';
  gateway.hangUp();
  await expect.poll(() => gateway.accepted()).toHaveLength(1);
});

test.for([
  [
    'its recipient was removed',
    ({ owner, member }) => owner.call('DELETE /team/members/:id', member.user),
  ],
  ['its device signed out', ({ member }) => member.call('POST /auth/logout')],
  ['its type was muted', ({ member }) => enrol(member, 'member', { disk_pressure: false })],
  ['its alert has resolved', ({ mac }) => mac.heartbeat({ diskUsedPct: 50 })],
  ['it is a day old', ({ server }) => server.advance(DAY)],
] as const)(
  'a waiting notification is dropped once %s',
  async ([, change], { server, gateway, owner, mac }) => {
    const member = await server.addMember(owner);
    await enrol(member, 'member');
    gateway.mood = 'fail';
    await mac.heartbeat(WARNING);
    await server.settled();

    gateway.mood = 'accept';
    await change({ server, owner, member, mac });
    await server.advance(5 * SECOND);
    expect(gateway.requests).toMatchObject([{ mood: 'fail' }]);
    expect((await server.ctx.pool.query('select from deliveries')).rowCount).toBe(0);
  },
);

test('only critical alerts are mailed, to those who want them, and a refusal is retried', async ({
  server,
  smtp,
  owner,
  mac,
}) => {
  const member = await server.addMember(owner);
  await member.call('PATCH /me', { body: { emailCriticalAlerts: false } });
  await mac.heartbeat(WARNING);
  await server.settled();
  smtp.refusing = true;
  await mac.heartbeat(CRITICAL);
  await server.settled();
  expect(smtp.mailsTo(owner.user.email)).toEqual([]);

  smtp.refusing = false;
  await server.advance(5 * SECOND);
  const [{ id, message }] = await owner.call('GET /alerts');
  expect(smtp.mailsTo(owner.user.email)).toMatchObject([
    { subject: `Studio: ${message}`, link: `${PUBLIC_URL}/app/alerts/${id}` },
  ]);
  expect(smtp.mailsTo(member.user.email)).toEqual([]);
});

test('the test notification reports what the gateway did', async ({ gateway, owner }) => {
  await expect(owner.call('POST /device-tokens/test')).rejects.toThrow(/Allow notifications/);
  await enrol(owner, 'owner');
  await owner.call('POST /device-tokens/test');
  expect(gateway.accepted()).toEqual([{ token: 'owner', platform: 'ios', ...TEST_PUSH_MESSAGE }]);
  gateway.mood = 'fail';
  await expect(owner.call('POST /device-tokens/test')).rejects.toThrow(/didn’t take it/);
});
