import type { PortHolder, ProjectState } from '@pomona/protocol';
import { integer, jsonb, pgTable, text, unique } from 'drizzle-orm/pg-core';
import { id, moment, revision } from '../db/columns';
import { machineReference } from '../fleet/tables';

export const projects = pgTable(
  'projects',
  {
    id: id(),
    revision: revision(),
    machineId: machineReference(),
    name: text().notNull(),
    state: text().$type<ProjectState>().notNull(),
    commandLine: text().notNull(),
    cwd: text(),
    pid: integer(),
    ports: jsonb().$type<number[]>().notNull().default([]),
    portHolders: jsonb().$type<PortHolder[]>().notNull().default([]),
    startedAt: moment(),
    exitedAt: moment(),
    lastExitCode: integer(),
  },
  (table) => [unique('projects_name_unique').on(table.machineId, table.name)],
);
export type ProjectRow = typeof projects.$inferSelect;
