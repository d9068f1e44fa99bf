import { POSTING_SET_ID, type MockSession, type MockSessionInput, type MockMode } from '@kerteriz/shared/interview';
import { getMonthlyLimit } from '@kerteriz/shared/plans';
import { and, eq, isNull } from 'drizzle-orm';
import { getOnlyRow } from '../../db/connection.ts';
import { mockSessions } from '../../db/schema/interview.ts';
import type { UserContext } from '../../dependencies.ts';
import { ApiError } from '../../errors.ts';
import { POSTING_SET_TITLE, RETRY_TITLE } from '../../locales/interview.ts';
import { assertCanCreateRecord } from '../sync/recordLimit.ts';
import { createQuotaError } from '../usage/meteredAction.ts';
import { getUsage } from '../usage/usage.ts';
import { buildPostingTurns } from './postingQuestions.ts';
import { createTurn, getQuestionSet, selectTurns } from './questionSets.ts';
import { getSessionRow, presentSession } from './sessions.ts';

type SessionFields = Omit<typeof mockSessions.$inferInsert, 'userId'>;

const MAX_SESSION_COUNT = 2000;

/** Refuses before the first question, although the use is counted only with the verdict. */
async function assertVoiceAvailable(context: UserContext): Promise<void> {
  const { voiceMocks } = await getUsage(context);
  if (voiceMocks >= getMonthlyLimit(context.user.plan, 'voiceMocks')) throw createQuotaError(context, 'voiceMocks');
  if (!context.transcriber) throw new ApiError('coach_unavailable', 'mode "voice" requires TRANSCRIPTION_URL');
}

/** A retry with the same idempotency key returns the stored session. */
async function insertSession(context: UserContext, fields: SessionFields): Promise<MockSession> {
  const { db, user, idempotencyKey } = context;
  await assertCanCreateRecord(context, mockSessions, MAX_SESSION_COUNT);
  if (fields.mode === 'voice') await assertVoiceAvailable(context);
  const rows = await db
    .insert(mockSessions)
    .values({ ...fields, userId: user.id, idempotencyKey, createdAt: context.getNow().toISOString() })
    .onConflictDoUpdate({ target: [mockSessions.userId, mockSessions.idempotencyKey], set: { userId: user.id } })
    .returning();
  return presentSession(context, getOnlyRow(rows));
}

export async function startSession(context: UserContext, input: MockSessionInput): Promise<MockSession> {
  const { role, mode, applicationId, language = context.user.language } = input;
  const questionSetId = applicationId ? POSTING_SET_ID : input.questionSetId;
  const previousCount = await context.db.$count(
    mockSessions,
    and(
      eq(mockSessions.userId, context.user.id),
      eq(mockSessions.questionSetId, questionSetId),
      isNull(mockSessions.previousScore),
    ),
  );
  const fields = { role, mode, questionSetId, language };
  if (applicationId) {
    const turns = await buildPostingTurns(context, applicationId, language, previousCount);
    return insertSession(context, { ...fields, title: POSTING_SET_TITLE, turns });
  }
  const set = getQuestionSet(questionSetId);
  const turns = selectTurns(set, language, previousCount).map((turn) => ({
    ...turn,
    question: turn.question.replace('{role}', () => role),
  }));
  return insertSession(context, { ...fields, title: set.title, turns });
}

/** Starts a one-question session with the weakest question of a completed one. */
export async function startRetry(context: UserContext, sessionId: string, mode: MockMode): Promise<MockSession> {
  const { role, questionSetId, language, turns, verdict } = await getSessionRow(context, sessionId);
  const weakestTurn = verdict && turns[verdict.weakestTurnIndex];
  if (!weakestTurn?.grade) throw new ApiError('conflict', `mock session ${sessionId} has no verdict yet`);
  const previousScore = weakestTurn.grade.score;
  return insertSession(context, {
    role,
    mode,
    questionSetId,
    language,
    previousScore,
    title: RETRY_TITLE,
    turns: [createTurn(weakestTurn)],
  });
}
