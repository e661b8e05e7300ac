import { isInFlight, isRecordId } from '@pomona/protocol';
import { eq } from 'drizzle-orm';
import { afterCommit, type Context } from '../context';
import { prepared, slot } from '../db/prepared';
import { nextRevision, onlyRow } from '../db/rows';
import { announce } from '../events';
import { changeMachine } from '../fleet/record';
import { machines, type MachineRow } from '../fleet/tables';
import { publishCommand } from './record';
import { commands, type CommandRow } from './tables';

/** A command and its target, both locked until the transaction ends. */
export interface Locked {
  command: CommandRow;
  machine: MachineRow;
}

const lockedById = prepared((db) =>
  db
    .select({ command: commands, machine: machines })
    .from(machines)
    .innerJoin(commands, eq(commands.machineId, machines.id))
    .where(eq(commands.id, slot('id')))
    .for('no key update', { of: [machines, commands] })
    .prepare('lock_command'),
);

/** Undefined if there is no such command, or if its Mac was unpaired, which ended it. */
export async function lockCommand(ctx: Context, id: string): Promise<Locked | undefined> {
  const [locked] = isRecordId(id) ? await lockedById(ctx).execute({ id }) : [];
  return locked;
}

export async function changeCommand(ctx: Context, id: string, changes: Partial<CommandRow>) {
  const command = onlyRow(
    await ctx.db
      .update(commands)
      .set({ ...changes, revision: nextRevision(commands) })
      .where(eq(commands.id, id))
      .returning(),
  );
  publishCommand(ctx, command);
  return command;
}

/** The one way in which a command ends. It frees the target. */
export async function endCommand(
  ctx: Context,
  { command: { id, status: before }, machine }: Locked,
  status: 'succeeded' | 'failed' | 'rejected' | 'expired',
  resultMessage: string | null,
): Promise<CommandRow> {
  if (isInFlight(before)) {
    const inFlight = machine.inFlight.filter((other) => other.id !== id);
    await changeMachine(ctx, machine.id, { inFlight });
  }
  const ending = { status, resultMessage, endedAt: ctx.clock.now(), deadlineAt: null };
  const command = await changeCommand(ctx, id, ending);
  await announce(ctx, 'commandEnded', { command });
  const { kind, machineId, confirmedBy } = command;
  afterCommit(ctx, () =>
    ctx.logger.info({ id, kind, machineId, confirmedBy }, `Command ${status}`),
  );
  return command;
}
