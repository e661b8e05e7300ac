import { and, eq, isNotNull, ne } from 'drizzle-orm';
import type { Context } from '../context';
import { inTransaction } from '../db/transaction';
import { removeMachine } from '../fleet/remove';
import type { Confirmation } from './confirm';
import { changeCommand, endCommand, lockCommand } from './lifecycle';
import { commands, type CommandRow } from './tables';

/** Needs no agent, so it works on a Mac that is lost. Undefined if it is no longer proposed. */
export const carryOutUnpair = (
  ctx: Context,
  id: string,
  confirmation: Confirmation,
): Promise<CommandRow | undefined> =>
  inTransaction(ctx, async (ctx) => {
    const locked = await lockCommand(ctx, id);
    if (locked?.command.status !== 'proposed') return undefined;
    const { machine } = locked;
    const outcome = `${machine.name} was unpaired.`;

    const unfinished = await ctx.db
      .select()
      .from(commands)
      .where(
        and(
          eq(commands.machineId, machine.id),
          isNotNull(commands.deadlineAt),
          ne(commands.id, id),
        ),
      );
    for (const command of unfinished)
      await endCommand(ctx, { command, machine }, 'expired', outcome);

    await changeCommand(ctx, id, { ...confirmation, status: 'confirmed' });
    await removeMachine(ctx, machine);
    return endCommand(ctx, locked, 'succeeded', outcome);
  });
