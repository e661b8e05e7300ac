import { eq } from 'drizzle-orm';
import { inTransaction } from '../db/transaction';
import { removeMachine } from '../fleet/remove';
import { machines } from '../fleet/tables';
import type { RouteHandler } from '../http/routes';
import { refreshPhones } from '../realtime/phones';
import { announceUser } from '../teams/changes';
import { memberIds } from '../teams/membership';
import { recheckPassword } from './login';
import { offerSetup } from './setup';
import { users } from './tables';

/** Takes the account's Macs, history and team with it. The team's members keep their accounts. */
export const deleteAccount: RouteHandler<'DELETE /me'> = async (ctx, { caller, body, address }) => {
  const { id, email, teamId } = caller.viewer;
  await recheckPassword(ctx, { email, password: body.password, address }, 'password');
  const teammates = teamId ? (await memberIds(ctx, teamId)).filter((other) => other !== id) : [];
  await inTransaction(ctx, async (ctx) => {
    const owned = await ctx.db
      .select()
      .from(machines)
      .where(eq(machines.ownerAccountId, id))
      .orderBy(machines.id)
      .for('update');
    for (const machine of owned) await removeMachine(ctx, machine);
    await ctx.db.delete(users).where(eq(users.id, id));
  });
  await refreshPhones(ctx, id);
  for (const teammate of teammates) await announceUser(ctx, teammate);
  await offerSetup(ctx);
};
