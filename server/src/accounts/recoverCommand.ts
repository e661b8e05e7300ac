import { emailField, MINUTE } from '@pomona/protocol';
import type { Clock } from '../clock';
import { connectOnce, databaseOn, type Database } from '../db/connection';
import { driverError } from '../db/errors';
import { listeningUrl, SettingsError, type Settings } from '../settings';
import { formLink } from '../web/links';
import { CODE_LIFETIME, issueCode } from './codes';
import { users } from './tables';

/** Lists the accounts when none matches, since the address may be forgotten too. */
async function findAccount(db: Database, typedEmail: string | undefined) {
  const accounts = await db
    .select()
    .from(users)
    .orderBy(users.email)
    .catch((error: unknown) => {
      throw new SettingsError(
        `Can’t read accounts from the database that DATABASE_URL names (${String(driverError(error))}).`,
      );
    });
  const wanted = emailField.safeParse(typedEmail).data;
  const account = accounts.find(({ email }) => email === wanted);
  if (account) return account;
  if (accounts.length === 0) throw new SettingsError('This server has no account yet.');
  const lines = accounts.map(({ email }) => `  ${email}`);
  throw new SettingsError(['Name one of this server’s accounts:', ...lines].join('\n'));
}

/** Recovery without mail, for whoever can run commands on the server. Returns what to print. */
export async function recoverByCommand(
  settings: Settings,
  clock: Clock,
  typedEmail?: string,
): Promise<string> {
  const client = await connectOnce(settings.databaseUrl);
  try {
    const db = databaseOn(client);
    const { id, email } = await findAccount(db, typedEmail);
    const code = await issueCode({ db, clock }, 'recovery', id);
    const publicUrl = settings.publicUrl ?? listeningUrl(settings, settings.port);
    return [
      `Recovery code: ${code}`,
      `Within ${CODE_LIFETIME.recovery / MINUTE} minutes, enter it in the app under “Forgot password?”, or open`,
      formLink(publicUrl, 'recover', { email, code }),
    ].join('\n');
  } finally {
    await client.end();
  }
}
