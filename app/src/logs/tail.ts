import { LIMITS, type LogLine, type LogSource } from '@pomona/protocol';

export interface Tail {
  /** The latest lines, oldest first. */
  lines: LogLine[];
  /** How many lines were printed since the view opened, dropped and skipped ones included. */
  printed: number;
}

export const EMPTY_TAIL: Tail = { lines: [], printed: 0 };

export function isFrom(source: LogSource, line: LogLine): boolean {
  return 'projectId' in source
    ? line.projectId === source.projectId
    : line.machineId === source.machineId;
}

/** Batches can arrive out of order, and each reconnect sends the stored lines again. */
export function extendTail(tail: Tail, batch: LogLine[]): Tail {
  const full = tail.lines.length === LIMITS.logTail;
  const droppedBelow = (full ? tail.lines[0]?.seq : undefined) ?? -Infinity;
  const held = new Set(tail.lines.map(({ seq }) => seq));
  const fresh = batch.filter(({ seq }) => seq > droppedBelow && !held.has(seq));
  if (fresh.length === 0) return tail;
  return {
    lines: [...tail.lines, ...fresh].sort((a, b) => a.seq - b.seq).slice(-LIMITS.logTail),
    printed: fresh.reduce((count, line) => count + (line.skipped ?? 1), tail.printed),
  };
}
