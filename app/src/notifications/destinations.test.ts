import { expect, test } from 'vitest';
import { routeOfLink, screenAt, signInFormAt } from './destinations';

const ID = '0b9f3c1e-5a7d-4e2b-9c48-1f6a2d3e4b5c';

test.each([
  ['/', '/'],
  ['/alerts/', '/alerts'],
  [`/alerts/${ID.toUpperCase()}`, `/alerts/${ID}`],
  [`/machines/${ID}?confirm=1&kind=restart_machine#now`, `/machines/${ID}`],
])('%s opens %s', (route, screen) => {
  expect(screenAt(route)).toBe(screen);
});

test.each([
  `/commands/${ID}/confirm`,
  `/machines/${ID}/restart`,
  `/settings/machines/${ID}`,
  `/alerts/${ID}/../../pair`,
  '/alerts/..%2Fpair',
  '/alerts/:id',
  '/pair',
  '//example.invalid/alerts',
  'https://example.invalid/alerts',
  'javascript:void(0)',
  '',
  null,
  { pathname: '/alerts' },
])('%j opens nothing', (route) => {
  expect(screenAt(route)).toBeNull();
});

test.each([
  ['pomona://', '/'],
  ['pomona://alerts', '/alerts'],
  ['pomona:///alerts?x=1', '/alerts?x=1'],
  ['https://pomona.example.net/app', '/'],
  ['https://pomona.example.net/app/alerts', '/alerts'],
  ['http://localhost:8081/apple', '/apple'],
  ['/alerts', '/alerts'],
])('the link %s names the route %s', (link, route) => {
  expect(routeOfLink(link)).toBe(route);
});

test('a sign-in link keeps its fragment and loses its parameters', () => {
  expect(signInFormAt('/sign-in/code?server=example.invalid#code=AB')).toBe(
    '/sign-in/code#code=AB',
  );
  expect(signInFormAt('/sign-in/other#code=AB')).toBeNull();
});
