import { LIMITS, MINUTE, SECOND, storableText } from '@pomona/protocol';
import { and, eq, lte } from 'drizzle-orm';
import { shifted } from '../clock';
import type { Context } from '../context';
import { explainFailure } from '../http/refusal';
import { shortened } from '../text';
import { NoAnswer } from './chatModel';
import { consultModel } from './consult';
import { cachedNotice, describeSources, type Inquiry } from './inquiry';
import { postMessage } from './messages';
import { threads } from './tables';

/** Enough for a local model to load and take a few turns. */
export const ANSWER_TIME = 2 * MINUTE;

/** Lets the server that is answering say for itself that time ran out. */
const ABANDONED_AFTER = 10 * SECOND;

const TOO_SLOW = `The model didn’t answer within ${ANSWER_TIME / MINUTE} minutes.`;
const INTERRUPTED = 'The server was interrupted before it could answer.';

/** Escapes the marks that a Mac's name may hold. */
const italic = (text: string) => `_${text.replace(/[\\*`[<~]|\b_|_\b/g, '\\$&')}_`;

async function attempt(ctx: Context, inquiry: Inquiry) {
  const patience = new AbortController();
  const interrupt = () => patience.abort(new NoAnswer(INTERRUPTED));
  const stopTimer = ctx.clock.every(ANSWER_TIME, async () =>
    patience.abort(new NoAnswer(TOO_SLOW)),
  );
  ctx.closing.addEventListener('abort', interrupt);
  if (ctx.closing.aborted) interrupt();
  try {
    const answer = await consultModel(ctx, inquiry, patience.signal);
    const notice = cachedNotice(inquiry);
    return {
      text: notice ? `${italic(notice)}\n\n${answer}` : answer,
      evidence: describeSources(inquiry),
    };
  } catch (thrown) {
    const error: unknown = patience.signal.reason ?? thrown;
    const { message } =
      error instanceof NoAnswer ? error : explainFailure(ctx, error, 'answering a question');
    ctx.logger.warn({ threadId: inquiry.threadId, cause: message }, 'A question went unanswered');
    return { text: message, failed: true };
  } finally {
    stopTimer();
    ctx.closing.removeEventListener('abort', interrupt);
  }
}

/** Always ends in a message: the answer, or why there is none. */
export async function answerQuestion(ctx: Context, inquiry: Inquiry): Promise<void> {
  const { text, ...outcome } = await attempt(ctx, inquiry);
  await postMessage(
    ctx,
    and(eq(threads.id, inquiry.threadId), eq(threads.answerDueAt, inquiry.answerDueAt)),
    {
      ...outcome,
      role: 'assistant',
      text: storableText(shortened(text, LIMITS.chatMessage)),
      proposedCommandId: inquiry.proposal?.id,
    },
    { answerDueAt: null },
  );
}

/** Ends the waits of a server that died, or that lost the database while it answered. */
export const endAbandonedWaits = (ctx: Context) =>
  postMessage(
    ctx,
    lte(threads.answerDueAt, shifted(ctx.clock.now(), -ABANDONED_AFTER)),
    { role: 'assistant', text: INTERRUPTED, failed: true },
    { answerDueAt: null },
  );
