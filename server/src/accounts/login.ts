import { MESSAGES } from '@pomona/protocol';
import type { Context } from '../context';
import { Refusal } from '../http/refusal';
import type { RouteHandler } from '../http/routes';
import { passwordMatches } from './passwords';
import { openSession } from './sessions';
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

export const login: RouteHandler<'POST /auth/login'> = async (ctx, { body, address }) => {
  const user = await userWithCredentials(ctx, { ...body, address });
  if (!user) throw new Refusal('wrong_credentials', MESSAGES.wrongCredentials, 'password');
  return openSession(ctx, user.id, body.deviceName);
};

/** Asks a signed-in user for their password again. A typo is no 401, which would sign them out. */
export async function recheckPassword(ctx: Context, credentials: Credentials, field: string) {
  if (await userWithCredentials(ctx, credentials)) return;
  throw new Refusal('not_possible', 'That isn’t your password.', field);
}
