import type { Invitation } from '@pomona/protocol';
import { and, desc, eq, gt } from 'drizzle-orm';
import { hashCode } from '../accounts/secrets';
import type { Context } from '../context';
import { hasId } from '../db/rows';
import { Refusal } from '../http/refusal';
import type { RouteHandler } from '../http/routes';
import { managedTeamId } from './membership';
import { invitations } from './tables';

export const WRONG_INVITATION = 'That invitation code is wrong, used or expired.';

export function toInvitation({
  id,
  email,
  expiresAt,
}: typeof invitations.$inferSelect): Invitation {
  return { id, email, expiresAt: expiresAt.toISOString() };
}

const unexpired = ({ clock }: Context) => gt(invitations.expiresAt, clock.now());

export async function openInvitations(ctx: Context, teamId: string): Promise<Invitation[]> {
  const rows = await ctx.db
    .select()
    .from(invitations)
    .where(and(eq(invitations.teamId, teamId), unexpired(ctx)))
    .orderBy(desc(invitations.seq));
  return rows.map(toInvitation);
}

/** Null for a code that admits nobody. Call it in a transaction, so that a refusal restores the code. */
export async function spendInvitation(ctx: Context, code: string, email: string) {
  const [invitation] = await ctx.db
    .delete(invitations)
    .where(and(eq(invitations.codeHash, hashCode(code)), unexpired(ctx)))
    .returning();
  if (invitation?.email && invitation.email !== email) {
    throw new Refusal('not_possible', 'That invitation is for another email address.', 'code');
  }
  return invitation ?? null;
}

export const revokeInvitation: RouteHandler<'DELETE /team/invitations/:id'> = async (
  ctx,
  { caller, params },
) => {
  const teamId = managedTeamId(caller.viewer);
  const { rowCount } = await ctx.db
    .delete(invitations)
    .where(and(eq(invitations.teamId, teamId), hasId(invitations.id, params.id)));
  if (!rowCount) throw new Refusal('not_found', 'That invitation was already used or withdrawn.');
};
