import type { Me } from '@pomona/protocol';
import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import { Refusal } from '../http/refusal';
import { roleIn } from '../teams/role';
import { memberships, teams } from '../teams/tables';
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
  team: typeof teams.$inferSelect | null;
  operateMachineIds: string[] | null;
}

export function toMe({ user, team, operateMachineIds }: MeRow): Me {
  return {
    ...user,
    createdAt: user.createdAt.toISOString(),
    teamId: team?.id ?? null,
    teamName: team?.name ?? null,
    teamOwnerId: team?.ownerId ?? null,
    role: team && roleIn(team, user.id),
    operateMachineIds: operateMachineIds ?? [],
  };
}

export async function readMe(ctx: Pick<Context, 'db'>, userId: string): Promise<Me> {
  const [row] = await ctx.db
    .select(meColumns)
    .from(users)
    .leftJoin(memberships, eq(memberships.userId, users.id))
    .leftJoin(teams, eq(teams.id, memberships.teamId))
    .where(eq(users.id, userId));
  if (!row) throw new Refusal('not_found', 'That account no longer exists.');
  return toMe(row);
}
