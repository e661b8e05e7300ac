import { TIMING, type PairingCode, type RouteParsed } from '@pomona/protocol';
import { and, eq, gt, isNotNull, isNull, lte } from 'drizzle-orm';
import { hashCode, hashToken, randomCode, randomToken } from '../accounts/secrets';
import { limitFailures } from '../accounts/throttle';
import { shifted } from '../clock';
import type { Context } from '../context';
import { onlyRow } from '../db/rows';
import { inTransaction } from '../db/transaction';
import { Refusal } from '../http/refusal';
import type { RouteHandler } from '../http/routes';
import { publishMachine } from './record';
import { machines, pairingCodes, type MachineRow } from './tables';

export async function issuePairingCode(ctx: Context, ownerAccountId: string): Promise<PairingCode> {
  const code = randomCode();
  const expiresAt = shifted(ctx.clock.now(), TIMING.pairingCode);
  await ctx.db.insert(pairingCodes).values({ codeHash: hashCode(code), ownerAccountId, expiresAt });
  return { code, expiresAt: expiresAt.toISOString() };
}

/** Returns the account that made the code. */
async function spendCode(ctx: Context, code: string): Promise<string | undefined> {
  const [spent] = await ctx.db
    .delete(pairingCodes)
    .where(
      and(eq(pairingCodes.codeHash, hashCode(code)), gt(pairingCodes.expiresAt, ctx.clock.now())),
    )
    .returning();
  return spent?.ownerAccountId;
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

async function pair(
  ctx: Context,
  { code, name, hardwareId }: RouteParsed<'POST /agent/pair', 'body'>,
) {
  const ownerAccountId = await spendCode(ctx, code);
  if (!ownerAccountId) return null;
  const token = randomToken();
  const newcomer = { ownerAccountId, name, hardwareId, tokenHash: hashToken(token) };
  const { id } = (await reclaimRecord(ctx, newcomer)) ?? (await createRecord(ctx, newcomer));
  return { machineId: id, token };
}

export const pairMachine: RouteHandler<'POST /agent/pair'> = async (ctx, { body, address }) => {
  const paired = await limitFailures(ctx, { scope: 'pairing', address }, () =>
    inTransaction(ctx, (ctx) => pair(ctx, body)),
  );
  if (paired) return paired;
  throw new Refusal('wrong_code', 'That code is wrong, used or expired. Get a new one in the app.');
};

export const prunePairingCodes = (ctx: Context) =>
  ctx.db.delete(pairingCodes).where(lte(pairingCodes.expiresAt, ctx.clock.now()));
