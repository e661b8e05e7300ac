import {
  closeSync,
  existsSync,
  fstatSync,
  ftruncateSync,
  openSync,
  readFileSync,
  readSync,
  watch,
  writeFileSync,
} from 'node:fs';
import { countLines, LineSplitter } from './lineSplitter';

/** Only the newest bytes are split into lines. Older ones are merely counted. */
const WINDOW_BYTES = 1024 * 1024;
const COUNT_BUDGET = { lines: 250_000, bytes: 64 * WINDOW_BYTES };
export const FILE_CAP_BYTES = 4 * WINDOW_BYTES;

/** The more a read brings, the longer until the next, so a flood costs little more than a trickle. */
const PAUSE_MS = { shortest: 20, perLine: 1 };
const UNFINISHED_LINE_WAIT_MS = 1000;

interface TailOptions {
  maxLines: number;
  /** `skipped` lines came before `lines`, too fast to keep. */
  onLines(lines: string[], skipped: number): void;
  onError(error: Error): void;
}

/** Follows a file that others append to, from its last bookmark, and empties it when it is large. */
export function tailFile(path: string, { maxLines, onLines, onError }: TailOptions) {
  const file = openSync(path, 'a+', 0o600);
  const bookmarkPath = `${path}.position`;
  const splitter = new LineSplitter();
  let position = existsSync(bookmarkPath) ? Number(readFileSync(bookmarkPath, 'utf8')) || 0 : 0;
  let nextReadAt = 0;
  let readTimer: NodeJS.Timeout | undefined;
  let unfinishedTimer: NodeJS.Timeout | undefined;
  let closed = false;

  const whileOpen = (work: () => void) => () => {
    try {
      if (!closed) work();
    } catch (error) {
      onError(error as Error);
    }
  };

  function readAt(start: number, into: Buffer): Buffer {
    return into.subarray(0, readSync(file, into, 0, into.length, start));
  }

  /** Exact within the budget, and an estimate beyond it. */
  function countLinesBetween(start: number, end: number): number {
    const scratch = Buffer.allocUnsafe(WINDOW_BYTES);
    let lines = 0;
    let at = start;
    while (at < end && lines < COUNT_BUDGET.lines && at - start < COUNT_BUDGET.bytes) {
      const piece = scratch.subarray(0, end - at);
      lines += countLines(readAt(at, piece));
      at += piece.length;
    }
    return Math.round((lines * (end - start)) / (at - start));
  }

  function deliver(bytes: Buffer, passedOver = 0) {
    const count = countLines(bytes);
    // After a jump, the first line has lost its start.
    const skip = Math.max(count - maxLines, passedOver > 0 && count > 0 ? 1 : 0);
    const lines = splitter.push(bytes, skip);
    nextReadAt = performance.now() + Math.max(PAUSE_MS.shortest, lines.length * PAUSE_MS.perLine);
    if (count + passedOver > 0) onLines(lines, passedOver + skip);
  }

  function read() {
    const { size } = fstatSync(file);
    if (size < position) position = 0;
    if (size === position) return;

    const start = Math.max(position, size - WINDOW_BYTES);
    const passedOver = start > position ? countLinesBetween(position, start) : 0;
    if (start > position && passedOver === 0) {
      const startOfHugeLine = Buffer.allocUnsafe(Math.min(start - position, WINDOW_BYTES));
      splitter.push(readAt(position, startOfHugeLine));
    }
    position = size;
    deliver(readAt(start, Buffer.allocUnsafe(size - start)), passedOver);
    if (position > FILE_CAP_BYTES) empty();

    clearTimeout(unfinishedTimer);
    if (splitter.unfinishedBytes > 0) {
      unfinishedTimer = setTimeout(drain, UNFINISHED_LINE_WAIT_MS).unref();
    }
  }

  function empty() {
    // Nothing may come between these two calls: what is written there is lost.
    const latest = readAt(position, Buffer.allocUnsafe(WINDOW_BYTES));
    ftruncateSync(file);
    position = 0;
    if (latest.length > 0) deliver(latest);
    bookmark();
  }

  const bookmark = whileOpen(() => {
    writeFileSync(bookmarkPath, String(Math.max(0, position - splitter.unfinishedBytes)));
  });

  const drain = whileOpen(() => {
    read();
    if (splitter.unfinishedBytes > 0) onLines(splitter.flush(), 0);
  });

  const awaitWrite = () => watch(path, { persistent: false }, scheduleRead).on('error', onError);
  let watcher = awaitWrite();

  function scheduleRead() {
    // Or every write until the read would wake the agent, which costs more than the reading.
    watcher.close();
    readTimer ??= setTimeout(readWhenDue, Math.max(0, nextReadAt - performance.now())).unref();
  }

  const readWhenDue = whileOpen(() => {
    readTimer = undefined;
    watcher = awaitWrite();
    // On macOS a watch begins only at the event loop's next poll, and a write before that is missed.
    setImmediate(whileOpen(read));
  });

  return {
    /** Soon reads what was appended before this tail began. */
    catchUp: scheduleRead,
    /** Reads all that is there now, with a last line that has no end yet. */
    drain,
    /** Makes the next tail of this file start here. */
    bookmark,
    close: whileOpen(() => {
      closed = true;
      watcher.close();
      closeSync(file);
    }),
  };
}
