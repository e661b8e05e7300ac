import type { Clock } from '@pomona/agent/clock';

/** Real time that can also jump, as it does for a process whose Mac has slept. */
export function createSimulatedClock(): Clock & { jump(ms: number): void } {
  const rearms = new Set<() => void>();
  let offset = 0;
  const now = () => Date.now() + offset;

  return {
    now,
    after(ms, task) {
      const dueAt = now() + ms;
      let timer: NodeJS.Timeout | undefined;
      const cancel = () => {
        clearTimeout(timer);
        rearms.delete(arm);
      };
      const arm = () => {
        clearTimeout(timer);
        timer = setTimeout(
          () => {
            cancel();
            task();
          },
          Math.max(0, dueAt - now()),
        );
      };
      rearms.add(arm);
      arm();
      return cancel;
    },
    jump(ms) {
      offset += ms;
      rearms.forEach((arm) => arm());
    },
  };
}
