import { PASSWORD } from '../support/server';
import { expect, test } from './support/fixtures';
import { macRow, statuses, storedCache } from './support/fleet';
import { fill } from './support/forms';

const banner = (page) =>
  page.getByText(/^Offline: showing cached data from \d\d:\d\d/).filter({ visible: true });

test('Acceptance 10: airplane mode shows cached data and disables actions', async ({
  app,
  page,
  context,
  server,
  owner,
}) => {
  const mac = await server.addMac(owner);
  await app.open('/', owner);
  await expect(macRow(page, 'Studio')).toBeVisible();

  await context.setOffline(true);
  await expect(banner(page)).toBeVisible();
  await mac.heartbeat({ diskUsedPct: 72 });
  await expect(macRow(page, 'Studio')).toContainText('50%');
  await macRow(page, 'Studio').click();
  await expect(app.button('Restart Mac')).toBeDisabled();
  await expect(app.text('No connection')).toBeVisible();

  await context.setOffline(false);
  await expect(app.text('72%')).toBeVisible();
  await expect(app.button('Restart Mac')).toBeEnabled();
  await expect(banner(page)).toBeHidden();
});

test('a cold start without the server shows the cached fleet, and reconnects by itself', async ({
  app,
  page,
  server,
  owner,
}) => {
  await server.addMac(owner);
  await app.open('/', owner);
  await expect.poll(() => storedCache(page)).toContain('Studio');

  let reachable = false;
  // Without WebSockets, as behind some mesh proxies, the socket polls and can be cut off below.
  await page.addInitScript(() => {
    window.WebSocket = class extends WebSocket {
      constructor(url) {
        super(url.replace('transport=websocket', 'transport=refused'));
      }
    };
  });
  await page.route(
    ({ pathname }) => !pathname.startsWith('/app'),
    (route) => (reachable ? route.continue() : route.abort()),
  );
  await page.reload();
  await expect(macRow(page, 'Studio')).toBeVisible();
  await expect(banner(page)).toBeVisible();

  await server.addMac(owner, { name: 'Mini' });
  reachable = true;
  await expect(macRow(page, 'Mini')).toBeVisible();
  await expect(banner(page)).toBeHidden();
});

test('without the internet, a server that answers over the mesh still takes actions', async ({
  app,
  page,
  server,
  owner,
}) => {
  const mac = await server.addMac(owner);
  await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));
  await app.open(`/machines/${mac.machineId}`, owner);
  await expect(app.button('Restart Mac')).toBeEnabled();
  await page.evaluate(() => window.dispatchEvent(new Event('offline')));

  await app.button('Restart Mac').click();
  await app.confirm();
  await expect(app.text('Restarted Studio').first()).toBeVisible();
  expect(await statuses(owner)).toEqual(['succeeded']);
  await expect(banner(page)).toBeHidden();
});

test('an expired sign-in keeps the cache, for that user alone', async ({
  app,
  page,
  server,
  owner,
}) => {
  await server.addMac(owner);
  await server.signUp({ email: 'other@example.com' });
  await app.open('/', owner);
  await expect.poll(() => storedCache(page)).toContain('Studio');

  await owner.call('POST /auth/logout');
  await expect(app.button('Sign in')).toBeVisible();
  expect(await storedCache(page)).toContain('Studio');

  // With the fleet's reply held back, any row on screen could only have come from the cache.
  await page.route('**/machines', () => {});
  await fill(page, { Email: 'other@example.com', Password: PASSWORD });
  await app.button('Sign in').click();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await expect(macRow(page, 'Studio')).toBeHidden();
  await expect.poll(() => storedCache(page)).not.toContain('Studio');
});
