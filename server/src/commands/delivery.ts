import { IN_FLIGHT_STATUSES, SECOND } from '@pomona/protocol';
import { and, eq, gt, inArray, lte, or } from 'drizzle-orm';
import { shifted } from '../clock';
import type { Context } from '../context';
import { prepared, slot } from '../db/prepared';
import { tellAgent } from '../realtime/agentLink';
import type { AgentIdentity } from '../realtime/sockets';
import { commands, type CommandRow } from './tables';

function sendToExecutor(ctx: Context, command: CommandRow) {
  const { id, kind, projectName: project, args, commandLine } = command;
  tellAgent(ctx, command.executorId, 'command', { id, kind, project, args, commandLine });
}

export function deliver(ctx: Context, command: CommandRow): void {
  sendToExecutor(ctx, command);
  // The sleeper may be connected right now, in a dark wake.
  if (command.kind === 'wake') tellAgent(ctx, command.machineId, 'wake:pending');
}

const inFlightFor = prepared((db) =>
  db
    .select()
    .from(commands)
    .where(
      and(
        or(eq(commands.executorId, slot('machineId')), eq(commands.machineId, slot('machineId'))),
        inArray(commands.status, [...IN_FLIGHT_STATUSES]),
        gt(commands.deadlineAt, slot('now')),
      ),
    )
    .prepare('commands_in_flight_for'),
);

/** Gives an agent what was confirmed while it was away, and is still in time. */
export async function deliverWaiting(ctx: Context, { machineId }: AgentIdentity): Promise<void> {
  for (const command of await inFlightFor(ctx).execute({ machineId, now: ctx.clock.now() })) {
    if (command.executorId !== machineId) tellAgent(ctx, machineId, 'wake:pending');
    else if (command.status !== 'running') sendToExecutor(ctx, command);
  }
}

export const RESEND_INTERVAL = 5 * SECOND;

/** Between servers a command can get lost while its agent stays connected, as when one is killed. */
export async function resendUnclaimed(ctx: Context): Promise<void> {
  if (!ctx.settings.cluster) return;
  const now = ctx.clock.now();
  const unclaimed = await ctx.db
    .select()
    .from(commands)
    .where(
      and(
        eq(commands.status, 'confirmed'),
        gt(commands.deadlineAt, now),
        lte(commands.confirmedAt, shifted(now, -RESEND_INTERVAL)),
      ),
    );
  for (const command of unclaimed) deliver(ctx, command);
}
