import type { CaseAttempt, CaseAttemptInput, CaseAttemptSummary, CaseReview } from '@kerteriz/shared/cases';
import { and, desc, eq, type SQL } from 'drizzle-orm';
import omit from 'lodash/omit.js';
import pick from 'lodash/pick.js';
import { defineUserQuery, selectJson, type Owner } from '../../db/batchedQuery.ts';
import { getOnlyRow } from '../../db/connection.ts';
import { caseAttempts } from '../../db/schema/cases.ts';
import type { UserContext } from '../../dependencies.ts';
import { requireFound } from '../../errors.ts';
import { assertCanCreateRecord } from '../sync/recordLimit.ts';
import { gradeAnswer } from './grading/gradeAnswer.ts';
import { getCase } from './library.ts';
import { presentModelAnswer } from './presentCase.ts';
import { rewordFixes } from './rewordFixes.ts';

const MAX_ATTEMPT_COUNT = 2000;
const MAX_LISTED_ATTEMPT_COUNT = 200;

function formatFeedback({ headline, fixes, strengths }: CaseReview): string {
  const remarks = [...fixes.map(({ quote, text, fix }) => ({ quote, text: `${text} ${fix}` })), ...strengths];
  return [headline, ...remarks.map(({ quote, text }) => (quote ? `“${quote}”\n${text}` : text))].join('\n\n');
}

function presentAttempt({ user }: UserContext, row: typeof caseAttempts.$inferSelect): CaseAttempt {
  const { review } = row;
  const definition = getCase(row.caseId);
  return {
    ...omit(row, 'review', 'idempotencyKey'),
    ...review,
    title: definition.title[user.language],
    feedback: formatFeedback(review),
    modelAnswer: presentModelAnswer(definition, user.language),
  };
}

/** A retry with the same idempotency key returns the stored attempt. */
export async function createCaseAttempt(context: UserContext, input: CaseAttemptInput): Promise<CaseAttempt> {
  const { db, user, idempotencyKey } = context;
  await assertCanCreateRecord(context, caseAttempts, MAX_ATTEMPT_COUNT);
  const { grade, ...review } = gradeAnswer(getCase(input.caseId), input.answer, user.language);
  const fixes = await rewordFixes(context, review.fixes);
  const createdAt = context.getNow().toISOString();
  const rows = await db
    .insert(caseAttempts)
    .values({ ...input, userId: user.id, grade, review: { ...review, fixes }, idempotencyKey, createdAt })
    // An update that changes nothing makes `returning` yield the existing row.
    .onConflictDoUpdate({ target: [caseAttempts.userId, caseAttempts.idempotencyKey], set: { userId: user.id } })
    .returning();
  return presentAttempt(context, getOnlyRow(rows));
}

function buildAttemptFilter({ user }: Owner, id: string | SQL): SQL | undefined {
  return and(eq(caseAttempts.userId, user.id), eq(caseAttempts.id, id));
}

const selectAttempt = defineUserQuery('get_case_attempt', { id: 'uuid' }, (parameters) =>
  selectJson(caseAttempts).from(caseAttempts).where(buildAttemptFilter(parameters, parameters.id)),
);

const selectSummaries = defineUserQuery('list_case_attempts', {}, ({ user }) =>
  selectJson(pick(caseAttempts, 'id', 'caseId', 'grade', 'createdAt'))
    .from(caseAttempts)
    .where(eq(caseAttempts.userId, user.id))
    .orderBy(desc(caseAttempts.createdAt))
    .limit(MAX_LISTED_ATTEMPT_COUNT),
);

export async function getCaseAttempt(context: UserContext, id: string): Promise<CaseAttempt> {
  const [row] = await selectAttempt(context, { id });
  return presentAttempt(context, requireFound(row, `case attempt ${id}`));
}

export async function deleteCaseAttempt(context: UserContext, id: string): Promise<void> {
  const [row] = await context.db
    .delete(caseAttempts)
    .where(buildAttemptFilter(context, id))
    .returning({ id: caseAttempts.id });
  requireFound(row, `case attempt ${id}`);
}

/** Returns the user's attempts, newest first. */
export async function listCaseAttempts(context: UserContext): Promise<CaseAttemptSummary[]> {
  const rows = await selectSummaries(context);
  return rows.map((row) => ({ ...row, title: getCase(row.caseId).title[context.user.language] }));
}
