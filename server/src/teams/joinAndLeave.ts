import { eq } from 'drizzle-orm';
import { readMe } from '../accounts/me';
import { limitFailures } from '../accounts/throttle';
import type { Context } from '../context';
import { inTransaction } from '../db/transaction';
import { Refusal } from '../http/refusal';
import type { RouteHandler } from '../http/routes';
import { announceTeam, announceUser } from './changes';
import { spendInvitation, WRONG_INVITATION } from './invitations';
import { unseat } from './members';
import { addMember, memberIds, teamIdOf } from './membership';
import { teams } from './tables';

/** The team's Macs are its owner's, so the owner can leave only a team with nobody else in it. */
const disband = (ctx: Context, teamId: string) =>
  inTransaction(ctx, async (ctx) => {
    // The lock keeps anyone from joining between the count and the deletion.
    await ctx.db.select().from(teams).where(eq(teams.id, teamId)).for('update');
    if ((await memberIds(ctx, teamId)).length > 1) {
      throw new Refusal('not_possible', 'You own a team. Remove its members first.');
    }
    await ctx.db.delete(teams).where(eq(teams.id, teamId));
  });

export const joinTeam: RouteHandler<'POST /team/join'> = async (
  ctx,
  { caller: { viewer }, body, address },
) => {
  const teamId = await limitFailures(ctx, { scope: 'invitation', address }, () =>
    inTransaction(ctx, async (ctx) => {
      const invitation = await spendInvitation(ctx, body.code, viewer.email);
      if (!invitation) return null;
      if (invitation.teamId === viewer.teamId) {
        throw new Refusal('not_possible', 'You are already in that team.', 'code');
      }
      if (viewer.role === 'owner') await disband(ctx, teamIdOf(viewer));
      await addMember(ctx, invitation.teamId, viewer.id);
      return invitation.teamId;
    }),
  );
  // Not `wrong_code`: its 401 would sign the user out.
  if (!teamId) throw new Refusal('not_possible', WRONG_INVITATION, 'code');
  await announceTeam(ctx, teamId);
  return readMe(ctx, viewer.id);
};

export const leaveTeam: RouteHandler<'POST /team/leave'> = async (ctx, { caller: { viewer } }) => {
  const teamId = teamIdOf(viewer);
  if (viewer.role === 'member' && viewer.teamOwnerId) {
    await unseat(ctx, { teamId, userId: viewer.id }, viewer.teamOwnerId);
  } else {
    await disband(ctx, teamId);
    await announceUser(ctx, viewer.id);
  }
  return readMe(ctx, viewer.id);
};
