import { SECOND } from '@pomona/protocol';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { inBackground, type Context } from '../context';
import { prepared, slot } from '../db/prepared';
import { nextRevision } from '../db/rows';
import { announce } from '../events';
import { dismissAgent } from '../realtime/agentLink';
import type { AgentIdentity } from '../realtime/sockets';
import { publishMachine } from './record';
import { refreshRelays } from './relays';
import { machines } from './tables';

/** Each server's connections to PostgreSQL carry a name of their own. */
const thisServer = sql`current_setting('application_name')`;

export const linked = (linkId: string | SQL) => ({ linkId, linkServer: thisServer });
export const UNLINKED = { linkId: null, linkServer: null };

const link = prepared((db) =>
  db
    .update(machines)
    .set({ ...linked(slot('linkId')), revision: nextRevision(machines) })
    .where(eq(machines.id, slot('machineId')))
    .returning()
    .prepare('open_link'),
);

const unlink = prepared((db) =>
  db
    .update(machines)
    .set({ ...UNLINKED, revision: nextRevision(machines) })
    .where(and(eq(machines.id, slot('machineId')), eq(machines.linkId, slot('linkId'))))
    .returning()
    .prepare('close_link'),
);

export async function openLink(ctx: Context, agent: AgentIdentity): Promise<void> {
  const [machine] = await link(ctx).execute({ ...agent });
  if (!machine) return dismissAgent(ctx, agent.machineId);
  publishMachine(ctx, machine);
  await announce(ctx, 'agentConnected', agent);
  inBackground(ctx, refreshRelays);
}

/** Does nothing if the agent has connected again since, to this server or another. */
export async function closeLink(ctx: Context, agent: AgentIdentity): Promise<void> {
  const [machine] = await unlink(ctx).execute({ ...agent });
  if (!machine) return;
  publishMachine(ctx, machine);
  inBackground(ctx, refreshRelays);
}

async function closeLinks(ctx: Context, which: SQL) {
  const closed = await ctx.db
    .update(machines)
    .set({ ...UNLINKED, revision: nextRevision(machines) })
    .where(which)
    .returning();
  for (const machine of closed) publishMachine(ctx, machine);
  await refreshRelays(ctx);
}

export const closeOwnLinks = (ctx: Context) => closeLinks(ctx, eq(machines.linkServer, thisServer));

/** A server that was killed couldn't close its links, but PostgreSQL knows that it is gone. */
export const closeOrphanedLinks = (ctx: Context) =>
  closeLinks(
    ctx,
    sql`${machines.linkServer} not in (select coalesce(application_name, '') from pg_stat_activity)`,
  );

/** How long the other servers get to reach the database again after an outage. */
const RETURN_TIME = 5 * SECOND;

export async function watchOtherServers(ctx: Context, listeningMs: number): Promise<void> {
  if (listeningMs >= RETURN_TIME) await closeOrphanedLinks(ctx);
}
