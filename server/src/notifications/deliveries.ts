import { DAY, MINUTE, SECOND } from '@pomona/protocol';
import { and, eq, inArray, lte, sql } from 'drizzle-orm';
import pLimit from 'p-limit';
import { alerts } from '../alerts/tables';
import { shifted } from '../clock';
import { inBackground, perServer, type Context } from '../context';
import { machines } from '../fleet/tables';
import type { Channel, Notice } from './channel';
import { deliveries } from './tables';

const FIRST_RETRY = 5 * SECOND;
const LONGEST_RETRY = 5 * MINUTE;
const GIVE_UP_AFTER = DAY;

/** How long other servers leave a delivery alone. It passes only if its server dies while sending. */
const LEASE = 2 * MINUTE;
const AT_ONCE = 8;

type Delivery = typeof deliveries.$inferSelect;

/** Runs in the alert's transaction, so that no crash can come between an alert and its notifications. */
export async function queueDeliveries(ctx: Context, channel: Channel, notice: Notice) {
  const recipients = channel.isSetUp(ctx) ? await channel.recipients(ctx, notice) : [];
  if (recipients.length === 0) return;
  // An alert that escalates while its first notification still waits is told once.
  await ctx.db
    .delete(deliveries)
    .where(and(eq(deliveries.alertId, notice.id), eq(deliveries.channel, channel.name)));
  const dueAt = ctx.clock.now();
  const shared = {
    channel: channel.name,
    alertId: notice.id,
    dueAt,
    expiresAt: shifted(dueAt, GIVE_UP_AFTER),
  };
  await ctx.db
    .insert(deliveries)
    .values(recipients.map(({ userId, sessionId }) => ({ ...shared, userId, sessionId })));
  inBackground(ctx, (ctx) => deliverDue(ctx, channel));
}

function leaseDue({ db, clock }: Context, channel: Channel): Promise<Delivery[]> {
  const due = db
    .select({ id: deliveries.id })
    .from(deliveries)
    .where(and(eq(deliveries.channel, channel.name), lte(deliveries.dueAt, clock.now())))
    .orderBy(deliveries.dueAt)
    .limit(AT_ONCE)
    .for('update', { skipLocked: true });
  return db
    .update(deliveries)
    .set({ attempts: sql`${deliveries.attempts} + 1`, dueAt: shifted(clock.now(), LEASE) })
    .where(inArray(deliveries.id, due))
    .returning();
}

/** Nobody, if the news is stale, the alert has been dealt with, or its recipient no longer gets it. */
async function presentRecipient(ctx: Context, channel: Channel, delivery: Delivery) {
  if (delivery.expiresAt <= ctx.clock.now()) return undefined;
  const { id, machineId, type, severity, message } = alerts;
  const [notice] = await ctx.db
    .select({
      id,
      machineId,
      type,
      severity,
      message,
      machineName: machines.name,
      ownerId: machines.ownerAccountId,
    })
    .from(alerts)
    .innerJoin(machines, eq(machines.id, machineId))
    .where(and(eq(id, delivery.alertId), eq(alerts.status, 'open')));
  const recipients = notice ? await channel.recipients(ctx, notice) : [];
  return recipients.find(
    ({ userId, sessionId }) => userId === delivery.userId && sessionId === delivery.sessionId,
  );
}

async function attempt(ctx: Context, channel: Channel, delivery: Delivery) {
  const recipient = await presentRecipient(ctx, channel, delivery);
  const itself = eq(deliveries.id, delivery.id);
  if (!recipient || (await recipient.notify())) {
    await ctx.db.delete(deliveries).where(itself);
    return;
  }
  const wait = Math.min(FIRST_RETRY * 2 ** (delivery.attempts - 1), LONGEST_RETRY);
  await ctx.db
    .update(deliveries)
    .set({ dueAt: shifted(ctx.clock.now(), wait) })
    .where(itself);
}

/** Each channel has its own, so that a dead gateway holds up no mail. */
const rounds = perServer(() => ({ push: pLimit(1), mail: pLimit(1) }));

export async function deliverDue(ctx: Context, channel: Channel): Promise<void> {
  const round = rounds(ctx)[channel.name];
  // A round that has yet to start will find whatever is due now.
  if (!channel.isSetUp(ctx) || round.pendingCount > 0) return;
  await round(async () => {
    while (!ctx.closing.aborted) {
      const leased = await leaseDue(ctx, channel);
      if (leased.length === 0) return;
      await Promise.all(leased.map((delivery) => attempt(ctx, channel, delivery)));
    }
  });
}
