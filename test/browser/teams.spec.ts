import { PASSWORD } from '../support/server';
import { expect, test } from './support/fixtures';
import { dialog, field, fill, linkIn } from './support/forms';

test('an invited person creates an account from the mail and sees the team’s Macs, read-only', async ({
  app,
  page,
  server,
  owner,
  mailbox,
}) => {
  await server.addMac(owner, { name: 'Studio' });
  await app.open('/settings/team', owner);
  await app.button('Invite someone').click();
  await dialog(page).submit({ Email: 'Member@Example.com' }, 'Invite');
  await expect(app.text('Emailed to member@example.com')).toBeVisible();
  const link = await linkIn(mailbox);
  await expect(app.text(link)).toBeVisible();
  await app.expectAccessible();

  await owner.call('POST /auth/logout');
  await expect(app.text('Your session has ended. Sign in again.')).toBeVisible();
  await page.goto(link);
  await expect(field(page, 'Email')).toHaveValue('member@example.com');
  await fill(page, { Name: 'Member', Password: PASSWORD });
  await app.button('Create account').click();
  await app.text('Studio').click();
  await expect(app.button('Restart Mac')).toBeDisabled();
  await expect(app.text('Read-only access')).toBeVisible();
});

test('granting a Mac, withdrawing it and removing the member each take effect at once', async ({
  app,
  page,
  server,
  owner,
}) => {
  const studio = await server.addMac(owner, { name: 'Studio' });
  const mini = await server.addMac(owner, { name: 'Office Mini' });
  const member = await server.addMember(owner);
  const tryRestart = ({ machineId }) =>
    member
      .propose({ machineId, kind: 'restart_machine' })
      .catch((error) => error)
      .then(({ status }) => status);
  const outcomes = () => Promise.all([studio, mini].map(tryRestart));
  const grant = (name) => page.getByRole('switch', { name });

  await app.open('/settings/team', owner);
  await app.button(/^Member Read-only/).click();
  await grant('Studio').click();
  await grant('Office Mini').click();
  await expect.poll(outcomes).toEqual(['proposed', 'proposed']);
  await grant('Studio').click();
  await expect.poll(outcomes).toEqual([403, 'proposed']);
  await expect(grant('Studio')).not.toBeChecked();
  await expect(grant('Office Mini')).toBeChecked();

  await app.button('Remove from team').click();
  await dialog(page).submit({}, 'Remove');
  await expect(app.text(/ · 1 member$/)).toBeVisible();
  expect(await outcomes()).toEqual([404, 404]);
});

test('someone with an account joins by code, and leaves again', async ({
  app,
  page,
  server,
  owner,
}) => {
  await server.addMac(owner, { name: 'Studio' });
  const { code } = await owner.call('POST /team/invitations', { body: {} });
  await app.open('/settings/team', await server.signUp({ displayName: 'Member' }));
  await app.button('Join a team').click();
  await dialog(page).submit({ 'Invitation code': code }, 'Join');
  await expect(app.button('Invite someone')).toBeHidden();
  await app.tab('Fleet').click();
  await expect(app.text('Studio')).toBeVisible();

  await app.tab('Settings').click();
  await app.button('Leave team').click();
  await dialog(page).submit({}, 'Leave');
  await app.tab('Fleet').click();
  await expect(page.getByRole('heading', { name: 'Pair your first Mac' })).toBeVisible();
});

test('the owner renames the team, revokes an invitation and ends the team', async ({
  app,
  page,
  server,
  owner,
}) => {
  const { code } = await owner.call('POST /team/invitations', { body: {} });
  await app.open('/settings/team', owner);
  await app.button('Rename team').click();
  await dialog(page).submit({ Name: ' Orchard ' }, 'Save');
  await expect(app.text('Orchard · 1 member')).toBeVisible();

  await app.button('Revoke the invitation for anyone').click();
  await dialog(page).submit({}, 'Revoke');
  const joining = (await server.signUp()).call('POST /team/join', { body: { code } });
  await expect(joining).rejects.toMatchObject({ field: 'code' });

  await app.button('End team').click();
  await dialog(page).submit({}, 'End team');
  await expect(app.text('Just you so far')).toBeVisible();
  expect(await owner.call('GET /team')).toBeNull();
});
