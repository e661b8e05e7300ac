import { dialog } from '../browser/support/forms';
import { test } from './support/fixtures';
import { LONG_NAME } from './support/fleet';

const LONG_EMAIL = 'release.engineering.on-call@builds.example.com';

test.use({ notificationPermission: 'default' });

test('settings', async ({ app, context, owner, fleet, shoot }) => {
  await app.open('/settings', owner);
  await shoot('notifications off', 'Notifications are off');
  await app.button('Enable').click();
  await shoot('notifications on', 'Send a test notification');
  await owner.call('PATCH /me', { body: { displayName: LONG_NAME } });
  const pages = [
    ['account', 'Change password'],
    ['devices', 'This device'],
    ['appearance', 'Always dark'],
    ['about', 'Push gateway'],
    ['activity', 'No actions yet'],
    ['machines', 'Travel Air'],
  ];
  for (const [name, sign] of pages) {
    await app.open(`/settings/${name}`);
    await shoot(name, sign);
  }
  await app.open(`/settings/machines/${fleet.awkward.machineId}`);
  await shoot('one machine', 'Hardware address');
  await context.setOffline(true);
  await shoot('offline', 'showing cached data');
});

test('sheet', async ({ app, owner, fleet, shoot }) => {
  const machine = `/settings/machines/${fleet.asleep.machineId}`;
  const sheets = [
    ['/settings', 'Sign out'],
    ['/settings', 'Delete local cache'],
    ['/settings/account', 'Change password'],
    ['/settings/account', 'Delete account'],
    ['/settings/team', 'Invite someone'],
    ['/settings/team', 'Join a team'],
    [machine, 'Rename'],
    [machine, 'Relay'],
    [machine, 'Hardware address'],
  ];
  for (const [route, opener] of sheets) {
    await app.open(route, owner);
    await app.button(new RegExp(`^${opener}`)).click();
    await shoot(opener, 'Cancel');
  }
});

test('team', async ({ app, page, server, owner, fleet, shoot }) => {
  await app.open('/settings/team', owner);
  await shoot('empty', 'Just you so far');
  const member = await server.addMember(owner, [fleet.studio.machineId]);
  await member.call('PATCH /me', { body: { displayName: LONG_NAME } });
  await app.button('Invite someone').click();
  await dialog(page).submit({ Email: LONG_EMAIL }, 'Invite');
  await shoot('invited', 'Emailed to');
  await app.open(`/settings/team/${member.user.id}`);
  await shoot('one member', 'May operate');
  await app.button('Remove from team').click();
  await shoot('removing', 'They keep their account');
  await app.open('/settings/team', member);
  await shoot('as a member', 'Leave team');
  await app.open('/settings/machines');
  await shoot('no own Macs', 'No Macs of your own yet');
});
