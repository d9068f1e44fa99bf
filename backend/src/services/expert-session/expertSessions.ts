import type { User } from '@kerteriz/shared/auth';
import type { ExpertSession, ExpertSessionList, ExpertSessionRequest } from '@kerteriz/shared/expert-session';
import { DAY_MS } from '@kerteriz/shared/locale';
import { and, desc, eq } from 'drizzle-orm';
import { defineUserQuery, selectJson } from '../../db/batchedQuery.ts';
import { acquireTransactionLock, getOnlyRow } from '../../db/connection.ts';
import { expertSessions } from '../../db/schema/expertSession.ts';
import type { UserContext } from '../../dependencies.ts';
import { ApiError, requireFound } from '../../errors.ts';
import { getOperator } from '../account/legalDocuments.ts';
import { findEntitlement } from '../billing/plans.ts';
import { getSubscriptionYear } from './subscriptionYear.ts';

type ExpertSessionRow = typeof expertSessions.$inferSelect;

/** Each request and cancellation mails the operator. */
const MAX_REQUESTS_PER_DAY = 5;

const selectSessions = defineUserQuery('list_expert_sessions', {}, ({ user }) =>
  selectJson(expertSessions)
    .from(expertSessions)
    .where(eq(expertSessions.userId, user.id))
    .orderBy(desc(expertSessions.createdAt)),
);

function getStatus({ cancelledAt, scheduledAt }: ExpertSessionRow, now: Date): ExpertSession['status'] {
  if (cancelledAt) return 'cancelled';
  if (!scheduledAt) return 'requested';
  return new Date(scheduledAt) > now ? 'scheduled' : 'completed';
}

/** Returns the text that the operator reads. */
export function describeSession(row: ExpertSessionRow, user: User): string {
  return [
    `Id: ${row.id}`,
    `User: ${user.email} (${user.language}, ${user.plan})`,
    `Scheduled at: ${row.scheduledAt ?? 'not yet'}`,
    `Preferred times: ${JSON.stringify(row.preferredTimes)}`,
    `Topic: ${JSON.stringify(row.topic)}`,
  ].join('\n');
}

function mailOperator({ config, mailer }: UserContext, subject: string, text: string): Promise<void> {
  return mailer.sendMail({ to: getOperator(config).email, subject, text });
}

/** A session counts in the subscription year of its request, unless it was cancelled. */
export async function listExpertSessions(context: UserContext): Promise<ExpertSessionList> {
  const { db, user, getNow } = context;
  const now = getNow();
  const rows = await selectSessions(context);
  const { start, end } = getSubscriptionYear((await findEntitlement(db, user.id))?.startedAt ?? user.createdAt, now);
  const isAllowanceUsed = rows.some((row) => !row.cancelledAt && new Date(row.createdAt) >= start);
  return {
    items: rows.map((row) => ({ ...row, status: getStatus(row, now) })),
    nextAvailableAt: isAllowanceUsed ? end.toISOString() : null,
  };
}

async function assertRequestAllowed(context: UserContext): Promise<void> {
  const { items, nextAvailableAt } = await listExpertSessions(context);
  if (nextAvailableAt) {
    throw new ApiError(
      'quota_exceeded',
      `This subscription year's expert session is already used; the next starts at ${nextAvailableAt}`,
    );
  }
  const recentItems = items.filter(({ createdAt }) => context.getNow().getTime() - Date.parse(createdAt) < DAY_MS);
  if (recentItems.length >= MAX_REQUESTS_PER_DAY) {
    const details = { retryAfterSeconds: DAY_MS / 1000 };
    throw new ApiError('rate_limited', `Expert session requests are limited to ${MAX_REQUESTS_PER_DAY} a day`, details);
  }
}

async function findRetriedRequest({ db, user, idempotencyKey }: UserContext): Promise<ExpertSessionRow | undefined> {
  if (!idempotencyKey) return undefined;
  const isRetried = and(eq(expertSessions.userId, user.id), eq(expertSessions.idempotencyKey, idempotencyKey));
  return (await db.select().from(expertSessions).where(isRetried))[0];
}

/** The request is stored only if the operator's mail was accepted, so that none waits unseen. */
export function requestExpertSession(context: UserContext, request: ExpertSessionRequest): Promise<ExpertSession> {
  const { user, getNow, logger, idempotencyKey } = context;
  return context.db.transaction(async (db) => {
    await acquireTransactionLock(db, `expert-session:${user.id}`);
    const retriedRow = await findRetriedRequest({ ...context, db });
    if (retriedRow) return { ...retriedRow, status: getStatus(retriedRow, getNow()) };

    await assertRequestAllowed({ ...context, db });
    const values = { ...request, userId: user.id, idempotencyKey, createdAt: getNow().toISOString() };
    const row = getOnlyRow(await db.insert(expertSessions).values(values).returning());

    const text = `${describeSession(row, user)}\n\nnpm run admin -- schedule-expert-session ${row.id} TIME MEETING_URL`;
    await mailOperator(context, 'Expert session requested', text).catch((error: unknown) => {
      logger.error({ error }, 'expert session request mail failed');
      throw new ApiError('service_unavailable', "The SMTP server did not accept the operator's mail");
    });
    return { ...row, status: 'requested' };
  });
}

/** Cancels a session that has not started, which frees the year's allowance. */
export async function cancelExpertSession(context: UserContext, id: string): Promise<void> {
  const { db, user, getNow, logger } = context;
  const isOwned = and(eq(expertSessions.id, id), eq(expertSessions.userId, user.id));
  const row = requireFound((await db.select().from(expertSessions).where(isOwned))[0], `expert session ${id}`);
  const status = getStatus(row, getNow());
  if (status === 'cancelled') return;
  if (status === 'completed') throw new ApiError('conflict', `expert session ${id} has already started`);

  await db.update(expertSessions).set({ cancelledAt: getNow().toISOString() }).where(isOwned);
  await mailOperator(context, 'Expert session cancelled', describeSession(row, user)).catch((error: unknown) =>
    logger.error({ error }, 'expert session cancellation mail failed'),
  );
}
