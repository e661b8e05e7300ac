import { and, eq, inArray, isNull, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import pLimit from 'p-limit';
import { perServer, type Context } from '../context';
import { prepared } from '../db/prepared';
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
    order by ${relay.pairedAt}
    limit 1
  )`;
  const hasAddress = sql`(${machines.network} is not null or ${machines.wakeMac} is not null)`;
  return sql`coalesce(
    ${awake(sql`${relay.id} = ${machines.pinnedRelayId} and ${hasAddress}`)},
    ${awake(sql`${relay.id} = ${machines.wakeRelayMachineId} and ${onSameLan}`)},
    ${awake(sql`${onSameLan} and ${relay.battery} is null`)},
    ${awake(onSameLan)}
  )`;
}

const reassign = prepared((db) => {
  // Locked in one order, so that two servers can't deadlock.
  const outdated = db
    .select({ id: machines.id })
    .from(machines)
    .where(
      sql`${machines.state} = 'asleep' and ${machines.wakeRelayMachineId} is distinct from ${bestRelay()}`,
    )
    .orderBy(machines.id)
    .for('no key update');
  return db
    .update(machines)
    .set({ wakeRelayMachineId: bestRelay(), revision: nextRevision(machines) })
    .where(inArray(machines.id, outdated))
    .returning()
    .prepare('reassign_relays');
});

/** All who ask while one refresh runs share the next, so a fleet that reconnects causes few. */
const refresher = perServer((ctx) => {
  const oneAtATime = pLimit(1);
  let next: Promise<void> | null = null;
  async function refresh() {
    next = null;
    for (const sleeper of await reassign(ctx).execute()) publishMachine(ctx, sleeper);
  }
  return () => (next ??= oneAtATime(refresh));
});

/** Gives every sleeper its best relay. Call it with no row locked. */
export const refreshRelays = (ctx: Context): Promise<void> => refresher(ctx)();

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
