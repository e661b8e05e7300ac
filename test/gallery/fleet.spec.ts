import { TIMING } from '@pomona/protocol';
import { test } from './support/fixtures';

test.use({ notificationPermission: 'default' });

test('pairing', async ({ app, page, server, owner, shoot }) => {
  await app.open('/', owner);
  await shoot('first Mac', 'Works once');
  await server.addMac(owner);
  await shoot('done', 'Get notified');
  await app.tab('Asleep').click();
  await shoot('none asleep', 'No Mac is asleep');
  await app.button('Pair a Mac').click();
  await shoot('another Mac', 'Works once');
  await page.clock.setFixedTime(Date.now() + TIMING.pairingCode);
  await shoot('expired', 'The code has expired');
});

test('fleet', async ({ app, page, context, server, owner, fleet, shoot }) => {
  await app.open('/', owner);
  await shoot('live', 'Live');
  fleet.studio.script = 'hang';
  await owner.proposeAndConfirm({ machineId: fleet.studio.machineId, kind: 'restart_machine' });
  fleet.awkward.disconnect();
  for (const name of ['Mini 1', 'Mini 2', 'Mini 3']) await server.addMac(owner, { name });
  await shoot('restarting', 'Restarting');
  await context.setOffline(true);
  await shoot('offline', 'showing cached data');
  await context.setOffline(false);
  await page.getByPlaceholder('Search Macs').fill('laptop');
  await shoot('nothing found', 'Nothing found');
  await app.background();
  await fleet.studio.setProject({ name: 'web', state: 'crashed', lastExitCode: 137 });
  await shoot('notification', 'web crashed');
});

test('mac', async ({ app, context, server, owner, fleet, shoot }) => {
  const open = (mac, phone = owner) => app.open(`/machines/${mac.machineId}`, phone);
  await open(fleet.studio);
  await shoot('online', 'Recent alerts');
  await context.setOffline(true);
  await shoot('offline', 'showing cached data');
  await context.setOffline(false);
  await open(fleet.awkward);
  await shoot('long name', 'Recent alerts');
  await open(fleet.silent);
  await shoot('unreachable', 'Recent alerts');
  await open(fleet.unheard);
  await shoot('never reported', 'hasn’t reported yet');
  await open(fleet.asleep);
  await shoot('asleep', 'Recent alerts');
  await fleet.studio.sleep();
  await shoot('no relay', 'No awake machine');
  await open(fleet.awkward, await server.addMember(owner));
  await shoot('read-only', 'Read-only access');
});
