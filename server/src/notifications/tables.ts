import type { AlertPrefs } from '@pomona/protocol';
import { index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { sessions, userReference } from '../accounts/tables';
import { alerts } from '../alerts/tables';
import { id, moment } from '../db/columns';

/** A token belongs to one sign-in and ends with it. */
export const deviceTokens = pgTable('device_tokens', {
  sessionId: uuid()
    .primaryKey()
    .references(() => sessions.id, { onDelete: 'cascade' }),
  token: text().notNull(),
  platform: text().notNull(),
  alertPrefs: jsonb().$type<AlertPrefs>().notNull(),
});

export type Channel = 'push' | 'mail';

/** Notifications that have yet to reach the gateway or the mail server. */
export const deliveries = pgTable(
  'deliveries',
  {
    id: id(),
    channel: text().$type<Channel>().notNull(),
    alertId: uuid()
      .notNull()
      .references(() => alerts.id, { onDelete: 'cascade' }),
    userId: userReference().notNull(),
    /** The device, for a push. */
    sessionId: uuid().references(() => deviceTokens.sessionId, { onDelete: 'cascade' }),
    attempts: integer().notNull().default(0),
    dueAt: moment().notNull(),
    expiresAt: moment().notNull(),
  },
  (table) => [index().on(table.channel, table.dueAt), index().on(table.alertId)],
);
