import { eq } from 'drizzle-orm';
import type { RouteHandler } from '../http/routes';
import { announceTeam, announceUser } from '../teams/changes';
import { readMe } from './me';
import { users } from './tables';

export const updateMe: RouteHandler<'PATCH /me'> = async (ctx, { caller: { viewer }, body }) => {
  if (Object.keys(body).length === 0) return viewer;
  await ctx.db.update(users).set(body).where(eq(users.id, viewer.id));
  await (viewer.teamId ? announceTeam(ctx, viewer.teamId) : announceUser(ctx, viewer.id));
  return readMe(ctx, viewer.id);
};
