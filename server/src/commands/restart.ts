import { MINUTE, RUN_TIME, SECOND } from '@pomona/protocol';
import type { Context } from '../context';
import { announce, type ServerEvents } from '../events';
import { lockMachine } from '../fleet/access';
import { changeMachine } from '../fleet/record';
import { Refusal } from '../http/refusal';
import { likelyCause } from './comeback';
import { changeCommand, endCommand, type Locked } from './lifecycle';

export const hasRebooted = ({ command, machine }: Locked) =>
  command.status === 'running' && machine.bootId !== command.bootId;

/** Between the first heartbeat of the new boot and the agent's result, projects are starting. */
export async function noteReturn(ctx: Context, locked: Locked): Promise<void> {
  const progressMessage = `${locked.machine.name} is back, and finishing up.`;
  if (!hasRebooted(locked) || locked.command.progressMessage === progressMessage) return;
  await changeCommand(ctx, locked.command.id, { progressMessage });
}

/** An agent's word isn't enough: the Mac must have reported from a new boot. */
export async function completeRestart(ctx: Context, locked: Locked, message: string | null) {
  const { command, machine } = locked;
  if (!hasRebooted(locked) || !command.runningAt) {
    throw new Refusal('not_possible', `${machine.name} hasn’t reported a new boot.`);
  }
  const seconds = Math.round((ctx.clock.now().getTime() - command.runningAt.getTime()) / SECOND);
  await changeMachine(ctx, machine.id, { lastRestartSec: seconds });
  await endCommand(ctx, locked, 'succeeded', message ?? `Back after ${seconds} s.`);
}

export function endOverdueRestart(ctx: Context, locked: Locked) {
  const { machine } = locked;
  if (hasRebooted(locked)) {
    const unreported = `${machine.name} restarted, but didn’t say whether its projects started again.`;
    return endCommand(ctx, locked, 'succeeded', unreported);
  }
  const minutes = RUN_TIME.restart_machine / MINUTE;
  const failure =
    machine.state === 'online'
      ? `${machine.name} is still running, and never restarted.`
      : `${machine.name} did not come back within ${minutes} minutes. ${likelyCause(machine)}`;
  return endCommand(ctx, locked, 'failed', failure);
}

/** A Mac's silence isn't reported while a restart explains it, so it is once that has ended. */
export async function reportHeldSilence(ctx: Context, { command }: ServerEvents['commandEnded']) {
  if (command.kind !== 'restart_machine' || !command.confirmedAt || command.status === 'expired')
    return;
  const machine = await lockMachine(ctx, command.machineId);
  if (machine?.state !== 'unreachable') return;
  const cause = machine.bootId === command.bootId ? command.resultMessage : null;
  await announce(ctx, 'machineSilent', { machine, cause });
}
