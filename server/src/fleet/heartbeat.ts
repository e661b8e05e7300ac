import { hash } from 'node:crypto';
import { DAY, DISK_THRESHOLDS, type Heartbeat } from '@pomona/protocol';
import { and, eq, gt, isNotNull } from 'drizzle-orm';
import { shifted } from '../clock';
import type { Context } from '../context';
import { prepared, slot } from '../db/prepared';
import { nextRevision } from '../db/rows';
import { inTransaction } from '../db/transaction';
import { announce } from '../events';
import type { AgentHandler } from '../realtime/agents';
import type { AgentIdentity } from '../realtime/sockets';
import { lockMachine } from './access';
import { notPaired } from './credentials';
import { SAMPLE_INTERVAL } from './diskHistory';
import { linked } from './links';
import { changeMachine, publishMachine } from './record';
import { refreshRelays } from './relays';
import { diskSamples, machines } from './tables';

/** What differs in every heartbeat. */
const readingsOf = (heartbeat: Heartbeat, now: Date) => ({
  lastSeenAt: now,
  uptimeSec: heartbeat.uptimeSec,
  diskUsedPct: heartbeat.diskUsedPct,
  diskFreeBytes: heartbeat.diskFreeBytes ?? null,
  diskTotalBytes: heartbeat.diskTotalBytes ?? null,
  cpuPct: heartbeat.cpuPct ?? null,
  memoryPct: heartbeat.memoryPct ?? null,
  battery: heartbeat.battery ?? null,
});

/** What seldom changes, and is news when it does. */
const factsOf = (heartbeat: Heartbeat) => ({
  bootId: heartbeat.bootId,
  osVersion: heartbeat.osVersion,
  model: heartbeat.model ?? null,
  agentVersion: heartbeat.agentVersion ?? null,
  restart: heartbeat.restart ?? null,
  network: heartbeat.network ?? null,
  certificates: heartbeat.certificates ?? [],
  fixes: heartbeat.fixes ?? [],
  problems: heartbeat.problems ?? [],
});

function digestOf(heartbeat: Heartbeat, now: Date): string {
  // Disk use is news only in the range where an alert can be open.
  const pressure = heartbeat.diskUsedPct >= DISK_THRESHOLDS.clear && heartbeat.diskUsedPct;
  // A certificate that stays the same is news each time it has a day less to live.
  const daysLeft = heartbeat.certificates?.map(({ notAfter }) =>
    Math.ceil((Date.parse(notAfter) - now.getTime()) / DAY),
  );
  return hash('sha256', JSON.stringify([factsOf(heartbeat), pressure, daysLeft]), 'base64');
}

/** Matches only when the heartbeat brings no news and no disk sample is due. */
const saveReadings = prepared((db) =>
  db
    .update(machines)
    .set({
      revision: nextRevision(machines),
      lastSeenAt: slot('lastSeenAt'),
      uptimeSec: slot('uptimeSec'),
      diskUsedPct: slot('diskUsedPct'),
      diskFreeBytes: slot('diskFreeBytes'),
      diskTotalBytes: slot('diskTotalBytes'),
      cpuPct: slot('cpuPct'),
      memoryPct: slot('memoryPct'),
      battery: slot('battery'),
    })
    .where(
      and(
        eq(machines.id, slot('machineId')),
        eq(machines.state, 'online'),
        isNotNull(machines.linkId),
        eq(machines.factsDigest, slot('factsDigest')),
        gt(machines.diskSampledAt, slot('sampledAfter')),
      ),
    )
    .returning()
    .prepare('save_readings'),
);

/** Returns the Mac as it was before. */
async function saveNews(ctx: Context, { machineId, linkId }: AgentIdentity, heartbeat: Heartbeat) {
  const previous = await lockMachine(ctx, machineId);
  if (!previous) throw notPaired();
  const now = ctx.clock.now();
  const sampleDue =
    !previous.diskSampledAt || shifted(previous.diskSampledAt, SAMPLE_INTERVAL) <= now;
  if (sampleDue) {
    await ctx.db
      .insert(diskSamples)
      .values({ machineId, ts: now, diskUsedPct: heartbeat.diskUsedPct })
      .onConflictDoNothing();
  }
  const machine = await changeMachine(ctx, machineId, {
    ...readingsOf(heartbeat, now),
    ...factsOf(heartbeat),
    ...(previous.linkId === null && linked(linkId)),
    ...(sampleDue && { diskSampledAt: now }),
    factsDigest: digestOf(heartbeat, now),
    state: 'online',
    wakeRelayMachineId: null,
  });
  await announce(ctx, 'machineReported', { machine, previous, heartbeat });
  return previous;
}

/** Most heartbeats cost one statement and one emit. */
export const receiveHeartbeat: AgentHandler<'heartbeat'> = async (ctx, agent, heartbeat) => {
  const now = ctx.clock.now();
  const [unchanged] = await saveReadings(ctx).execute({
    ...readingsOf(heartbeat, now),
    machineId: agent.machineId,
    factsDigest: digestOf(heartbeat, now),
    sampledAfter: shifted(now, -SAMPLE_INTERVAL),
  });
  if (unchanged) return publishMachine(ctx, unchanged);
  const previous = await inTransaction(ctx, (ctx) => saveNews(ctx, agent, heartbeat));
  const wasAwakeThere =
    previous.state === 'online' && previous.network?.lanId === heartbeat.network?.lanId;
  if (!wasAwakeThere) await refreshRelays(ctx);
};
