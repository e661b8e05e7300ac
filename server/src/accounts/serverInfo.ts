import manifest from '../../package.json' with { type: 'json' };
import type { RouteHandler } from '../http/routes';
import { signupMode } from './setup';

export const describeServer: RouteHandler<'GET /server'> = async (ctx) => ({
  version: manifest.version,
  publicUrl: ctx.publicUrl,
  signup: await signupMode(ctx),
  mail: ctx.mailer !== null,
  chat: ctx.chatModel !== null,
  push: ctx.pushSender !== null,
});
