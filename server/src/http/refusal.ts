import type { ErrorBody, ErrorCode } from '@pomona/protocol';
import { logFailure, type Context } from '../context';
import { isDatabaseAway, refersToRemovedRow } from '../db/errors';

/** Thrown to answer a request or an event with an error. The message is shown to the user. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly field?: string,
  ) {
    super(message);
  }
}

/** What a client is told about a failure. Anything but a refusal is logged. */
export function explainFailure(ctx: Context, error: unknown, during: string): ErrorBody {
  if (error instanceof Refusal) {
    return { code: error.code, message: error.message, field: error.field };
  }
  if (refersToRemovedRow(error)) {
    return { code: 'not_found', message: 'What this belongs to has just been removed.' };
  }
  logFailure(ctx, error, during);
  return isDatabaseAway(error)
    ? { code: 'unavailable', message: 'The server can’t reach its database. Try again shortly.' }
    : { code: 'internal', message: 'Something went wrong on the server.' };
}
