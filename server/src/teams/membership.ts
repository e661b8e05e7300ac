import { cutText, LIMITS, MESSAGES, type Me } from '@pomona/protocol';
import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import { onlyRow } from '../db/rows';
import { Refusal } from '../http/refusal';
import { memberships, teams } from './tables';

type Store = Pick<Context, 'db'>;

/** New members are read-only. */
export async function addMember({ db }: Store, teamId: string, userId: string): Promise<void> {
  const membership = onlyRow(
    await db
      .insert(memberships)
      .values({ teamId, userId })
      .onConflictDoUpdate({ target: memberships.userId, set: { userId } })
      .returning(),
  );
  if (membership.teamId !== teamId) {
    throw new Refusal('not_possible', 'Leave your present team before you join another.');
  }
}

/** The team that a user owns, made on first need. */
export async function ensureTeam(store: Store, owner: { id: string; displayName: string }) {
  const name = cutText(`${owner.displayName}’s team`, LIMITS.displayName);
  const team = onlyRow(
    await store.db
      .insert(teams)
      .values({ ownerId: owner.id, name })
      .onConflictDoUpdate({ target: teams.ownerId, set: { ownerId: owner.id } })
      .returning(),
  );
  await addMember(store, team.id, owner.id);
  return team;
}

export async function memberIds({ db }: Store, teamId: string): Promise<string[]> {
  const rows = await db.select().from(memberships).where(eq(memberships.teamId, teamId));
  return rows.map(({ userId }) => userId);
}

export function teamIdOf({ teamId }: Me): string {
  if (!teamId) throw new Refusal('not_found', 'You are not in a team.');
  return teamId;
}

/** Only a team's owner manages it. */
export function refuseMembers({ role }: Me): void {
  if (role === 'member') throw new Refusal('read_only', MESSAGES.readOnly);
}

export function managedTeamId(viewer: Me): string {
  refuseMembers(viewer);
  return teamIdOf(viewer);
}
