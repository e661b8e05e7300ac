import { eq, type SQL } from 'drizzle-orm';
import { findPeople } from '../accounts/me';
import { users } from '../accounts/tables';
import type { Context } from '../context';
import { refreshPhones } from '../realtime/phones';
import { publishToUser } from '../realtime/publish';
import { teams } from './tables';

/** Brings people's open sockets in line with their access, and only then tells their phones. */
async function announcePeople(ctx: Context, where: SQL): Promise<void> {
  for (const me of await findPeople(ctx, where)) {
    await refreshPhones(ctx, me.id);
    publishToUser(ctx, me.id, 'me:changed', me);
  }
}

export const announceUser = (ctx: Context, userId: string) =>
  announcePeople(ctx, eq(users.id, userId));

export const announceTeam = (ctx: Context, teamId: string) =>
  announcePeople(ctx, eq(teams.id, teamId));
