import { LIMITS, type LogLine, type LogSource } from '@pomona/protocol';
import { and, desc, eq, gt, lt, sql, type Column } from 'drizzle-orm';
import type { Context } from '../context';
import { prepared, slot } from '../db/prepared';
import { logBatches } from './tables';

/** The newest batches after a given one, and no more of them than it takes to fill the limit. */
const batchesBy = (column: Column, name: string) =>
  prepared((db) => {
    const { machineId, sourceId, seq, lines, lineCount } = logBatches;
    const newerLines = sql`sum(${lineCount}) over (order by ${seq} desc) - ${lineCount}`.as(
      'newer_lines',
    );
    const newest = db
      .select({ machineId, sourceId, seq, lines, newerLines })
      .from(logBatches)
      .where(and(eq(column, slot('id')), gt(seq, slot('after'))))
      .orderBy(desc(seq))
      .limit(sql.placeholder('limit'))
      .as('newest');
    return db
      .select()
      .from(newest)
      .where(lt(newest.newerLines, slot('limit')))
      .orderBy(newest.seq)
      .prepare(name);
  });

const projectBatches = batchesBy(logBatches.sourceId, 'project_log_batches');
const machineBatches = batchesBy(logBatches.machineId, 'machine_log_batches');

/** Each batch owns this many line numbers, so numbering lines takes no counter. */
const SEQ_PER_BATCH = LIMITS.logBatch;

/** The last lines of a source, oldest first. `afterSeq` is that of the last line of an earlier read. */
export async function readLines(
  ctx: Context,
  source: LogSource,
  limit: number,
  afterSeq = 0,
): Promise<LogLine[]> {
  const range = { limit, after: Math.floor(afterSeq / SEQ_PER_BATCH) };
  const batches = await ('projectId' in source
    ? projectBatches(ctx).execute({ id: source.projectId, ...range })
    : machineBatches(ctx).execute({ id: source.machineId, ...range }));
  return batches
    .flatMap(({ machineId, sourceId, seq: batchSeq, lines }) => {
      const projectId = sourceId === machineId ? null : sourceId;
      return lines.map((line, index) => {
        const seq = batchSeq * SEQ_PER_BATCH + index;
        return { id: String(seq), seq, machineId, projectId, ...line };
      });
    })
    .slice(-limit);
}
