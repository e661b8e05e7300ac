import { MESSAGES, MINUTE } from '@pomona/protocol';
import { expect } from 'vitest';
import { test } from '../../support/fixtures';
import { addSleeper, HOME, OFFICE } from '../fleet/lans';

test('Acceptance 7: wake without a relay is refused', async ({ server, owner }) => {
  await server.addMac(owner, { facts: { network: OFFICE } });
  const { machineId } = await addSleeper(server, owner);
  await expect(owner.propose({ machineId, kind: 'wake' })).rejects.toMatchObject({
    status: 422,
    message: MESSAGES.noRelay,
  });
});

test('Acceptance 8: wake goes to the relay, and ends with the target’s heartbeat', async ({
  server,
  owner,
  mac,
}) => {
  await mac.heartbeat({ network: { ...HOME, mac: 'a4:83:e7:00:00:09' } });
  const sleeper = await addSleeper(server, owner);
  const { id, preview } = await owner.proposeAndConfirm({
    machineId: sleeper.machineId,
    kind: 'wake',
  });
  expect(preview).toMatchObject({
    effects: ['Studio sends the wake packet to Air.'],
    warnings: [],
  });
  await owner.commandReaches(id, 'running');
  expect(mac.heard('command')).toMatchObject([
    { id, kind: 'wake', args: { mac: HOME.mac, broadcast: HOME.broadcast } },
  ]);
  expect((await mac.report(id, 'succeeded')).ok).toBe(false);

  await sleeper.connect();
  await sleeper.sleep();
  expect(sleeper.heard('wake:pending')).toHaveLength(1);
  expect((await owner.command(id)).status).toBe('running');
  await sleeper.heartbeat();
  expect((await owner.command(id)).status).toBe('succeeded');
  expect(await owner.machine(sleeper.machineId)).toMatchObject({ state: 'online', inFlight: [] });
  expect(sleeper.heard('command')).toEqual([]);
});

test('an unlikely wake is warned of, and fails after 2 minutes', async ({ server, owner, mac }) => {
  await mac.heartbeat({ network: HOME });
  const { machineId } = await addSleeper(server, owner, {
    network: { ...HOME, wifi: true, wakeOnLan: false },
    battery: { pct: 60, onBattery: true },
  });
  const { id, preview } = await owner.proposeAndConfirm({ machineId, kind: 'wake' });
  expect(preview.warnings.join()).toMatch(/network access.*battery.*Wi-Fi/);
  await owner.commandReaches(id, 'running');
  await server.advance(2 * MINUTE);
  expect((await owner.command(id)).resultMessage).toMatch('Air did not wake within 2 minutes.');
  expect(await owner.machine(machineId)).toMatchObject({ state: 'asleep', inFlight: [] });
});

test('a wake is never sent through another relay than the one shown', async ({
  server,
  owner,
  mac,
}) => {
  await mac.heartbeat({ network: HOME });
  const { machineId } = await addSleeper(server, owner);
  const { id } = await owner.propose({ machineId, kind: 'wake' });
  await mac.sleep();
  await expect(owner.confirm(id)).rejects.toThrow(MESSAGES.noRelay);
  await server.addMac(owner, { facts: { network: HOME } });
  await expect(owner.confirm(id)).rejects.toThrow('has changed since it was shown');
});

test('a restart names the sleepers that have no other relay', async ({ server, owner, mac }) => {
  await mac.heartbeat({ network: HOME });
  await addSleeper(server, owner);
  const relayNotes = async () => {
    const { preview } = await owner.propose({ machineId: mac.machineId, kind: 'restart_machine' });
    return preview.notes.filter(({ topic }) => topic === 'relay');
  };
  expect(await relayNotes()).toMatchObject([{ text: 'Air can’t be woken until Studio is back.' }]);
  await server.addMac(owner, { facts: { network: HOME } });
  expect(await relayNotes()).toEqual([]);
});
