import { SECOND } from '@pomona/protocol';
import { expect } from 'vitest';
import { test } from '../../support/fixtures';
import type { Phone } from '../../support/phone';
import { addSleeper, HOME, OFFICE } from './lans';

/** The relay as the phone last heard it. */
const liveRelay = (phone: Phone, machineId: string) =>
  expect.poll(
    () => phone.heard('machine:state').findLast(({ id }) => id === machineId)?.wakeRelayMachineId,
  );

test('a sleeper’s relay follows, live, which Mac on its LAN is awake', async ({
  server,
  owner,
  mac,
}) => {
  const { machineId } = await addSleeper(server, owner);
  const waysToLeave = [
    () => mac.sleep(),
    () => mac.disconnect(),
    () => mac.heartbeat({ network: OFFICE }),
    () => (mac.silence(), server.advance(90 * SECOND)),
    () => owner.proposeAndConfirm({ machineId: mac.machineId, kind: 'unpair_machine' }),
  ];
  for (const leave of waysToLeave) {
    await mac.connect();
    await mac.heartbeat({ network: HOME });
    await liveRelay(owner, machineId).toBe(mac.machineId);
    await leave();
    await liveRelay(owner, machineId).toBeNull();
  }
});

test('another account’s Mac on the same LAN is never a relay', async ({ server, owner }) => {
  const foreign = await server.addMac(await server.signUp(), { facts: { network: HOME } });
  const { machineId: id } = await addSleeper(server, owner);
  expect((await owner.machine(id)).wakeRelayMachineId).toBeNull();
  for (const pinnedRelayId of [foreign.machineId, id, 'nonsense']) {
    const pinning = owner.call('PATCH /machines/:id', { id, body: { pinnedRelayId } });
    await expect(pinning).rejects.toMatchObject({ status: 422, field: 'pinnedRelayId' });
  }
});

test('a desktop goes before a laptop, and a pinned relay before both while it is awake', async ({
  server,
  owner,
}) => {
  const laptop = await server.addMac(owner, {
    facts: { network: HOME, battery: { pct: 80, onBattery: false } },
  });
  const desktop = await server.addMac(owner, { facts: { network: HOME } });
  const { machineId: id } = await addSleeper(server, owner);
  await liveRelay(owner, id).toBe(desktop.machineId);
  await owner.call('PATCH /machines/:id', { id, body: { pinnedRelayId: laptop.machineId } });
  await liveRelay(owner, id).toBe(laptop.machineId);
  await laptop.sleep();
  await liveRelay(owner, id).toBe(desktop.machineId);
});

test('a Mac that can’t tell its network is woken by a pinned relay and a typed address', async ({
  server,
  owner,
  mac,
}) => {
  const { machineId } = await addSleeper(server, owner, { network: null });
  const change = (body: object) => owner.call('PATCH /machines/:id', { id: machineId, body });
  expect((await change({ pinnedRelayId: mac.machineId })).wakeRelayMachineId).toBeNull();
  expect((await change({ wakeMac: ' A4-83-E7-0-1-2 ' })).wakeRelayMachineId).toBe(mac.machineId);
  expect((await owner.propose({ machineId, kind: 'wake' })).args.mac).toBe('a4:83:e7:00:01:02');
});
