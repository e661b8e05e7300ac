import { MESSAGES, SECOND, TIMING } from '@pomona/protocol';
import { RESTARTABLE } from '../support/scriptedAgent';
import { expect, test } from './support/fixtures';
import { macRow, onLan, step } from './support/fleet';

test('a restart is followed from queued to done, through closing the sheet and the app', async ({
  app,
  page,
  server,
  owner,
}) => {
  const mac = await server.addMac(owner, { script: 'silent', projects: [{ name: 'web' }] });
  await app.open('/', owner);
  await macRow(page, 'Studio').click();
  await app.button('Restart Mac').click();
  const sheet = page.getByRole('dialog');
  await expect(sheet).toContainText(RESTARTABLE.commandLine);
  await expect(sheet).toContainText(
    /High risk.*TargetStudio.*Requested byYou.*What it affects.*Stops web/,
  );

  await app.confirm();
  await expect(step(page, 'Queued, in progress')).toBeVisible();
  const { id } = await mac.waitFor('command');
  await mac.report(id, 'sent');
  await expect(step(page, 'Sent, in progress')).toBeVisible();
  await mac.report(id, 'running');
  mac.disconnect();
  await expect(step(page, 'Running, in progress')).toContainText(
    'Waiting for Studio to come back.',
  );
  await app.button('Close').click();

  await server.advance(120 * SECOND);
  await app.open('/');
  await expect(macRow(page, 'Studio')).toContainText('Restarting');
  await macRow(page, 'Studio').click();
  await app.button(/^Restarting Studio.*Waiting/).click();
  await expect(sheet.getByRole('timer')).toHaveText(/^2:\d\d$/);

  await mac.connect();
  await mac.heartbeat({ bootId: 'next', uptimeSec: 20 });
  await mac.report(id, 'succeeded');
  await expect(step(page, 'Done, complete')).toContainText('Back after');
  await app.button('Close').click();

  await app.button('Restart Mac').click();
  await app.confirm();
  await expect(sheet).toContainText('The last restart took 2 min');
});

test('Restart says what it needs, and Confirm says when the Mac won’t come back by itself', async ({
  app,
  page,
  server,
  owner,
}) => {
  const mac = await server.addMac(owner, {
    facts: { restart: { ...RESTARTABLE, permitted: false } },
  });
  await app.open(`/machines/${mac.machineId}`, owner);
  await expect(app.button('Restart Mac')).toBeDisabled();
  await expect(page.getByText('Restarting needs a sudo rule')).toBeVisible();

  await mac.heartbeat({ restart: { ...RESTARTABLE, fileVault: true, startsAtBoot: false } });
  await app.button('Restart Mac').click();
  const sheet = page.getByRole('dialog');
  await expect(sheet).toContainText('FileVault is on, so Studio won’t come back by itself');
  await expect(sheet).toContainText('starts only at login, so Studio won’t come back by itself');
});

test('Acceptance 11: a Mac that stays silent for 60 s fails the command', async ({
  app,
  page,
  server,
  owner,
}) => {
  const mac = await server.addMac(owner, { script: 'silent' });
  await app.open(`/machines/${mac.machineId}`, owner);
  await app.button('Restart Mac').click();
  await app.confirm();
  await expect(step(page, 'Queued, in progress')).toBeVisible();

  await server.advance(TIMING.claim);
  await expect(step(page, 'Failed')).toContainText(MESSAGES.noResponse);
  await expect(step(page, 'Sent')).toBeHidden();
});

test('Acceptance 7: without a relay, Wake is disabled and says why', async ({
  app,
  server,
  owner,
}) => {
  const mac = await server.addMac(owner, { facts: onLan(1) });
  await mac.sleep();
  await app.open(`/machines/${mac.machineId}`, owner);
  await expect(app.button('Wake')).toBeDisabled();
  await expect(app.text(MESSAGES.noRelay)).toBeVisible();
  await expect(app.button('Restart Mac')).toBeHidden();

  await server.addMac(owner, { name: 'Mini', facts: onLan(2) });
  await expect(app.button('Wake')).toBeEnabled();
});

test('Acceptance 8: with a relay, a woken Mac is online at its heartbeat', async ({
  app,
  page,
  server,
  owner,
}) => {
  const mac = await server.addMac(owner, { facts: onLan(1) });
  await server.addMac(owner, { name: 'Mini', facts: onLan(2) });
  await mac.sleep();
  await app.open(`/machines/${mac.machineId}`, owner);
  await app.button('Wake').click();
  await expect(page.getByRole('dialog')).toContainText('Mini');
  await app.confirm();
  await expect(step(page, 'Running, in progress')).toBeVisible();

  await mac.heartbeat();
  await expect(step(page, 'Done, complete')).toBeVisible();
  await app.button('Close').click();
  await expect(app.text('Online')).toBeVisible();
});
