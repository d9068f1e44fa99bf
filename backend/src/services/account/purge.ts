import type { User } from '@kerteriz/shared/auth';
import { DAY_MS } from '@kerteriz/shared/locale';
import { and, eq } from 'drizzle-orm';
import { users } from '../../db/schema/auth.ts';
import type { Dependencies } from '../../dependencies.ts';
import { deleteAuthRecords } from '../auth/deleteAuthRecords.ts';
import { revokeIdentityTokens } from '../social-sign-in/identities.ts';
import { buildPurgeDueFilter } from './deletion.ts';

/** How long a purge is postponed while the identity provider refuses the revocation. */
const REVOCATION_RETRY_PERIOD_MS = DAY_MS;

async function tryRevokeTokens(dependencies: Dependencies, user: User): Promise<boolean> {
  try {
    await revokeIdentityTokens(dependencies, user.id);
    return true;
  } catch (error) {
    dependencies.logger.warn({ error }, 'token revocation failed');
    return false;
  }
}

/** Every owned row cascades from the user's, so an account is purged whole or not at all. */
async function purgeAccount(dependencies: Dependencies, user: User): Promise<void> {
  const delayMs = (await tryRevokeTokens(dependencies, user)) ? 0 : REVOCATION_RETRY_PERIOD_MS;
  const isDue = buildPurgeDueFilter(new Date(dependencies.getNow().getTime() - delayMs));
  await dependencies.db.transaction(async (db) => {
    const { rowCount } = await db.delete(users).where(and(eq(users.id, user.id), isDue));
    if (rowCount === 1) await deleteAuthRecords({ ...dependencies, db }, user);
  });
}

/** Purges each account whose cancellation period has ended. One failure does not block the others. */
export async function purgeDueAccounts(dependencies: Dependencies): Promise<void> {
  const { db, getNow, logger } = dependencies;
  for (const user of await db.select().from(users).where(buildPurgeDueFilter(getNow()))) {
    await purgeAccount(dependencies, user).catch((error: unknown) => logger.error({ error }, 'account purge failed'));
  }
}
