import { randomUUID } from 'node:crypto';
import { hashPassword } from '@pomona/server/accounts/passwords';
import { openSession } from '@pomona/server/accounts/sessions';
import { users } from '@pomona/server/accounts/tables';
import { backgroundSettled } from '@pomona/server/context';
import { createPool } from '@pomona/server/db/connection';
import { startServer, type ServerOptions } from '@pomona/server/server';
import { readSettings } from '@pomona/server/settings';
import { pino } from 'pino';
import { createTestClock, type TestClock } from './clock';
import { createTestDatabase } from './database';
import { Phone } from './phone';
import { pairScriptedAgent, type AgentOptions } from './scriptedAgent';

export const PASSWORD = 'correct horse battery';

/** Small, because test files run side by side on one PostgreSQL. */
const POOL_SIZE = 8;

export interface TestServerOptions extends Partial<Omit<ServerOptions, 'settings' | 'pool'>> {
  /** Settings, by the names that the server reads from its environment. */
  env?: Record<string, string>;
  clock?: TestClock;
  /** A database to share or reach another way. Without one, the server makes and drops its own. */
  databaseUrl?: string;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** Hashing is slow by design, so all accounts share the one hash. */
const passwordHash = hashPassword(PASSWORD);
let accountCount = 0;

/** The real server, on a free port and a clock that the test moves. */
export async function startTestServer({
  env,
  clock = createTestClock(),
  databaseUrl: givenUrl,
  ...services
}: TestServerOptions = {}) {
  const database = givenUrl ? { url: givenUrl, drop: null } : await createTestDatabase();
  const loggedErrors: string[] = [];
  const write = (line: string) => {
    loggedErrors.push(line);
    console.error(line);
  };

  async function launch(port: string) {
    const settings = readSettings({ ...env, DATABASE_URL: database.url, PORT: port });
    const pool = createPool(database.url, POOL_SIZE);
    const unset = { mailer: null, chatModel: null, pushSender: null };
    const logger = pino({ level: 'error' }, { write });
    return startServer({ settings, pool, clock, logger, ...unset, ...services });
  }
  let running = await launch(env?.PORT ?? '0');
  const { url } = running;

  async function stop() {
    await running.close();
    if (!running.ctx.pool.ending) await running.ctx.pool.end();
  }

  /** A new account, signed in, with its socket connected. */
  async function signUp({
    displayName = 'Owner',
    email = `user${++accountCount}@example.com`,
  } = {}) {
    const id = randomUUID();
    const account = { id, email, displayName, passwordHash: await passwordHash };
    await running.ctx.db.insert(users).values({ ...account, createdAt: clock.now() });
    const phone = new Phone(url, await openSession(running.ctx, id, 'iPhone'));
    await phone.connect();
    return phone;
  }

  return {
    url,
    clock,
    databaseUrl: database.url,
    loggedErrors,
    get ctx() {
      return running.ctx;
    },
    signUp,

    /** A new account in the owner's team, read-only but for the Macs given. */
    async addMember(owner: Phone, operateMachineIds: string[] = []) {
      const member = await signUp({ displayName: 'Member' });
      const { code } = await owner.call('POST /team/invitations', { body: {} });
      await member.call('POST /team/join', { body: { code } });
      await owner.call('PATCH /team/members/:id', {
        id: member.user.id,
        body: { operateMachineIds },
      });
      return member;
    },

    /** A scripted Mac, paired and online. */
    async addMac(owner: Phone, options?: AgentOptions) {
      return (await pairScriptedAgent(owner, { clock, ...options })).start();
    },

    /** Moves the clock, and waits for all that follows from it. */
    async advance(ms: number) {
      await clock.advance(ms);
      await backgroundSettled(running.ctx);
    },
    settled: () => backgroundSettled(running.ctx),

    /** Stops the server and keeps its database, so that `start` can bring it back on its port. */
    stop,
    async start() {
      running = await launch(new URL(url).port);
    },
    async close() {
      await stop();
      await database.drop?.();
    },
  };
}
