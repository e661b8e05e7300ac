import { SECOND } from '@pomona/protocol';
import { perServer, type Context } from '../context';
import type { Feed } from './feed';

/** Servers repeat which Macs they watch, so the watch of one that died simply lapses. */
export const WATCH_RENEWAL = 5 * SECOND;
const WATCH_LIFETIME = 3 * WATCH_RENEWAL;

/** Both are keyed by the Mac's id. */
const watchers = perServer(() => ({
  here: new Map<string, Set<Feed>>(),
  elsewhereUntil: new Map<string, number>(),
}));

function isWatched(ctx: Context, machineId: string): boolean {
  const { here, elsewhereUntil } = watchers(ctx);
  return here.has(machineId) || elsewhereUntil.has(machineId);
}

/** Only the server that holds the agent's link tells it, so two servers can't contradict each other. */
const tellOwnAgent = (ctx: Context, machineId: string, watching: boolean) =>
  ctx.agents.local.to(machineId).emit('logs:watch', { watching });

function changeWatch(ctx: Context, machineId: string, change: () => void) {
  const wasWatched = isWatched(ctx, machineId);
  change();
  if (isWatched(ctx, machineId) !== wasWatched) tellOwnAgent(ctx, machineId, !wasWatched);
}

function tellOtherServers(ctx: Context, machineIds: string[]) {
  if (ctx.settings.cluster && machineIds.length > 0)
    ctx.phones.serverSideEmit('logsWatched', machineIds);
}

export function addWatcher(ctx: Context, feed: Feed): void {
  const { here } = watchers(ctx);
  const { id } = feed.machine;
  changeWatch(ctx, id, () => here.set(id, (here.get(id) ?? new Set<Feed>()).add(feed)));
  tellOtherServers(ctx, [id]);
}

export function removeWatcher(ctx: Context, feed: Feed): void {
  const { here } = watchers(ctx);
  const { id } = feed.machine;
  feed.end();
  here.get(id)?.delete(feed);
  if (here.get(id)?.size === 0) changeWatch(ctx, id, () => here.delete(id));
}

/** Lines never pass between servers, which would reorder them: each reads them from the table. */
export function nudgeWatchersElsewhere(ctx: Context, machineId: string): void {
  if (watchers(ctx).elsewhereUntil.has(machineId))
    ctx.phones.serverSideEmit('logsStored', machineId);
}

export function noteWatchedElsewhere(ctx: Context, machineIds: string[]): void {
  const until = ctx.clock.now().getTime() + WATCH_LIFETIME;
  for (const id of machineIds) {
    changeWatch(ctx, id, () => watchers(ctx).elsewhereUntil.set(id, until));
    // Lines may have been stored here between that server's read and this notice.
    if (ctx.agents.adapter.rooms.has(id)) nudgeWatchersElsewhere(ctx, id);
  }
}

export function resumeWatch(ctx: Context, { machineId }: { machineId: string }): void {
  if (isWatched(ctx, machineId)) tellOwnAgent(ctx, machineId, true);
}

export async function feedWatchers(ctx: Context, machineId: string): Promise<void> {
  await Promise.all([...(watchers(ctx).here.get(machineId) ?? [])].map((feed) => feed.catchUp()));
}

/** Also reads on in every feed, for lines whose notice was lost while the database was away. */
export async function renewWatches(ctx: Context): Promise<void> {
  const { here, elsewhereUntil } = watchers(ctx);
  for (const [id, until] of elsewhereUntil) {
    if (until <= ctx.clock.now().getTime()) changeWatch(ctx, id, () => elsewhereUntil.delete(id));
  }
  for (const feed of [...here.values()].flatMap((feeds) => [...feeds])) {
    if (!feed.isLive) removeWatcher(ctx, feed);
  }
  const machineIds = [...here.keys()];
  tellOtherServers(ctx, machineIds);
  for (const id of machineIds) await feedWatchers(ctx, id);
}
