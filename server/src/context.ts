import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { Area } from './area';
import type { ChatModel } from './chat/chatModel';
import type { Clock } from './clock';
import type { Database } from './db/connection';
import { driverError, isDatabaseAway } from './db/errors';
import type { Mailer } from './mail/mailer';
import type { PushSender } from './notifications/pushSender';
import type { AgentNamespace, PhoneNamespace } from './realtime/sockets';
import type { Settings } from './settings';

/** The world outside the server, handed in by its entry point. */
export interface Services {
  settings: Settings;
  pool: Pool;
  clock: Clock;
  logger: Logger;
  mailer: Mailer | null;
  chatModel: ChatModel | null;
  pushSender: PushSender | null;
  /** Shows the setup code to whoever runs the server. The logger is given no secrets. */
  print?: (text: string) => void;
}

/** The first argument of every operation. */
export interface Context extends Services {
  db: Database;
  /** The origin for mails and pairing commands. */
  publicUrl: string;
  areas: Area[];
  phones: PhoneNamespace;
  agents: AgentNamespace;
  /** Aborts when the server begins to shut down. */
  closing: AbortSignal;
  /** Set inside `inTransaction`. */
  transaction: { outside: Context; onCommit: (() => void)[] } | null;
}

const outside = (ctx: Context) => ctx.transaction?.outside ?? ctx;

/** Declares state that lives in one server's memory, made on first use. */
export function perServer<State>(create: (ctx: Context) => State): (ctx: Context) => State {
  const states = new WeakMap<Context, State>();
  return (ctx) => {
    const server = outside(ctx);
    let state = states.get(server);
    if (state === undefined) states.set(server, (state = create(server)));
    return state;
  };
}

/** Holds back an effect until the transaction commits. Outside of one, it happens at once. */
export function afterCommit(ctx: Context, effect: () => void): void {
  if (ctx.transaction) ctx.transaction.onCommit.push(effect);
  else effect();
}

const OUTAGE_LOG_INTERVAL = 10_000;
const outageLog = perServer(() => ({ nextAt: 0 }));

export function logFailure(ctx: Context, error: unknown, during: string): void {
  const err = driverError(error);
  if (!isDatabaseAway(error)) return ctx.logger.error({ err, during }, 'Unexpected failure');
  const now = ctx.clock.now().getTime();
  if (now < outageLog(ctx).nextAt) return;
  outageLog(ctx).nextAt = now + OUTAGE_LOG_INTERVAL;
  ctx.logger.warn({ cause: String(err) }, 'The database is not answering');
}

const unfinishedWork = perServer(() => new Set<Promise<unknown>>());

/** Starts work that nobody awaits, after the commit. Failures are logged, and shutdown waits. */
export function inBackground(ctx: Context, work: (ctx: Context) => Promise<unknown>): void {
  afterCommit(ctx, () => {
    const running = work(outside(ctx))
      .catch((error: unknown) => logFailure(ctx, error, 'background work'))
      .finally(() => unfinishedWork(ctx).delete(running));
    unfinishedWork(ctx).add(running);
  });
}

/** Resolves once no background work is left, including work that it starts. */
export async function backgroundSettled(ctx: Context): Promise<void> {
  while (unfinishedWork(ctx).size > 0) await Promise.all(unfinishedWork(ctx));
}
