import { LIMITS, type LogBatch, type LogEntry } from '@pomona/protocol';
import { randomUUID } from 'node:crypto';

/** Resolves true once the server has answered, and false if the batch should be sent again later. */
export type SendLogs = (batch: LogBatch) => Promise<boolean>;

/** A search reaches further back than the tail that the server keeps. */
const SEARCHABLE_LINES = 2000;
const MAX_SKIPPED = 2 ** 31 - 1;

export function skippedEntry(count: number, ts: string): LogEntry {
  const skipped = Math.min(count, MAX_SKIPPED);
  // toLocaleString would load several megabytes of locale data into the agent for this one comma.
  const number = String(skipped).replace(/\B(?=(\d{3})+$)/g, ',');
  return {
    ts,
    level: 'warn',
    text: `${number} ${skipped === 1 ? 'line' : 'lines'} skipped`,
    skipped,
  };
}

/** The newest entries, after one that counts all the rest. */
function keepNewest(entries: LogEntry[]): LogEntry[] {
  if (entries.length <= LIMITS.logTail) return entries;
  const dropped = entries.slice(0, 1 - LIMITS.logTail);
  const count = dropped.reduce((sum, entry) => sum + (entry.skipped ?? 1), 0);
  const markers = dropped.slice(-1).map(({ ts }) => skippedEntry(count, ts));
  return [...markers, ...entries.slice(dropped.length)];
}

/** The log of one project, or the Mac's own. One batch is in flight at a time, however slow the link. */
export class LogStream {
  recent: LogEntry[] = [];
  /** Called when the server has every line so far. */
  onDelivered?: () => void;

  #waiting: LogEntry[] = [];
  #unanswered?: LogBatch;
  #lastFlush = Promise.resolve();
  #flushQueued = false;

  constructor(
    private readonly project: string | null,
    private readonly send: SendLogs,
    private readonly isWatched: () => boolean,
  ) {}

  append(entries: LogEntry[]) {
    this.recent = this.recent.concat(entries).slice(-SEARCHABLE_LINES);
    this.#waiting = keepNewest(this.#waiting.concat(entries));
    if (this.isWatched()) void this.flush();
  }

  /** Resolves when the lines so far were sent, or could not be. */
  flush(): Promise<void> {
    if (!this.#flushQueued) {
      this.#flushQueued = true;
      this.#lastFlush = this.#lastFlush.then(() => this.#sendWaiting());
    }
    return this.#lastFlush;
  }

  async #sendWaiting() {
    this.#flushQueued = false;
    if (this.#unanswered) await this.#deliver(this.#unanswered);
    if (this.#unanswered || this.#waiting.length === 0) return;
    await this.#deliver({
      project: this.project,
      lines: this.#waiting.splice(0),
      batchId: randomUUID(),
    });
  }

  async #deliver(batch: LogBatch) {
    const answered = await this.send(batch).catch(() => false);
    this.#unanswered = answered ? undefined : batch;
    if (answered && this.#waiting.length === 0) this.onDelivered?.();
  }
}
