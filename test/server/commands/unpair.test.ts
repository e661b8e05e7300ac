import { SECOND } from '@pomona/protocol';
import { expect } from 'vitest';
import { test } from './fixtures';

test('unpairing ends the token and what is pending, and Activity keeps who did it', async ({
  server,
  owner,
  mac,
  onApi,
}) => {
  const { machineId } = mac;
  const operator = await server.addMember(owner, [machineId]);
  mac.script = 'silent';
  const proposed = await operator.propose(onApi('stop_project'));
  await owner.proposeAndConfirm({ machineId, kind: 'restart_machine' });
  await expect(operator.propose({ machineId, kind: 'unpair_machine' })).rejects.toMatchObject({
    status: 403,
  });

  const unpair = await owner.proposeAndConfirm({ machineId, kind: 'unpair_machine' });
  expect(await owner.confirm(unpair.id)).toEqual(unpair);
  expect(await operator.waitFor('machine:removed')).toEqual({ id: machineId });
  expect(await owner.call('GET /machines')).toEqual([]);
  expect(await owner.call('GET /commands')).toMatchObject([
    { status: 'succeeded', machineName: 'Studio', confirmedBy: owner.user.id },
    { status: 'expired' },
    { status: 'expired', projectName: 'api', requestedByName: 'Member' },
  ]);
  await expect(operator.confirm(proposed.id)).rejects.toThrow('Studio was unpaired.');

  await expect.poll(() => mac.socket.connected).toBe(false);
  expect(mac.heard('unpaired')).toHaveLength(1);
  await expect(mac.connect()).rejects.toMatchObject({ data: { code: 'unpaired' } });
});

test('an unreachable Mac can be unpaired, and its alerts go with it', async ({
  server,
  owner,
  mac,
}) => {
  mac.disconnect();
  await server.advance(90 * SECOND);
  const { id } = await owner.propose({ machineId: mac.machineId, kind: 'unpair_machine' });
  expect(await owner.call('GET /alerts')).toHaveLength(1);
  await owner.confirm(id);
  expect(await owner.call('GET /alerts')).toEqual([]);
});
