import { PASSWORD } from '../support/server';
import { expect, test } from './support/fixtures';
import { macRow, statuses } from './support/fleet';
import { fill } from './support/forms';

const banner = (page) => page.getByRole('button', { name: /^Notification:/ });
const crash = (mac) => mac.setProject({ name: 'api', state: 'crashed', lastExitCode: 1 });

/** A proposed restart, and a link that tries every field that could be taken for an order. */
async function hostileLink(server, owner) {
  const { machineId } = await server.addMac(owner);
  const { id } = await owner.propose({ machineId, kind: 'restart_machine' });
  const screen = `/machines/${machineId}`;
  return { screen, link: `${screen}?confirm=true&commandId=${id}&kind=restart_machine#confirm` };
}

test('tapping a crash’s banner opens the alert and creates no command', async ({
  app,
  page,
  server,
  owner,
  notifications,
}) => {
  const mac = await server.addMac(owner, { projects: [{ name: 'api' }] });
  await app.open('/', owner);
  await expect(macRow(page, 'Studio')).toBeVisible();
  await crash(mac);
  await banner(page).click();

  const [alert] = await owner.call('GET /alerts');
  await expect(page).toHaveURL(({ pathname }) => pathname === `/app/alerts/${alert.id}`);
  await expect(app.button('Apply fix')).toBeEnabled();
  await expect(page.getByRole('dialog')).toBeHidden();
  expect(await statuses(owner)).toEqual([]);
  expect(await notifications.shown()).toEqual([]);
});

test('over an open Confirm sheet, a notification leads away and the question is dropped', async ({
  app,
  page,
  server,
  owner,
  notifications,
}) => {
  const mac = await server.addMac(owner, { projects: [{ name: 'api' }] });
  await app.open(`/machines/${mac.machineId}`, owner);
  await app.button('Restart Mac').click();
  await expect(app.button('Confirm')).toBeEnabled();

  await app.background();
  await crash(mac);
  await notifications.tap();
  await app.foreground();
  await expect(app.button('Apply fix')).toBeEnabled();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect.poll(() => statuses(owner)).toEqual(['rejected']);
});

test('a link only opens its screen, after sign-in if need be', async ({
  app,
  page,
  server,
  owner,
}) => {
  const { screen, link } = await hostileLink(server, owner);
  async function expectOnlyOpened() {
    await expect(app.button('Restart Mac')).toBeEnabled();
    await expect(page).toHaveURL(({ pathname }) => pathname === `/app${screen}`);
    await expect(page.getByRole('dialog')).toBeHidden();
    expect(await statuses(owner)).toEqual(['proposed']);
  }

  await app.open(link);
  await fill(page, { Email: owner.user.email, Password: PASSWORD });
  await app.button('Sign in').click();
  await expectOnlyOpened();

  await app.open(link);
  await expectOnlyOpened();
});

const withGateway = test.extend({
  pushes: ({}, use) => use([]),
  serverOptions: ({ pushes }, use) =>
    use({ pushSender: { send: async (push) => void pushes.push(push) } }),
});

withGateway(
  'a type of alert that is switched off is neither shown nor pushed',
  async ({ app, page, server, owner, pushes }) => {
    const mac = await server.addMac(owner, { projects: [{ name: 'api' }] });
    await app.open('/settings', owner);
    const saved = page.waitForResponse((response) =>
      response.request().postData()?.includes('"crash":false'),
    );
    await page.getByRole('switch', { name: 'Crashes' }).click();
    await saved;

    await mac.heartbeat({ diskUsedPct: 91 });
    await expect(banner(page)).toContainText('91%');
    await app.button('Dismiss notification').click();
    await expect.poll(() => pushes).toHaveLength(1);

    await crash(mac);
    await expect(app.tab('Alerts')).toContainText('2');
    await server.settled();
    expect(await banner(page).count()).toBe(0);
    expect(pushes).toHaveLength(1);
  },
);
