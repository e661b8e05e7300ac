import { isDeepStrictEqual } from 'node:util';
import { SEVERITIES, type Alert, type AlertType } from '@pomona/protocol';
import { and, eq, getTableColumns, type SQL } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';
import type { Context } from '../context';
import { nextRevision } from '../db/rows';
import { announce } from '../events';
import { machines, type MachineRow } from '../fleet/tables';
import { publishToFleet } from '../realtime/publish';
import { toAlert, type Finding } from './record';
import { alerts, unresolved, type AlertRow } from './tables';

export const causedBy = (machineId: string | SQL, type: AlertType, subject: string | SQL = '') =>
  and(eq(alerts.machineId, machineId), eq(alerts.type, type), eq(alerts.subject, subject));

export const lockUnresolved = (ctx: Context, which: SQL | undefined): Promise<AlertRow[]> =>
  ctx.db.select().from(alerts).where(and(unresolved, which)).for('update');

/** Changes unresolved alerts, and tells the phones. A resolved alert never changes again. */
export async function changeAlerts(
  ctx: Context,
  which: SQL | undefined,
  change: PgUpdateSetSource<typeof alerts>,
): Promise<Alert[]> {
  const rows = await ctx.db
    .update(alerts)
    .set({ ...change, revision: nextRevision(alerts) })
    .from(machines)
    .where(and(eq(machines.id, alerts.machineId), unresolved, which))
    .returning({
      ...getTableColumns(alerts),
      machineName: machines.name,
      ownerId: machines.ownerAccountId,
    });
  return rows.map((row) => {
    const alert = toAlert(row, row.machineName);
    publishToFleet(ctx, row.ownerId, 'alert:new', alert);
    return alert;
  });
}

export const resolveAlerts = (ctx: Context, which: SQL | undefined) =>
  changeAlerts(ctx, which, {
    status: 'resolved',
    resolvedAt: ctx.clock.now(),
    recoversAt: null,
    suggestedFix: null,
  });

async function open(ctx: Context, machine: MachineRow, finding: Finding) {
  const now = ctx.clock.now();
  const [row] = await ctx.db
    .insert(alerts)
    .values({
      ...finding,
      machineId: machine.id,
      type: finding.evidence.type,
      status: 'open',
      createdAt: now,
      raisedAt: now,
    })
    .onConflictDoNothing()
    .returning();
  if (!row) return undefined;
  const alert = toAlert(row, machine.name);
  publishToFleet(ctx, machine.ownerAccountId, 'alert:new', alert);
  return alert;
}

/** Free space drifts with every heartbeat, so a disk's evidence follows only its whole percent. */
const readsTheSame = (standing: AlertRow, { message, suggestedFix, evidence }: Finding) =>
  message === standing.message &&
  isDeepStrictEqual(suggestedFix, standing.suggestedFix) &&
  (evidence.type === 'disk_pressure' || isDeepStrictEqual(evidence, standing.evidence));

/** Returns the alert only if the change deserves a notification. */
async function revise(ctx: Context, standing: AlertRow, finding: Finding, happenedAgain: boolean) {
  const escalates = SEVERITIES.indexOf(finding.severity) > SEVERITIES.indexOf(standing.severity);
  if (readsTheSame(standing, finding) && !escalates && !happenedAgain) return undefined;

  const isRaised = escalates || (happenedAgain && standing.status === 'acknowledged');
  const [alert] = await changeAlerts(ctx, eq(alerts.id, standing.id), {
    ...finding,
    // Severity never falls, so a value that hovers at a threshold escalates once.
    severity: escalates ? finding.severity : standing.severity,
    ...(happenedAgain && { count: standing.count + 1, recoversAt: null }),
    ...(isRaised && { status: 'open', raisedAt: ctx.clock.now(), acknowledgedByName: null }),
  });
  return isRaised ? alert : undefined;
}

/** Opens an alert for a finding, or brings up to date the one that stands for its cause. */
export async function raiseAlert(
  ctx: Context,
  machine: MachineRow,
  finding: Finding,
  { standing, happenedAgain = false }: { standing: AlertRow | undefined; happenedAgain?: boolean },
): Promise<void> {
  const alert = standing
    ? await revise(ctx, standing, finding, happenedAgain)
    : await open(ctx, machine, finding);
  if (alert) await announce(ctx, 'alertRaised', { alert, ownerId: machine.ownerAccountId });
}
