import { randomUUID } from 'node:crypto';
import { TIMING } from '@pomona/protocol';
import { callRoute } from '../support/phone';
import { ScriptedAgent } from '../support/scriptedAgent';
import { expect, test } from './support/fixtures';
import { macRow, storedCache } from './support/fleet';

const CODE = /^\w{4}-\w{4}$/;

/** Top to bottom. The list recycles its rows, so their order in the page says nothing. */
async function orderOf(page, names) {
  const tops = await Promise.all(
    names.map(async (name) => (await macRow(page, name).boundingBox()).y),
  );
  return names.toSorted((a, b) => tops[names.indexOf(a)] - tops[names.indexOf(b)]);
}

test('Acceptance 1: an empty account gets the guide, and Fleet once a Mac pairs', async ({
  app,
  page,
  server,
  owner,
}) => {
  await app.open('/', owner);
  await expect(page.getByRole('heading', { name: 'Pair your first Mac' })).toBeVisible();
  const code = await page.getByText(CODE).innerText();
  await app.button('Refresh').click();
  await expect(app.button('Refresh')).toBeEnabled();
  await expect(app.text(`node pomona-agent.mjs pair ${server.url} ${code}`)).toBeVisible();

  const identity = { code, name: 'Studio', hardwareId: 'studio' };
  const paired = await callRoute(server.url, 'POST /agent/pair', { body: identity });
  await expect(macRow(page, 'Studio')).toContainText('Next: node pomona-agent.mjs run');
  await new ScriptedAgent(server.url, { ...paired, ...identity }).start();
  await expect(macRow(page, 'Studio')).toContainText('Online');

  await app.button('Pair a Mac').click();
  await expect(page.getByText(CODE)).not.toHaveText(code);
  await server.addMac(owner, { name: 'Mini' });
  await expect(app.text('2 of 2 Macs online')).toBeVisible();
});

test('Acceptance 2: after 90 s of silence a Mac is unreachable, with an alert', async ({
  app,
  page,
  server,
  owner,
}) => {
  const mac = await server.addMac(owner, { projects: [{ name: 'api' }] });
  await app.open('/', owner);
  const row = macRow(page, 'Studio').filter({ hasText: 'Disk' });
  await expect(row).toContainText(/Seen .*Online.*1\/1 running.*Disk.*50%/);

  mac.disconnect();
  await expect(row).toContainText(/Link lost.*Online/);
  await server.advance(TIMING.silence);
  await expect(row).toContainText('Unreachable');

  await app.tab('Alerts').click();
  await expect(page.getByText('Unreachable · Studio')).toBeVisible();
});

test('trouble moves to the top, but not under a finger, and the list filters and searches', async ({
  app,
  page,
  server,
  owner,
}) => {
  const names = ['Air', 'Büro', 'Mini 1', 'Mini 2', 'Mini 3', 'Mini 4', 'Mini 5', 'Mini 6'];
  const macs = await Promise.all(names.map((name) => server.addMac(owner, { name })));
  await app.open('/', owner);
  await expect(app.text('8 of 8 Macs online')).toBeVisible();

  const touchscreen = await page.context().newCDPSession(page);
  const { x, y } = await macRow(page, 'Air').boundingBox();
  await touchscreen.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [{ x: x + 20, y: y + 20 }],
  });
  await macs[1].heartbeat({ diskUsedPct: 91 });
  await app.button('Dismiss notification').dispatchEvent('click');
  await expect(macRow(page, 'Büro')).toContainText('91%');
  expect(await orderOf(page, ['Air', 'Büro'])).toEqual(['Air', 'Büro']);
  await touchscreen.send('Input.dispatchTouchEvent', { type: 'touchCancel', touchPoints: [] });
  await expect.poll(() => orderOf(page, ['Air', 'Büro'])).toEqual(['Büro', 'Air']);

  await macs[0].sleep();
  await app.tab('Asleep 1').click();
  await expect(macRow(page, 'Air')).toContainText('Asleep');
  await expect(macRow(page, 'Büro')).toBeHidden();
  await page.getByPlaceholder('Search Macs').fill('buro ');
  await expect(app.text('Nothing found')).toBeVisible();
  await app.tab('All 8').click();
  await expect(macRow(page, 'Büro')).toBeVisible();
  await expect(macRow(page, 'Air')).toBeHidden();
});

