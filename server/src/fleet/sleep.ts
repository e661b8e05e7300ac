import type { MachineState } from '@pomona/protocol';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../context';
import { prepared, slot } from '../db/prepared';
import { nextRevision } from '../db/rows';
import { inTransaction } from '../db/transaction';
import { announce } from '../events';
import type { AgentHandler } from '../realtime/agents';
import { lockMachine } from './access';
import { notPaired } from './credentials';
import { publishMachine } from './record';
import { bestRelay, refreshRelays } from './relays';
import { machines } from './tables';

const markAsleep = prepared((db) =>
  db
    .update(machines)
    .set({
      revision: nextRevision(machines),
      state: 'asleep',
      lastSeenAt: slot('now'),
      wakeRelayMachineId: bestRelay(),
    })
    .where(and(eq(machines.id, slot('machineId')), eq(machines.state, slot('from'))))
    .returning()
    .prepare('mark_asleep'),
);

async function fallAsleep(ctx: Context, machineId: string, from: MachineState) {
  const [machine] = await markAsleep(ctx).execute({ machineId, from, now: ctx.clock.now() });
  if (machine) publishMachine(ctx, machine);
  return machine;
}

/** A report from a dark wake corrects a Mac whose first one lost the race with sleep. */
async function correctToAsleep(ctx: Context, machineId: string) {
  const previous = await lockMachine(ctx, machineId);
  if (!previous) throw notPaired();
  if (previous.bootId === null) return;
  const machine = await fallAsleep(ctx, machineId, previous.state);
  if (machine) await announce(ctx, 'machineFoundAsleep', { machine });
}

export const receiveSleep: AgentHandler<'sleep'> = async (ctx, { machineId }) => {
  // Nothing else changes with an online Mac, so it needs no transaction.
  const wasOnline = await fallAsleep(ctx, machineId, 'online');
  if (!wasOnline) await inTransaction(ctx, (ctx) => correctToAsleep(ctx, machineId));
  await refreshRelays(ctx);
};
