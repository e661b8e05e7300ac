import { PASSWORD } from '../support/server';
import { expect, test } from './support/fixtures';
import { macRow, statuses } from './support/fleet';
import { fill } from './support/forms';

const notification = (page) => page.getByRole('button', { name: /^Notification:/ });
const tap = (page, payload) => page.evaluate((sent) => globalThis.pomonaPush.open(sent), payload);
const screenAt = (route) => (url) => url.pathname === `/app${route}`;
const crash = (mac) => mac.setProject({ name: 'api', state: 'crashed', lastExitCode: 1 });

/** A proposed restart, and a notification that tries every field that could be taken for an order. */
async function hostileRestart(server, owner) {
  const { machineId } = await server.addMac(owner);
  const { id } = await owner.propose({ machineId, kind: 'restart_machine' });
  const payload = {
    title: 'Studio',
    body: 'Tap to restart',
    route: `/machines/${machineId}?confirm=true&commandId=${id}&kind=restart_machine#confirm`,
    action: 'confirm',
    commandId: id,
  };
  return { machineId, payload };
}

test('Acceptance 5: tapping a crash notification opens the alert and creates no command', async ({
  app,
  page,
  server,
  owner,
}) => {
  const mac = await server.addMac(owner, { projects: [{ name: 'api' }] });
  await app.open('/', owner);
  await expect(macRow(page, 'Studio')).toBeVisible();

  await app.background();
  await crash(mac);
  await notification(page).click();
  await app.foreground();

  const [alert] = await owner.call('GET /alerts');
  await expect(page).toHaveURL(screenAt(`/alerts/${alert.id}`));
  await expect(app.button('Apply fix')).toBeEnabled();
  await expect(page.getByRole('dialog')).toBeHidden();
  expect(await statuses(owner)).toEqual([]);
});

test('no notification or link acts, from a cold start or the background', async ({
  app,
  page,
  server,
  owner,
}) => {
  const { machineId, payload } = await hostileRestart(server, owner);
  await page.addInitScript((sent) => (globalThis.pomonaLaunchNotification = sent), payload);
  await app.open('/', owner);
  await expect(app.button('Restart Mac')).toBeEnabled();

  await app.background();
  const unlisted = [
    `/commands/${payload.commandId}/confirm`,
    '/pair',
    `${server.url}/health`,
    '/alerts/../pair',
    {},
  ];
  for (const sent of [null, 'confirm', ...unlisted.map((route) => ({ ...payload, route }))]) {
    await tap(page, sent);
  }
  await app.foreground();
  await expect(page).toHaveURL(screenAt(`/machines/${machineId}`));

  await app.open(payload.route);
  await expect(app.button('Restart Mac')).toBeEnabled();
  await expect(page.getByRole('dialog')).toBeHidden();
  expect(await statuses(owner)).toEqual(['proposed']);

  // Over an open Confirm sheet, a notification leads away and the question is dropped.
  await app.button('Restart Mac').click();
  await expect(app.button('Confirm')).toBeVisible();
  await tap(page, { ...payload, route: '/alerts' });
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect.poll(() => statuses(owner)).toEqual(['rejected', 'proposed']);
});

for (const way of ['notification', 'link']) {
  test(`signed out, a ${way} waits for sign-in and then only opens its screen`, async ({
    app,
    page,
    server,
    owner,
  }) => {
    const { machineId, payload } = await hostileRestart(server, owner);
    await app.open(way === 'link' ? payload.route : '/');
    await fill(page, { Email: owner.user.email, Password: PASSWORD });
    if (way === 'notification') await tap(page, payload);
    await app.button('Sign in').click();

    await expect(app.button('Restart Mac')).toBeEnabled();
    await expect(page).toHaveURL(screenAt(`/machines/${machineId}`));
    await expect(page.getByRole('dialog')).toBeHidden();
    expect(await statuses(owner)).toEqual(['proposed']);
  });
}

const withGateway = test.extend({
  pushes: ({}, use) => use([]),
  serverOptions: ({ pushes }, use) =>
    use({ pushSender: { send: async (push) => void pushes.push(push) } }),
});

withGateway(
  'an alert that comes by socket and by push shows once, and not if its type is off',
  async ({ app, page, server, owner, pushes }) => {
    const mac = await server.addMac(owner, { projects: [{ name: 'api' }] });
    await app.open('/settings', owner);
    const saved = page.waitForResponse((response) =>
      response.request().postData()?.includes('"crash":false'),
    );
    await page.getByRole('switch', { name: 'Crashes' }).click();
    await saved;

    await mac.heartbeat({ diskUsedPct: 91 });
    await expect(notification(page)).toContainText('91%');
    await app.button('Dismiss notification').click();
    await expect.poll(() => pushes).toHaveLength(1);
    await page.evaluate((push) => globalThis.pomonaPush.receive(push), pushes[0]);

    await crash(mac);
    await expect(app.tab('Alerts')).toContainText('2');
    await server.settled();
    expect(await notification(page).count()).toBe(0);
    expect(pushes).toHaveLength(1);
  },
);