test('Machine Detail follows its Mac live, and unpairing clears its data', async ({
  app,
  page,
  server,
  owner,
}) => {
  const mac = await server.addMac(owner, { projects: [{ name: 'storefront' }] });
  await app.open(`/machines/${mac.machineId}`, owner);
  await expect(app.text('15.6.1')).toBeVisible();
  await expect(app.text('1h 0m')).toBeVisible();
  await expect(app.text('1 of 1 running')).toBeVisible();

  const message = 'config.yaml, line 4: “comand” is not a key.';
  await mac.heartbeat({ diskUsedPct: 72, problems: [{ key: 'config', message }] });
  await expect(page.getByRole('img', { name: 'last 24 hours, ending at 72%' })).toBeVisible();
  await expect(page.getByRole('status').filter({ hasText: message })).toBeVisible();
  await expect.poll(() => storedCache(page)).toContain('storefront');

  await owner.proposeAndConfirm({ machineId: mac.machineId, kind: 'unpair_machine' });
  await expect(app.text('This Mac is gone')).toBeVisible();
  await expect.poll(() => storedCache(page)).not.toMatch(/storefront|macOS|comand/);
  await app.button('Go back').click();
  await expect(page.getByRole('heading', { name: 'Pair your first Mac' })).toBeVisible();
});

test('a Mac that stopped being shared while the app was closed leaves the cache', async ({
  app,
  page,
  server,
  owner,
}) => {
  const mac = await server.addMac(owner, { projects: [{ name: 'storefront' }] });
  const member = await server.addMember(owner);
  await app.open(`/machines/${mac.machineId}`, member);
  await expect(app.button('Restart Mac')).toBeDisabled();
  await expect(app.text('Read-only access')).toBeVisible();
  await expect.poll(() => storedCache(page)).toContain('storefront');

  await page.goto('about:blank');
  await owner.call('DELETE /team/members/:id', { id: member.user.id });
  await app.open('/');
  await expect(page.getByRole('heading', { name: 'Pair your first Mac' })).toBeVisible();
  await expect.poll(() => storedCache(page)).not.toMatch(/storefront|macOS|comand/);
});

test('500 Macs draw only the rows in view, also while covered, and keep their place', async ({
  app,
  page,
  server,
  owner,
}) => {
  await server.addMac(owner, { name: 'Mac 30' });
  const [real] = await owner.call('GET /machines');
  const fleet = Array.from({ length: 500 }, (_, n) =>
    n === 30 ? real : { ...real, id: randomUUID(), name: `Mac ${n}` },
  );
  await page.route('**/machines', (route) => route.fulfill({ json: fleet }));
  await app.open('/', owner);
  await macRow(page, 'Mac 1').hover();
  await page.mouse.wheel(0, 3200);
  await macRow(page, 'Mac 30').click();
  await expect(app.text('No projects yet')).toBeVisible();
  expect(await page.getByText(/^Mac \d+$/).count()).toBeLessThan(50);

  await page.goBack();
  await expect(macRow(page, 'Mac 30')).toBeInViewport();

  // The list may also shrink while it is covered.
  await macRow(page, 'Mac 30').click();
  fleet.splice(0, fleet.length, { ...real, name: 'Survivor' });
  await app.background();
  await app.foreground();
  await expect(page.getByRole('heading', { name: 'Survivor' })).toBeVisible();
  await page.goBack();
  await expect(macRow(page, 'Survivor')).toBeInViewport();
});
