import type { AlertPrefs } from '@pomona/protocol';
import { index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { sessions } from '../accounts/tables';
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

export type ChannelName = 'push' | 'mail';

/** Notifications that have yet to reach the gateway or the mail server. */
export const deliveries = pgTable(
  'deliveries',
  {
    id: id(),
    channel: text().$type<ChannelName>().notNull(),
    alertId: uuid()
      .notNull()
      .references(() => alerts.id, { onDelete: 'cascade' }),
    /** Not references, so that a sign-out at that moment can't fail the alert's transaction. */
    userId: uuid().notNull(),
    sessionId: uuid(),
    attempts: integer().notNull().default(0),
    dueAt: moment().notNull(),
    expiresAt: moment().notNull(),
  },
  (table) => [index().on(table.channel, table.dueAt), index().on(table.alertId)],
);
