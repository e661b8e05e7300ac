import { alertPushMessage, wantsAlert, type PushMessage } from '@pomona/protocol';
import { and, eq, getTableColumns, gt, inArray } from 'drizzle-orm';
import { sessions } from '../accounts/tables';
import type { Context } from '../context';
import { audienceOf, type Channel } from './channel';
import { deviceTokens } from './tables';

/** Whether the gateway accepted it. A failure is logged, without the device's token. */
export async function sendPush(
  ctx: Context,
  { token, platform }: { token: string; platform: string },
  message: PushMessage,
): Promise<boolean> {
  if (!ctx.pushSender) return false;
  try {
    await ctx.pushSender.send({ token, platform, ...message }, ctx.closing);
    return true;
  } catch (error) {
    // `fetch` says only "fetch failed", and keeps the reason as the cause.
    const cause = String(
      error instanceof Error && error.cause instanceof Error ? error.cause : error,
    );
    ctx.logger.warn({ cause }, 'The push gateway did not take a notification');
    return false;
  }
}

export const pushChannel: Channel = {
  name: 'push',
  isSetUp: (ctx) => ctx.pushSender !== null,
  async recipients(ctx, notice) {
    const userIds = (await audienceOf(ctx, notice)).map(({ id }) => id);
    const devices = await ctx.db
      .select({ ...getTableColumns(deviceTokens), userId: sessions.userId })
      .from(deviceTokens)
      .innerJoin(sessions, eq(sessions.id, deviceTokens.sessionId))
      .where(and(inArray(sessions.userId, userIds), gt(sessions.expiresAt, ctx.clock.now())));
    return devices
      .filter(({ alertPrefs }) => wantsAlert(alertPrefs, notice.type))
      .map((device) => ({
        userId: device.userId,
        sessionId: device.sessionId,
        notify: () => sendPush(ctx, device, alertPushMessage(notice)),
      }));
  },
};
