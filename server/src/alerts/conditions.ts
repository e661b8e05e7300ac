import type { AlertType } from '@pomona/protocol';
import { and, eq, inArray } from 'drizzle-orm';
import type { Context } from '../context';
import type { MachineRow } from '../fleet/tables';
import { certificateFindings } from './certificates';
import { diskFindings } from './disk';
import { lockUnresolved, raiseAlert, resolveAlerts } from './lifecycle';
import { problemFindings } from './problems';
import type { Finding } from './record';
import { alerts } from './tables';

/** The types that last for exactly as long as heartbeats show their cause. */
const CONDITIONS: AlertType[] = ['disk_pressure', 'ssl_expiry', 'other'];

const causeKey = (type: AlertType, subject: string) => `${type}/${subject}`;

/** Where two findings have one cause, the first speaks for both. */
function findingsByCause(machine: MachineRow, now: Date, diskAlertStands: boolean) {
  const findings = [
    ...diskFindings(machine, diskAlertStands),
    ...certificateFindings(machine, now),
    ...problemFindings(machine),
  ];
  return new Map<string, Finding>(
    findings
      .toReversed()
      .map((finding) => [causeKey(finding.evidence.type, finding.subject), finding]),
  );
}

/** Makes a Mac's alerts match its latest heartbeat. A Mac that stays healthy costs no query. */
export async function matchConditions(
  ctx: Context,
  machine: MachineRow,
  previous: MachineRow,
): Promise<void> {
  const now = ctx.clock.now();
  if ([previous, machine].every((row) => findingsByCause(row, now, true).size === 0)) return;

  const rows = await lockUnresolved(
    ctx,
    and(eq(alerts.machineId, machine.id), inArray(alerts.type, CONDITIONS)),
  );
  const unmatched = new Map(rows.map((row) => [causeKey(row.type, row.subject), row]));
  const diskAlertStands = rows.some(({ type }) => type === 'disk_pressure');
  for (const [cause, finding] of findingsByCause(machine, now, diskAlertStands)) {
    await raiseAlert(ctx, machine, finding, { standing: unmatched.get(cause) });
    unmatched.delete(cause);
  }
  const endedIds = [...unmatched.values()].map(({ id }) => id);
  if (endedIds.length > 0) await resolveAlerts(ctx, inArray(alerts.id, endedIds));
}
