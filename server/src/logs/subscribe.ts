import { LIMITS, type LogSource, type Viewer } from '@pomona/protocol';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../context';
import { hasId } from '../db/rows';
import { visibleMachine, visibleMachines } from '../fleet/access';
import { machines } from '../fleet/tables';
import { Refusal } from '../http/refusal';
import { projects } from '../projects/tables';
import type { PhoneHandler } from '../realtime/phones';
import type { PhoneSocket } from '../realtime/sockets';
import { Feed } from './feed';
import { addWatcher, removeWatcher } from './watchers';

const feedsBySocket = new WeakMap<PhoneSocket, Map<string, Feed>>();

function feedsOf(ctx: Context, socket: PhoneSocket): Map<string, Feed> {
  const known = feedsBySocket.get(socket);
  if (known) return known;
  const feeds = new Map<string, Feed>();
  feedsBySocket.set(socket, feeds);
  // On a slow link, every feed listens for `drain` at once.
  socket.conn.setMaxListeners(0);
  socket.once('disconnect', () => feeds.forEach((feed) => removeWatcher(ctx, feed)));
  return feeds;
}

const idOf = (source: LogSource) => ('projectId' in source ? source.projectId : source.machineId);

async function machineOf(ctx: Context, viewer: Viewer, source: LogSource) {
  if ('machineId' in source) return visibleMachine(ctx, viewer, source.machineId);
  const [machine] = await ctx.db
    .select({ id: machines.id, ownerAccountId: machines.ownerAccountId })
    .from(projects)
    .innerJoin(machines, eq(machines.id, projects.machineId))
    .where(and(hasId(projects.id, source.projectId), visibleMachines(viewer)));
  if (!machine) throw new Refusal('not_found', 'That project doesn’t exist.');
  return machine;
}

/** Subscribing again starts over from the stored tail. */
export const subscribeToLogs: PhoneHandler<'logs:subscribe'> = async (
  ctx,
  { caller, socket },
  source,
) => {
  const feed = new Feed(ctx, socket, source, await machineOf(ctx, caller.viewer, source));
  const feeds = feedsOf(ctx, socket);
  const replaced = feeds.get(idOf(source));
  if (!replaced && feeds.size >= LIMITS.logSubscriptions) {
    throw new Refusal('too_many', `Follow at most ${LIMITS.logSubscriptions} logs at once.`);
  }
  feeds.set(idOf(source), feed);
  addWatcher(ctx, feed);
  if (replaced) removeWatcher(ctx, replaced);
  await feed.catchUp();
};

export const unsubscribeFromLogs: PhoneHandler<'logs:unsubscribe'> = (ctx, { socket }, source) => {
  const feeds = feedsOf(ctx, socket);
  const feed = feeds.get(idOf(source));
  feeds.delete(idOf(source));
  if (feed) removeWatcher(ctx, feed);
};
