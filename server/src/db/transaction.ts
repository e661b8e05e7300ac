import type { PoolClient } from 'pg';
import type { Context } from '../context';
import { databaseOn, type Database } from './connection';

const databases = new WeakMap<PoolClient, Database>();

/**
 * Runs work atomically, joining the transaction that `ctx` is already in, if any. Drizzle's own
 * transactions can't reuse prepared queries, and leak their connection when `begin` fails.
 */
export async function inTransaction<Result>(
  ctx: Context,
  work: (ctx: Context) => Promise<Result>,
): Promise<Result> {
  if (ctx.transaction) return work(ctx);

  const client = await ctx.pool.connect();
  const db = databases.get(client) ?? databaseOn(client);
  databases.set(client, db);
  const onCommit: (() => void)[] = [];
  let result: Result;
  try {
    await client.query('begin');
    result = await work({ ...ctx, db, transaction: { outside: ctx, onCommit } });
    await client.query('commit');
  } catch (error) {
    await client.query('rollback').then(
      () => client.release(),
      () => client.release(true),
    );
    throw error;
  }
  client.release();
  for (const effect of onCommit) effect();
  return result;
}
