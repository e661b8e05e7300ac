import { MESSAGES, MINUTE, RUN_TIME, TIMING } from '@pomona/protocol';
import { lte } from 'drizzle-orm';
import type { Context } from '../context';
import { prepared, slot } from '../db/prepared';
import { inTransaction } from '../db/transaction';
import { endCommand, lockCommand, type Locked } from './lifecycle';
import { endOverdueRestart } from './restart';
import { commands } from './tables';

const overdueAt = prepared((db) =>
  db
    .select({ id: commands.id, status: commands.status })
    .from(commands)
    .where(lte(commands.deadlineAt, slot('now')))
    .orderBy(commands.deadlineAt)
    .prepare('overdue_commands'),
);

function endOverdue(ctx: Context, locked: Locked) {
  const { status, kind } = locked.command;
  const { name } = locked.machine;
  if (status === 'proposed') {
    return endCommand(
      ctx,
      locked,
      'expired',
      `Not confirmed within ${TIMING.proposal / MINUTE} minutes.`,
    );
  }
  if (status !== 'running') return endCommand(ctx, locked, 'failed', MESSAGES.noResponse);
  if (kind === 'restart_machine') return endOverdueRestart(ctx, locked);
  const limit = `${RUN_TIME[kind] / MINUTE} minutes`;
  const failure =
    kind === 'wake'
      ? `${name} did not wake within ${limit}. It must be plugged in, with “Wake for network access” on.`
      : `Interrupted: ${name} reported no result within ${limit}.`;
  return endCommand(ctx, locked, 'failed', failure);
}

export async function enforceDeadlines(ctx: Context, listeningMs: number): Promise<void> {
  for (const { id, status } of await overdueAt(ctx).execute({ now: ctx.clock.now() })) {
    // Its result may be waiting on a Mac that has had no server to tell.
    if (status === 'running' && listeningMs < TIMING.silence) continue;
    await inTransaction(ctx, async (ctx) => {
      const locked = await lockCommand(ctx, id);
      if (locked?.command.status === status) await endOverdue(ctx, locked);
    });
  }
}
