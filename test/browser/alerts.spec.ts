import { DAY } from '@pomona/protocol';
import { expect, test } from './support/fixtures';
import { ONLY_API, projectOf } from './support/projects';

test('Acceptance 5: a notification of a real crash cannot act', async ({
  page,
  app,
  owner,
  realMac,
  notifications,
}) => {
  const mac = await realMac(ONLY_API);
  await app.open('/', owner);
  await expect(app.text('Studio')).toBeVisible();

  await app.background();
  await mac.crash('api');
  const alert = await owner.waitFor('alert:new', ({ type }) => type === 'crash');
  await expect
    .poll(notifications.shown)
    .toEqual([{ title: 'Studio', body: alert.message, tag: `/alerts/${alert.id}` }]);
  await notifications.tap();
  await app.foreground();

  await expect(page.getByRole('heading', { name: 'Crash', exact: true })).toBeVisible();
  await expect(app.text('Error: Connection terminated unexpectedly')).toBeVisible();
  await expect(app.button('Apply fix')).toBeEnabled();
  await expect(page.getByRole('dialog')).toBeHidden();
  expect(await owner.call('GET /commands')).toEqual([]);

  await test.step('Apply fix restarts it, once confirmed', async () => {
    await app.button('Apply fix').click();
    await expect(app.button('Confirm')).toBeEnabled();
    expect(await projectOf(owner, mac)).toMatchObject({ state: 'crashed' });
    await app.confirm();
    await expect(page.getByRole('dialog', { name: 'Restarted api' })).toBeVisible();
    expect(await projectOf(owner, mac)).toMatchObject({ state: 'running' });
  });
});

test('Acceptance 12: a disk pressure alert', async ({ page, app, owner, realMac }) => {
  const mac = await realMac({ diskUsedPct: 85, projects: [] });
  await app.open('/alerts', owner);
  await expect(app.text('All quiet')).toBeVisible();

  await mac.setDisk(91);
  await expect(app.text('1 warning')).toBeVisible();
  await page.getByRole('button', { name: /91%.*Warning · Disk pressure · Studio/ }).click();
  await expect(page.getByText('44 GB free of 494 GB')).toBeVisible();

  await test.step('Apply fix runs the Mac’s own script, and the alert resolves', async () => {
    await app.button('Apply fix').click();
    await expect(page.getByRole('dialog')).toContainText('rm -rf ./DerivedData');
    await app.confirm();
    await app.button('Close').click();
    const outcome = page.getByRole('button', { name: /^Ran clear-derived-data/ });
    await expect(outcome).toContainText(/Freed 59(\.\d)? GB/);
    await expect(app.text('Resolved').first()).toBeVisible();
    await expect(app.button('Apply fix')).toBeHidden();
  });
});

test('an alert goes from open to acknowledged to resolved', async ({
  page,
  app,
  server,
  owner,
}) => {
  const inDays = (days) => new Date(server.clock.now().getTime() + days * DAY).toISOString();
  const expiring = (days) => ({
    certificates: [{ name: 'shop.test', notBefore: inDays(-80), notAfter: inDays(days) }],
  });
  const mac = await server.addMac(owner, { facts: expiring(10) });
  const row = page.getByRole('button', { name: /Warning · Certificate · Studio/ });
  await app.open('/alerts', owner);

  await row.click();
  await expect(app.text('shop.test')).toBeVisible();
  await app.button('Acknowledge').click();
  await expect(app.text('Acknowledged by')).toBeVisible();
  await page.goBack();
  await expect(app.text('All quiet')).toBeVisible();

  await app.tab('Acknowledged').click();
  await expect(row).toBeVisible();
  await mac.heartbeat(expiring(90));
  await expect(app.text('Nothing acknowledged')).toBeVisible();
  await app.tab('Resolved').click();
  await expect(row).toBeVisible();
});

test('an alert can be read but not acted on offline, or without access', async ({
  page,
  app,
  server,
  owner,
}) => {
  const mac = await server.addMac(owner, { projects: [{ name: 'api' }] });
  await mac.setProject({ name: 'api', state: 'crashed', lastExitCode: 1 });
  await app.open('/alerts', await server.addMember(owner));
  const row = page.getByRole('button', { name: /Critical · Crash · Studio · api/ });
  await expect(row).toBeVisible();

  await server.stop();
  await row.click();
  await expect(app.text('Exit code 1')).toBeVisible();
  for (const reason of ['No connection', 'Read-only access']) {
    await expect(app.text(reason)).toBeVisible();
    await expect(app.button('Apply fix')).toBeDisabled();
    await expect(app.button('Acknowledge')).toBeDisabled();
    if (reason === 'No connection') await server.start();
  }
});
