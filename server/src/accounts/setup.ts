import type { ServerInfo } from '@pomona/protocol';
import type { Context } from '../context';
import { formLink } from '../web/links';
import { issueCode } from './codes';
import { users } from './tables';

export async function signupMode({ db, settings }: Context): Promise<ServerInfo['signup']> {
  if (settings.signup === 'open') return 'open';
  const someone = await db.select({ id: users.id }).from(users).limit(1);
  return someone.length > 0 ? 'invite' : 'setup';
}

/** While there is no account, whoever can read the server's output may create the first. */
export async function offerSetup(ctx: Context): Promise<void> {
  if (!ctx.print || (await signupMode(ctx)) !== 'setup') return;
  const code = await issueCode(ctx, 'setup', null);
  ctx.print(
    [
      `Setup code: ${code}`,
      'This server has no account yet. Create the first one with that code, in the app or at',
      formLink(ctx.publicUrl, 'register', { code }),
    ].join('\n'),
  );
}
