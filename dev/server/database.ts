import { userInfo } from 'node:os';
import { Client } from 'pg';
import { Advice } from '../advice';

const DEV_DATABASE = 'pomona_dev';

/** Takes only the host and credentials from DATABASE_URL, so samples never reach its database. */
export function addressOf(database: string): string {
  const url = URL.parse(process.env.DATABASE_URL?.trim() || 'postgres://localhost:5432');
  if (!url?.protocol.startsWith('postgres')) {
    throw new Advice(
      'Set DATABASE_URL to an address such as postgres://user:password@localhost:5432.',
    );
  }
  url.username ||= process.env.PGUSER ?? userInfo().username;
  url.pathname = `/${database}`;
  return url.href;
}

/** Runs a statement outside any of Pomona's databases. */
export async function administer(statement: string) {
  const client = new Client(addressOf('postgres'));
  try {
    await client.connect();
    return await client.query(statement);
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Advice(
      `PostgreSQL at ${client.host}:${client.port} can't be used (${message || code}): start it, or set DATABASE_URL to a server where you may create databases.`,
    );
  } finally {
    await client.end();
  }
}

/** Returns its address. What a developer stored there stays from one run to the next. */
export async function ensureDevDatabase(): Promise<string> {
  const { rowCount } = await administer(
    `select from pg_database where datname = '${DEV_DATABASE}'`,
  );
  if (rowCount === 0) await administer(`create database ${DEV_DATABASE}`);
  return addressOf(DEV_DATABASE);
}
