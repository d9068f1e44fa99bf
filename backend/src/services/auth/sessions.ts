import type { SignInResult, User } from '@kerteriz/shared/auth';
import { DAY_MS, type Language } from '@kerteriz/shared/locale';
import { and, eq, gt, sql } from 'drizzle-orm';
import { getOnlyRow } from '../../db/connection.ts';
import { rateLimits, sessions, users } from '../../db/schema/auth.ts';
import { selectRowAsJson } from '../../db/selectRowAsJson.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../errors.ts';
import { generateToken, hashToken } from './hashing.ts';
import { assertWithinRateLimit, buildCounterIncrement, getWindowEnd, type RateLimitName } from './rateLimits.ts';

export const SESSION_LIFETIME_MS = 180 * DAY_MS;

export type Authenticator = (token: string, rateLimitName: RateLimitName) => Promise<User>;

function getSessionExpiry(now: Date): string {
  return new Date(now.getTime() + SESSION_LIFETIME_MS).toISOString();
}

/** Returns the user with the verified `email`, creating the account on first sign-in. */
export async function findOrCreateUser({ db }: Dependencies, email: string, language?: Language): Promise<User> {
  const insert = db.insert(users).values({ email, language });
  return getOnlyRow(await insert.onConflictDoUpdate({ target: users.email, set: { email } }).returning());
}

export async function createSession({ db, getNow }: Dependencies, user: User): Promise<SignInResult> {
  const token = generateToken();
  await db
    .insert(sessions)
    .values({ tokenHash: hashToken(token), userId: user.id, expiresAt: getSessionExpiry(getNow()) });
  return { token, user };
}

export async function revokeSession({ db }: Dependencies, token: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.tokenHash, hashToken(token)));
}

/** Returns a function that resolves a bearer token to its user and counts the request, in one round trip. */
export function createAuthenticator({ db, getNow }: Dependencies): Authenticator {
  const session = db.$with('session').as(
    db
      .select()
      .from(sessions)
      .where(and(eq(sessions.tokenHash, sql.placeholder('tokenHash')), gt(sessions.expiresAt, sql.placeholder('now')))),
  );
  const counter = db.$with('counter').as(
    db
      .insert(rateLimits)
      .select(
        sql`select ${sql.placeholder('keyPrefix')} || user_id::text, 1, ${sql.placeholder('windowEnd')} from session`,
      )
      .onConflictDoUpdate(buildCounterIncrement(sql.placeholder('now')))
      .returning(),
  );
  const query = db
    .with(session, counter)
    .select({
      user: selectRowAsJson(users),
      sessionExpiresAt: session.expiresAt,
      counter: { requestCount: counter.requestCount, expiresAt: counter.expiresAt },
      // A request counter need not survive a database crash, so its commit does not wait for the disk.
      commitMode: sql`set_config('synchronous_commit', 'off', true)`,
    })
    .from(session)
    .innerJoin(users, eq(users.id, session.userId))
    .crossJoin(counter)
    .prepare('authenticate');

  return async (token, rateLimitName) => {
    const now = getNow();
    const tokenHash = hashToken(token);
    const windowEnd = getWindowEnd(rateLimitName, now);
    const [row] = await query.execute({ tokenHash, now: now.toISOString(), keyPrefix: `${rateLimitName}:`, windowEnd });
    if (!row) throw new ApiError('unauthenticated', 'The bearer token is unknown, expired or revoked');
    assertWithinRateLimit(rateLimitName, row.counter, now);

    const expiresAt = getSessionExpiry(now);
    if (Date.parse(expiresAt) - Date.parse(row.sessionExpiresAt) > DAY_MS) {
      await db.update(sessions).set({ expiresAt }).where(eq(sessions.tokenHash, tokenHash));
    }
    return row.user;
  };
}
