import { isDeepStrictEqual } from 'node:util';
import { crashCause, LIMITS, TIMING, type LogEntry } from '@pomona/protocol';
import { and, eq, lte } from 'drizzle-orm';
import { shifted } from '../clock';
import type { Context } from '../context';
import { prepared, slot } from '../db/prepared';
import { inTransaction } from '../db/transaction';
import type { ServerEvents } from '../events';
import { machines, type MachineRow } from '../fleet/tables';
import { readLines } from '../logs/read';
import type { ProjectRow } from '../projects/tables';
import { crashFinding } from './crashFinding';
import { causedBy, changeAlerts, lockUnresolved, raiseAlert, resolveAlerts } from './lifecycle';
import { alerts, unresolved } from './tables';

const crashOf = (project: ProjectRow) => causedBy(project.machineId, 'crash', project.id);

const standingCrashes = prepared((db) =>
  db
    .select({ id: alerts.id })
    .from(alerts)
    .where(and(unresolved, causedBy(slot('machineId'), 'crash', slot('id'))))
    .prepare('standing_crashes'),
);

const causeIn = (project: ProjectRow, lines: LogEntry[]) =>
  crashCause(
    project.lastExitCode,
    lines.slice(-LIMITS.crashLines).map(({ text }) => text),
  );

async function lastLines(ctx: Context, project: ProjectRow): Promise<LogEntry[]> {
  const lines = await readLines(ctx, { projectId: project.id }, LIMITS.crashLines);
  return lines.map(({ ts, level, text, skipped }) => ({
    ts,
    level,
    text,
    ...(skipped && { skipped }),
  }));
}

async function raiseCrash(
  ctx: Context,
  { machine, project, previous }: ServerEvents['projectChanged'],
) {
  const lines = await lastLines(ctx, project);
  // What ended an earlier run may still be among the last lines, and must not be blamed again.
  const runStart = Math.max(Number(previous?.startedAt ?? 0), Number(previous?.exitedAt ?? 0));
  const cause = causeIn(
    project,
    lines.filter(({ ts }) => Date.parse(ts) >= runStart),
  );
  const [standing] = await lockUnresolved(ctx, crashOf(project));
  const finding = crashFinding(project, machine.fixes, { lines, cause });
  await raiseAlert(ctx, machine, finding, { standing, happenedAgain: true });
}

/** Quietly adds what was learned after a crash: its last lines, or who holds its port now. */
async function refreshEvidence(
  ctx: Context,
  machine: MachineRow,
  project: ProjectRow,
  lateLines: LogEntry[] = [],
) {
  const [standing] = await lockUnresolved(ctx, crashOf(project));
  if (standing?.evidence.type !== 'crash') return;
  const known = standing.evidence;
  const clues =
    lateLines.length === 0
      ? known
      : { lines: await lastLines(ctx, project), cause: known.cause ?? causeIn(project, lateLines) };
  const { evidence, suggestedFix } = crashFinding(project, machine.fixes, clues);
  if (isDeepStrictEqual(evidence, known)) return;
  await changeAlerts(ctx, eq(alerts.id, standing.id), { evidence, suggestedFix });
}

/** Reports can skip states, so a new run or a new crash may show only in its times. */
const isSameEpisode = (project: ProjectRow, previous: ProjectRow | null) =>
  project.state === previous?.state &&
  (project.state === 'crashed'
    ? project.lastExitCode === previous.lastExitCode &&
      isDeepStrictEqual(project.exitedAt, previous.exitedAt)
    : isDeepStrictEqual(project.startedAt, previous.startedAt));

/** It crashed and was started again between two reports, as when the link was down. */
const crashedUnseen = ({ project, previous, report }: ServerEvents['projectChanged']) =>
  report.lastExitWasCrash && !isDeepStrictEqual(project.exitedAt, previous?.exitedAt);

export const resolveCrash = (ctx: Context, { project }: { project: ProjectRow }) =>
  resolveAlerts(ctx, crashOf(project));

export async function followProject(
  ctx: Context,
  event: ServerEvents['projectChanged'],
): Promise<unknown> {
  const { machine, project, previous } = event;
  const isNews = !isSameEpisode(project, previous);
  if (project.state === 'crashed')
    return isNews ? raiseCrash(ctx, event) : refreshEvidence(ctx, machine, project);
  if (!previous || !isNews) return;
  if (crashedUnseen(event)) await raiseCrash(ctx, event);
  // Most starts and stops follow no crash, and looking costs far less than the updates below.
  if ((await standingCrashes(ctx).execute(project)).length === 0) return;
  if (project.state === 'stopped') return resolveCrash(ctx, event);
  const recoversAt = project.state === 'running' ? shifted(ctx.clock.now(), TIMING.recovery) : null;
  return ctx.db
    .update(alerts)
    .set({ recoversAt })
    .where(and(unresolved, crashOf(project)));
}

export const addLateLines = (
  ctx: Context,
  { project, lines }: ServerEvents['crashedProjectLogged'],
) =>
  inTransaction(ctx, async (ctx) => {
    const [machine] = await ctx.db
      .select()
      .from(machines)
      .where(eq(machines.id, project.machineId));
    if (machine) await refreshEvidence(ctx, machine, project, lines);
  });

export const resolveRecovered = (ctx: Context) =>
  resolveAlerts(ctx, lte(alerts.recoversAt, ctx.clock.now()));
