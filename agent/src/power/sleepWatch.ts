import { every, type Clock } from '../clock';
import type { Host, PowerEvent } from '../host';

const TICK_MS = 2_000;
/** A tick this late means that the process was suspended. */
const SUSPENDED_MS = 10_000;
/** Apps can hold up an announced sleep for 30 s, during which the Mac still looks awake. */
const FALLING_ASLEEP_MS = 45_000;

interface SleepWatchOptions {
  host: Pick<Host, 'watchPower' | 'inDarkWake' | 'wakeFully'>;
  clock: Clock;
  onChange(asleep: boolean): void;
  /** The process runs again, in a wake of either kind. Its sockets are probably dead. */
  onResume(): void;
}

/**
 * Whether the Mac is asleep, as its owner would see it: a dark wake is still sleep. macOS announces
 * no dark wake and loses other announcements, so a jump of the clock counts as evidence too.
 */
export function createSleepWatch({ host, clock, onChange, onResume }: SleepWatchOptions) {
  let asleep = false;
  let lastTick = clock.now();
  let trustAnnouncementUntil = 0;
  let announcements = 0;
  const endings: (() => void)[] = [];

  function become(next: boolean) {
    if (next === asleep) return;
    asleep = next;
    onChange(asleep);
  }

  function announce(next: boolean) {
    announcements++;
    lastTick = clock.now();
    trustAnnouncementUntil = lastTick + FALLING_ASLEEP_MS;
    become(next);
  }

  async function tick() {
    const now = clock.now();
    const resumed = now - lastTick > SUSPENDED_MS;
    lastTick = now;
    if (!resumed && !(asleep && now > trustAnnouncementUntil)) return;
    const before = announcements;
    const dark = await host.inDarkWake();
    if (announcements !== before) return;
    if (resumed) onResume();
    become(dark);
  }

  function hear(event: PowerEvent) {
    if (event === 'wake') onResume();
    announce(event === 'sleep');
  }

  return {
    async start() {
      asleep = await host.inDarkWake();
      lastTick = clock.now();
      endings.push(
        every(clock, TICK_MS, () => void tick()),
        host.watchPower(hear),
      );
    },
    isAsleep: () => asleep,
    async wakeFully() {
      await host.wakeFully();
      announce(false);
    },
    close: () => endings.forEach((end) => end()),
  };
}
