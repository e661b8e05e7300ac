import { MINUTE, SECOND } from '@pomona/protocol';
import { getTableName } from 'drizzle-orm';
import pLimit from 'p-limit';
import { RateLimiterPostgres, type RateLimiterRes } from 'rate-limiter-flexible';
import { perServer, type Context } from '../context';
import { Refusal } from '../http/refusal';
import { hashToken } from './secrets';
import { attemptCounts } from './tables';

const WINDOW = 15 * MINUTE;

/** In PostgreSQL, so that the counts hold across restarts and across a cluster. */
const counts = perServer(
  ({ pool }) =>
    new RateLimiterPostgres({
      storeClient: pool,
      storeType: 'pool',
      tableName: getTableName(attemptCounts),
      tableCreated: true,
      duration: WINDOW / SECOND,
      points: 1,
    }),
);

/** Attempts take turns, so a burst can't all pass the check before its first failure is counted. */
const AT_ONCE = 4;
const turns = perServer(() => ({
  password: pLimit(AT_ONCE),
  mailedCode: pLimit(AT_ONCE),
  invitation: pLimit(AT_ONCE),
  pairing: pLimit(AT_ONCE),
}));

interface Attempt {
  /** What is being guessed. Each has its own count, so a forgotten password doesn't block recovery. */
  scope: keyof ReturnType<typeof turns>;
  address: string;
  email?: string;
}

interface Allowance {
  key: string;
  limit: number;
}

/** The key is hashed because people type passwords into the email field. */
const allowance = (limit: number, ...parts: string[]): Allowance => ({
  key: hashToken(parts.join(' ')),
  limit,
});

/** One address runs out well before the account does, so it can't lock the account's owner out. */
function failureAllowances({ scope, address, email }: Attempt): Allowance[] {
  if (!email) return [allowance(20, scope, address)];
  return [
    allowance(10, scope, email, address),
    allowance(50, scope, email),
    allowance(100, scope, address),
  ];
}

function tooMany(what: string, { msBeforeNext }: RateLimiterRes): Refusal {
  const minutes = Math.ceil(msBeforeNext / MINUTE);
  const wait = minutes > 1 ? `${minutes} minutes` : 'a minute';
  return new Refusal('too_many', `Too many ${what}. Try again in ${wait}.`);
}

/** Runs a guess at a password or code, unless too many have failed. A null result is a failure. */
export function limitFailures<Result>(
  ctx: Context,
  attempt: Attempt,
  guess: () => Promise<Result | null>,
): Promise<Result | null> {
  const allowances = failureAllowances(attempt);
  return turns(ctx)[attempt.scope](async () => {
    for (const { key, limit } of allowances) {
      const failures = await counts(ctx).get(key);
      if (failures && failures.consumedPoints >= limit) throw tooMany('failed attempts', failures);
    }
    const result = await guess();
    if (result === null) await Promise.all(allowances.map(({ key }) => counts(ctx).penalty(key)));
    return result;
  });
}

/** Counts every request for a mail, sent or not, so that a refusal doesn't tell who has an account. */
export async function limitMails(ctx: Context, recipient: string, address: string): Promise<void> {
  for (const { key, limit } of [allowance(100, 'mail', address), allowance(5, 'mail', recipient)]) {
    const requests = await counts(ctx).penalty(key);
    if (requests.consumedPoints > limit) throw tooMany('emails requested', requests);
  }
}
