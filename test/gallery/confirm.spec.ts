import { MESSAGES, TIMING } from '@pomona/protocol';
import { test } from './support/fixtures';

test('restart', async ({ app, context, owner, fleet: { studio }, shoot }) => {
  studio.script = 'hang';
  await app.open(`/machines/${studio.machineId}`, owner);
  await app.button('Restart Mac').click();
  await shoot('asking', 'What it affects');
  await context.setOffline(true);
  await shoot('offline', MESSAGES.noConnection);
  await context.setOffline(false);
  await app.confirm();
  await shoot('running', 'You can close this');
  await app.button('Close').click();
  await shoot('closed', 'Restarting Studio');
  await app.button(/^Restarting Studio.*Waiting/).click();
  await studio.heartbeat({ bootId: 'next', uptimeSec: 20 });
  await studio.report((await studio.waitFor('command')).id, 'succeeded');
  await shoot('done', 'Back after');
});

test('confirm', async ({ app, page, context, server, owner, fleet: { awkward }, shoot }) => {
  awkward.script = 'silent';
  await app.open(`/machines/${awkward.machineId}`, owner);
  await app.button('Restart Mac').click();
  await shoot('long name', 'What it affects');
  await server.advance(TIMING.proposal);
  await shoot('expired', 'Nothing ran');
  await app.button('Close').click();
  await app.button('Restart Mac').click();
  await app.confirm();
  await awkward.waitFor('command');
  await server.advance(TIMING.claim);
  await shoot('failed', MESSAGES.noResponse);
  await app.button('Close').click();
  await app.button('See all activity').click();
  await shoot('activity', 'Confirmed from');
  await page.goBack();
  await page.route('**/confirm', (route) => context.setOffline(true).then(() => route.abort()));
  await app.button('Restart Mac').click();
  await app.confirm();
  await shoot('unanswered', 'may or may not have started');
});

test('asking', async ({ app, owner, fleet: { asleep, projects, alerts }, shoot }) => {
  const questions = [
    [`/machines/${asleep.machineId}`, 'Wake'],
    [`/settings/machines/${asleep.machineId}`, 'Unpair'],
    [`/projects/${projects.long.id}`, 'Stop'],
    [`/projects/${projects.api.id}`, 'End node'],
    [`/alerts/${alerts.disk_pressure.id}`, 'Apply fix'],
  ];
  for (const [route, action] of questions) {
    await app.open(route, owner);
    await app.button(action).click();
    await shoot(action, 'What it affects');
  }
});
