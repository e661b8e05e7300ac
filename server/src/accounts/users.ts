import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import { Refusal } from '../http/refusal';
import { hashPassword } from './passwords';
import { users, type UserRow } from './tables';

interface NewUser {
  email: string;
  password: string;
  displayName: string;
}

export async function createUser(
  ctx: Pick<Context, 'db' | 'clock'>,
  { email, password, displayName }: NewUser,
): Promise<UserRow> {
  const passwordHash = await hashPassword(password);
  const [user] = await ctx.db
    .insert(users)
    .values({ email, displayName, passwordHash, createdAt: ctx.clock.now() })
    .onConflictDoNothing()
    .returning();
  if (user) return user;
  throw new Refusal('not_possible', 'That address has an account. Sign in instead.', 'email');
}

export async function userByEmail(
  ctx: Pick<Context, 'db'>,
  email: string,
): Promise<UserRow | undefined> {
  const [user] = await ctx.db.select().from(users).where(eq(users.email, email));
  return user;
}
