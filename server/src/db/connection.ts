import { randomUUID } from 'node:crypto';
import { SECOND } from '@pomona/protocol';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { Client, Pool, type PoolClient } from 'pg';
import { SettingsError } from '../settings';

export type Database = NodePgDatabase;

export const databaseOn = (client: Pool | PoolClient | Client): Database =>
  drizzle({ client, casing: 'snake_case' });

/** A broken connection fails the query that needs it. Its event, unheard, would end the process. */
const leaveToQuery = () => {};

/** Each server needs a pool of its own: the pool's name tells other servers that it is alive. */
export function createPool(databaseUrl: string, size = 20): Pool {
  return new Pool({
    connectionString: databaseUrl,
    application_name: `pomona-${randomUUID()}`,
    min: 1,
    max: size,
    keepAlive: true,
    connectionTimeoutMillis: 10 * SECOND,
    query_timeout: 20 * SECOND,
    // Frees the rows locked by a server that lost power in the middle of a transaction.
    idle_in_transaction_session_timeout: 30 * SECOND,
  })
    .on('error', leaveToQuery)
    .on('connect', (client) => client.on('error', leaveToQuery));
}

/** A connection for one task at the command line, where a failure should read as a sentence. */
export async function connectOnce(databaseUrl: string): Promise<Client> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 10 * SECOND,
  });
  await client.connect().catch(({ message, code }: NodeJS.ErrnoException) => {
    throw new SettingsError(`Can’t use the database that DATABASE_URL names: ${message || code}.`);
  });
  return client;
}
