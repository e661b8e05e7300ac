import { ERROR_STATUS, LIMITS } from '@pomona/protocol';
import type { ErrorRequestHandler, RequestHandler } from 'express';
import type { Context } from '../context';
import { explainFailure, Refusal } from './refusal';

const nothingHere = () => new Refusal('not_found', 'There is nothing at this address.');

/** Express and its body parser mark a client's mistakes with a status. */
function inOwnWords(error: unknown): unknown {
  const status = error instanceof Error && 'status' in error ? Number(error.status) : 500;
  if (status === 404) return nothingHere();
  if (status === 413) {
    return new Refusal('too_large', `A request may be at most ${LIMITS.requestBytes / 1024} KiB.`);
  }
  if (!(status >= 400 && status < 500)) return error;
  return new Refusal(
    'malformed',
    error instanceof SyntaxError ? 'The body must be a JSON object.' : 'The request is malformed.',
  );
}

export const refuseUnknownRoute: RequestHandler = () => {
  throw nothingHere();
};

export const replyWithError =
  (ctx: Context): ErrorRequestHandler =>
  (thrown: unknown, request, response, next) => {
    if (response.headersSent) return next(thrown);
    const error = explainFailure(ctx, inOwnWords(thrown), `${request.method} ${request.path}`);
    response.status(ERROR_STATUS[error.code]).json({ error });
  };
