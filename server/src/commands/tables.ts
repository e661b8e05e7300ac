import type {
  CommandArgs,
  CommandKind,
  CommandSource,
  CommandStatus,
  PreviewNote,
  Risk,
} from '@pomona/protocol';
import { isNotNull } from 'drizzle-orm';
import { index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { userReference } from '../accounts/tables';
import { id, moment, revision, sequence } from '../db/columns';

/** Refuses two commands in flight on one target. Drizzle can't declare it, so a migration does. */
export const ONE_PER_TARGET = 'commands_one_per_target';

/** The record of who did what. It outlives Macs, projects and members, so it doesn't reference them. */
export const commands = pgTable(
  'commands',
  {
    id: id(),
    seq: sequence(),
    revision: revision(),
    ownerAccountId: userReference().notNull(),
    machineId: uuid().notNull(),
    machineName: text().notNull(),
    projectId: uuid(),
    projectName: text(),
    /** The Mac whose agent carries it out: the relay for a wake, otherwise the target. */
    executorId: uuid().notNull(),

    kind: text().$type<CommandKind>().notNull(),
    args: jsonb().$type<CommandArgs>().notNull().default({}),
    commandLine: text().notNull(),
    risk: text().$type<Risk>().notNull(),
    notes: jsonb().$type<PreviewNote[]>().notNull().default([]),

    source: text().$type<CommandSource>().notNull(),
    alertId: uuid(),
    requestedBy: uuid().notNull(),
    requestedByName: text().notNull(),
    confirmedBy: uuid(),
    confirmedFrom: text(),

    status: text().$type<CommandStatus>().notNull().default('proposed'),
    /** The target's boot when the command began to run. A restart is done once that has changed. */
    bootId: text(),
    progressMessage: text(),
    resultMessage: text(),
    createdAt: moment().notNull(),
    confirmedAt: moment(),
    sentAt: moment(),
    runningAt: moment(),
    endedAt: moment(),
    /** Null exactly when the command has ended. */
    deadlineAt: moment(),
  },
  (table) => [
    index().on(table.seq),
    index().on(table.ownerAccountId, table.seq),
    index().on(table.machineId, table.seq),
    index().on(table.projectId, table.seq),
    index('commands_by_deadline').on(table.deadlineAt).where(isNotNull(table.deadlineAt)),
  ],
);
export type CommandRow = typeof commands.$inferSelect;
