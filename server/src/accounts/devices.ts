import { LIMITS } from '@pomona/protocol';
import { and, desc, eq, gt } from 'drizzle-orm';
import type { Context } from '../context';
import { hasId } from '../db/rows';
import { Refusal } from '../http/refusal';
import type { RouteHandler } from '../http/routes';
import { refreshPhones } from '../realtime/phones';
import { sessions } from './tables';

export const listDevices: RouteHandler<'GET /me/sessions'> = async (ctx, { caller }) => {
  const rows = await ctx.db
    .select()
    .from(sessions)
    .where(and(eq(sessions.userId, caller.viewer.id), gt(sessions.expiresAt, ctx.clock.now())))
    .orderBy(desc(eq(sessions.id, caller.sessionId)), desc(sessions.lastUsedAt))
    .limit(LIMITS.pageMax);
  return rows.map(({ id, deviceName, createdAt, lastUsedAt }) => ({
    id,
    deviceName,
    createdAt: createdAt.toISOString(),
    lastUsedAt: lastUsedAt.toISOString(),
    current: id === caller.sessionId,
  }));
};

/** The device's push token goes with the row. */
export async function signOutDevice(ctx: Context, userId: string, sessionId: string) {
  const { rowCount } = await ctx.db
    .delete(sessions)
    .where(and(eq(sessions.userId, userId), hasId(sessions.id, sessionId)));
  if (!rowCount) throw new Refusal('not_found', 'That device is already signed out.');
  await refreshPhones(ctx, userId);
}
