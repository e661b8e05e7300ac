import { SECOND } from '@pomona/protocol';
import { expect } from 'vitest';
import { test } from '../../support/fixtures';
import { alertEvents, alertsOf, crash } from './support';

const acknowledge = (phone, id) =>
  phone.call('PATCH /alerts/:id', { id, body: { status: 'acknowledged' } });

test('the list filters, pages, and puts the latest raised first', async ({
  server,
  owner,
  mac,
}) => {
  const mini = await server.addMac(owner, { name: 'Mini', facts: { diskUsedPct: 91 } });
  await mac.heartbeat({ diskUsedPct: 92 });
  await crash(mac);
  await crash(mac, { name: 'web' });
  await server.advance(SECOND);
  await mini.heartbeat({ diskUsedPct: 98 });

  const all = await alertsOf(owner);
  expect(all.map(({ projectName, machineName }) => projectName ?? machineName)).toEqual([
    'Mini',
    'web',
    'api',
    'Studio',
  ]);
  expect(await alertsOf(owner, { limit: 1, before: all[1].id })).toEqual([all[2]]);
  expect(await alertsOf(owner, { machineId: mini.machineId })).toEqual([all[0]]);
  expect(await alertsOf(owner, { before: 'nonsense' })).toEqual([]);

  const acknowledged = await acknowledge(owner, all[1].id);
  expect(await alertsOf(owner, { status: 'acknowledged' })).toEqual([acknowledged]);
  expect(await owner.call('GET /alert-counts')).toEqual({ info: 0, warning: 1, critical: 2 });
});

test('acknowledging twice changes nothing, and never revives a resolved alert', async ({
  owner,
  mac,
}) => {
  await crash(mac);
  const [{ id }] = await alertsOf(owner);
  const first = await acknowledge(owner, id);
  expect(first).toMatchObject({ status: 'acknowledged', acknowledgedByName: 'Owner', revision: 2 });
  expect(await acknowledge(owner, id)).toEqual(first);

  await mac.setProject({ name: 'api', state: 'stopped' });
  await expect(acknowledge(owner, id)).rejects.toMatchObject({ status: 422 });
});

test('members see alerts, operators acknowledge them, and strangers get nothing', async ({
  server,
  owner,
  mac,
}) => {
  const reader = await server.addMember(owner);
  const operator = await server.addMember(owner, [mac.machineId]);
  const stranger = await server.signUp();
  await crash(mac);
  const { id } = await reader.waitFor('alert:new');

  expect(await alertEvents(stranger)).toEqual([]);
  expect(await alertsOf(stranger, { machineId: mac.machineId })).toEqual([]);
  await expect(acknowledge(stranger, id)).rejects.toMatchObject({ status: 404 });
  await expect(acknowledge(reader, id)).rejects.toMatchObject({
    status: 403,
    message: 'Read-only access',
  });
  expect(await acknowledge(operator, id)).toMatchObject({ acknowledgedByName: 'Member' });
});

test('the database refuses a second unresolved alert for one cause', async ({ server, mac }) => {
  await crash(mac);
  const columns =
    'machine_id, type, subject, severity, status, message, evidence, created_at, raised_at';
  const copy = `insert into alerts (${columns}) select ${columns} from alerts where machine_id = $1`;
  await expect(server.ctx.pool.query(copy, [mac.machineId])).rejects.toMatchObject({
    constraint: 'alerts_one_unresolved_per_cause',
  });
});
