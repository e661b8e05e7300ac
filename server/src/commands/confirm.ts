import { isRecordId, MESSAGES, TIMING } from '@pomona/protocol';
import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Caller } from '../accounts/sessions';
import { shifted } from '../clock';
import type { Context } from '../context';
import { violates } from '../db/errors';
import { prepared, slot } from '../db/prepared';
import { nextRevision } from '../db/rows';
import { publishMachine } from '../fleet/record';
import { machines, type MachineRow } from '../fleet/tables';
import { Refusal } from '../http/refusal';
import type { RouteHandler } from '../http/routes';
import { projects } from '../projects/tables';
import { hasNewObstacle } from './comeback';
import { deliver } from './delivery';
import { instructionFor } from './instruction';
import { requireProposer, unknownCommand } from './read';
import { publishCommand, toCommand } from './record';
import { commands, ONE_PER_TARGET, type CommandRow } from './tables';
import { carryOutUnpair } from './unpair';

const withTarget = prepared((db) =>
  db
    .select({ command: commands, machine: machines, project: projects })
    .from(commands)
    .leftJoin(machines, eq(machines.id, commands.machineId))
    .leftJoin(projects, eq(projects.id, commands.projectId))
    .where(eq(commands.id, slot('id')))
    .prepare('command_with_target'),
);

/** One statement locks the Mac, confirms the command and lists it on the Mac's row. */
const markConfirmed = prepared((db) => {
  const lockedTarget = db
    .select({ id: machines.id })
    .from(machines)
    .where(and(eq(machines.id, slot('machineId')), eq(machines.state, slot('machineState'))))
    .for('no key update');
  const command = db.$with('command').as(
    db
      .update(commands)
      .set({
        status: 'confirmed',
        confirmedAt: slot('confirmedAt'),
        confirmedBy: slot('confirmedBy'),
        confirmedFrom: slot('confirmedFrom'),
        deadlineAt: slot('deadlineAt'),
        revision: nextRevision(commands),
      })
      .where(
        and(
          eq(commands.id, slot('id')),
          eq(commands.status, 'proposed'),
          inArray(commands.machineId, lockedTarget),
        ),
      )
      .returning(),
  );
  const machine = db.$with('machine').as(
    db
      .update(machines)
      .set({
        inFlight: sql`${machines.inFlight} || ${slot('entry')}`,
        revision: nextRevision(machines),
      })
      .where(inArray(machines.id, db.select({ id: command.machineId }).from(command)))
      .returning(),
  );
  return db.with(command, machine).select().from(command).crossJoin(machine).prepare('confirm');
});

export type Confirmation = Pick<CommandRow, 'confirmedBy' | 'confirmedFrom'> & {
  confirmedAt: Date;
};

async function putInFlight(
  ctx: Context,
  { id, kind, projectId }: CommandRow,
  confirmation: Confirmation,
  machine: MachineRow,
): Promise<CommandRow | undefined> {
  const [confirmed] = await markConfirmed(ctx)
    .execute({
      ...confirmation,
      id,
      deadlineAt: shifted(confirmation.confirmedAt, TIMING.claim),
      machineId: machine.id,
      machineState: machine.state,
      entry: { id, kind, projectId },
    })
    .catch((error: unknown) => {
      throw violates(error, ONE_PER_TARGET) ? new Refusal('busy', MESSAGES.busy) : error;
    });
  if (!confirmed) return undefined;
  deliver(ctx, confirmed.command);
  publishCommand(ctx, confirmed.command);
  publishMachine(ctx, confirmed.machine);
  return confirmed.command;
}

const notPossible = (message: string) => new Refusal('not_possible', message);

async function confirm(ctx: Context, caller: Caller, id: string): Promise<CommandRow> {
  const [found] = isRecordId(id) ? await withTarget(ctx).execute({ id }) : [];
  if (!found) throw unknownCommand();
  const { command, machine, project } = found;
  requireProposer(caller.viewer, command);
  if (command.confirmedAt) return command;
  if (!machine) throw notPossible(`${command.machineName} was unpaired.`);
  if (command.projectId && !project) {
    throw new Refusal(
      'not_found',
      `${command.projectName} is no longer a project of ${machine.name}.`,
    );
  }

  const now = ctx.clock.now();
  const current = instructionFor(caller.viewer, {
    kind: command.kind,
    args: command.args,
    machine,
    project,
  });
  if (command.status === 'rejected') throw notPossible('This action was cancelled.');
  if (!command.deadlineAt || command.deadlineAt <= now) {
    throw notPossible('This action has expired. Start it again.');
  }
  if (current.commandLine !== command.commandLine || current.executorId !== command.executorId) {
    throw notPossible('What this would run has changed since it was shown. Start it again.');
  }
  if (hasNewObstacle(command, machine)) {
    throw notPossible(`${machine.name} may no longer come back by itself. Start again to see why.`);
  }

  const confirmation = {
    confirmedAt: now,
    confirmedBy: caller.viewer.id,
    confirmedFrom: caller.deviceName,
  };
  const confirmed = await (command.kind === 'unpair_machine'
    ? carryOutUnpair(ctx, id, confirmation)
    : putInFlight(ctx, command, confirmation, machine));
  // The command or the Mac's state changed after it was read, so judge it as it is now.
  return confirmed ?? confirm(ctx, caller, id);
}

/** The only way in which a command becomes confirmed. Nothing but its route may call this. */
export const confirmCommand: RouteHandler<'POST /commands/:id/confirm'> = async (
  ctx,
  { caller, params },
) => toCommand(await confirm(ctx, caller, params.id));
