import type { ChatThread, Viewer } from '@pomona/protocol';
import { and, desc, eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../context';
import { hasId, onlyRow } from '../db/rows';
import { visibleMachine, visibleMachines } from '../fleet/access';
import { machines } from '../fleet/tables';
import { Refusal } from '../http/refusal';
import type { RouteHandler } from '../http/routes';
import { threads, type ThreadRow } from './tables';

export function toThread({
  id,
  userId,
  machineId,
  title,
  lastMessage,
  updatedAt,
  answerDueAt,
}: ThreadRow): ChatThread {
  return {
    id,
    userId,
    machineId,
    title,
    lastMessage,
    updatedAt: updatedAt.toISOString(),
    answering: answerDueAt !== null,
  };
}

/** A thread quotes its Mac's logs, so it goes out of sight together with that Mac. */
const readableBy = (ctx: Context, viewer: Viewer) =>
  and(
    eq(threads.userId, viewer.id),
    inArray(
      threads.machineId,
      ctx.db.select({ id: machines.id }).from(machines).where(visibleMachines(viewer)),
    ),
  );

/** In a transaction, it also holds the thread until the commit. */
export async function ownThread(ctx: Context, viewer: Viewer, id: string): Promise<ThreadRow> {
  const query = ctx.db
    .select()
    .from(threads)
    .where(and(hasId(threads.id, id), readableBy(ctx, viewer)));
  const [thread] = await (ctx.transaction ? query.for('update') : query);
  if (!thread) throw new Refusal('not_found', 'That chat doesn’t exist.');
  return thread;
}

export const createThread: RouteHandler<'POST /threads'> = async (
  ctx,
  { caller: { viewer }, body },
) => {
  const machine = await visibleMachine(ctx, viewer, body.machineId);
  const thread = {
    userId: viewer.id,
    machineId: machine.id,
    title: 'New chat',
    updatedAt: ctx.clock.now(),
  };
  return toThread(onlyRow(await ctx.db.insert(threads).values(thread).returning()));
};

function updatedBefore(ctx: Context, id: string): SQL {
  const position = { updatedAt: threads.updatedAt, seq: threads.seq };
  return sql`(${threads.updatedAt}, ${threads.seq}) < ${ctx.db.select(position).from(threads).where(hasId(threads.id, id))}`;
}

export const listThreads: RouteHandler<'GET /threads'> = async (
  ctx,
  { caller, query: { before, limit } },
) => {
  const rows = await ctx.db
    .select()
    .from(threads)
    .where(and(readableBy(ctx, caller.viewer), before ? updatedBefore(ctx, before) : undefined))
    .orderBy(desc(threads.updatedAt), desc(threads.seq))
    .limit(limit);
  return rows.map(toThread);
};

export const deleteThread: RouteHandler<'DELETE /threads/:id'> = async (
  ctx,
  { caller, params },
) => {
  const { id } = await ownThread(ctx, caller.viewer, params.id);
  await ctx.db.delete(threads).where(eq(threads.id, id));
};
