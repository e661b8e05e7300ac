import { ALERT_TYPES } from '@pomona/protocol';
import { test } from './support/fixtures';

test('alerts', async ({ app, context, owner, fleet, shoot }) => {
  await app.open('/alerts', owner);
  await shoot('open', fleet.alerts.crash.message);
  await context.setOffline(true);
  await shoot('offline', 'showing cached data');
  await context.setOffline(false);
  await app.tab('Resolved').click();
  await shoot('empty', 'Nothing resolved yet');
});

test('alert', async ({ app, server, owner, fleet: { studio, alerts }, shoot }) => {
  for (const type of ALERT_TYPES) {
    await app.open(`/alerts/${alerts[type].id}`, owner);
    await shoot(type, 'Look closer');
  }
  await app.open(`/alerts/${alerts.disk_pressure.id}`);
  await app.button('Acknowledge').click();
  await shoot('acknowledged', 'Acknowledged by');
  await studio.heartbeat({ diskUsedPct: 70, diskFreeBytes: 148e9 });
  await shoot('resolved', 'Earlier:');
  await app.open(`/alerts/${alerts.crash.id}`, await server.addMember(owner));
  await shoot('read-only', 'Read-only access');
});
