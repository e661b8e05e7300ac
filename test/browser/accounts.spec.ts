import { PASSWORD } from '../support/server';
import { expect, test } from './support/fixtures';
import { dialog, fill, field, linkIn } from './support/forms';

const emptyFleet = (page) => page.getByRole('heading', { name: 'Pair your first Mac' });

test('Sign-in names each mistake, keeps what was typed, and then lets the owner in', async ({
  app,
  page,
  context,
  owner,
}) => {
  await app.open('/');
  await app.button('Sign in').click();
  await expect(app.text('Enter your email address.')).toBeVisible();
  await expect(app.text('Enter your password.')).toBeVisible();

  await fill(page, { Email: ` ${owner.user.email.toUpperCase()} `, Password: 'not the password' });
  await app.button('Sign in').click();
  await expect(app.text('Wrong email or password.')).toBeVisible();
  await app.expectAccessible();

  await context.setOffline(true);
  await fill(page, { Password: PASSWORD });
  await app.button('Sign in').click();
  await expect(app.text('No connection')).toBeVisible();

  await context.setOffline(false);
  await field(page, 'Email').press('Enter');
  await expect(field(page, 'Password')).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(emptyFleet(page)).toBeVisible();
});

test('a magic link signs in once, even after a mail scanner has opened it twice', async ({
  app,
  page,
  browser,
  server,
  mailbox,
}) => {
  const { user } = await server.signUp({ email: 'owner+macs@example.com' });
  await app.open('/sign-in');
  await fill(page, { Email: user.email });
  await app.button('Email me a sign-in link').click();
  await expect(app.text('Check your email')).toBeVisible();
  await expect(field(page, 'Email')).toHaveValue(user.email);
  const link = await linkIn(mailbox);

  const scanner = await browser.newPage();
  for (const visit of [() => scanner.goto(link), () => scanner.reload()]) {
    await visit();
    await expect(field(scanner, 'Email')).toHaveValue(user.email);
  }
  await scanner.waitForLoadState('networkidle');
  await scanner.close();

  await page.goto(link);
  await expect(field(page, 'Code')).not.toBeEmpty();
  await app.button('Sign in').click();
  await expect(emptyFleet(page)).toBeVisible();

  await app.tab('Settings').click();
  await app.button('Sign out').click();
  await dialog(page).press('Sign out');
  await expect(field(page, 'Password')).toBeVisible();
  await page.goto(link);
  await app.button('Sign in').click();
  await expect(page.getByRole('alert')).toContainText('expired');
});

test('a forgotten password is replaced with a mailed code, typed loosely', async ({
  app,
  page,
  owner,
  mailbox,
}) => {
  const { email } = owner.user;
  await app.open('/sign-in');
  await fill(page, { Email: `mistyped.${email}` });
  await app.button('Forgot password?').click();
  await app.button('Email me a code').click();
  await expect(field(page, 'Code')).toBeVisible();
  await fill(page, { Email: email });
  await app.button('Send another code').click();
  const code = new URLSearchParams(new URL(await linkIn(mailbox)).hash.slice(1)).get('code');

  await fill(page, {
    Code: code.toLowerCase().replaceAll('-', ' '),
    'New password': 'a new password',
  });
  await app.button('Save and sign in').click();
  await expect(emptyFleet(page)).toBeVisible();
  const { user } = await owner.call('POST /auth/login', {
    body: { email, password: 'a new password' },
  });
  expect(user.id).toBe(owner.user.id);
});

test('the owner changes their name and password, signs out a device, and deletes the account', async ({
  app,
  page,
  owner,
}) => {
  await app.open('/sign-in');
  await fill(page, { Email: owner.user.email, Password: PASSWORD });
  await app.button('Sign in').click();
  await app.tab('Settings').click();
  await app.button(/^owner@example.com/).click();

  await app.button(/^Name/).click();
  await dialog(page).submit({ Name: '  所有者 ' }, 'Save');
  await page.getByRole('switch', { name: 'Email critical alerts' }).click();
  await expect
    .poll(() => owner.call('GET /me'))
    .toMatchObject({ displayName: '所有者', emailCriticalAlerts: false });

  await app.button(/^Signed-in devices/).click();
  await app.button('Sign out iPhone').click();
  await dialog(page).submit({}, 'Sign out');
  await expect(owner.call('GET /me')).rejects.toMatchObject({ status: 401 });
  await app.button('Back to Account').click();

  await app.button(/^Change password/).click();
  await fill(page, { 'Current password': 'not the password', 'New password': 'a new password' });
  await dialog(page).press('Save');
  await expect(app.text('That isn’t your password.')).toBeVisible();
  await app.expectAccessible();
  await dialog(page).submit({ 'Current password': PASSWORD }, 'Save');

  await app.button('Delete account').click();
  await dialog(page).submit({ Password: 'a new password' }, 'Delete');
  await expect(app.text('This server has no account yet.')).toBeVisible();
  await expect(field(page, 'Email')).toBeEmpty();
});

test.describe('on a server without mail', () => {
  test.use({ serverOptions: { mailer: null } });

  test('an unknown address leads to Sign-in, which says what needs mail', async ({ app }) => {
    await app.open('/no/such/screen');
    await app.button('Go to Sign-in').click();
    await expect(app.text(/^Sign-in links are unavailable/)).toBeVisible();
    await expect(app.button('Email me a sign-in link')).toBeDisabled();
    await app.button('Forgot password?').click();
    await expect(app.text(/ recover$/)).toBeVisible();
  });
});
