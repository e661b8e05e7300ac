import { inTransaction } from '../db/transaction';
import { Refusal } from '../http/refusal';
import type { RouteHandler } from '../http/routes';
import { endCommand, lockCommand } from './lifecycle';
import { requireProposer, visibleCommand } from './read';
import { toCommand } from './record';

/** Success means that the command was never confirmed, and now never can be. */
export const cancelCommand: RouteHandler<'POST /commands/:id/cancel'> = (
  ctx,
  { caller: { viewer }, params: { id } },
) =>
  inTransaction(ctx, async (ctx) => {
    const locked = await lockCommand(ctx, id);
    const command = locked?.command ?? (await visibleCommand(ctx, viewer, id));
    requireProposer(viewer, command);
    if (command.confirmedAt)
      throw new Refusal('not_possible', 'This action was already confirmed.');
    if (!locked || command.status !== 'proposed') return toCommand(command);
    return toCommand(await endCommand(ctx, locked, 'rejected', null));
  });
