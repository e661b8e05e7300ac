import { TIMING } from '@pomona/protocol';
import { and, eq, gt, isNotNull, isNull, lte } from 'drizzle-orm';
import { hashCode, hashToken, randomCode, randomToken } from '../accounts/secrets';
import { shifted } from '../clock';
import type { Context } from '../context';
import { onlyRow } from '../db/rows';
import { inTransaction } from '../db/transaction';
import { Refusal } from '../http/refusal';
import type { RouteHandler } from '../http/routes';
import { publishMachine } from './record';
import { machines, pairingCodes, type MachineRow } from './tables';

export const createPairingCode: RouteHandler<'POST /pairing-codes'> = async (ctx, { caller }) => {
  const code = randomCode();
  const expiresAt = shifted(ctx.clock.now(), TIMING.pairingCode);
  await ctx.db
    .insert(pairingCodes)
    .values({ codeHash: hashCode(code), ownerAccountId: caller.viewer.id, expiresAt });
  return { code, expiresAt: expiresAt.toISOString() };
};

/** Returns the account that made the code. */
async function spendCode(ctx: Context, code: string): Promise<string> {
  const [spent] = await ctx.db
    .delete(pairingCodes)
    .where(
      and(eq(pairingCodes.codeHash, hashCode(code)), gt(pairingCodes.expiresAt, ctx.clock.now())),
    )
    .returning();
  if (spent) return spent.ownerAccountId;
  throw new Refusal(
    'wrong_code',
    'That code is wrong, used or expired. Get a new one in the app.',
    'code',
  );
}

type Newcomer = Pick<MachineRow, 'ownerAccountId' | 'name' | 'hardwareId' | 'tokenHash'>;

/**
 * A Mac that lost its credentials gets its record back, with its name, history and grants. A record
 * that is in use stays as it is, because each user of a Mac can run an agent of their own.
 */
async function reclaimRecord(ctx: Context, { ownerAccountId, hardwareId, tokenHash }: Newcomer) {
  const [former] = await ctx.db
    .select({ id: machines.id })
    .from(machines)
    .where(
      and(
        eq(machines.ownerAccountId, ownerAccountId),
        eq(machines.hardwareId, hardwareId),
        isNotNull(machines.bootId),
        isNull(machines.linkId),
      ),
    )
    .limit(1)
    .for('update');
  if (former) await ctx.db.update(machines).set({ tokenHash }).where(eq(machines.id, former.id));
  return former;
}

async function createRecord(ctx: Context, newcomer: Newcomer) {
  const now = ctx.clock.now();
  const machine = onlyRow(
    await ctx.db
      .insert(machines)
      .values({ ...newcomer, pairedAt: now, lastSeenAt: now })
      .returning(),
  );
  publishMachine(ctx, machine);
  return machine;
}

export const pairMachine: RouteHandler<'POST /agent/pair'> = (ctx, { body }) =>
  inTransaction(ctx, async (ctx) => {
    const token = randomToken();
    const newcomer = {
      ownerAccountId: await spendCode(ctx, body.code),
      name: body.name,
      hardwareId: body.hardwareId,
      tokenHash: hashToken(token),
    };
    const { id } = (await reclaimRecord(ctx, newcomer)) ?? (await createRecord(ctx, newcomer));
    return { machineId: id, token };
  });

export const prunePairingCodes = (ctx: Context) =>
  ctx.db.delete(pairingCodes).where(lte(pairingCodes.expiresAt, ctx.clock.now()));
