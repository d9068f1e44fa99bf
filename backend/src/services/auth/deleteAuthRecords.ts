import type { User } from '@kerteriz/shared/auth';
import { eq, inArray } from 'drizzle-orm';
import { rateLimits, signInCodes } from '../../db/schema/auth.ts';
import type { Dependencies } from '../../dependencies.ts';
import { hashWithSecret } from './hashing.ts';
import { RATE_LIMITS } from './rateLimits.ts';

/** Deletes the sign-in code and rate limit counters of `user`. They are keyed by address or id, with no foreign key. */
export async function deleteAuthRecords({ config, db }: Dependencies, { id, email }: User): Promise<void> {
  const subjects = [id, hashWithSecret(config, 'rate-limit', email)];
  const counterKeys = Object.keys(RATE_LIMITS).flatMap((name) => subjects.map((subject) => `${name}:${subject}`));
  await db.delete(rateLimits).where(inArray(rateLimits.key, counterKeys));
  await db.delete(signInCodes).where(eq(signInCodes.emailHash, hashWithSecret(config, 'sign-in-email', email)));
}
