import { expect, test } from './support/fixtures';
import { macRow } from './support/fleet';
import { findFlaws } from './support/layoutFlaws';
import { projectOf } from './support/projects';

const UPRIGHT = { width: 390, height: 844 };
const ON_ITS_SIDE = { width: 844, height: 340 };

test('on a small phone with large text, Confirm shows the whole of a long command', async ({
  app,
  page,
  server,
  owner,
}) => {
  const commandLine = '/Users/dev/code/platform/services/notifications/dist/worker.js';
  const mac = await server.addMac(owner, { projects: [{ name: 'api', commandLine }] });
  const browserSettings = await page.context().newCDPSession(page);
  await browserSettings.send('Page.setFontSizes', { fontSizes: { standard: 34 } });
  await page.setViewportSize({ width: 320, height: 568 });

  await app.open(`/projects/${(await projectOf(owner, mac)).id}`, owner);
  await app.button('Restart').click();
  await expect(app.button('Confirm')).toBeEnabled();
  await expect(page.getByRole('dialog').getByText(commandLine)).toHaveCSS('font-size', '24px');
  expect(await page.evaluate(findFlaws, {})).toEqual([]);
});

test('turning the phone keeps the place in a list, and Confirm within reach', async ({
  app,
  page,
  server,
  owner,
}) => {
  await Promise.all([...'ABCDEFGHIJKL'].map((name) => server.addMac(owner, { name })));
  await app.open('/', owner);
  await macRow(page, 'A').hover();
  await page.mouse.wheel(0, 2000);
  await expect(macRow(page, 'L')).toBeInViewport();

  await page.setViewportSize(ON_ITS_SIDE);
  await expect.poll(async () => (await app.tab('Settings').boundingBox()).x).toBe(0);
  await expect(macRow(page, 'H')).toBeInViewport();

  await macRow(page, 'H').click();
  await app.button('Restart Mac').click();
  await expect(app.button('Confirm')).toBeEnabled();
  for (const way of [UPRIGHT, ON_ITS_SIDE]) {
    await page.setViewportSize(way);
    await expect.poll(() => page.evaluate(findFlaws, {})).toEqual([]);
    await app.button('Confirm').click({ trial: true });
  }
  await app.confirm();
  await expect(page.getByRole('dialog', { name: 'Restarted H' })).toBeVisible();
});
