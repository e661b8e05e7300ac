import type { Me } from '@pomona/protocol';
import { eq, type SQL } from 'drizzle-orm';
import type { Context } from '../context';
import { Refusal } from '../http/refusal';
import { memberships, teams, type TeamRow } from '../teams/tables';
import { users, type UserRow } from './tables';

/** What `toMe` needs, from `users` joined to `memberships` and `teams`. */
export const meColumns = {
  user: {
    id: users.id,
    email: users.email,
    displayName: users.displayName,
    emailCriticalAlerts: users.emailCriticalAlerts,
    createdAt: users.createdAt,
  },
  team: teams,
  operateMachineIds: memberships.operateMachineIds,
};

interface MeRow {
  user: Omit<UserRow, 'passwordHash'>;
  team: TeamRow | null;
  operateMachineIds: string[] | null;
}

export function toMe({ user, team, operateMachineIds }: MeRow): Me {
  return {
    ...user,
    createdAt: user.createdAt.toISOString(),
    teamId: team?.id ?? null,
    teamName: team?.name ?? null,
    teamOwnerId: team?.ownerId ?? null,
    role: team && (team.ownerId === user.id ? 'owner' : 'member'),
    operateMachineIds: operateMachineIds ?? [],
  };
}

/** The condition may name columns of `users`, `memberships` and `teams`. */
export async function findPeople(ctx: Pick<Context, 'db'>, where: SQL | undefined): Promise<Me[]> {
  const rows = await ctx.db
    .select(meColumns)
    .from(users)
    .leftJoin(memberships, eq(memberships.userId, users.id))
    .leftJoin(teams, eq(teams.id, memberships.teamId))
    .where(where)
    .orderBy(memberships.seq);
  return rows.map(toMe);
}

export async function readMe(ctx: Pick<Context, 'db'>, userId: string): Promise<Me> {
  const [me] = await findPeople(ctx, eq(users.id, userId));
  if (!me) throw new Refusal('not_found', 'That account no longer exists.');
  return me;
}
