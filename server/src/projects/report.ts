import { hash } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { ProjectReport, ProjectState } from '@pomona/protocol';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../context';
import { prepared, slot } from '../db/prepared';
import { nextRevision, onlyRow } from '../db/rows';
import { inTransaction } from '../db/transaction';
import { announce } from '../events';
import { publishMachine } from '../fleet/record';
import { machines, type MachineRow } from '../fleet/tables';
import type { AgentHandler } from '../realtime/agents';
import { publishToFleet } from '../realtime/publish';
import { projectsOf } from './read';
import { toProject } from './record';
import { projects, type ProjectRow } from './tables';

/** Matches, and so locks the Mac, only when the list differs from the last one. */
const saveCounts = prepared((db) =>
  db
    .update(machines)
    .set({
      revision: nextRevision(machines),
      projectsRunning: slot('running'),
      projectsCrashed: slot('crashed'),
      projectsTotal: slot('total'),
      projectsDigest: slot('digest'),
    })
    .where(
      and(
        eq(machines.id, slot('machineId')),
        sql`${machines.projectsDigest} is distinct from ${slot('digest')}`,
      ),
    )
    .returning()
    .prepare('save_project_counts'),
);

/** Another millennium means a broken clock, and some such times don't survive being stored. */
const believableTime = (time?: string | null) => (time?.startsWith('2') ? new Date(time) : null);

const columnsOf = (report: ProjectReport) => ({
  name: report.name,
  state: report.state,
  commandLine: report.commandLine,
  cwd: report.cwd ?? null,
  pid: report.pid ?? null,
  ports: report.ports,
  portHolders: report.portHolders ?? [],
  startedAt: believableTime(report.startedAt),
  exitedAt: believableTime(report.exitedAt),
  lastExitCode: report.lastExitCode ?? null,
});

const upsertProject = prepared((db) => {
  const columns: Record<keyof ReturnType<typeof columnsOf>, SQL> = {
    name: slot('name'),
    state: slot('state'),
    commandLine: slot('commandLine'),
    cwd: slot('cwd'),
    pid: slot('pid'),
    ports: slot('ports', projects.ports),
    portHolders: slot('portHolders', projects.portHolders),
    startedAt: slot('startedAt'),
    exitedAt: slot('exitedAt'),
    lastExitCode: slot('lastExitCode'),
  };
  return db
    .insert(projects)
    .values({ machineId: slot('machineId'), ...columns })
    .onConflictDoUpdate({
      target: [projects.machineId, projects.name],
      set: { ...columns, revision: nextRevision(projects) },
    })
    .returning()
    .prepare('upsert_project');
});

async function saveProject(
  ctx: Context,
  machine: MachineRow,
  report: ProjectReport,
  previous: ProjectRow | null,
) {
  const columns = columnsOf(report);
  if (isDeepStrictEqual(previous, { ...previous, ...columns })) return;
  const project = onlyRow(await upsertProject(ctx).execute({ machineId: machine.id, ...columns }));
  publishToFleet(ctx, machine.ownerAccountId, 'project:state', toProject(project));
  await announce(ctx, 'projectChanged', { machine, project, previous, report });
}

async function removeProject(ctx: Context, machine: MachineRow, project: ProjectRow) {
  await announce(ctx, 'projectRemoved', { machine, project });
  await ctx.db.delete(projects).where(eq(projects.id, project.id));
  publishToFleet(ctx, machine.ownerAccountId, 'project:removed', { id: project.id });
}

/** Makes the stored projects match the whole list that an agent sent. */
export const receiveProjects: AgentHandler<'projects'> = (ctx, { machineId }, reports) =>
  inTransaction(ctx, async (ctx) => {
    const count = (state: ProjectState) =>
      reports.filter((report) => report.state === state).length;
    const [machine] = await saveCounts(ctx).execute({
      machineId,
      running: count('running'),
      crashed: count('crashed'),
      total: reports.length,
      digest: hash('sha256', JSON.stringify(reports), 'base64'),
    });
    if (!machine) return;
    publishMachine(ctx, machine);

    const unlisted = new Map((await projectsOf(ctx, machineId)).map((row) => [row.name, row]));
    for (const report of reports) {
      await saveProject(ctx, machine, report, unlisted.get(report.name) ?? null);
      unlisted.delete(report.name);
    }
    for (const project of unlisted.values()) await removeProject(ctx, machine, project);
  });
