import type { ChatMessage } from '@pomona/protocol';
import { and, desc, eq, lt, type SQL } from 'drizzle-orm';
import type { Context } from '../context';
import { hasId, onlyRow } from '../db/rows';
import { inTransaction } from '../db/transaction';
import type { RouteHandler } from '../http/routes';
import { publishToUser } from '../realtime/publish';
import { shortened } from '../text';
import { messages, threads, type MessageRow, type ThreadRow } from './tables';
import { ownThread } from './threads';

const PREVIEW_LENGTH = 140;

type NewMessage = Omit<typeof messages.$inferInsert, 'threadId' | 'createdAt'>;

const toChatMessage = (row: MessageRow): ChatMessage => ({
  ...row,
  createdAt: row.createdAt.toISOString(),
});

/** Text as one plain line, without its marks for emphasis and code. */
export const plainLine = (text: string, length: number): string =>
  shortened(
    text
      .replace(/```\w*|[*`]|^_|_$/gm, '')
      .replace(/\s+/g, ' ')
      .trim(),
    length,
  );

/** Adds a message to each thread that matches, in one step with the thread's own change. */
export const postMessage = (
  ctx: Context,
  which: SQL | undefined,
  message: NewMessage,
  change: Partial<ThreadRow>,
) =>
  inTransaction(ctx, async (ctx) => {
    const now = ctx.clock.now();
    const changed = await ctx.db
      .update(threads)
      .set({ ...change, updatedAt: now, lastMessage: plainLine(message.text, PREVIEW_LENGTH) })
      .where(which)
      .returning();
    for (const { id, userId } of changed) {
      const row = onlyRow(
        await ctx.db
          .insert(messages)
          .values({ ...message, threadId: id, createdAt: now })
          .returning(),
      );
      publishToUser(ctx, userId, 'chat:message', toChatMessage(row));
    }
  });

export const listMessages: RouteHandler<'GET /threads/:id/messages'> = async (
  ctx,
  { caller, params, query: { before, limit } },
) => {
  const thread = await ownThread(ctx, caller.viewer, params.id);
  const seqOf = (id: string) =>
    ctx.db.select({ seq: messages.seq }).from(messages).where(hasId(messages.id, id));
  const rows = await ctx.db
    .select()
    .from(messages)
    .where(
      and(eq(messages.threadId, thread.id), before ? lt(messages.seq, seqOf(before)) : undefined),
    )
    .orderBy(desc(messages.seq))
    .limit(limit);
  return rows.map(toChatMessage);
};
