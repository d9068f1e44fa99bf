import type { SignInResult, User } from '@kerteriz/shared/auth';
import { DAY_MS, type Language } from '@kerteriz/shared/locale';
import { eq } from 'drizzle-orm';
import { getOnlyRow } from '../../db/connection.ts';
import { sessions, users } from '../../db/schema/auth.ts';
import type { Dependencies } from '../../dependencies.ts';
import { generateToken, hashToken } from './hashing.ts';

export const SESSION_LIFETIME_MS = 180 * DAY_MS;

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

/** Restarts the session's lifetime, at most once a day. */
export async function extendSession(
  { db, getNow }: Dependencies,
  tokenHash: string,
  storedExpiry: string,
): Promise<void> {
  const now = getNow();
  if (Date.parse(storedExpiry) - now.getTime() >= SESSION_LIFETIME_MS - DAY_MS) return;
  await db
    .update(sessions)
    .set({ expiresAt: getSessionExpiry(now) })
    .where(eq(sessions.tokenHash, tokenHash));
}
