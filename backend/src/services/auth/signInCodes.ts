import { randomInt } from 'node:crypto';
import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES, type SignInResult } from '@kerteriz/shared/auth';
import { MINUTE_MS, type Language } from '@kerteriz/shared/locale';
import { and, eq, gt } from 'drizzle-orm';
import type { Config } from '../../config/loadConfig.ts';
import { signInCodes } from '../../db/schema/auth.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../errors.ts';
import { hashWithSecret } from './hashing.ts';
import { consumeRateLimit, refundRateLimit } from './rateLimits.ts';
import { createSession, findOrCreateUser } from './sessions.ts';
import { renderSignInMail } from './signInMail.ts';

interface CodeRequest {
  email: string;
  language?: Language;
}

export function hashEmail(config: Config, email: string): string {
  return hashWithSecret(config, 'sign-in-email', email);
}

function hashCredentials(config: Config, email: string, code: string): { emailHash: string; codeHash: string } {
  return {
    emailHash: hashEmail(config, email),
    codeHash: hashWithSecret(config, 'sign-in-code', `${email}:${code}`),
  };
}

/** Mails a code that replaces any earlier one. It never reads `users`, so unknown addresses get the same answer. */
export async function sendSignInCode(
  dependencies: Dependencies,
  { email, language = 'tr' }: CodeRequest,
): Promise<void> {
  const { config, db, getNow, logger, mailer } = dependencies;
  await consumeRateLimit(dependencies, 'codeRequestsPerEmail', email);

  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const expiresAt = new Date(getNow().getTime() + SIGN_IN_CODE_LIFETIME_MINUTES * MINUTE_MS).toISOString();
  const row = { ...hashCredentials(config, email, code), expiresAt };
  await db.insert(signInCodes).values(row).onConflictDoUpdate({ target: signInCodes.emailHash, set: row });

  try {
    await mailer.sendMail(renderSignInMail(email, code, language));
  } catch (error) {
    logger.error({ error }, 'sign-in mail failed');
    throw new ApiError('service_unavailable', 'The SMTP server did not accept the sign-in mail');
  }
}

export async function verifySignInCode(
  dependencies: Dependencies,
  { email, code, language }: CodeRequest & { code: string },
): Promise<SignInResult> {
  const { config, db, getNow } = dependencies;
  // The attempt is counted before the comparison, so that concurrent guesses cannot exceed the limit.
  await consumeRateLimit(dependencies, 'codeAttemptsPerEmail', email);

  const { emailHash, codeHash } = hashCredentials(config, email, code);
  const isUnexpired = gt(signInCodes.expiresAt, getNow().toISOString());
  const usedCodes = await db
    .delete(signInCodes)
    .where(and(eq(signInCodes.emailHash, emailHash), eq(signInCodes.codeHash, codeHash), isUnexpired))
    .returning();
  if (usedCodes.length === 0) {
    throw new ApiError('unauthenticated', 'code is wrong, expired or already used', { field: 'code' });
  }

  await refundRateLimit(dependencies, 'codeAttemptsPerEmail', email);
  return createSession(dependencies, await findOrCreateUser(dependencies, email, language));
}
