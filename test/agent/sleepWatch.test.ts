import { systemClock } from '@pomona/agent/clock';
import { createSleepWatch } from '@pomona/agent/power/sleepWatch';
import { expect, onTestFinished, test, vi } from 'vitest';
import { profiles } from '../../dev/macs/profiles';
import { createSimulatedHost } from '../../dev/macs/simulatedHost';

async function watching() {
  vi.useFakeTimers();
  onTestFinished(() => vi.useRealTimers());
  const mac = createSimulatedHost(profiles.travelAir, vi.fn());
  const seen = [];
  await createSleepWatch({
    host: mac.host,
    clock: systemClock,
    onChange: (asleep) => seen.push(asleep ? 'asleep' : 'awake'),
    onResume: () => seen.push('resumed'),
  }).start();
  return { ...mac, seen };
}

async function suspendForAnHour() {
  vi.setSystemTime(Date.now() + 3_600_000);
  await vi.advanceTimersByTimeAsync(2000);
}

test('a Mac that apps keep from falling asleep for 30 s does not flicker back to awake', async () => {
  const { announce, state, seen } = await watching();
  announce('sleep');
  state.asleep = false;
  await vi.advanceTimersByTimeAsync(32_000);
  expect(seen).toEqual(['asleep']);
});

test('an announced sleep that never comes is taken back', async () => {
  const { announce, state, seen } = await watching();
  announce('sleep');
  state.asleep = false;
  await vi.advanceTimersByTimeAsync(60_000);
  expect(seen).toEqual(['asleep', 'awake']);
});

test('a wake that macOS did not announce is noticed from the clock', async () => {
  const { announce, state, seen } = await watching();
  announce('sleep');
  state.asleep = false;
  await suspendForAnHour();
  expect(seen).toEqual(['asleep', 'resumed', 'awake']);
});

test('a dark wake that quietly becomes a full one is noticed', async () => {
  const { state, seen } = await watching();
  state.asleep = true;
  await suspendForAnHour();
  state.asleep = false;
  await vi.advanceTimersByTimeAsync(2000);
  expect(seen).toEqual(['resumed', 'asleep', 'awake']);
});
