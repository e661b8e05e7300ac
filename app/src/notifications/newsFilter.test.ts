import { HOUR, type AlertStatus } from '@pomona/protocol';
import { expect, test } from 'vitest';
import { createNewsFilter } from './newsFilter';

const CONNECTED = 1000;
const raised = (at: number, status: AlertStatus = 'open') => ({
  id: 'a',
  status,
  raisedAt: new Date(at).toISOString(),
});
const message = { title: 'Studio', body: 'api crashed', route: '/alerts/a' };

test('an alert is news when raised and when raised again, not when updated', () => {
  const news = createNewsFilter();
  const events = [raised(2000), raised(2000), raised(3000), raised(2000), raised(4000, 'resolved')];
  expect(events.map((alert) => news.isNewlyRaised(alert, CONNECTED))).toEqual([
    true,
    false,
    true,
    false,
    false,
  ]);
});

test('an update to an alert from before the connection is not news', () => {
  expect(createNewsFilter().isNewlyRaised(raised(500), CONNECTED)).toBe(false);
});

test('of socket and push, the second is the echo, each time the alert is raised', () => {
  const news = createNewsFilter();
  const sources = ['socket', 'push', 'push', 'socket'] as const;
  expect(sources.map((source) => news.isEcho(message, source, 0))).toEqual([
    false,
    true,
    false,
    true,
  ]);
});

test('a push long after the socket is news again', () => {
  const news = createNewsFilter();
  news.isEcho(message, 'socket', 0);
  expect(news.isEcho(message, 'push', HOUR)).toBe(false);
});
