import { MESSAGES, TIMING } from '@pomona/protocol';
import { test as base, expect } from './support/fixtures';
import { macRow, statuses, step } from './support/fleet';

const CONFIRM_ROUTE = '**/commands/*/confirm';

/** Each test starts on Studio's Machine Detail. */
const test = base.extend({
  async mac({ app, page, server, owner }, use) {
    const mac = await server.addMac(owner, { script: 'hang' });
    await app.open('/', owner);
    await macRow(page, 'Studio').click();
    await use(mac);
  },
});

test('Cancel, the backdrop, a swipe, Escape and Back each reject the restart', async ({
  app,
  page,
  owner,
  mac,
}) => {
  const title = page.getByRole('heading', { name: 'Restart Studio?' });
  async function swipeDown() {
    const { y } = await title.boundingBox();
    await page.mouse.move(195, y - 18);
    await page.mouse.down();
    await page.mouse.move(195, 830, { steps: 8 });
    await page.mouse.up();
  }
  const waysOut = [
    () => app.button('Cancel').click(),
    () => page.mouse.click(195, 10),
    swipeDown,
    () => page.keyboard.press('Escape'),
    () => page.goBack(),
  ];
  for (const leave of waysOut) {
    await app.button('Restart Mac').click();
    await expect(app.button('Confirm')).toBeEnabled();
    await leave();
    await expect(title).toBeHidden();
  }
  await expect.poll(() => statuses(owner)).toEqual(waysOut.map(() => 'rejected'));
  expect(mac.heard('command')).toEqual([]);
});

test('Confirm holds for a second, again after the background, and a double tap confirms once', async ({
  app,
  page,
  mac,
}) => {
  const confirm = app.button('Confirm');
  await app.button('Restart Mac').click();
  await expect(confirm).toBeEnabled();

  await app.background();
  await expect(confirm).toBeDisabled();
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + TIMING.heartbeat);
  await app.foreground();
  await page.clock.runFor(TIMING.confirmHold - 1);
  await expect(confirm).toBeDisabled();
  await page.clock.resume();

  let confirms = 0;
  await page.route(CONFIRM_ROUTE, (route) => (confirms++, route.continue()));
  await confirm.dblclick();
  await expect(step(page, 'Running, in progress')).toBeVisible();
  expect(confirms).toBe(1);
  expect(mac.heard('command')).toHaveLength(1);
});

test('Confirm is disabled when the connection drops or another action starts', async ({
  app,
  page,
  context,
  owner,
  mac,
}) => {
  const sheet = page.getByRole('dialog');
  await app.button('Restart Mac').click();
  await expect(sheet).toBeVisible();
  await context.setOffline(true);
  await expect(sheet).toContainText(MESSAGES.noConnection);
  await expect(app.button('Confirm')).toBeDisabled();

  await owner.proposeAndConfirm({ machineId: mac.machineId, kind: 'restart_machine' });
  await context.setOffline(false);
  await expect(sheet).toContainText(MESSAGES.busy);
  await expect(app.button('Confirm')).toBeDisabled();
});

test('a confirm that gets lost is cancelled, and can’t land late', async ({
  app,
  page,
  owner,
  mac,
}) => {
  await page.route(CONFIRM_ROUTE, (route) => route.abort());
  await app.button('Restart Mac').click();
  await app.confirm();
  await expect(page.getByRole('dialog')).toContainText(
    'didn’t reach the server, so it was cancelled',
  );

  const [{ id }] = await owner.call('GET /commands');
  await expect(owner.confirm(id)).rejects.toMatchObject({ status: 422 });
  expect(mac.heard('command')).toEqual([]);
});

test('when the reply to Confirm is lost, the app finds out that it ran', async ({
  app,
  page,
  context,
  mac,
}) => {
  await page.route(CONFIRM_ROUTE, async (route) => {
    await context.setOffline(true);
    await route.fetch();
    await route.abort();
  });
  await app.button('Restart Mac').click();
  await app.confirm();
  await expect(page.getByRole('dialog')).toContainText('may or may not have started');

  await context.setOffline(false);
  await expect(step(page, 'Running, in progress')).toBeVisible();
  expect(mac.heard('command')).toHaveLength(1);
});
