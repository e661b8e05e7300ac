import { SECOND } from '@pomona/protocol';
import { describe, expect, onTestFinished } from 'vitest';
import { scriptedChatModel } from '../../dev/server/chatModel';
import { alertsOf, crash } from '../server/alerts/support';
import { openChat } from '../server/chat/support';
import { numbered, print, projectIdOf, textsHeard } from '../server/logs/support';
import { createTestClock } from '../support/clock';
import { test as base } from '../support/fixtures';
import { Phone } from '../support/phone';
import { startTestServer } from '../support/server';
import { useServerProcess } from './support/programs';
import { startProxy } from './support/proxy';

const env = { CLUSTER: 'true' };
const projects = [{ name: 'api' }];

const meetsItsPeer = (server) => expect.poll(() => server.ctx.agents.adapter.serverCount()).toBe(2);

async function restartApi(phone, mac) {
  const projectId = await projectIdOf(phone, mac, 'api');
  return phone.proposeAndConfirm({ machineId: mac.machineId, kind: 'restart_project', projectId });
}

const pushed = [];
const services = {
  env,
  chatModel: scriptedChatModel,
  pushSender: { send: async (push) => void pushed.push(push) },
};

const test = base.extend({
  server: [
    async ({}, use) => {
      const server = await startTestServer(services);
      await use(server);
      await server.close();
    },
    { scope: 'file' },
  ],
  other: [
    async ({ server }, use) => {
      const other = await startTestServer({ ...services, databaseUrl: server.databaseUrl });
      await use(other);
      await other.close();
    },
    { scope: 'file' },
  ],
  async mac({ server, other, owner }, use) {
    await meetsItsPeer(server);
    await use(await other.addMac(new Phone(other.url, owner), { projects }));
    expect(other.loggedErrors).toEqual([]);
  },
});

describe('with the phone on one server and the Mac on another', () => {
  test('the fleet is live, and a command runs once', async ({ owner, mac }) => {
    await mac.heartbeat({ diskUsedPct: 61 });
    await owner.waitFor('machine:state', ({ diskUsedPct }) => diskUsedPct === 61);
    await owner.commandReaches((await restartApi(owner, mac)).id, 'succeeded');
    await owner.waitFor('project:state', ({ state }) => state === 'starting');
    expect(mac.heard('command')).toHaveLength(1);
  });

  test('a burst of logs arrives in order, and the agent knows when it is watched', async ({
    other,
    owner,
    mac,
  }) => {
    const source = { machineId: mac.machineId };
    await print(mac, 'api', numbered(0, 100));
    await owner.emit('logs:subscribe', source);
    await Promise.all(
      Array.from({ length: 100 }, (_, batch) => print(mac, 'api', numbered(100 + batch * 3, 3))),
    );
    await expect.poll(() => textsHeard(owner)).toEqual(numbered(0, 400));

    await mac.waitFor('logs:watch');
    mac.disconnect();
    await mac.start();
    await owner.emit('logs:unsubscribe', source);
    await other.advance(15 * SECOND);
    await expect
      .poll(() => mac.heard('logs:watch').map(({ watching }) => watching))
      .toEqual([true, true, false]);
  });

  test('chat’s tools reach the agent', async ({ owner, mac }) => {
    mac.answer = () => [
      { port: 3000, pid: 812, name: 'node', startedAt: new Date().toISOString() },
    ];
    const { text } = await (await openChat(owner, mac)).ask('Which ports are in use?');
    expect(text).toContain('`3000` **node** (pid 812)');
  });

  test('each alert is raised and pushed once', async ({ server, other, owner, mac }) => {
    await owner.call('PUT /device-tokens', { body: { token: 'phone', platform: 'ios' } });
    await crash(mac);
    mac.silence();
    await Promise.all([server, other].map((each) => each.advance(150 * SECOND)));
    await mac.heartbeat();

    await expect
      .poll(() =>
        owner
          .heard('alert:new')
          .map(({ type, status }) => `${type} ${status}`)
          .sort(),
      )
      .toEqual(['crash open', 'unreachable open', 'unreachable resolved']);
    expect(await alertsOf(owner)).toMatchObject([{ count: 1 }, { count: 1 }]);
    expect(pushed.map(({ body }) => body).sort()).toEqual([
      'Studio stopped answering',
      'api crashed with exit code 1',
    ]);
  });
});

describe('when one of two servers is killed', () => {
  const startServerProcess = useServerProcess();

  /** `address` leads to the doomed server until it dies, as a load balancer would. */
  async function startPair() {
    const survivor = await startTestServer({ env, clock: createTestClock({ ticking: true }) });
    onTestFinished(survivor.close);
    const doomed = await startServerProcess(survivor.databaseUrl, { env });
    const address = await startProxy(doomed.url);
    await meetsItsPeer(survivor);
    const owner = await survivor.signUp();
    const failOver = () => doomed.kill().then(() => address.pointAt(survivor.url));
    return { survivor, owner, atAddress: new Phone(address.url, owner), failOver };
  }

  base(
    'its Mac shows as unlinked, then runs on the other what was confirmed meanwhile',
    async () => {
      const { survivor, owner, atAddress, failOver } = await startPair();
      const mac = await survivor.addMac(atAddress, { projects });
      await owner.emit('logs:subscribe', { machineId: mac.machineId });
      await print(mac, 'api', ['before']);
      await failOver();
      await survivor.advance(10 * SECOND);
      await expect
        .poll(() => owner.machine(mac.machineId))
        .toMatchObject({ state: 'online', connected: false });

      const { id } = await restartApi(owner, mac);
      await mac.start();
      await print(mac, 'api', ['after']);
      await owner.commandReaches(id, 'succeeded');
      await expect.poll(() => textsHeard(owner)).toEqual(['before', 'after']);
      expect(await alertsOf(owner)).toEqual([]);
    },
  );

  base('its phone finds on the other how a command ended', async () => {
    const { survivor, owner, atAddress: phone, failOver } = await startPair();
    const mac = await survivor.addMac(owner, { projects, script: 'hang' });
    await phone.connect();
    const { id } = await restartApi(phone, mac);
    await phone.commandReaches(id, 'running');
    await failOver();
    await mac.report(id, 'succeeded');

    await expect.poll(() => phone.socket.connected).toBe(false);
    await phone.connect();
    expect(await phone.command(id)).toMatchObject({ status: 'succeeded' });
    await crash(mac);
    await phone.waitFor('alert:new');
  });
});
