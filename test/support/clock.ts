import { systemClock, type Clock } from '@pomona/server/clock';

export interface TestClock extends Clock {
  /** Time passes with everything running: scripted agents report, then each due job runs once. */
  advance(ms: number): Promise<void>;
  /** Time passes with the server suspended, as when the Mac that hosts it sleeps. */
  suspend(ms: number): Promise<void>;
  /** Runs at each `advance`, before the jobs. Returns the function that stops it. */
  onAdvance(listener: (ms: number) => Promise<unknown>): () => void;
}

interface Task {
  dueAt: number;
  run(lateMs: number): Promise<void>;
}

/** Stands still until it is moved. A `ticking` one also follows real time, and runs jobs by it. */
export function createTestClock({ ticking = false } = {}): TestClock {
  const start = Date.now();
  const tasks = new Set<Task>();
  const listeners = new Set<(ms: number) => Promise<unknown>>();
  let offset = 0;
  const now = () => (ticking ? Date.now() : start) + offset;

  async function runDueTasks(lateMs: number) {
    for (const task of tasks) if (task.dueAt <= now()) await task.run(lateMs);
  }

  return {
    now: () => new Date(now()),
    every(intervalMs, work) {
      let last = Promise.resolve();
      const task: Task = {
        dueAt: now() + intervalMs,
        run(lateMs) {
          task.dueAt = now() + intervalMs;
          return (last = last.then(() => work(lateMs)));
        },
      };
      tasks.add(task);
      const stopTicking = ticking ? systemClock.every(intervalMs, () => task.run(0)) : null;
      return () => {
        tasks.delete(task);
        stopTicking?.();
      };
    },
    async advance(ms) {
      offset += ms;
      await Promise.all([...listeners].map((listener) => listener(ms)));
      await runDueTasks(0);
    },
    async suspend(ms) {
      offset += ms;
      await runDueTasks(ms);
    },
    onAdvance(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
