import { bigint, boolean, index, integer, pgTable, text, uuid, varchar } from 'drizzle-orm/pg-core';
import { id, moment } from '../db/columns';

export const users = pgTable('users', {
  id: id(),
  email: text().notNull().unique(),
  displayName: text().notNull(),
  passwordHash: text().notNull(),
  emailCriticalAlerts: boolean().notNull().default(true),
  createdAt: moment().notNull(),
});
export type UserRow = typeof users.$inferSelect;

/** A column whose row goes when its user does. */
export const userReference = () => uuid().references(() => users.id, { onDelete: 'cascade' });

/** One row per signed-in device. */
export const sessions = pgTable(
  'sessions',
  {
    id: id(),
    userId: userReference().notNull(),
    tokenHash: text().notNull().unique('sessions_token_hash_unique'),
    deviceName: text(),
    createdAt: moment().notNull(),
    lastUsedAt: moment().notNull(),
    expiresAt: moment().notNull(),
  },
  (table) => [index().on(table.userId)],
);

export type CodePurpose = 'setup' | 'sign_in' | 'recovery';

/** One-use codes. The setup code has no user. */
export const accountCodes = pgTable(
  'account_codes',
  {
    id: id(),
    userId: userReference(),
    purpose: text().$type<CodePurpose>().notNull(),
    codeHash: text().notNull(),
    expiresAt: moment().notNull(),
  },
  (table) => [index().on(table.userId)],
);

/** Read and written by rate-limiter-flexible, which dictates the columns and their order. */
export const attemptCounts = pgTable('attempt_counts', {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});
