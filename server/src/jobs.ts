import { SECOND } from '@pomona/protocol';
import { inBackground, logFailure, type Context } from './context';
import { isDatabaseAway } from './db/errors';

/** Timed work. Every server runs every job, so a job must be safe to run twice at once. */
export interface Job {
  name: string;
  everyMs: number;
  /**
   * `listeningMs` is how long the server has been able to hear from Macs without a break: since it
   * started, last missed the database, or was last suspended along with the Mac that hosts it.
   */
  run(ctx: Context, listeningMs: number): Promise<unknown> | void;
}

const LONGEST_STALL = 15 * SECOND;

function schedule(ctx: Context, job: Job): () => void {
  const now = () => ctx.clock.now().getTime();
  let listeningSince = now();

  async function run(lateMs: number) {
    if (lateMs > LONGEST_STALL) listeningSince = now();
    try {
      await job.run(ctx, now() - listeningSince);
    } catch (error) {
      if (isDatabaseAway(error)) listeningSince = now();
      logFailure(ctx, error, job.name);
    }
  }

  return ctx.clock.every(job.everyMs, (lateMs) => {
    const running = run(lateMs);
    inBackground(ctx, () => running);
    return running;
  });
}

/** Returns the function that stops them. */
export function startJobs(ctx: Context): () => void {
  const stops = ctx.areas.flatMap((area) => area.jobs ?? []).map((job) => schedule(ctx, job));
  return () => stops.forEach((stop) => stop());
}
