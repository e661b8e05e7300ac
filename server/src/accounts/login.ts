import { MESSAGES } from '@pomona/protocol';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../context';
import { inTransaction } from '../db/transaction';
import { Refusal } from '../http/refusal';
import type { RouteHandler } from '../http/routes';
import { passwordMatches } from './passwords';
import { openSession } from './sessions';
import { users, type UserRow } from './tables';
import { limitFailures } from './throttle';
import { userByEmail } from './users';

interface Credentials {
  email: string;
  password: string;
  address: string;
}

const userWithCredentials = (ctx: Context, { email, password, address }: Credentials) =>
  limitFailures(ctx, { scope: 'password', email, address }, async () => {
    const user = await userByEmail(ctx, email);
    return (await passwordMatches(user?.passwordHash, password)) ? user : null;
  });

/** Null if the password changed while it was being checked: that change must end this sign-in too. */
const openUnlessChanged = (ctx: Context, { id, passwordHash }: UserRow, deviceName?: string) =>
  inTransaction(ctx, async (ctx) => {
    const [unchanged] = await ctx.db
      .select({ id: users.id })
      .from(users)
      .where(and(eq(users.id, id), eq(users.passwordHash, passwordHash)))
      .for('share');
    return unchanged ? openSession(ctx, id, deviceName) : null;
  });

export const login: RouteHandler<'POST /auth/login'> = async (ctx, { body, address }) => {
  const user = await userWithCredentials(ctx, { ...body, address });
  const signedIn = user && (await openUnlessChanged(ctx, user, body.deviceName));
  if (!signedIn) throw new Refusal('wrong_credentials', MESSAGES.wrongCredentials, 'password');
  return signedIn;
};

/** Asks a signed-in user for their password again. A typo is no 401, which would sign them out. */
export async function recheckPassword(ctx: Context, credentials: Credentials, field: string) {
  if (await userWithCredentials(ctx, credentials)) return;
  throw new Refusal('not_possible', 'That isn’t your password.', field);
}
