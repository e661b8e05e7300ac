import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { userReference } from '../accounts/tables';
import { id, moment, sequence } from '../db/columns';

export const teams = pgTable('teams', {
  id: id(),
  name: text().notNull(),
  ownerId: userReference().notNull().unique('teams_owner_id_unique'),
});
export type TeamRow = typeof teams.$inferSelect;

const teamReference = () =>
  uuid()
    .notNull()
    .references(() => teams.id, { onDelete: 'cascade' });

/** A user is in one team at most. The owner has a row too; the role follows from `teams.ownerId`. */
export const memberships = pgTable(
  'memberships',
  {
    userId: userReference().primaryKey(),
    teamId: teamReference(),
    operateMachineIds: uuid().array().notNull().default([]),
    seq: sequence(),
  },
  (table) => [index().on(table.teamId)],
);

export const invitations = pgTable(
  'invitations',
  {
    id: id(),
    teamId: teamReference(),
    /** Null for a code that anyone may use. */
    email: text(),
    codeHash: text().notNull().unique('invitations_code_hash_unique'),
    expiresAt: moment().notNull(),
    seq: sequence(),
  },
  (table) => [index().on(table.teamId)],
);
