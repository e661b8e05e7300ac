import type { Context } from '../context';
import type { ServerEvents } from '../events';
import { causedBy, lockUnresolved, raiseAlert, resolveAlerts } from './lifecycle';
import type { Finding } from './record';

export async function raiseUnreachable(
  ctx: Context,
  { machine, cause }: ServerEvents['machineSilent'],
): Promise<void> {
  const finding: Finding = {
    subject: '',
    severity: 'critical',
    message: `${machine.name} ${cause ? 'did not come back from its restart' : 'stopped answering'}`,
    evidence: {
      type: 'unreachable',
      lastSeenAt: machine.lastSeenAt.toISOString(),
      explanation: cause,
    },
    suggestedFix: null,
  };
  const [standing] = await lockUnresolved(ctx, causedBy(machine.id, 'unreachable'));
  await raiseAlert(ctx, machine, finding, { standing });
}

export const resolveUnreachable = (ctx: Context, machineId: string) =>
  resolveAlerts(ctx, causedBy(machineId, 'unreachable'));
