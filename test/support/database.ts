import { randomBytes } from 'node:crypto';
import { addressOf, administer } from '../../dev/server/database';

export interface TestDatabase {
  url: string;
  drop(): Promise<unknown>;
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
