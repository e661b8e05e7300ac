import { systemClock } from '@pomona/server/clock';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test('a task is told how long the process was suspended', async () => {
  const task = vi.fn(async () => {});
  const stop = systemClock.every(1000, task);
  await vi.advanceTimersByTimeAsync(1000);
  vi.setSystemTime(Date.now() + 60_000);
  await vi.advanceTimersByTimeAsync(2000);
  stop();
  expect(task.mock.calls).toEqual([[0], [60_000], [0]]);
});

test('a slow task never overlaps itself, and stopping it midway leaves no timer', async () => {
  const task = vi.fn(() => new Promise<void>((resolve) => setTimeout(resolve, 5000)));
  const stop = systemClock.every(1000, task);
  await vi.advanceTimersByTimeAsync(5000);
  stop();
  await vi.advanceTimersByTimeAsync(1000);
  expect(task).toHaveBeenCalledOnce();
  expect(vi.getTimerCount()).toBe(0);
});
