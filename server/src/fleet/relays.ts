import { and, eq, inArray, isNull, or, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Context } from '../context';
import type { Database } from '../db/connection';
import { prepared, slot } from '../db/prepared';
import { nextRevision } from '../db/rows';
import { publishMachine } from './record';
import { machines, type MachineRow } from './tables';

const relay = alias(machines, 'relay');

const onSameLan = sql`${relay.network} ->> 'lanId' = ${machines.network} ->> 'lanId'`;

/**
 * The Mac that would wake the one in the outer query: the pinned relay while it is awake, otherwise
 * one on the same LAN. The present choice is kept while it serves, so that a preview stays true,
 * and a desktop goes before a laptop, which is likelier to leave.
 */
export function bestRelay(without?: string): SQL<string | null> {
  const awake = (condition: SQL) => sql`(
    select ${relay.id} from ${machines} ${relay}
    where ${condition}
      and ${relay.ownerAccountId} = ${machines.ownerAccountId}
      and ${relay.id} not in (${machines.id}, ${without ?? machines.id})
      and ${relay.state} = 'online'
      and ${relay.linkId} is not null
    order by ${relay.battery} is not null, ${relay.pairedAt}
    limit 1
  )`;
  const hasAddress = sql`(${machines.network} is not null or ${machines.wakeMac} is not null)`;
  return sql`coalesce(
    ${awake(sql`${relay.id} = ${machines.pinnedRelayId} and ${hasAddress}`)},
    ${awake(sql`${relay.id} = ${machines.wakeRelayMachineId} and ${onSameLan}`)},
    ${awake(onSameLan)}
  )`;
}

function reassign(db: Database, among?: SQL) {
  const outdated = sql`${machines.state} = 'asleep'
    and ${machines.wakeRelayMachineId} is distinct from ${bestRelay()}`;
  // Locked in one order, so that two of these statements can't deadlock.
  const sleepers = db
    .select({ id: machines.id })
    .from(machines)
    .where(and(among, outdated))
    .orderBy(machines.id)
    .for('no key update');
  return db
    .update(machines)
    .set({ wakeRelayMachineId: bestRelay(), revision: nextRevision(machines) })
    .where(inArray(machines.id, sleepers))
    .returning();
}

const reassignAll = prepared((db) => reassign(db).prepare('reassign_all_relays'));

const reassignAround = prepared((db) =>
  reassign(
    db,
    and(
      eq(machines.ownerAccountId, slot('ownerAccountId')),
      or(
        eq(machines.id, slot('id')),
        eq(machines.wakeRelayMachineId, slot('id')),
        eq(machines.pinnedRelayId, slot('id')),
        and(
          isNull(machines.wakeRelayMachineId),
          sql`${machines.network} ->> 'lanId' = ${slot('lanId')}`,
        ),
      ),
    ),
  ).prepare('reassign_relays_around'),
);

/** Updates the sleepers that a change to one Mac concerns. Call it with no row locked. */
export async function refreshRelaysAround(ctx: Context, changed: MachineRow): Promise<void> {
  const { id, ownerAccountId, network } = changed;
  const sleepers = await reassignAround(ctx).execute({ id, ownerAccountId, lanId: network?.lanId });
  for (const sleeper of sleepers) publishMachine(ctx, sleeper);
}

export async function refreshAllRelays(ctx: Context): Promise<void> {
  for (const sleeper of await reassignAll(ctx).execute()) publishMachine(ctx, sleeper);
}

/** The names of the sleeping Macs that only this one can wake. */
export async function sleepersRelyingOn(ctx: Context, machine: MachineRow): Promise<string[]> {
  const sleepers = await ctx.db
    .select({ name: machines.name })
    .from(machines)
    .where(
      and(
        eq(machines.ownerAccountId, machine.ownerAccountId),
        eq(machines.state, 'asleep'),
        eq(machines.wakeRelayMachineId, machine.id),
        isNull(bestRelay(machine.id)),
      ),
    )
    .orderBy(machines.name);
  return sleepers.map(({ name }) => name);
}
