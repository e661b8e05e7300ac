import { test } from './support/fixtures';

test('project', async ({ app, context, server, owner, fleet: { studio, projects }, shoot }) => {
  const open = ({ id }, phone = owner) => app.open(`/projects/${id}`, phone);
  await open(projects.api);
  await shoot('crashed', 'EADDRINUSE');
  await open(projects.long);
  await shoot('running', 'printed anything');
  await context.setOffline(true);
  await shoot('offline', 'showing cached data');
  await context.setOffline(false);
  await open(projects.worker);
  await shoot('stopped', 'printed anything');
  await studio.setProject({ name: 'worker', state: 'starting' });
  await shoot('starting', 'Starting');
  await open(projects.web, await server.addMember(owner));
  await shoot('read-only', 'Read-only access');
});

test('logs', async ({ app, page, context, owner, fleet, shoot }) => {
  await app.open(`/projects/${fleet.projects.api.id}/logs`, owner);
  await shoot('live', 'EADDRINUSE');
  await app.button('Pause').click();
  await page.getByPlaceholder('Search logs').fill('orders');
  await shoot('paused', 'Paused');
  await app.tab('Error').click();
  await shoot('no match', 'No matching lines');
  await app.open(`/projects/${fleet.projects.long.id}/logs`);
  await shoot('empty', 'Nothing printed yet');
  await fleet.studio.sleep();
  await app.open(`/machines/${fleet.studio.machineId}/logs`);
  await shoot('stored', 'EADDRINUSE');
  await context.setOffline(true);
  await shoot('offline', 'showing cached data');
});
