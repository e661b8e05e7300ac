import { LIMITS, type LogLine, type LogSource } from '@pomona/protocol';
import { inBackground, type Context } from '../context';
import type { PhoneSocket } from '../realtime/sockets';
import { readLines } from './read';

/**
 * One phone's place in one log. The tail and every later line come from the same table, by one read
 * at a time, so none is missed, repeated or out of order, whichever server stored it.
 */
export class Feed {
  /** Null until the tail is sent. */
  #lastSeq: number | null = null;
  #reading: Promise<void> | null = null;
  #isBehind = false;
  /** True while lines wait on a slow link. The next ones stay in the table, not in memory. */
  #isClogged = false;
  #hasEnded = false;

  constructor(
    private readonly ctx: Context,
    private readonly socket: PhoneSocket,
    private readonly source: LogSource,
    readonly machine: { id: string; ownerAccountId: string },
  ) {}

  get isLive(): boolean {
    return (
      !this.#hasEnded &&
      this.socket.connected &&
      this.socket.data.accountIds.includes(this.machine.ownerAccountId)
    );
  }

  end(): void {
    this.#hasEnded = true;
  }

  /** Sends what is new. It waits for the database, never for the phone. */
  async catchUp(): Promise<void> {
    this.#isBehind = true;
    if (this.#canSend) this.#reading ??= this.#readOn();
    await this.#reading;
  }

  get #canSend() {
    return this.#isBehind && !this.#isClogged && this.isLive;
  }

  async #readOn() {
    try {
      do {
        this.#isBehind = false;
        const isTail = this.#lastSeq === null;
        const limit = isTail ? LIMITS.logTail : LIMITS.logBatch;
        const lines = await readLines(this.ctx, this.source, limit, this.#lastSeq ?? 0);
        this.#lastSeq = lines.at(-1)?.seq ?? this.#lastSeq ?? 0;
        if (this.isLive && (isTail || lines.length > 0)) this.#send(lines);
      } while (this.#canSend);
    } finally {
      this.#reading = null;
    }
  }

  #send(lines: LogLine[]) {
    this.#isClogged = true;
    this.socket.conn.once('drain', () => {
      this.#isClogged = false;
      if (this.#isBehind) inBackground(this.ctx, () => this.catchUp());
    });
    this.socket.emit('log:line', lines);
  }
}
