import { LIMITS, SECOND } from '@pomona/protocol';
import type { RequestHandler } from 'express';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { Refusal } from './refusal';

/** Stops a runaway client. Guesses at passwords and codes have far lower limits of their own. */
export function limitRequestRate(): RequestHandler {
  const requests = new RateLimiterMemory({ points: LIMITS.requestsPerMinute, duration: 60 });
  return async (request, response, next) => {
    const { consumedPoints, msBeforeNext } = await requests.penalty(request.ip ?? '');
    if (consumedPoints <= LIMITS.requestsPerMinute) return next();
    const seconds = Math.ceil(msBeforeNext / SECOND);
    response.set('Retry-After', String(seconds));
    throw new Refusal('too_many', `Too many requests. Try again in ${seconds} s.`);
  };
}
