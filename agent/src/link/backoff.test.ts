import { expect, test } from 'vitest';
import { redialDelay } from './backoff';

test('the delay doubles up to 15 s, however long the server is away', () => {
  const delays = [0, 1, 2, 3, 4, 5, 5000].map((failures) => redialDelay(failures, 1));
  expect(delays).toEqual([500, 1000, 2000, 4000, 8000, 15_000, 15_000]);
});

test('half of the delay is random, also at its longest', () => {
  expect(redialDelay(0, 0)).toBe(250);
  expect(redialDelay(20, 0)).toBe(7500);
});
