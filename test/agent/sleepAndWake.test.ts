import { HOUR, MINUTE } from '@pomona/protocol';
import { expect, vi } from 'vitest';
import { profiles } from '../../dev/macs/profiles';
import { failedWith, pairMac, test } from './realAgent';

const connections = (mac) => mac.printed.filter((line) => line.startsWith('Connected')).length;

async function fallAsleep(mac) {
  await mac.start();
  mac.announce('sleep');
  await expect.poll(mac.seen).toMatchObject({ state: 'asleep' });
}

async function startRelay(owner, sendWakePackets) {
  const relay = await pairMac(owner, profiles.ciRunner);
  relay.host.sendWakePackets = sendWakePackets;
  await relay.start();
}

test('through sleep, a background wake and sleep, a Mac stays asleep with no alert', async ({
  mac,
  owner,
  server,
}) => {
  await fallAsleep(mac);
  await owner.caughtUp();
  owner.forget();

  await server.advance(HOUR);
  mac.clock.jump(HOUR);
  await expect.poll(() => connections(mac)).toBe(2);
  await mac.report();
  await server.advance(10 * MINUTE);

  await owner.caughtUp();
  const states = [...owner.heard('machine:state'), await mac.seen()].map(({ state }) => state);
  expect(new Set(states)).toEqual(new Set(['asleep']));
  expect(await mac.alerts()).toEqual([]);

  mac.announce('wake');
  await expect.poll(mac.seen).toMatchObject({ state: 'online', connected: true });
});

test('a background wake corrects a Mac whose sleep was never reported', async ({ mac, server }) => {
  await mac.start();
  mac.state.asleep = true;
  await server.advance(HOUR);
  expect(await mac.seen()).toMatchObject({ state: 'unreachable' });
  mac.clock.jump(HOUR);
  await expect.poll(mac.seen).toMatchObject({ state: 'asleep' });
});

test('a Mac that returns on another network says so at once', async ({ mac, server }) => {
  await mac.start();
  mac.state.network = profiles.studio.network;
  server.ctx.agents.in(mac.machineId).disconnectSockets(true);
  await expect.poll(mac.seen).toMatchObject({ network: { lanId: 'home' } });
});

test('a wake goes through the relay, and the sleeper makes its dark wake a full one', async ({
  mac,
  owner,
}) => {
  const sendWakePackets = vi.fn(mac.launch);
  await startRelay(owner, sendWakePackets);
  await fallAsleep(mac);
  await mac.stop();

  expect(await mac.run('wake')).toMatchObject({ status: 'succeeded' });
  expect(sendWakePackets).toHaveBeenCalledExactlyOnceWith({
    mac: '00:00:5e:00:53:02',
    broadcast: '10.0.7.255',
  });
  expect(mac.state.asleep).toBe(false);
  expect(await mac.seen()).toMatchObject({ state: 'online' });
});

test('a wake packet that meets EHOSTUNREACH fails with a hint about Local Network permission', async ({
  mac,
  owner,
}) => {
  const denied = Object.assign(new Error('send EHOSTUNREACH 10.0.7.255:9'), {
    code: 'EHOSTUNREACH',
  });
  await startRelay(owner, () => Promise.reject(denied));
  await fallAsleep(mac);
  await mac.stop();
  expect(await mac.run('wake')).toMatchObject(failedWith('Privacy & Security › Local Network'));
});
