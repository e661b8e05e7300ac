import { SECOND, TIMING } from '@pomona/protocol';
import type { Clock } from '../clock';

const DELAYS_SEC = [1, 2, 4, 8, 16];

/** Paces `restart: on-crash`. Only a run long enough to count as recovered earns fresh tries. */
export class Retries {
  #used = 0;
  #runningSince: number;
  #cancel?: () => void;

  constructor(private readonly clock: Clock) {
    this.#runningSince = clock.now();
  }

  noteStart() {
    this.#runningSince = this.clock.now();
  }

  /** Plans the next try if one is left, and says which. */
  plan(retry: () => void): string {
    if (this.clock.now() - this.#runningSince >= TIMING.recovery) this.#used = 0;
    const delaySec = DELAYS_SEC[this.#used];
    if (delaySec === undefined) return `stays down after ${this.#used} restarts in a row`;
    this.#used++;
    this.#cancel = this.clock.after(delaySec * SECOND, retry);
    return `restarts in ${delaySec} s (try ${this.#used} of ${DELAYS_SEC.length})`;
  }

  reset() {
    this.#cancel?.();
    this.#used = 0;
  }
}
