import type { AgentQuery, QueryAnswer } from '@pomona/protocol';
import { desc, eq } from 'drizzle-orm';
import type { Context } from '../../context';
import type { MachineRow } from '../../fleet/tables';
import { Refusal } from '../../http/refusal';
import { projects, type ProjectRow } from '../../projects/tables';
import { askAgent } from '../../realtime/agentLink';
import { isReachable } from '../inquiry';

/** Crashed ones first, so that they survive when a long list is cut. */
export const projectsOn = (ctx: Context, machine: MachineRow): Promise<ProjectRow[]> =>
  ctx.db
    .select()
    .from(projects)
    .where(eq(projects.machineId, machine.id))
    .orderBy(desc(eq(projects.state, 'crashed')), projects.name);

export async function projectNamed(
  ctx: Context,
  machine: MachineRow,
  wanted: string,
): Promise<ProjectRow> {
  const all = await projectsOn(ctx, machine);
  const project =
    all.find(({ name }) => name === wanted) ??
    all.find(({ name }) => name.toLowerCase() === wanted.trim().toLowerCase());
  if (!project) throw new Refusal('not_found', `${machine.name} has no project named “${wanted}”.`);
  return project;
}

/** Null when the Mac is not online or doesn't answer. */
export const tryAsking = async <Query extends AgentQuery>(
  ctx: Context,
  machine: MachineRow,
  query: Query,
) => (isReachable(machine) ? askAgent(ctx, machine.id, query) : null);

/** For what only the Mac knows. */
export async function ask<Query extends AgentQuery>(
  ctx: Context,
  machine: MachineRow,
  query: Query,
): Promise<QueryAnswer<Query['kind']>> {
  const answer = await tryAsking(ctx, machine, query);
  if (answer) return answer;
  const reason = isReachable(machine) ? 'did not answer' : 'is not online';
  throw new Refusal(
    'not_possible',
    `${machine.name} ${reason}, so its ${query.kind} can’t be read now.`,
  );
}
