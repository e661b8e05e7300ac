import { HOUR } from '@pomona/protocol';
import { lte } from 'drizzle-orm';
import type { Area } from '../area';
import type { Context } from '../context';
import { changePassword } from './changePassword';
import { deleteAccount } from './deleteAccount';
import { listDevices, signOutDevice } from './devices';
import { login } from './login';
import { mailCode, redeemCode } from './mailedCodes';
import { register } from './register';
import { describeServer } from './serverInfo';
import { offerSetup } from './setup';
import { accountCodes, sessions } from './tables';
import { updateMe } from './updateMe';

async function pruneExpired({ db, clock }: Context) {
  await db.delete(sessions).where(lte(sessions.expiresAt, clock.now()));
  await db.delete(accountCodes).where(lte(accountCodes.expiresAt, clock.now()));
}

export const accountsArea: Area = {
  routes: {
    'GET /server': describeServer,
    'POST /auth/register': register,
    'POST /auth/login': login,
    'POST /auth/magic-link': mailCode('sign_in'),
    'POST /auth/magic-link/redeem': redeemCode('sign_in'),
    'POST /auth/recovery': mailCode('recovery'),
    'POST /auth/recovery/redeem': redeemCode('recovery'),
    'POST /auth/logout': (ctx, { caller }) =>
      signOutDevice(ctx, caller.viewer.id, caller.sessionId),
    'GET /me': (_ctx, { caller }) => caller.viewer,
    'PATCH /me': updateMe,
    'DELETE /me': deleteAccount,
    'PUT /me/password': changePassword,
    'GET /me/sessions': listDevices,
    'DELETE /me/sessions/:id': (ctx, { caller, params }) =>
      signOutDevice(ctx, caller.viewer.id, params.id),
  },
  jobs: [{ name: 'prune expired sign-ins and codes', everyMs: HOUR, run: pruneExpired }],
  start: offerSetup,
};
