import { useSyncExternalStore } from 'react';

const TICK_MS = 1000;

const listeners = new Set<() => void>();
let timer: ReturnType<typeof setInterval> | undefined;
let offsetMs = 0;
let lastTick = 0;

/** The time by the server's clock, which stamped every record and keeps every deadline. */
export function serverNow(): number {
  return Date.now() + offsetMs;
}

export function syncClock(serverTimeMs: number): void {
  offsetMs = serverTimeMs - Date.now();
  tick();
}

function tick() {
  lastTick = serverNow();
  listeners.forEach((listener) => listener());
}

function subscribe(listener: () => void) {
  if (listeners.size === 0) timer = setInterval(tick, TICK_MS);
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) clearInterval(timer);
  };
}

/** Steady between ticks, as React requires, and fresh again after the timer has been idle. */
function currentTick() {
  if (Math.abs(serverNow() - lastTick) > 2 * TICK_MS) lastTick = serverNow();
  return lastTick;
}

/** One timer serves the whole app, and a component redraws only when its own reading changes. */
export function useTicking<Reading extends string | number | boolean | null | undefined>(
  read: (now: number) => Reading,
): Reading {
  return useSyncExternalStore(subscribe, () => read(currentTick()));
}
