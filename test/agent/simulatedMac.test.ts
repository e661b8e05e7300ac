import { expect, onTestFinished } from 'vitest';
import { profiles } from '../../dev/macs/profiles';
import { startSimulatedMac } from '../../dev/macs/simulatedMac';
import { temporaryFolder, test } from './realAgent';

async function simulate(owner, profile) {
  const { code } = await owner.call('POST /pairing-codes');
  const home = temporaryFolder();
  const mac = await startSimulatedMac({
    serverUrl: owner.serverUrl,
    home,
    profile,
    pairingCode: code,
    rebootMs: 0,
  });
  onTestFinished(mac.stop);
  return mac;
}

async function resultOf(owner, { machineId }, kind, args) {
  const { id } = await owner.proposeAndConfirm({ machineId, kind, args });
  return (await owner.commandReaches(id, 'succeeded')).resultMessage;
}

test('simulated Macs wake each other, free disk space, restart and crash', async ({ owner }) => {
  const studio = await simulate(owner, {
    ...profiles.studio,
    projects: profiles.studio.projects.slice(0, 1),
  });
  const air = await simulate(owner, profiles.travelAir);

  await air.sleep();
  await resultOf(owner, air, 'wake');
  expect(await resultOf(owner, studio, 'apply_fix', { fix: 'clear-derived-data' })).toBe(
    'Freed 59.3 GB. The disk is 79% full. clear-derived-data finished.',
  );
  expect(await resultOf(owner, studio, 'restart_machine')).toContain('1 project started again');
  await studio.crash('api');
  await expect
    .poll(async () =>
      (await owner.call('GET /alerts')).map(({ type, status }) => `${type} ${status}`).sort(),
    )
    .toEqual(['crash open', 'disk_pressure resolved']);
});
