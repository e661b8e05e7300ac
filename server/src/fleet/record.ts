import type { Machine } from '@pomona/protocol';
import { eq } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';
import type { Context } from '../context';
import { nextRevision, onlyRow } from '../db/rows';
import { publishToFleet } from '../realtime/publish';
import { machines, type MachineRow } from './tables';

export const toMachine = (row: MachineRow): Machine => ({
  id: row.id,
  revision: row.revision,
  ownerAccountId: row.ownerAccountId,
  name: row.name,
  state: row.state,
  lastSeenAt: row.lastSeenAt.toISOString(),
  pairedAt: row.pairedAt.toISOString(),
  hasReported: row.bootId !== null,
  connected: row.linkId !== null,
  osVersion: row.osVersion,
  model: row.model,
  agentVersion: row.agentVersion,
  uptimeSec: row.uptimeSec,
  diskUsedPct: row.diskUsedPct,
  diskFreeBytes: row.diskFreeBytes,
  diskTotalBytes: row.diskTotalBytes,
  cpuPct: row.cpuPct,
  memoryPct: row.memoryPct,
  battery: row.battery,
  projectsRunning: row.projectsRunning,
  projectsCrashed: row.projectsCrashed,
  projectsTotal: row.projectsTotal,
  inFlight: row.inFlight,
  restart: row.restart,
  lastRestartSec: row.lastRestartSec,
  network: row.network,
  wakeRelayMachineId: row.wakeRelayMachineId,
  pinnedRelayId: row.pinnedRelayId,
  wakeMac: row.wakeMac,
  fixes: row.fixes,
  problems: row.problems,
});

export function publishMachine(ctx: Context, machine: MachineRow): void {
  publishToFleet(ctx, machine.ownerAccountId, 'machine:state', toMachine(machine));
}

/** Saves and publishes a change to a Mac whose row the caller has locked. */
export async function changeMachine(
  ctx: Context,
  machineId: string,
  changes: PgUpdateSetSource<typeof machines>,
): Promise<MachineRow> {
  const machine = onlyRow(
    await ctx.db
      .update(machines)
      .set({ ...changes, revision: nextRevision(machines) })
      .where(eq(machines.id, machineId))
      .returning(),
  );
  publishMachine(ctx, machine);
  return machine;
}
