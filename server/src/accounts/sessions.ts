import { DAY, MINUTE, type Me, type SignedIn } from '@pomona/protocol';
import { and, eq, gt, sql } from 'drizzle-orm';
import { shifted } from '../clock';
import type { Context } from '../context';
import { prepared } from '../db/prepared';
import { memberships, teams } from '../teams/tables';
import { meColumns, readMe, toMe } from './me';
import { hashToken, randomToken } from './secrets';
import { sessions, users } from './tables';

/** A sign-in ends after this long without use. */
const IDLE_LIFETIME = 30 * DAY;

/** Use is recorded this often at most, so that reading costs no write. */
const USE_PRECISION = 5 * MINUTE;

/** Who sent a request, and from which device. */
export interface Caller {
  viewer: Me;
  sessionId: string;
  deviceName: string | null;
}

const usedAt = (now: Date) => ({
  lastUsedAt: now,
  expiresAt: shifted(now, IDLE_LIFETIME),
});

const liveSession = prepared((db) =>
  db
    .select({
      ...meColumns,
      sessionId: sessions.id,
      deviceName: sessions.deviceName,
      lastUsedAt: sessions.lastUsedAt,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .leftJoin(memberships, eq(memberships.userId, users.id))
    .leftJoin(teams, eq(teams.id, memberships.teamId))
    .where(
      and(
        eq(sessions.tokenHash, sql.placeholder('tokenHash')),
        gt(sessions.expiresAt, sql.placeholder('now')),
      ),
    )
    .prepare('live_session'),
);

/** Null for a token that is unknown, expired or signed out. */
export async function authenticate(ctx: Context, token: string): Promise<Caller | null> {
  const now = ctx.clock.now();
  const [row] = await liveSession(ctx).execute({ tokenHash: hashToken(token), now });
  if (!row) return null;
  if (now.getTime() - row.lastUsedAt.getTime() >= USE_PRECISION) {
    await ctx.db.update(sessions).set(usedAt(now)).where(eq(sessions.id, row.sessionId));
  }
  return { viewer: toMe(row), sessionId: row.sessionId, deviceName: row.deviceName };
}

export async function openSession(
  ctx: Pick<Context, 'db' | 'clock'>,
  userId: string,
  deviceName?: string,
): Promise<SignedIn> {
  const token = randomToken();
  const now = ctx.clock.now();
  await ctx.db
    .insert(sessions)
    .values({ userId, deviceName, tokenHash: hashToken(token), createdAt: now, ...usedAt(now) });
  return { token, user: await readMe(ctx, userId) };
}
