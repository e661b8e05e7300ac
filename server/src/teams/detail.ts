import type { Me, Member, TeamDetail } from '@pomona/protocol';
import { eq, type SQL } from 'drizzle-orm';
import { findPeople } from '../accounts/me';
import type { Context } from '../context';
import { onlyRow } from '../db/rows';
import type { RouteHandler } from '../http/routes';
import { announceTeam } from './changes';
import { openInvitations } from './invitations';
import { managedTeamId } from './membership';
import { memberships, teams, type TeamRow } from './tables';

export async function findMembers(ctx: Context, where: SQL | undefined): Promise<Member[]> {
  const people = await findPeople(ctx, where);
  return people.flatMap(({ id, teamId, role, operateMachineIds, email, displayName }) =>
    teamId && role ? { teamId, userId: id, role, operateMachineIds, email, displayName } : [],
  );
}

async function describeTeam(ctx: Context, viewer: Me, team: TeamRow): Promise<TeamDetail> {
  const members = await findMembers(ctx, eq(memberships.teamId, team.id));
  return {
    ...team,
    memberIds: members.map(({ userId }) => userId),
    members,
    invitations: viewer.role === 'owner' ? await openInvitations(ctx, team.id) : [],
  };
}

export const readTeam: RouteHandler<'GET /team'> = async (ctx, { caller: { viewer } }) => {
  if (!viewer.teamId) return null;
  const [team] = await ctx.db.select().from(teams).where(eq(teams.id, viewer.teamId));
  return team ? describeTeam(ctx, viewer, team) : null;
};

export const renameTeam: RouteHandler<'PATCH /team'> = async (
  ctx,
  { caller: { viewer }, body },
) => {
  const teamId = managedTeamId(viewer);
  const team = onlyRow(
    await ctx.db.update(teams).set(body).where(eq(teams.id, teamId)).returning(),
  );
  await announceTeam(ctx, teamId);
  return describeTeam(ctx, viewer, team);
};
