import { and, eq } from 'drizzle-orm';
import type { Context } from '../context';
import { prepared, slot } from '../db/prepared';
import { hasId } from '../db/rows';
import { visibleMachines } from '../fleet/access';
import { machines } from '../fleet/tables';
import { Refusal } from '../http/refusal';
import type { RouteHandler } from '../http/routes';
import { toProject } from './record';
import { projects, type ProjectRow } from './tables';

const projectsByMachine = prepared((db) =>
  db
    .select()
    .from(projects)
    .where(eq(projects.machineId, slot('machineId')))
    .orderBy(projects.name)
    .prepare('projects_by_machine'),
);

export const projectsOf = (ctx: Context, machineId: string): Promise<ProjectRow[]> =>
  projectsByMachine(ctx).execute({ machineId });

export const unknownProject = () => new Refusal('not_found', 'There is no such project.');

export const showProject: RouteHandler<'GET /projects/:id'> = async (ctx, { caller, params }) => {
  const [found] = await ctx.db
    .select({ project: projects })
    .from(projects)
    .innerJoin(machines, eq(machines.id, projects.machineId))
    .where(and(hasId(projects.id, params.id), visibleMachines(caller.viewer)));
  if (!found) throw unknownProject();
  return toProject(found.project);
};
