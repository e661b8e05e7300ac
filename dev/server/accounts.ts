import { hashPassword } from '@pomona/server/accounts/passwords';
import { users } from '@pomona/server/accounts/tables';
import { createUser, userByEmail } from '@pomona/server/accounts/users';
import type { Context } from '@pomona/server/context';
import { addMember, ensureTeam } from '@pomona/server/teams/membership';
import { eq } from 'drizzle-orm';

export const SAMPLE_PASSWORD = 'orchard-sample';

export const SAMPLE_ACCOUNTS = {
  owner: { email: 'owner@example.com', displayName: 'Owner', about: 'owns four simulated Macs' },
  member: { email: 'member@example.com', displayName: 'Member', about: 'sees them, read-only' },
  empty: { email: 'empty@example.com', displayName: 'Newcomer', about: 'has no Mac yet' },
};

/** The printed logins must work, even after an earlier run changed a password. */
async function ensureAccount(
  ctx: Context,
  { email, displayName }: { email: string; displayName: string },
) {
  const user =
    (await userByEmail(ctx, email)) ??
    (await createUser(ctx, { email, displayName, password: SAMPLE_PASSWORD }));
  const passwordHash = await hashPassword(SAMPLE_PASSWORD);
  // Mail about the sample alerts would bury the logins in the terminal.
  await ctx.db
    .update(users)
    .set({ passwordHash, emailCriticalAlerts: false })
    .where(eq(users.id, user.id));
  return user;
}

/** Returns the owner. */
export async function seedAccounts(ctx: Context) {
  const owner = await ensureAccount(ctx, SAMPLE_ACCOUNTS.owner);
  const member = await ensureAccount(ctx, SAMPLE_ACCOUNTS.member);
  await ensureAccount(ctx, SAMPLE_ACCOUNTS.empty);
  const team = await ensureTeam(ctx, owner);
  await addMember(ctx, team.id, member.id);
  return owner;
}
