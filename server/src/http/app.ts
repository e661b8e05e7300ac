import { LIMITS } from '@pomona/protocol';
import cors from 'cors';
import express, { type Express } from 'express';
import type { Context } from '../context';
import { refuseUnknownRoute, replyWithError } from './errors';
import { limitRequestRate } from './rateLimit';
import { apiRouter } from './routes';

export function createApp(ctx: Context): Express {
  const app = express().disable('x-powered-by').disable('etag').set('trust proxy', 'loopback');
  app.use(cors({ maxAge: 7200 }));
  app.use(limitRequestRate());
  // Every body is JSON, so a forgotten Content-Type, as with `curl -d`, is no reason to refuse.
  app.use(express.json({ limit: LIMITS.requestBytes, type: () => true }));
  app.use(apiRouter(ctx));
  app.use(refuseUnknownRoute);
  app.use(replyWithError(ctx));
  return app;
}
