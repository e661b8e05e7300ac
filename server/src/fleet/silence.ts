import { TIMING } from '@pomona/protocol';
import { and, eq, lte } from 'drizzle-orm';
import { shifted } from '../clock';
import type { Context } from '../context';
import { prepared, slot } from '../db/prepared';
import { inTransaction } from '../db/transaction';
import { announce } from '../events';
import { agentQueue } from '../realtime/agentQueue';
import { lockMachine } from './access';
import { UNLINKED } from './links';
import { changeMachine } from './record';
import { refreshRelays } from './relays';
import { machines } from './tables';

const silentSince = prepared((db) =>
  db
    .select({ id: machines.id })
    .from(machines)
    .where(and(eq(machines.state, 'online'), lte(machines.lastSeenAt, slot('cutoff'))))
    .prepare('silent_machines'),
);

const markUnreachable = (ctx: Context, id: string, cutoff: Date) =>
  inTransaction(ctx, async (ctx) => {
    const previous = await lockMachine(ctx, id);
    if (previous?.state !== 'online' || previous.lastSeenAt > cutoff) return;
    const machine = await changeMachine(ctx, id, { state: 'unreachable', ...UNLINKED });
    // A restart explains the silence until the command ends.
    if (machine.inFlight.some(({ kind }) => kind === 'restart_machine')) return;
    await announce(ctx, 'machineSilent', { machine, cause: null });
  });

export async function noticeSilence(ctx: Context, listeningMs: number): Promise<void> {
  const cutoff = shifted(ctx.clock.now(), -TIMING.silence);
  // The query takes a heartbeat's path, even when its answer won't count. So whatever holds up
  // heartbeats, an outage or an overload, holds up this job too, and resets `listeningMs`.
  const silent = await agentQueue(ctx)(() => silentSince(ctx).execute({ cutoff }));
  if (silent.length === 0 || listeningMs < TIMING.silence) return;
  // One at a time, so that Macs which return meanwhile are heard before their turn comes.
  for (const { id } of silent) await agentQueue(ctx)(markUnreachable, ctx, id, cutoff);
  await refreshRelays(ctx);
}
