import type {
  AlertEvidence,
  AlertStatus,
  AlertType,
  Severity,
  SuggestedFix,
} from '@pomona/protocol';
import { sql } from 'drizzle-orm';
import { index, integer, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { id, moment, revision, sequence } from '../db/columns';
import { machineReference } from '../fleet/tables';

/** A literal, because PostgreSQL can't match a bound parameter to a partial index. */
export const unresolved = sql`"status" <> 'resolved'`;

export const alerts = pgTable(
  'alerts',
  {
    id: id(),
    seq: sequence(),
    revision: revision(),
    machineId: machineReference(),
    /** No reference: a crash stays in the history after its project has left the Mac's file. */
    projectId: uuid(),
    projectName: text(),
    type: text().$type<AlertType>().notNull(),
    /** Tells causes of one type apart: a project's id, a certificate's name, a problem's key. */
    subject: text().notNull(),
    severity: text().$type<Severity>().notNull(),
    status: text().$type<AlertStatus>().notNull(),
    message: text().notNull(),
    evidence: jsonb().$type<AlertEvidence>().notNull(),
    suggestedFix: jsonb().$type<SuggestedFix>(),
    suggestedCommandId: uuid(),
    count: integer().notNull().default(1),
    acknowledgedByName: text(),
    createdAt: moment().notNull(),
    raisedAt: moment().notNull(),
    /** When a crashed project that runs again will have run for long enough. */
    recoversAt: moment(),
    resolvedAt: moment(),
  },
  (table) => [
    uniqueIndex('alerts_one_unresolved_per_cause')
      .on(table.machineId, table.type, table.subject)
      .where(unresolved),
    index().on(table.machineId, table.raisedAt, table.seq),
    index().on(table.status, table.raisedAt, table.seq),
    index().on(table.raisedAt, table.seq),
    index()
      .on(table.recoversAt)
      .where(sql`"recovers_at" is not null`),
  ],
);
export type AlertRow = typeof alerts.$inferSelect;
