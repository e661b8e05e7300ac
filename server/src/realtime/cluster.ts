import { createAdapter } from '@socket.io/postgres-adapter';
import { getTableName } from 'drizzle-orm';
import type { Pool, PoolClient } from 'pg';
import type { Server } from 'socket.io';
import { logFailure, perServer, type Context } from '../context';
import { createPool } from '../db/connection';
import { socketAttachments } from './tables';

/** One connection listens. The other publishes, so a server's events leave in order. */
const CONNECTIONS = 2;

const LONGEST_BACKLOG = 100;
const outbox = perServer((): { pool?: Pool } => ({}));

/** While many events wait to leave for the other servers, resolves only after them. */
export async function roomToPublish(ctx: Context): Promise<void> {
  const { pool } = outbox(ctx);
  if (pool && pool.waitingCount > LONGEST_BACKLOG) (await pool.connect()).release();
}

/** Carries events between servers through PostgreSQL. Returns the function that ends it. */
export function joinCluster(ctx: Context, io: Server): () => Promise<void> {
  const pool = createPool(ctx.settings.databaseUrl, CONNECTIONS);
  outbox(ctx).pool = pool;

  // The adapter never gives back a listening connection that broke, which would fill the pool.
  const borrowed = new Set<PoolClient>();
  const takeBack = (client: PoolClient) => borrowed.has(client) && client.release(true);
  pool.on('acquire', (client) => borrowed.add(client));
  pool.on('release', (_error, client) => borrowed.delete(client));
  pool.on('connect', (client) => client.once('end', () => takeBack(client)));

  io.adapter(
    createAdapter(pool, {
      tableName: getTableName(socketAttachments),
      errorHandler: (error) => logFailure(ctx, error, 'telling the other servers'),
    }),
  );
  return () => pool.end();
}
