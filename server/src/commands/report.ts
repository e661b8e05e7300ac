import {
  accessTo,
  isInFlight,
  mayOperate,
  NEXT_STATUSES,
  RUN_TIME,
  TIMING,
  type CommandReport,
} from '@pomona/protocol';
import { eq } from 'drizzle-orm';
import { findPeople } from '../accounts/me';
import { users } from '../accounts/tables';
import { shifted } from '../clock';
import type { Context } from '../context';
import { inTransaction } from '../db/transaction';
import { Refusal } from '../http/refusal';
import type { AgentHandler } from '../realtime/agents';
import { changeCommand, endCommand, lockCommand, type Locked } from './lifecycle';
import { unknownCommand } from './read';
import { completeRestart, hasRebooted } from './restart';

const ACCESS_WITHDRAWN = 'Access to this Mac was withdrawn before the action started.';

/**
 * An agent acts only once `running` is accepted. It may repeat a claim whose answer it missed, so
 * a repeat is held to the same 60 seconds as the first: nothing starts later than that. Nor does
 * anything start again in a new boot, should the agent have lost its journal.
 */
async function acceptClaim(ctx: Context, locked: Locked, report: CommandReport) {
  const { command, machine } = locked;
  const { id, status, kind, confirmedAt, sentAt } = command;
  const now = ctx.clock.now();
  const inTime = confirmedAt && now < shifted(confirmedAt, TIMING.claim);
  if (!inTime || !isInFlight(status) || hasRebooted(locked)) {
    throw new Refusal('not_possible', 'It is too late to start this action.');
  }
  const progressMessage = report.message ?? command.progressMessage;
  if (!NEXT_STATUSES[status].includes(report.status)) {
    if (progressMessage !== command.progressMessage)
      await changeCommand(ctx, id, { progressMessage });
  } else if (report.status === 'sent') {
    await changeCommand(ctx, id, { status: 'sent', sentAt: now });
  } else {
    await changeCommand(ctx, id, {
      status: 'running',
      sentAt: sentAt ?? now,
      runningAt: now,
      deadlineAt: shifted(now, RUN_TIME[kind]),
      bootId: machine.bootId,
      progressMessage,
    });
  }
}

async function acceptResult(ctx: Context, locked: Locked, { status, message }: CommandReport) {
  const { command } = locked;
  if (command.status === status) return;
  if (!NEXT_STATUSES[command.status].includes(status)) {
    throw new Refusal('not_possible', `An action can’t go from ${command.status} to ${status}.`);
  }
  if (status === 'failed') {
    await endCommand(ctx, locked, 'failed', message || 'It failed, and the Mac gave no reason.');
  } else if (command.kind === 'wake') {
    throw new Refusal('not_possible', 'A wake succeeds when its target reports.');
  } else if (command.kind === 'restart_machine') {
    await completeRestart(ctx, locked, message || null);
  } else {
    await endCommand(ctx, locked, 'succeeded', message || null);
  }
}

/** A command can wait a minute for its Mac, and a member can lose their access meanwhile. */
async function hasLostItsRight(ctx: Context, { command, machine }: Locked) {
  const waiting = command.status === 'confirmed' || command.status === 'sent';
  if (!waiting || command.requestedBy === machine.ownerAccountId) return false;
  const [member] = await findPeople(ctx, eq(users.id, command.requestedBy));
  return !member || !mayOperate(accessTo(member, machine));
}

export const receiveReport: AgentHandler<'command:status'> = async (ctx, { machineId }, report) => {
  const accepted = await inTransaction(ctx, async (ctx) => {
    const locked = await lockCommand(ctx, report.id);
    // To an agent, a command doesn't exist until it is confirmed.
    if (locked?.command.executorId !== machineId || !locked.command.confirmedAt)
      throw unknownCommand();
    if (await hasLostItsRight(ctx, locked)) {
      await endCommand(ctx, locked, 'failed', ACCESS_WITHDRAWN);
      return false;
    }
    await (isInFlight(report.status) ? acceptClaim : acceptResult)(ctx, locked, report);
    return true;
  });
  if (!accepted) throw new Refusal('not_possible', ACCESS_WITHDRAWN);
};
