import { LIMITS } from '@pomona/protocol';
import cors from 'cors';
import express, { type Express } from 'express';
import type { Context } from '../context';
import { meshGate, TRUSTED_PROXIES } from '../mesh/gate';
import { builtFiles } from '../web/files';
import { securityHeaders } from '../web/headers';
import { refuseUnknownRoute, replyWithError } from './errors';
import { limitRequestRate } from './rateLimit';
import { apiRouter } from './routes';

export function createApp(ctx: Context, buildFolder?: string): Express {
  const app = express().disable('x-powered-by').disable('etag').set('trust proxy', TRUSTED_PROXIES);
  app.use(securityHeaders);
  app.use((request, _response, next) => next(meshGate(ctx)(request)));
  app.use(cors({ maxAge: 7200 }));
  app.use(limitRequestRate());
  // Every body is JSON, so a forgotten Content-Type, as with `curl -d`, is no reason to refuse.
  app.use(express.json({ limit: LIMITS.requestBytes, type: () => true }));
  app.use(apiRouter(ctx));
  if (buildFolder) app.use(builtFiles(buildFolder));
  app.use(refuseUnknownRoute);
  app.use(replyWithError(ctx));
  return app;
}
