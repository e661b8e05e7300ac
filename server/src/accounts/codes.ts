import { DAY, MINUTE } from '@pomona/protocol';
import { and, eq, exists, gt, isNull } from 'drizzle-orm';
import { shifted } from '../clock';
import type { Context } from '../context';
import { hashCode, randomCode } from './secrets';
import { accountCodes, type CodePurpose } from './tables';

export const CODE_LIFETIME: Record<CodePurpose, number> = {
  setup: 7 * DAY,
  sign_in: 15 * MINUTE,
  recovery: 30 * MINUTE,
};

export async function issueCode(
  ctx: Pick<Context, 'db' | 'clock'>,
  purpose: CodePurpose,
  userId: string | null,
): Promise<string> {
  const code = randomCode();
  const expiresAt = shifted(ctx.clock.now(), CODE_LIFETIME[purpose]);
  await ctx.db
    .insert(accountCodes)
    .values({ userId, purpose, codeHash: hashCode(code), expiresAt });
  return code;
}

/**
 * Mails can arrive late and out of order, so asking again leaves earlier codes alive. Using any one
 * of them ends them all, in a single statement, which only one of two racing requests can win.
 */
export async function spendCode(
  { db, clock }: Context,
  purpose: CodePurpose,
  userId: string | null,
  code: string,
): Promise<boolean> {
  const issued = and(
    eq(accountCodes.purpose, purpose),
    userId ? eq(accountCodes.userId, userId) : isNull(accountCodes.userId),
  );
  const match = db
    .select()
    .from(accountCodes)
    .where(
      and(
        issued,
        eq(accountCodes.codeHash, hashCode(code)),
        gt(accountCodes.expiresAt, clock.now()),
      ),
    );
  const spent = await db
    .delete(accountCodes)
    .where(and(issued, exists(match)))
    .returning();
  return spent.length > 0;
}
