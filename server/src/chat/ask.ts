import { LIMITS, type Me } from '@pomona/protocol';
import { and, desc, eq, isNotNull } from 'drizzle-orm';
import { shifted } from '../clock';
import { inBackground, type Context } from '../context';
import { inTransaction } from '../db/transaction';
import { visibleMachine } from '../fleet/access';
import { Refusal } from '../http/refusal';
import type { PhoneHandler } from '../realtime/phones';
import { ANSWER_TIME, answerQuestion } from './answer';
import type { Inquiry } from './inquiry';
import { plainLine, postMessage } from './messages';
import { messages, threads, type ThreadRow } from './tables';
import { ownThread } from './threads';
import { timeWriter } from './times';

const TITLE_LENGTH = 60;

const titleFrom = (question: string) =>
  plainLine(question, TITLE_LENGTH).replace(/^./u, (first) => first.toUpperCase());

/** Starts on the answer once the transaction commits, and returns when it is due. */
async function beginAnswer(
  ctx: Context,
  asker: Me,
  thread: ThreadRow,
  timeZone: string | undefined,
): Promise<Date> {
  const machine = await visibleMachine(ctx, asker, thread.machineId);
  if (thread.answerDueAt)
    throw new Refusal('not_possible', 'Wait for the answer to your last question.');
  const waiting = await ctx.db.$count(
    threads,
    and(eq(threads.userId, asker.id), isNotNull(threads.answerDueAt)),
  );
  if (waiting >= LIMITS.waitingQuestions) {
    throw new Refusal(
      'too_many',
      `${waiting} of your questions are still being answered. Try again shortly.`,
    );
  }
  const now = ctx.clock.now();
  const inquiry: Inquiry = {
    threadId: thread.id,
    answerDueAt: shifted(now, ANSWER_TIME),
    asker,
    machine,
    writeTime: timeWriter(now, timeZone),
    sources: new Set(),
    proposal: null,
  };
  inBackground(ctx, (ctx) => answerQuestion(ctx, inquiry));
  return inquiry.answerDueAt;
}

export const askQuestion: PhoneHandler<'chat:ask'> = (
  ctx,
  { caller: { viewer } },
  { threadId, machineId, text, timeZone },
) =>
  inTransaction(ctx, async (ctx) => {
    const thread = await ownThread(ctx, viewer, threadId);
    const answerDueAt = await beginAnswer(ctx, viewer, { ...thread, machineId }, timeZone);
    const title = (thread.lastMessage === null && titleFrom(text)) || thread.title;
    await postMessage(
      ctx,
      eq(threads.id, thread.id),
      { role: 'user', text },
      { machineId, title, answerDueAt },
    );
  });

export const retryQuestion: PhoneHandler<'chat:retry'> = (
  ctx,
  { caller: { viewer } },
  { threadId, timeZone },
) =>
  inTransaction(ctx, async (ctx) => {
    const thread = await ownThread(ctx, viewer, threadId);
    const [last] = await ctx.db
      .select()
      .from(messages)
      .where(eq(messages.threadId, thread.id))
      .orderBy(desc(messages.seq))
      .limit(1);
    if (!last?.failed) throw new Refusal('not_possible', 'There is no failed question to retry.');
    const answerDueAt = await beginAnswer(ctx, viewer, thread, timeZone);
    await ctx.db.update(threads).set({ answerDueAt }).where(eq(threads.id, thread.id));
  });
