import type { SignInResult } from '@kerteriz/shared/auth';
import { MINUTE_MS } from '@kerteriz/shared/locale';
import type { SocialCodeExchange } from '@kerteriz/shared/social-sign-in';
import { and, eq, gt } from 'drizzle-orm';
import { authorizationCodes } from '../../db/schema/socialSignIn.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../errors.ts';
import { getUser } from '../account/users.ts';
import { generateToken, hashToken } from '../auth/hashing.ts';
import { createSession } from '../auth/sessions.ts';

const CODE_LIFETIME_MS = 2 * MINUTE_MS;

export async function issueAuthorizationCode(
  { db, getNow }: Dependencies,
  userId: string,
  codeVerifierHash: string,
): Promise<string> {
  const code = generateToken();
  const expiresAt = new Date(getNow().getTime() + CODE_LIFETIME_MS).toISOString();
  await db.insert(authorizationCodes).values({ codeHash: hashToken(code), userId, codeVerifierHash, expiresAt });
  return code;
}

/** Starts a session for the app that holds the PKCE verifier, so that an intercepted redirect is useless. */
export async function redeemAuthorizationCode(
  dependencies: Dependencies,
  { code, codeVerifier }: SocialCodeExchange,
): Promise<SignInResult> {
  const { db, getNow } = dependencies;
  const isRedeemable = and(
    eq(authorizationCodes.codeHash, hashToken(code)),
    eq(authorizationCodes.codeVerifierHash, hashToken(codeVerifier)),
    gt(authorizationCodes.expiresAt, getNow().toISOString()),
  );
  const [redeemed] = await db.delete(authorizationCodes).where(isRedeemable).returning();
  if (!redeemed) throw new ApiError('unauthenticated', 'code is unknown, expired, used or not issued for codeVerifier');
  return createSession(dependencies, await getUser(db, redeemed.userId));
}
