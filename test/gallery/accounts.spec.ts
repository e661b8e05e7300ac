import { fill } from '../browser/support/forms';
import { test } from './support/fixtures';

test('sign-in', async ({ app, page, context, owner, shoot }) => {
  await app.open('/');
  await shoot('blank', 'Your server');
  await app.button('Sign in').click();
  await shoot('left empty', 'Enter your password.');
  await fill(page, { Email: owner.user.email, Password: 'not the password' });
  await app.button('Sign in').click();
  await shoot('refused', 'Wrong email or password.');
  await context.setOffline(true);
  await app.button('Sign in').click();
  await shoot('offline', 'No connection');
  await context.setOffline(false);
  await app.button('Email me a sign-in link').click();
  await shoot('code', 'Check your email');
  await app.open('/', owner);
  await owner.call('POST /auth/logout');
  await shoot('expired', 'Your session has ended');
  await app.open('/sign-in/code#email=owner%40example.com&code=ABCD-EFGH-JKMN');
  await shoot('from a link', 'Finish signing in');
});

test('recovery', async ({ app, page, owner, shoot }) => {
  await app.open('/sign-in/recover');
  await shoot('asking', 'Email me a code');
  await fill(page, { Email: owner.user.email });
  await app.button('Email me a code').click();
  await shoot('mailed', 'a code is on its way');
});

test.describe(() => {
  test.use({ serverOptions: { mailer: null } });

  test('new server', async ({ app, shoot }) => {
    await app.open('/');
    await shoot('sign-in', 'no account yet');
    await app.button('Create an account').click();
    await shoot('register', 'Setup code');
    await app.open('/sign-in/recover');
    await shoot('recovery', 'no mail set up');
  });
});

test('dead end', async ({ app, page, owner, shoot }) => {
  await app.open('/no/such/screen', owner);
  await shoot('not found', 'Nothing at this address');
  await page.route('**/me/sessions', (route) => route.fulfill({ json: [null] }));
  await app.open('/settings/devices');
  await shoot('crash', 'Pomona hit a problem');
  app.errors.length = 0;
});
