import {
  queryAnswers,
  SECOND,
  type AgentQuery,
  type QueryAnswer,
  type ServerToAgent,
} from '@pomona/protocol';
import type { BroadcastOperator } from 'socket.io';
import * as z from 'zod/mini';
import { afterCommit, type Context } from '../context';

type Notices = Omit<ServerToAgent, 'query'>;

/** Reaches a Mac's agent on whichever server it is connected to. Nothing is kept for later. */
export function tellAgent<Event extends keyof Notices>(
  ctx: Context,
  machineId: string,
  event: Event,
  ...payload: Parameters<Notices[Event]>
): void {
  afterCommit(ctx, () => {
    const agent: BroadcastOperator<Notices, unknown> = ctx.agents.to(machineId);
    agent.emit(event, ...payload);
  });
}

/** Tells a Mac's agent that its token is dead, and hangs up. */
export function dismissAgent(ctx: Context, machineId: string): void {
  tellAgent(ctx, machineId, 'unpaired');
  afterCommit(ctx, () => ctx.agents.in(machineId).disconnectSockets(true));
}

/** Null if the agent is away, too slow, refuses, or answers something else. */
export async function askAgent<Query extends AgentQuery>(
  ctx: Context,
  machineId: string,
  query: Query,
  patienceMs = 5 * SECOND,
): Promise<QueryAnswer<Query['kind']> | null> {
  const agent = ctx.agents.to(machineId).timeout(patienceMs);
  const isHere = ctx.agents.adapter.rooms.has(machineId);
  // A server that has died makes the call time out, though the agent's reply did arrive.
  const reply = await new Promise((resolve) =>
    (isHere ? agent.local : agent).emit('query', query, (_late, replies) => resolve(replies[0])),
  );
  const { data } = z.object({ answer: queryAnswers[query.kind] }).safeParse(reply);
  return data ? (data.answer as QueryAnswer<Query['kind']>) : null;
}
