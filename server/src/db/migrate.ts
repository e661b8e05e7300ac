import { SECOND } from '@pomona/protocol';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Client } from 'pg';
import { SettingsError } from '../settings';
import { databaseOn } from './connection';

export async function applyMigrations(databaseUrl: string, migrationsFolder: string) {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 10 * SECOND,
  });
  await client.connect().catch(({ message, code }: NodeJS.ErrnoException) => {
    throw new SettingsError(`Can’t use the database that DATABASE_URL names: ${message || code}.`);
  });
  try {
    // Servers that start together take turns. The lock ends with the connection.
    await client.query(`select pg_advisory_lock(hashtext('pomona migrations'))`);
    await migrate(databaseOn(client), { migrationsFolder });
  } finally {
    await client.end();
  }
}
