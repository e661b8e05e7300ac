import { and, eq } from 'drizzle-orm';
import { inBackground, type Context } from '../context';
import { nextRevision } from '../db/rows';
import { announce } from '../events';
import { dismissAgent } from '../realtime/agentLink';
import { publishToFleet } from '../realtime/publish';
import { publishMachine } from './record';
import { refreshRelays } from './relays';
import { machines, type MachineRow } from './tables';

/** Deletes a Mac with its token and data, and tells its agent and every phone. */
export async function removeMachine(ctx: Context, machine: MachineRow): Promise<void> {
  const { id, ownerAccountId } = machine;
  await ctx.db.delete(machines).where(eq(machines.id, id));
  const unpinned = await ctx.db
    .update(machines)
    .set({ pinnedRelayId: null, revision: nextRevision(machines) })
    .where(and(eq(machines.ownerAccountId, ownerAccountId), eq(machines.pinnedRelayId, id)))
    .returning();
  for (const other of unpinned) publishMachine(ctx, other);
  publishToFleet(ctx, ownerAccountId, 'machine:removed', { id });
  dismissAgent(ctx, id);
  await announce(ctx, 'machineRemoved', { machine });
  inBackground(ctx, refreshRelays);
}
