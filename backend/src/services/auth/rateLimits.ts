import { DAY_MS, HOUR_MS, MINUTE_MS } from '@kerteriz/shared/locale';
import { eq, inArray, lt, sql, type Placeholder, type SQL } from 'drizzle-orm';
import { getOnlyRow } from '../../db/connection.ts';
import { rateLimits } from '../../db/schema/auth.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../errors.ts';
import { hashWithSecret } from './hashing.ts';

/** Fixed windows, counted in PostgreSQL so that they hold across processes. Carriers share IP addresses. */
export const RATE_LIMITS = {
  userRequests: { maxCount: 1200, windowMs: MINUTE_MS },
  coachActions: { maxCount: 120, windowMs: MINUTE_MS },
  // Only a verdict counts as a voice mock, so this bounds transcription for sessions that are never completed.
  recordings: { maxCount: 100, windowMs: DAY_MS },
  syncedMutations: { maxCount: 100_000, windowMs: HOUR_MS },
  signInRequestsPerIp: { maxCount: 1000, windowMs: HOUR_MS },
  codeRequestsPerEmail: { maxCount: 10, windowMs: HOUR_MS },
  codeAttemptsPerEmail: { maxCount: 5, windowMs: HOUR_MS },
};
export type RateLimitName = keyof typeof RATE_LIMITS;

export interface Counter {
  requestCount: number;
  expiresAt: string;
}

/** Returns the `on conflict` clause that increments a counter, or restarts it when its window has ended. */
export function buildCounterIncrement(now: string | Placeholder): {
  target: typeof rateLimits.key;
  set: Record<keyof Counter, SQL>;
} {
  const hasExpired = sql`${rateLimits.expiresAt} <= ${now}`;
  return {
    target: rateLimits.key,
    set: {
      requestCount: sql`case when ${hasExpired} then 0 else ${rateLimits.requestCount} end + excluded.request_count`,
      expiresAt: sql`case when ${hasExpired} then excluded.expires_at else ${rateLimits.expiresAt} end`,
    },
  };
}

export function getWindowEnd(name: RateLimitName, now: Date): string {
  return new Date(now.getTime() + RATE_LIMITS[name].windowMs).toISOString();
}

export function assertWithinRateLimit(name: RateLimitName, counter: Counter, now: Date): void {
  const { maxCount, windowMs } = RATE_LIMITS[name];
  if (counter.requestCount <= maxCount) return;
  const retryAfterSeconds = Math.ceil((Date.parse(counter.expiresAt) - now.getTime()) / 1000);
  throw new ApiError('rate_limited', `${name} exceeds ${maxCount} per ${windowMs / 1000} s`, { retryAfterSeconds });
}

export function buildCounterKey({ config }: Dependencies, name: RateLimitName, subject: string): string {
  return `${name}:${hashWithSecret(config, 'rate-limit', subject)}`;
}

/** Adds `requestCount` for `subject` (a user id, e-mail or IP address), and throws `rate_limited` past the limit. */
export async function consumeRateLimit(
  dependencies: Dependencies,
  name: RateLimitName,
  subject: string,
  requestCount = 1,
): Promise<void> {
  const now = dependencies.getNow();
  const counters = await dependencies.db
    .insert(rateLimits)
    .values({ key: buildCounterKey(dependencies, name, subject), requestCount, expiresAt: getWindowEnd(name, now) })
    .onConflictDoUpdate(buildCounterIncrement(now.toISOString()))
    .returning();
  assertWithinRateLimit(name, getOnlyRow(counters), now);
}

export async function refundRateLimit(dependencies: Dependencies, name: RateLimitName, subject: string): Promise<void> {
  await dependencies.db
    .update(rateLimits)
    .set({ requestCount: sql`greatest(${rateLimits.requestCount} - 1, 0)` })
    .where(eq(rateLimits.key, buildCounterKey(dependencies, name, subject)));
}

/** Skips the counters that a request has locked, because waiting for one could deadlock with its batch. */
export async function deleteExpiredCounters({ db, getNow }: Dependencies): Promise<void> {
  const expiredKeys = db
    .select({ key: rateLimits.key })
    .from(rateLimits)
    .where(lt(rateLimits.expiresAt, getNow().toISOString()))
    .for('update', { skipLocked: true });
  await db.delete(rateLimits).where(inArray(rateLimits.key, expiredKeys));
}
