import { TEST_PUSH_MESSAGE } from '@pomona/protocol';
import { and, eq, ne } from 'drizzle-orm';
import { inTransaction } from '../db/transaction';
import { Refusal } from '../http/refusal';
import type { RouteHandler } from '../http/routes';
import { sendPush } from './push';
import { deviceTokens } from './tables';

export const saveDeviceToken: RouteHandler<'PUT /device-tokens'> = async (
  ctx,
  { caller: { viewer, sessionId }, body },
) => {
  await inTransaction(ctx, async ({ db }) => {
    // A phone that signed out while offline still has its token under the earlier sign-in.
    await db
      .delete(deviceTokens)
      .where(and(eq(deviceTokens.token, body.token), ne(deviceTokens.sessionId, sessionId)));
    await db
      .insert(deviceTokens)
      .values({ sessionId, ...body })
      .onConflictDoUpdate({ target: deviceTokens.sessionId, set: body });
  });
  return { userId: viewer.id, ...body };
};

/** Not queued: the user is waiting to learn whether the gateway works. */
export const sendTestPush: RouteHandler<'POST /device-tokens/test'> = async (ctx, { caller }) => {
  if (!ctx.pushSender) throw new Refusal('not_possible', 'This server has no push gateway.');
  const [device] = await ctx.db
    .select()
    .from(deviceTokens)
    .where(eq(deviceTokens.sessionId, caller.sessionId));
  if (!device) throw new Refusal('not_possible', 'Allow notifications on this device first.');
  if (!(await sendPush(ctx, device, TEST_PUSH_MESSAGE))) {
    throw new Refusal(
      'not_possible',
      'The push gateway didn’t take it. The server’s log says why.',
    );
  }
};
