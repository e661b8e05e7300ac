import type { LogEntry } from '@pomona/protocol';
import {
  bigint,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { sequence } from '../db/columns';
import { machineReference } from '../fleet/tables';

/** One row per batch, so that a thousand lines cost one insert and one index entry. */
export const logBatches = pgTable(
  'log_batches',
  {
    machineId: machineReference(),
    seq: sequence(),
    /** The project's id, or the Mac's for its own log. */
    sourceId: uuid().notNull(),
    batchId: text(),
    lineCount: integer().notNull(),
    /** How many lines the source has ever sent, these included. */
    linesSoFar: bigint({ mode: 'number' }).notNull(),
    lines: json().$type<LogEntry[]>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.machineId, table.seq] }),
    index().on(table.sourceId, table.seq),
    uniqueIndex().on(table.sourceId, table.batchId),
  ],
);
