import { MINUTE, TIMING } from '@pomona/protocol';
import type { Context } from '@pomona/server/context';
import { diskSamples } from '@pomona/server/fleet/tables';
import { eq } from 'drizzle-orm';

const STEPS = TIMING.diskHistory / (30 * MINUTE);

/** A day of samples that climbs unevenly, by `growthPct`, to the Mac's present disk use. */
export async function seedDiskHistory(
  ctx: Context,
  machineId: string,
  presentPct: number,
  growthPct: number,
) {
  const now = ctx.clock.now().getTime();
  const samples = Array.from({ length: STEPS }, (_, stepsAgo) => {
    const age = stepsAgo / STEPS;
    const ripple = (Math.sin(age * Math.PI * 7) + Math.sin(age * Math.PI * 18) / 3) / 20;
    return {
      machineId,
      ts: new Date(now - age * TIMING.diskHistory),
      diskUsedPct: Number((presentPct - growthPct * (age + ripple)).toFixed(1)),
    };
  });
  await ctx.db.delete(diskSamples).where(eq(diskSamples.machineId, machineId));
  await ctx.db.insert(diskSamples).values(samples).onConflictDoNothing();
}
