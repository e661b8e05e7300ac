import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { connectOnce, databaseOn } from './connection';

export async function applyMigrations(databaseUrl: string, migrationsFolder: string) {
  const client = await connectOnce(databaseUrl);
  try {
    // Servers that start together take turns. The lock ends with the connection.
    await client.query(`select pg_advisory_lock(hashtext('pomona migrations'))`);
    await migrate(databaseOn(client), { migrationsFolder });
  } finally {
    await client.end();
  }
}
