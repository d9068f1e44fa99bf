import type { Language } from '@kerteriz/shared/locale';
import type { IdentityProviderName } from '@kerteriz/shared/social-sign-in';
import { and, eq } from 'drizzle-orm';
import { compactDecrypt, CompactEncrypt } from 'jose';
import type { Config } from '../../config/loadConfig.ts';
import { identities } from '../../db/schema/socialSignIn.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { VerifiedIdentity } from '../../providers/identity/openIdProvider.ts';
import { hashWithSecret } from '../auth/hashing.ts';
import { findOrCreateUser } from '../auth/sessions.ts';

function deriveEncryptionKey(config: Config): Buffer {
  return Buffer.from(hashWithSecret(config, 'encryption-key', 'refresh-token'), 'base64url');
}

function encryptToken(config: Config, token: string): Promise<string> {
  const header = { alg: 'dir', enc: 'A256GCM' };
  return new CompactEncrypt(Buffer.from(token)).setProtectedHeader(header).encrypt(deriveEncryptionKey(config));
}

async function decryptToken(config: Config, encryptedToken: string): Promise<string> {
  return Buffer.from((await compactDecrypt(encryptedToken, deriveEncryptionKey(config))).plaintext).toString();
}

/**
 * Returns the id of the user that `identity` signs in to. A new identity joins or creates the account of its
 * verified address. Without one it gets no account, since whoever owns that mailbox could enter it with a code.
 */
export async function linkIdentity(
  dependencies: Dependencies,
  { issuer, subject, verifiedEmail, refreshToken }: VerifiedIdentity,
  { provider, language }: { provider: IdentityProviderName; language: Language },
): Promise<string | undefined> {
  const { config, db } = dependencies;
  const [linked] = await db
    .select()
    .from(identities)
    .where(and(eq(identities.issuer, issuer), eq(identities.subject, subject)));
  const userId =
    linked?.userId ?? (verifiedEmail && (await findOrCreateUser(dependencies, verifiedEmail, language)).id);
  if (!userId) return undefined;

  // Only Apple requires revocation at account deletion, so no other provider's token is kept.
  const encryptedRefreshToken =
    provider === 'apple' && refreshToken ? await encryptToken(config, refreshToken) : undefined;
  await db
    .insert(identities)
    .values({ userId, provider, issuer, subject, encryptedRefreshToken })
    .onConflictDoUpdate({ target: [identities.issuer, identities.subject], set: { provider, encryptedRefreshToken } });
  return userId;
}

export async function revokeIdentityTokens(
  { config, db, identityProviders }: Dependencies,
  userId: string,
): Promise<void> {
  const rows = await db.select().from(identities).where(eq(identities.userId, userId));
  for (const { provider, encryptedRefreshToken } of rows) {
    if (!encryptedRefreshToken) continue;
    await identityProviders[provider]?.revokeRefreshToken(await decryptToken(config, encryptedRefreshToken));
  }
}
