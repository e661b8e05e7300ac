import { accessTo, MESSAGES } from '@pomona/protocol';
import { and, eq, ne } from 'drizzle-orm';
import type { Context } from '../context';
import { hasId } from '../db/rows';
import { inTransaction } from '../db/transaction';
import { Refusal } from '../http/refusal';
import type { RouteHandler } from '../http/routes';
import { lockMachine, unknownMachine, visibleMachine } from './access';
import { changeMachine, toMachine } from './record';
import { refreshRelays } from './relays';
import { machines, type MachineRow } from './tables';

async function requireSibling(ctx: Context, machine: MachineRow, relayId: string) {
  const sibling = and(
    hasId(machines.id, relayId),
    ne(machines.id, machine.id),
    eq(machines.ownerAccountId, machine.ownerAccountId),
  );
  if ((await ctx.db.$count(machines, sibling)) > 0) return;
  throw new Refusal('not_possible', 'Choose another of your Macs as the relay.', 'pinnedRelayId');
}

export const updateMachine: RouteHandler<'PATCH /machines/:id'> = async (
  ctx,
  { caller: { viewer }, params: { id }, body },
) => {
  const machine = await visibleMachine(ctx, viewer, id);
  if (accessTo(viewer, machine) !== 'own') throw new Refusal('read_only', MESSAGES.readOnly);
  if (Object.keys(body).length === 0) {
    throw new Refusal('malformed', 'Give a name, a pinnedRelayId or a wakeMac.');
  }
  if (body.pinnedRelayId) await requireSibling(ctx, machine, body.pinnedRelayId);

  await inTransaction(ctx, async (ctx) => {
    if (!(await lockMachine(ctx, id))) throw unknownMachine();
    await changeMachine(ctx, id, body);
  });
  await refreshRelays(ctx);
  return toMachine(await visibleMachine(ctx, viewer, id));
};
