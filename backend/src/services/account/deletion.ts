import { DELETION_CANCELLATION_DAYS, getDeletionDeadlines } from '@kerteriz/shared/account';
import type { User } from '@kerteriz/shared/auth';
import { DAY_MS, formatDate, getIstanbulDate } from '@kerteriz/shared/locale';
import { and, eq, isNull, lte, not, or, type SQL } from 'drizzle-orm';
import { users } from '../../db/schema/auth.ts';
import type { UserContext } from '../../dependencies.ts';
import { ApiError } from '../../errors.ts';
import { DELETION_MAIL } from '../../locales/account.ts';
import { formatIstanbulTime } from './istanbulTime.ts';
import { getUser } from './users.ts';

/** Returns the condition that selects users whose deletion request can no longer be cancelled. */
export function buildPurgeDueFilter(now: Date): SQL {
  return lte(users.deletionRequestedAt, new Date(now.getTime() - DELETION_CANCELLATION_DAYS * DAY_MS).toISOString());
}

/** The mail warns the owner of a request made from a lost phone. The request stands even when it cannot be sent. */
async function sendDeletionMail({ user, mailer, logger }: UserContext, deletionRequestedAt: string): Promise<void> {
  const { cancellationDeadline, completionDeadline } = getDeletionDeadlines(deletionRequestedAt);
  const mail = DELETION_MAIL[user.language]({
    cancellationTime: formatIstanbulTime(cancellationDeadline, user.language),
    completionDate: formatDate(getIstanbulDate(completionDeadline), user.language, 'dayMonthYear'),
  });
  await mailer
    .sendMail({ to: user.email, ...mail })
    .catch((error: unknown) => logger.error({ error }, 'deletion mail failed'));
}

/** Locks the account. A repeated request keeps the first date. */
export async function requestDeletion(context: UserContext): Promise<User> {
  const { db, user, getNow } = context;
  const deletionRequestedAt = getNow().toISOString();
  const isUnlocked = and(eq(users.id, user.id), isNull(users.deletionRequestedAt));
  const { rowCount } = await db.update(users).set({ deletionRequestedAt }).where(isUnlocked);
  if (rowCount === 1) await sendDeletionMail(context, deletionRequestedAt);
  return getUser(db, user.id);
}

export async function cancelDeletion({ db, user, getNow }: UserContext): Promise<User> {
  const isNotDue = or(isNull(users.deletionRequestedAt), not(buildPurgeDueFilter(getNow())));
  const isCancellable = and(eq(users.id, user.id), isNotDue);
  const [unlockedUser] = await db.update(users).set({ deletionRequestedAt: null }).where(isCancellable).returning();
  if (unlockedUser) return unlockedUser;
  throw new ApiError('account_locked', `A deletion can be cancelled only within ${DELETION_CANCELLATION_DAYS} days`);
}
