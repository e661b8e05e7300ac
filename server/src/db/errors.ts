import { DrizzleQueryError } from 'drizzle-orm';
import { DatabaseError } from 'pg';

/** Drizzle's wrapper quotes the query's parameters, which must stay out of the log. */
export const driverError = (error: unknown): unknown =>
  error instanceof DrizzleQueryError ? error.cause : error;

/** Connection lost, database missing, out of resources, closed to connections, shutting down. */
const OUTAGE_SQL_STATE = /^(08|3D|53|55000|57)/;

/** The driver gives these no code. */
const OUTAGE_MESSAGE = /Connection terminated|timeout exceeded|Query read timeout|not queryable/;

/** Whether trying again later may succeed. */
export function isDatabaseAway(error: unknown): boolean {
  const cause = driverError(error);
  if (cause instanceof DatabaseError) return OUTAGE_SQL_STATE.test(cause.code ?? '');
  if (cause instanceof AggregateError) return cause.errors.some(isDatabaseAway);
  return cause instanceof Error && ('syscall' in cause || OUTAGE_MESSAGE.test(cause.message));
}

export function violates(error: unknown, constraint: string): boolean {
  const cause = driverError(error);
  return cause instanceof DatabaseError && cause.constraint === constraint;
}

const FOREIGN_KEY_VIOLATION = '23503';

/** Whether a write lost a race with the removal of its sign-in, Mac or thread. */
export function refersToRemovedRow(error: unknown): boolean {
  const cause = driverError(error);
  return cause instanceof DatabaseError && cause.code === FOREIGN_KEY_VIOLATION;
}
