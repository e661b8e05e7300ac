import { MINUTE } from '@pomona/protocol';
import { setTimeout as delay } from 'node:timers/promises';
import { test as base, expect } from './support/fixtures';
import { projectOf } from './support/projects';

const numbered = (from, to) =>
  Array.from({ length: to - from + 1 }, (_, index) => `line ${from + index}`);

const test = base.extend({
  permissions: ['clipboard-read', 'clipboard-write'],

  async log({ page, app, server, owner }, use) {
    const mac = await server.addMac(owner, { projects: [{ name: 'api' }, { name: 'web' }] });
    const { id } = await projectOf(owner, mac);
    await use({
      mac,
      open: () => app.open(`/projects/${id}/logs`, owner),
      print(texts, { project = 'api', ...fields } = {}) {
        const ts = server.clock.now().toISOString();
        const lines = texts.map((text) => ({ ts, level: 'info', text, ...fields }));
        return mac.emit('logs', { project, lines });
      },
      /** Every line that the view holds, read through Copy, without its time and level. */
      async held() {
        await app.button('Copy lines').click();
        await expect(page.getByText(/^Copied \d+ line/)).toBeVisible();
        const copied = await page.evaluate(() => navigator.clipboard.readText());
        return copied.split('\n').map((line) => line.replace(/^(\S+ ){3}/, ''));
      },
    });
  },
});

test('logs filter by level and by text', async ({ page, app, log }) => {
  await log.print(['GET /orders?page=[2] 200', 'GET /health 200']);
  await log.print(['slow query on Orders'], { level: 'warn' });
  await log.print(['connection refused'], { level: 'error' });
  await log.print(['compiled orders.tsx'], { project: 'web' });
  await log.open();

  await app.tab('Error 1').click();
  expect(await log.held()).toEqual(['connection refused']);
  await page.getByLabel('Search logs').fill(' ORDERS');
  await app.button('Show all lines').click();

  await page.getByLabel('Search logs').fill(' ORDERS');
  expect(await log.held()).toEqual(['GET /orders?page=[2] 200', 'slow query on Orders']);
  await expect(app.text('Orders')).not.toHaveCSS('background-color', 'rgba(0, 0, 0, 0)');
});

test('logs follow the latest line unless paused or scrolled up', async ({ page, app, log }) => {
  await log.print(numbered(1, 100));
  await log.open();
  await expect(app.text('line 100')).toBeInViewport();
  await log.print(numbered(101, 150));
  await expect(app.text('line 150')).toBeInViewport();

  await app.button('Pause').click();
  await log.print(numbered(151, 153));
  await expect(app.button('3 new lines')).toBeVisible();
  await expect(app.text('line 151')).toBeHidden();
  await app.button('Resume').click();
  await expect(app.text('line 153')).toBeInViewport();

  await page.getByRole('log').hover();
  await page.mouse.wheel(0, -600);
  await expect(app.button('Jump to latest')).toBeVisible();
  await log.print(numbered(154, 553));
  await expect(app.button('400 new lines')).toBeVisible();
  await expect(app.text('line 110')).toBeInViewport();
  await app.button('400 new lines').click();
  await expect(app.text('line 553')).toBeInViewport();
});

test('at 5,000 lines a second, 500 are kept, skips show and Pause responds', async ({
  page,
  app,
  log,
}) => {
  await log.open();
  await expect(app.text('Nothing printed yet')).toBeVisible();
  let printed = 0;
  let flooding = true;
  const flood = (async () => {
    while (flooding)
      await Promise.all([log.print(numbered(printed + 1, (printed += 250))), delay(50)]);
  })();

  await expect(page.getByText(/^line \d{4,}$/).first()).toBeVisible();
  await app.button('Pause').click();
  await expect(page.getByRole('button', { name: /^[\d,]+ new lines$/ })).toBeVisible();
  const whilePaused = await log.held();
  expect(whilePaused).toHaveLength(500);
  expect(await log.held()).toEqual(whilePaused);

  flooding = false;
  await flood;
  await app.button('Resume').click();
  await log.print(['4,200 lines skipped'], { skipped: 4200 });
  await expect(app.text('4,200 lines skipped')).toBeInViewport();
  await expect(app.text(`line ${printed}`)).toBeInViewport();
});

test('after ten minutes in the background, logs catch up with no gap or repeat', async ({
  page,
  app,
  server,
  log,
}) => {
  await log.print(numbered(1, 5));
  await log.open();
  await expect(app.text('line 5')).toBeVisible();

  await app.background();
  await page.context().setOffline(true);
  await log.print(numbered(6, 10));
  await log.mac.setProject({ name: 'api', state: 'crashed', lastExitCode: 1 });
  await server.advance(10 * MINUTE);
  await page.context().setOffline(false);
  await app.foreground();

  await expect(app.text('line 10')).toBeVisible();
  await log.print(['line 11']);
  await expect(app.text('line 11')).toBeVisible();
  expect(await log.held()).toEqual(numbered(1, 11));
  await page.getByRole('button', { name: /^Back/ }).click();
  await expect(app.text('Crashed')).toBeVisible();
});

test('a sleeping Mac’s log opens from the stored lines, and says so', async ({
  page,
  app,
  owner,
  log,
}) => {
  await log.print(['ready']);
  await log.print(['compiled'], { project: 'web' });
  await log.print(['Going to sleep'], { project: null });
  await log.mac.sleep();
  await app.open(`/machines/${log.mac.machineId}/logs`, owner);

  await expect(page.getByText(/^Studio is asleep\. These are the lines stored/)).toBeVisible();
  await expect(app.text('web compiled')).toBeVisible();
  expect(await log.held()).toEqual(['api ready', 'web compiled', 'agent Going to sleep']);

  await test.step('unpairing takes the lines off the open screen', async () => {
    await owner.proposeAndConfirm({ machineId: log.mac.machineId, kind: 'unpair_machine' });
    await expect(app.text('This Mac is gone')).toBeVisible();
    await expect(app.text('web compiled')).toBeHidden();
  });
});
