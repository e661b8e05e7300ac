import { MINUTE, TIMING, type DiskSample } from '@pomona/protocol';
import { and, eq, gte, lt } from 'drizzle-orm';
import { shifted } from '../clock';
import type { Context } from '../context';
import { diskSamples, type MachineRow } from './tables';

export const SAMPLE_INTERVAL = 5 * MINUTE;

const historyStart = (ctx: Context) => shifted(ctx.clock.now(), -TIMING.diskHistory);

/** The last 24 hours, oldest first, ending in the latest reading. */
export async function diskHistory(ctx: Context, machine: MachineRow): Promise<DiskSample[]> {
  const start = historyStart(ctx);
  const samples = await ctx.db
    .select({ ts: diskSamples.ts, diskUsedPct: diskSamples.diskUsedPct })
    .from(diskSamples)
    .where(and(eq(diskSamples.machineId, machine.id), gte(diskSamples.ts, start)))
    .orderBy(diskSamples.ts);
  if (machine.state === 'online' && machine.lastSeenAt > (samples.at(-1)?.ts ?? start)) {
    samples.push({ ts: machine.lastSeenAt, diskUsedPct: machine.diskUsedPct });
  }
  return samples.map(({ ts, diskUsedPct }) => ({ ts: ts.toISOString(), diskUsedPct }));
}

export const pruneDiskHistory = (ctx: Context) =>
  ctx.db.delete(diskSamples).where(lt(diskSamples.ts, historyStart(ctx)));
