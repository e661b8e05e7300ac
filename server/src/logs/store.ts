import { LIMITS } from '@pomona/protocol';
import { and, desc, eq, lte, sql } from 'drizzle-orm';
import { inBackground, type Context } from '../context';
import { violates } from '../db/errors';
import { prepared, slot } from '../db/prepared';
import { announce } from '../events';
import { notPaired } from '../fleet/credentials';
import { Refusal } from '../http/refusal';
import { projects } from '../projects/tables';
import type { AgentHandler } from '../realtime/agents';
import { logBatches } from './tables';
import { feedWatchers, nudgeWatchersElsewhere } from './watchers';

const ofSource = eq(logBatches.sourceId, slot('sourceId'));

const projectByName = prepared((db) =>
  db
    .select()
    .from(projects)
    .where(and(eq(projects.machineId, slot('machineId')), eq(projects.name, slot('name'))))
    .prepare('logged_project'),
);

const insertBatch = prepared((db) => {
  const linesBefore = db
    .select({ count: logBatches.linesSoFar })
    .from(logBatches)
    .where(ofSource)
    .orderBy(desc(logBatches.seq))
    .limit(1);
  return db
    .insert(logBatches)
    .values({
      machineId: slot('machineId'),
      sourceId: slot('sourceId'),
      batchId: slot('batchId'),
      lineCount: slot('lineCount'),
      linesSoFar: sql`coalesce(${linesBefore}, 0) + ${slot('lineCount')}`,
      lines: slot('lines'),
    })
    .onConflictDoNothing()
    .returning({ linesSoFar: logBatches.linesSoFar })
    .prepare('insert_log_batch');
});

const deleteOldBatches = prepared((db) =>
  db
    .delete(logBatches)
    .where(and(ofSource, lte(logBatches.linesSoFar, slot('upTo'))))
    .prepare('delete_old_log_batches'),
);

async function reportedProject(ctx: Context, machineId: string, name: string) {
  const [project] = await projectByName(ctx).execute({ machineId, name });
  if (!project) throw new Refusal('not_found', 'Report a project before sending its logs.');
  return project;
}

/** A batch may still be waiting its turn when its Mac is unpaired. */
function refuseIfUnpaired(error: unknown): never {
  throw violates(error, 'log_batches_machine_id_machines_id_fk') ? notPaired() : error;
}

const wholeTails = (lineCount: number) => Math.floor(lineCount / LIMITS.logTail);

export const storeLogs: AgentHandler<'logs'> = async (
  ctx,
  { machineId },
  { project: name, lines, batchId = null },
) => {
  const lineCount = lines.length;
  if (lineCount === 0) return;
  const project = name === null ? null : await reportedProject(ctx, machineId, name);
  const sourceId = project?.id ?? machineId;
  const [stored] = await insertBatch(ctx)
    .execute({
      machineId,
      sourceId,
      batchId,
      lineCount,
      lines: JSON.stringify(lines),
    })
    .catch(refuseIfUnpaired);
  if (!stored) return;

  nudgeWatchersElsewhere(ctx, machineId);
  if (wholeTails(stored.linesSoFar) === wholeTails(stored.linesSoFar - lineCount)) {
    inBackground(ctx, () => feedWatchers(ctx, machineId));
  } else {
    // Old lines go once per tail's worth of new ones, and only after the watchers have had them.
    await feedWatchers(ctx, machineId);
    await deleteOldBatches(ctx).execute({ sourceId, upTo: stored.linesSoFar - LIMITS.logTail });
  }
  if (project?.state === 'crashed') await announce(ctx, 'crashedProjectLogged', { project, lines });
};
