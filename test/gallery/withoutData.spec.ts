import { randomUUID } from 'node:crypto';
import { expect, test } from './support/fixtures';

const id = randomUUID();
const LISTS = {
  fleet: '/',
  pairing: '/pair',
  alerts: '/alerts',
  chats: '/chat',
  activity: '/settings/activity',
  devices: '/settings/devices',
  team: '/settings/team',
  machines: '/settings/machines',
};
const RECORDS = {
  mac: `/machines/${id}`,
  project: `/projects/${id}`,
  logs: `/projects/${id}/logs`,
  alert: `/alerts/${id}`,
  chat: `/chat/${id}`,
  member: `/settings/team/${id}`,
  machine: `/settings/machines/${id}`,
};
const SCREENS = Object.entries({ ...LISTS, ...RECORDS });

const isServer = ({ pathname }) => !/^\/(app|health)/.test(pathname);
const isRoute = (url) => isServer(url) && !url.pathname.startsWith('/socket.io');

test('loading', async ({ app, page, owner, shoot }) => {
  await page.route(isRoute, () => {});
  for (const [name, route] of SCREENS) {
    await app.open(route, owner);
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
    await shoot(name, /\w/);
  }
});

test('failing', async ({ app, page, owner, shoot }) => {
  const error = { code: 'unavailable', message: 'The server can’t reach its database.' };
  await page.route(isRoute, (route) => route.fulfill({ status: 503, json: { error } }));
  for (const [name, route] of SCREENS) {
    await app.open(route, owner);
    await shoot(name, error.message);
  }
});

test('uncached', async ({ app, page, owner, shoot }) => {
  await page.route(isServer, (route) => route.abort());
  await page.routeWebSocket(isServer, (socket) => socket.close());
  for (const [name, route] of SCREENS) {
    await app.open(route, owner);
    await shoot(name, 'No connection');
  }
});

test('gone', async ({ app, owner, shoot }) => {
  for (const [name, route] of Object.entries(RECORDS)) {
    await app.open(route, owner);
    await shoot(name, /is gone|^Not /);
    await app.button(/^Go /).click();
    await expect(app.button(/^Go /)).toBeHidden();
  }
});
