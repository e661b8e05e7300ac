import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import { Client } from 'pg';

export interface TestDatabase {
  url: string;
  drop(): Promise<void>;
}

/** Takes only the host and credentials from DATABASE_URL, so tests never touch its database. */
function addressOf(database: string): string {
  const url = new URL(process.env.DATABASE_URL?.trim() || 'postgres://localhost:5432');
  url.username ||= process.env.PGUSER ?? userInfo().username;
  url.pathname = `/${database}`;
  return url.href;
}

async function administer(statement: string) {
  const client = new Client(addressOf('postgres'));
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty database. The server migrates it when it starts. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const name = `pomona_test_${randomBytes(6).toString('hex')}`;
  await administer(`create database ${name}`);
  return {
    url: addressOf(name),
    drop: () => administer(`drop database if exists ${name} with (force)`),
  };
}
