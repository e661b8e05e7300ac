import { isRecordId } from '@pomona/protocol';
import { eq, sql, type Column, type SQL } from 'drizzle-orm';

/** The row of a statement that always returns one. */
export function onlyRow<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Error('The statement returned no row.');
  return row;
}

/** Compares with an id from a client. PostgreSQL would fail on text that isn't a uuid. */
export const hasId = (column: Column, id: string): SQL =>
  isRecordId(id) ? eq(column, id) : sql`false`;

export const nextRevision = (table: { revision: Column }): SQL => sql`${table.revision} + 1`;
