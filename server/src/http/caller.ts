import { authenticate, type Caller } from '../accounts/sessions';
import type { Context } from '../context';
import { Refusal } from './refusal';

export async function requireCaller(ctx: Context, token: unknown): Promise<Caller> {
  const caller = typeof token === 'string' ? await authenticate(ctx, token) : null;
  if (!caller) throw new Refusal('unauthenticated', 'Sign in to continue.');
  return caller;
}
