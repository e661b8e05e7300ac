import { MINUTE } from '@pomona/protocol';
import { expect, onTestFinished, vi } from 'vitest';
import { test } from '../../support/fixtures';
import { PASSWORD, startTestServer } from '../../support/server';
import { statusFrom } from './withMail';

const atOnce = (times: number, request: (n: number) => Promise<number>) =>
  Promise.all(Array.from({ length: times }, (_, n) => request(n)));
const count = (statuses: number[], wanted: number) =>
  statuses.filter((status) => status === wanted).length;

test('failed sign-ins count across servers, for one address, for 15 minutes', async ({
  server,
  owner,
}) => {
  const other = await startTestServer({ databaseUrl: server.databaseUrl });
  onTestFinished(() => other.close());
  const login = (at: typeof server, password: string, address = '100.64.0.1') =>
    statusFrom(address, at, 'POST /auth/login', { email: owner.user.email, password });

  for (let n = 0; n < 10; n++) expect(await login(n % 2 ? server : other, 'wrong')).toBe(401);
  expect([await login(server, PASSWORD), await login(other, PASSWORD)]).toEqual([429, 429]);
  expect(await login(server, PASSWORD, '100.64.0.2')).toBe(200);

  // The limiter is a library, which reads the system's time rather than the server's clock.
  vi.setSystemTime(Date.now() + 15 * MINUTE);
  onTestFinished(() => void vi.useRealTimers());
  expect(await login(other, PASSWORD)).toBe(200);
});

test('sign-ins that succeed are not counted', async ({ server, owner }) => {
  const body = { email: owner.user.email, password: PASSWORD };
  const statuses = await atOnce(15, () =>
    statusFrom('100.64.1.1', server, 'POST /auth/login', body),
  );
  expect(count(statuses, 200)).toBe(15);
});

const newcomer = { password: PASSWORD, displayName: 'Guest', name: 'Mac', hardwareId: 'hardware' };
const oneAccount = () => 'one@example.com';

test.for([
  ['at one account', 10, 'POST /auth/magic-link/redeem', () => '100.64.2.1', oneAccount],
  [
    'from many addresses',
    50,
    'POST /auth/recovery/redeem',
    (n) => `100.64.3.${n}`,
    () => 'two@example.com',
  ],
  [
    'at many accounts',
    100,
    'POST /auth/magic-link/redeem',
    () => '100.64.4.1',
    (n) => `${n}@example.com`,
  ],
  ['at invitations', 20, 'POST /auth/register', () => '100.64.5.1', oneAccount],
  ['at pairing codes', 20, 'POST /agent/pair', () => '100.64.6.1', oneAccount],
] as const)(
  'a burst of guesses %s stops near %i',
  async ([, limit, route, address, email], { server }) => {
    const statuses = await atOnce(limit + 20, (n) =>
      statusFrom(address(n), server, route, { ...newcomer, email: email(n), code: `GUESS${n}` }),
    );
    const judged = count(statuses, 401);
    expect(judged).toBeGreaterThanOrEqual(limit);
    // Four attempts run at a time, so three may already be past the check.
    expect(judged).toBeLessThanOrEqual(limit + 3);
    expect(count(statuses, 429)).toBe(statuses.length - judged);
  },
);
