export interface Clock {
  now(): Date;
  /**
   * Repeats a task, never two runs at once, until the returned function is called. The task is told
   * how overdue it is, which is how the server learns that it was suspended or stalled.
   */
  every(intervalMs: number, task: (lateMs: number) => Promise<void>): () => void;
}

export const shifted = (time: Date, ms: number): Date => new Date(time.getTime() + ms);

export const systemClock: Clock = {
  now: () => new Date(),
  every(intervalMs, task) {
    let stopped = false;
    let dueAt = Date.now() + intervalMs;
    const wait = () => setTimeout(() => void run(), intervalMs);
    let timer = wait();
    async function run() {
      const lateMs = Date.now() - dueAt;
      dueAt = Date.now() + intervalMs;
      await task(lateMs);
      if (!stopped) timer = wait();
    }
    return () => {
      stopped = true;
      clearTimeout(timer);
    };
  },
};
