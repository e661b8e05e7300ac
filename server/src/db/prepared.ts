import { sql, type Column, type SQL } from 'drizzle-orm';
import type { Database } from './connection';

/** Builds a frequent query once per connection or pool, instead of on every use. */
export function prepared<Query>(build: (db: Database) => Query): (ctx: { db: Database }) => Query {
  const built = new WeakMap<Database, Query>();
  return ({ db }) => {
    let query = built.get(db);
    if (query === undefined) built.set(db, (query = build(db)));
    return query;
  };
}

/**
 * A value that a prepared query is given when it runs. It reaches the driver as it is, unless a
 * column is named to encode it.
 */
export const slot = (name: string, column?: Column): SQL =>
  sql`${sql.param(sql.placeholder(name), column)}`;
