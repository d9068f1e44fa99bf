import type { Language } from '@kerteriz/shared/locale';
import type { IdentityProviderName } from '@kerteriz/shared/social-sign-in';
import { index, pgTable, text, uniqueIndex } from 'drizzle-orm/pg-core';
import { isoTimestamp } from '../columns.ts';
import { ownerColumns, recordColumns } from '../ownedColumns.ts';

export const identities = pgTable(
  'identities',
  {
    ...recordColumns,
    provider: text().$type<IdentityProviderName>().notNull(),
    issuer: text().notNull(),
    subject: text().notNull(),
    /** Kept only so that the purge can revoke it. */
    encryptedRefreshToken: text(),
  },
  (table) => [index().on(table.userId), uniqueIndex().on(table.issuer, table.subject)],
);

/** A sign-in that was redirected to the provider and has not returned yet. It names no user. */
export const authorizationRequests = pgTable('authorization_requests', {
  stateHash: text().primaryKey(),
  provider: text().$type<IdentityProviderName>().notNull(),
  appRedirectUri: text().notNull(),
  appState: text().notNull(),
  codeVerifierHash: text().notNull(),
  language: text().$type<Language>().notNull(),
  expiresAt: isoTimestamp().notNull(),
});

/** A single-use code that the app exchanges for a session. `codeVerifierHash` is its S256 PKCE challenge. */
export const authorizationCodes = pgTable(
  'authorization_codes',
  {
    codeHash: text().primaryKey(),
    ...ownerColumns,
    codeVerifierHash: text().notNull(),
    expiresAt: isoTimestamp().notNull(),
  },
  (table) => [index().on(table.userId)],
);
