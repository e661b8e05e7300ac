import { and, arrayContains, eq, sql } from 'drizzle-orm';
import { inBackground, type Context } from '../context';
import { hasId } from '../db/rows';
import { machines } from '../fleet/tables';
import { Refusal } from '../http/refusal';
import type { RouteHandler } from '../http/routes';
import { publishToUser } from '../realtime/publish';
import { announceTeam, announceUser } from './changes';
import { findMembers } from './detail';
import { managedTeamId } from './membership';
import { memberships } from './tables';

interface Seat {
  teamId: string;
  userId: string;
}

const isSeat = ({ teamId, userId }: Seat) =>
  and(eq(memberships.teamId, teamId), hasId(memberships.userId, userId));

async function requireMember(ctx: Context, seat: Seat) {
  const [member] = await findMembers(ctx, isSeat(seat));
  if (!member) throw new Refusal('not_found', 'That person is not in your team.');
  if (member.role === 'owner') {
    throw new Refusal('not_possible', 'The owner always has full access to the team’s Macs.');
  }
  return member;
}

async function machineIdsOf({ db }: Context, ownerId: string): Promise<string[]> {
  const rows = await db
    .select({ id: machines.id })
    .from(machines)
    .where(eq(machines.ownerAccountId, ownerId));
  return rows.map(({ id }) => id);
}

export const grantOperate: RouteHandler<'PATCH /team/members/:id'> = async (
  ctx,
  { caller: { viewer }, params, body },
) => {
  const member = await requireMember(ctx, { teamId: managedTeamId(viewer), userId: params.id });
  const owned = new Set(await machineIdsOf(ctx, viewer.id));
  const operateMachineIds = [...new Set(body.operateMachineIds)];
  if (!operateMachineIds.every((id) => owned.has(id))) {
    throw new Refusal('not_found', 'One of those Macs is not paired with your account.');
  }
  await ctx.db.update(memberships).set({ operateMachineIds }).where(isSeat(member));
  await announceTeam(ctx, member.teamId);
  return { ...member, operateMachineIds };
};

/** Ends a member's access, and takes the team's Macs off their phones. */
export async function unseat(ctx: Context, seat: Seat, ownerId: string): Promise<void> {
  await ctx.db.delete(memberships).where(isSeat(seat));
  await announceUser(ctx, seat.userId);
  for (const id of await machineIdsOf(ctx, ownerId)) {
    publishToUser(ctx, seat.userId, 'machine:removed', { id });
  }
  await announceTeam(ctx, seat.teamId);
}

export const removeMember: RouteHandler<'DELETE /team/members/:id'> = async (
  ctx,
  { caller: { viewer }, params },
) => {
  const member = await requireMember(ctx, { teamId: managedTeamId(viewer), userId: params.id });
  await unseat(ctx, member, viewer.id);
};

export async function withdrawGrants(ctx: Context, machineId: string): Promise<void> {
  const [changed] = await ctx.db
    .update(memberships)
    .set({ operateMachineIds: sql`array_remove(${memberships.operateMachineIds}, ${machineId})` })
    .where(arrayContains(memberships.operateMachineIds, [machineId]))
    .returning();
  if (changed) inBackground(ctx, (ctx) => announceTeam(ctx, changed.teamId));
}
