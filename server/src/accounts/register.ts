import type { RouteParsed, ServerInfo } from '@pomona/protocol';
import type { Context } from '../context';
import { inTransaction } from '../db/transaction';
import { Refusal } from '../http/refusal';
import type { RouteHandler } from '../http/routes';
import { announceTeam } from '../teams/changes';
import { spendInvitation, WRONG_INVITATION } from '../teams/invitations';
import { addMember } from '../teams/membership';
import { spendCode } from './codes';
import { openSession } from './sessions';
import { signupMode } from './setup';
import { limitFailures } from './throttle';
import { createUser } from './users';

type Registration = RouteParsed<'POST /auth/register', 'body'>;
type Signup = ServerInfo['signup'];

/** Null if the code admits nobody. */
async function admission(ctx: Context, signup: Signup, { code, email }: Registration) {
  const alone = { teamId: null };
  if (!code) return signup === 'open' ? alone : null;
  if (signup === 'setup') return (await spendCode(ctx, 'setup', null, code)) ? alone : null;
  return spendInvitation(ctx, code, email);
}

function whyRefused(signup: Signup, code: string | undefined): string {
  if (signup === 'setup') {
    return code
      ? 'That setup code is wrong or has expired. The server prints a new one each time it starts.'
      : 'Enter the setup code that the server printed when it started.';
  }
  return code ? WRONG_INVITATION : 'Enter an invitation code. A team’s owner can give you one.';
}

export const register: RouteHandler<'POST /auth/register'> = async (ctx, { body, address }) => {
  const signup = await signupMode(ctx);
  const signedIn = await limitFailures(ctx, { scope: 'invitation', address }, () =>
    inTransaction(ctx, async (ctx) => {
      const admitted = await admission(ctx, signup, body);
      if (!admitted) return null;
      const user = await createUser(ctx, body);
      if (admitted.teamId) await addMember(ctx, admitted.teamId, user.id);
      return openSession(ctx, user.id, body.deviceName);
    }),
  );
  if (!signedIn) throw new Refusal('wrong_code', whyRefused(signup, body.code), 'code');
  if (signedIn.user.teamId) await announceTeam(ctx, signedIn.user.teamId);
  return signedIn;
};
