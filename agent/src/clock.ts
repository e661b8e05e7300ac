export interface Clock {
  /** Wall time in milliseconds. It keeps counting while the Mac sleeps. */
  now(): number;
  /** Returns the function that calls the task off. */
  after(ms: number, task: () => void): () => void;
}

export const systemClock: Clock = {
  now: () => Date.now(),
  after(ms, task) {
    const timer = setTimeout(task, ms);
    return () => clearTimeout(timer);
  },
};

export function every(clock: Clock, ms: number, task: () => void) {
  const tick = () => {
    cancel = clock.after(ms, tick);
    task();
  };
  let cancel = clock.after(ms, tick);
  return () => cancel();
}

/** Ends early, and without an error, when the signal aborts. */
export function pause(clock: Clock, ms: number, signal: AbortSignal) {
  return new Promise<void>((resolve) => {
    if (signal.aborted) return resolve();
    const end = () => {
      cancel();
      signal.removeEventListener('abort', end);
      resolve();
    };
    const cancel = clock.after(ms, end);
    signal.addEventListener('abort', end);
  });
}

/** Waits for the work, but no longer than `ms`. The work itself goes on. */
export async function waitAtMost(clock: Clock, ms: number, work: Promise<unknown>) {
  const done = new AbortController();
  await Promise.race([work, pause(clock, ms, done.signal)]).finally(() => done.abort());
}
