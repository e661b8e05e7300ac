import * as z from 'zod/mini';
import { idField, type Timestamp } from './fields';

export const LOG_LEVELS = ['info', 'warn', 'error'] as const;
export type LogLevel = (typeof LOG_LEVELS)[number];

export interface LogEntry {
  ts: Timestamp;
  level: LogLevel;
  text: string;
  /** Set on a line that stands for this many lines, printed faster than they could be sent. */
  skipped?: number;
}

export interface LogLine extends LogEntry {
  id: string;
  machineId: string;
  /** Null for the Mac's own log. */
  projectId: string | null;
  /** Rises with each line of a Mac: the order to show them in. */
  seq: number;
}

/** One project's log, or all of a Mac's: its projects' and its own. */
export const logSource = z.union(
  [z.object({ projectId: idField }), z.object({ machineId: idField })],
  'Name a projectId or a machineId.',
);
export type LogSource = z.output<typeof logSource>;
