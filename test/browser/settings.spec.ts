import { expect, test } from './support/fixtures';
import { dialog, field, fill } from './support/forms';

test('a Mac is renamed, and given a relay and a hardware address, but not offline', async ({
  app,
  page,
  server,
  owner,
}) => {
  const { machineId } = await server.addMac(owner, { name: 'Studio' });
  const relay = await server.addMac(owner, { name: 'Office Mini' });
  await app.open('/settings/machines', owner);
  await app.button(/^Studio/).click();

  await app.button(/^Rename/).click();
  await expect(field(page, 'Name')).toBeFocused();
  await fill(page, { Name: 'x'.repeat(41) });
  await page.mouse.click(20, 20);
  await dialog(page).press('Save');
  await expect(app.text('Use at most 40 characters.')).toBeVisible();
  await page.keyboard.press('Escape');
  await app.button(/^Rename/).click();
  await expect(field(page, 'Name')).toHaveValue('x'.repeat(41));
  await dialog(page).submit({ Name: '  Ателье <b>2</b> ' }, 'Save');
  await expect(page.getByRole('heading', { name: 'Ателье <b>2</b>' })).toBeVisible();

  await app.button(/^Relay/).click();
  await page.getByRole('radio', { name: 'Office Mini' }).click();
  await app.button(/^Hardware address/).click();
  await dialog(page).submit({ 'MAC address': '0A-1B-2C-3D-4E-5F' }, 'Save');
  expect(await owner.machine(machineId)).toMatchObject({
    name: 'Ателье <b>2</b>',
    pinnedRelayId: relay.machineId,
    wakeMac: '0a:1b:2c:3d:4e:5f',
  });

  await app.button(/^Hardware address/).click();
  await dialog(page).submit({ 'MAC address': '' }, 'Save');
  expect((await owner.machine(machineId)).wakeMac).toBeNull();

  await page.context().setOffline(true);
  await expect(app.text('No connection')).toBeVisible();
  await expect(app.button(/^Rename/)).toBeDisabled();
});

test('unpairing goes through Confirm, and takes the Mac out of the app', async ({
  app,
  page,
  server,
  owner,
}) => {
  const { machineId } = await server.addMac(owner, { name: 'Studio' });
  await app.open(`/settings/machines/${machineId}`, owner);
  await app.button('Unpair').click();
  await dialog(page).submit({}, 'Cancel');
  expect(await owner.call('GET /machines')).toHaveLength(1);

  await app.button('Unpair').click();
  await app.confirm();
  await expect(app.text('Not paired with your account')).toBeVisible();
  await dialog(page).submit({}, 'Close');
  await app.button('Go to Paired machines').click();
  await expect(app.text('No Macs of your own yet')).toBeVisible();
  expect(await owner.call('GET /machines')).toEqual([]);
});

test('the theme follows the system until one is chosen, and choices outlast a restart', async ({
  app,
  page,
  owner,
}) => {
  const title = page.getByRole('heading', { level: 1 });
  const [onDark, onLight] = ['rgb(228, 233, 244)', 'rgb(22, 28, 45)'];
  const crashes = page.getByRole('switch', { name: 'Crashes' });
  await app.open('/settings', owner);
  await expect(title).toHaveCSS('color', onDark);
  await page.emulateMedia({ colorScheme: 'light' });
  await expect(title).toHaveCSS('color', onLight);
  await page.emulateMedia({ colorScheme: 'dark' });

  await crashes.click();
  await app.button(/^Appearance/).click();
  await page.getByRole('radio', { name: 'Light' }).click();
  await page.reload();
  await expect(title).toHaveCSS('color', onLight);
  await app.button('Back to Settings').click();
  await expect(crashes).not.toBeChecked();
});
