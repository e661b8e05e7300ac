import { accessTo, isRecordId, visibleAccountIds, type Viewer } from '@pomona/protocol';
import { eq, inArray, type SQL } from 'drizzle-orm';
import type { Context } from '../context';
import type { Database } from '../db/connection';
import { prepared, slot } from '../db/prepared';
import { Refusal } from '../http/refusal';
import { machines, type MachineRow } from './tables';

const byId = (db: Database) =>
  db
    .select()
    .from(machines)
    .where(eq(machines.id, slot('id')));
const machineById = prepared((db) => byId(db).prepare('machine_by_id'));
const lockedById = prepared((db) => byId(db).for('no key update').prepare('lock_machine'));

/** Locks a Mac's row until the transaction ends. Undefined if the Mac was unpaired. */
export async function lockMachine(ctx: Context, id: string): Promise<MachineRow | undefined> {
  const [machine] = await lockedById(ctx).execute({ id });
  return machine;
}

export const unknownMachine = () => new Refusal('not_found', 'That Mac isn’t on your account.');

/** The condition that picks the Macs which a user may see. */
export const visibleMachines = (viewer: Viewer): SQL =>
  inArray(machines.ownerAccountId, visibleAccountIds(viewer));

/** Someone else's Mac is refused just like one that doesn't exist. */
export async function visibleMachine(
  ctx: Context,
  viewer: Viewer,
  id: string,
): Promise<MachineRow> {
  const [machine] = isRecordId(id) ? await machineById(ctx).execute({ id }) : [];
  if (!machine || accessTo(viewer, machine) === 'none') throw unknownMachine();
  return machine;
}
