import type { User } from '@kerteriz/shared/auth';
import { eq, inArray } from 'drizzle-orm';
import { rateLimits, signInCodes } from '../../db/schema/auth.ts';
import type { Dependencies } from '../../dependencies.ts';
import { buildCounterKey, RATE_LIMITS, type RateLimitName } from './rateLimits.ts';
import { hashEmail } from './signInCodes.ts';

/** Deletes the sign-in code and rate limit counters of `user`. They are keyed by address or id, with no foreign key. */
export async function deleteAuthRecords(dependencies: Dependencies, { id, email }: User): Promise<void> {
  const { config, db } = dependencies;
  const names = Object.keys(RATE_LIMITS) as RateLimitName[];
  const counterKeys = names.flatMap((name) => [
    `${name}:${id}`,
    buildCounterKey(dependencies, name, id),
    buildCounterKey(dependencies, name, email),
  ]);
  await db.delete(rateLimits).where(inArray(rateLimits.key, counterKeys));
  await db.delete(signInCodes).where(eq(signInCodes.emailHash, hashEmail(config, email)));
}
