import type { Alert, AlertCounts, Viewer } from '@pomona/protocol';
import { and, count, desc, eq, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../context';
import { hasId } from '../db/rows';
import { visibleMachines } from '../fleet/access';
import { machines } from '../fleet/tables';
import { Refusal } from '../http/refusal';
import type { RouteHandler } from '../http/routes';
import { toAlert } from './record';
import { alerts, unresolved } from './tables';

const RECENT_ALERTS = 10;

const unknownAlert = () => new Refusal('not_found', 'That alert doesn’t exist.');

async function newestAlerts(ctx: Context, which: SQL | undefined, limit: number): Promise<Alert[]> {
  const rows = await ctx.db
    .select({ alert: alerts, machineName: machines.name })
    .from(alerts)
    .innerJoin(machines, eq(machines.id, alerts.machineId))
    .where(which)
    .orderBy(desc(alerts.raisedAt), desc(alerts.seq))
    .limit(limit);
  return rows.map(({ alert, machineName }) => toAlert(alert, machineName));
}

export const recentAlerts = (ctx: Context, machineId: string) =>
  newestAlerts(ctx, eq(alerts.machineId, machineId), RECENT_ALERTS);

export const unresolvedAlerts = (ctx: Context, machineId: string) =>
  newestAlerts(ctx, and(eq(alerts.machineId, machineId), unresolved), RECENT_ALERTS);

export async function visibleAlert(ctx: Context, viewer: Viewer, id: string): Promise<Alert> {
  const [alert] = await newestAlerts(ctx, and(hasId(alerts.id, id), visibleMachines(viewer)), 1);
  if (!alert) throw unknownAlert();
  return alert;
}

export async function assertAlertOn(ctx: Context, machineId: string, id: string): Promise<void> {
  const matches = await ctx.db.$count(
    alerts,
    and(hasId(alerts.id, id), eq(alerts.machineId, machineId)),
  );
  if (matches === 0) throw unknownAlert();
}

function raisedBefore(ctx: Context, id: string): SQL {
  const position = { raisedAt: alerts.raisedAt, seq: alerts.seq };
  return sql`(${alerts.raisedAt}, ${alerts.seq}) < ${ctx.db.select(position).from(alerts).where(hasId(alerts.id, id))}`;
}

export const listAlerts: RouteHandler<'GET /alerts'> = (ctx, { caller, query }) => {
  const { status, machineId, before, limit } = query;
  const which = and(
    visibleMachines(caller.viewer),
    status && eq(alerts.status, status),
    machineId ? hasId(alerts.machineId, machineId) : undefined,
    before ? raisedBefore(ctx, before) : undefined,
  );
  return newestAlerts(ctx, which, limit);
};

export const countOpenAlerts: RouteHandler<'GET /alert-counts'> = async (ctx, { caller }) => {
  const rows = await ctx.db
    .select({ severity: alerts.severity, open: count() })
    .from(alerts)
    .innerJoin(machines, eq(machines.id, alerts.machineId))
    .where(and(visibleMachines(caller.viewer), eq(alerts.status, 'open')))
    .groupBy(alerts.severity);
  const counts: AlertCounts = { info: 0, warning: 0, critical: 0 };
  for (const { severity, open } of rows) counts[severity] = open;
  return counts;
};
