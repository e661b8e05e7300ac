import { readMe } from '../accounts/me';
import type { Context } from '../context';
import { refreshPhones } from '../realtime/phones';
import { publishToUser } from '../realtime/publish';
import { memberIds } from './membership';

/** Brings a user's open sockets in line with their access, and only then tells their phones. */
export async function announceUser(ctx: Context, userId: string): Promise<void> {
  await refreshPhones(ctx, userId);
  publishToUser(ctx, userId, 'me:changed', await readMe(ctx, userId));
}

export async function announceTeam(ctx: Context, teamId: string): Promise<void> {
  for (const userId of await memberIds(ctx, teamId)) await announceUser(ctx, userId);
}
