import { and, eq, ne } from 'drizzle-orm';
import type { Context } from '../context';
import { inTransaction } from '../db/transaction';
import type { RouteHandler } from '../http/routes';
import { refreshPhones } from '../realtime/phones';
import { recheckPassword } from './login';
import { hashPassword } from './passwords';
import { accountCodes, sessions, users } from './tables';

/** People change a password to shut someone out, so every other way in ends with the old one. */
export async function replacePassword(
  ctx: Context,
  userId: string,
  password: string,
  keptSessionId?: string,
): Promise<void> {
  const passwordHash = await hashPassword(password);
  const others = keptSessionId ? ne(sessions.id, keptSessionId) : undefined;
  await inTransaction(ctx, async ({ db }) => {
    await db.update(users).set({ passwordHash }).where(eq(users.id, userId));
    await db.delete(accountCodes).where(eq(accountCodes.userId, userId));
    await db.delete(sessions).where(and(eq(sessions.userId, userId), others));
  });
  await refreshPhones(ctx, userId);
}

export const changePassword: RouteHandler<'PUT /me/password'> = async (
  ctx,
  { caller, body, address },
) => {
  const { id, email } = caller.viewer;
  await recheckPassword(ctx, { email, password: body.currentPassword, address }, 'currentPassword');
  await replacePassword(ctx, id, body.newPassword, caller.sessionId);
};
