import type { ChatMessage } from '@pomona/protocol';
import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { userReference } from '../accounts/tables';
import { id, moment, sequence } from '../db/columns';
import { machineReference } from '../fleet/tables';

export const threads = pgTable(
  'chat_threads',
  {
    id: id(),
    seq: sequence(),
    userId: userReference().notNull(),
    machineId: machineReference(),
    title: text().notNull(),
    lastMessage: text(),
    updatedAt: moment().notNull(),
    /** Set while a question waits. It lives here so that any server can end an abandoned wait. */
    answerDueAt: moment(),
  },
  (table) => [
    index().on(table.userId, table.updatedAt, table.seq),
    index().on(table.machineId),
    index()
      .on(table.answerDueAt)
      .where(sql`"answer_due_at" is not null`),
  ],
);
export type ThreadRow = typeof threads.$inferSelect;

export const messages = pgTable(
  'chat_messages',
  {
    id: id(),
    seq: sequence(),
    threadId: uuid()
      .notNull()
      .references(() => threads.id, { onDelete: 'cascade' }),
    role: text().$type<ChatMessage['role']>().notNull(),
    text: text().notNull(),
    proposedCommandId: uuid(),
    evidence: text(),
    failed: boolean().notNull().default(false),
    createdAt: moment().notNull(),
  },
  (table) => [index().on(table.threadId, table.seq)],
);
export type MessageRow = typeof messages.$inferSelect;
