import { needsAnswer, type AnswerInput, type MockSession, type MockTurn } from '@kerteriz/shared/interview';
import { and, eq } from 'drizzle-orm';
import { getOnlyRow } from '../../db/connection.ts';
import { mockRecordings, mockSessions } from '../../db/schema/interview.ts';
import type { UserContext } from '../../dependencies.ts';
import { ApiError, requireFound } from '../../errors.ts';
import { consumeRateLimit } from '../auth/rateLimits.ts';
import { detectRecordingFormat, readDurationMs } from './recordingFiles.ts';
import { lockSessionRow, presentSession, updateTurn, type SessionRow } from './sessions.ts';
import { removeSpokenIds } from './spokenIds.ts';
import { transcribeRecording } from './transcription.ts';

interface TurnReference {
  id: string;
  index: number;
}

async function lockOpenSession(context: UserContext, id: string): Promise<SessionRow> {
  const session = await lockSessionRow(context, id);
  if (session.verdict) throw new ApiError('conflict', `mock session ${id} is already completed`);
  return session;
}

/** Overwrites the turn's answer and discards a recording of it that is still queued. */
async function replaceAnswer(
  context: UserContext,
  { id, index }: TurnReference,
  fields: Partial<MockTurn>,
): Promise<SessionRow> {
  const session = await lockOpenSession(context, id);
  requireFound(session.turns[index], `turn ${index}`);
  await context.db
    .delete(mockRecordings)
    .where(and(eq(mockRecordings.sessionId, id), eq(mockRecordings.turnIndex, index)));
  return updateTurn(context.db, session, index, fields);
}

export async function saveTypedAnswer(
  context: UserContext,
  turn: TurnReference,
  transcript: string,
): Promise<MockSession> {
  const fields = {
    status: 'answered',
    transcript: removeSpokenIds(transcript),
    durationMs: null,
    longPauseCount: null,
  } as const;
  return presentSession(context, await context.db.transaction((db) => replaceAnswer({ ...context, db }, turn, fields)));
}

/** Queues the recording and returns while it is transcribed. */
export async function saveRecordedAnswer(
  context: UserContext,
  turn: TurnReference,
  audio: Buffer,
  measurements: AnswerInput,
): Promise<MockSession> {
  await consumeRateLimit(context, 'recordings', context.user.id);
  const format = detectRecordingFormat(audio);
  const durationMs = measurements.durationMs ?? (await readDurationMs(audio, format));
  const longPauseCount = measurements.longPauseCount ?? null;

  const { session, recordingId } = await context.db.transaction(async (db) => {
    const row = await replaceAnswer({ ...context, db }, turn, {
      status: 'transcribing',
      transcript: '',
      durationMs,
      longPauseCount,
    });
    if (row.mode !== 'voice')
      throw new ApiError('validation_failed', 'file requires a session with mode "voice"', { field: 'file' });
    const recording = {
      userId: row.userId,
      sessionId: row.id,
      turnIndex: turn.index,
      audio,
      format,
      language: row.language,
    };
    const inserted = await db.insert(mockRecordings).values(recording).returning({ id: mockRecordings.id });
    return { session: row, recordingId: getOnlyRow(inserted).id };
  });
  void transcribeRecording(context, recordingId);
  return presentSession(context, session);
}

/** A session with a spoken answer stays a voice mock, so that transcription is always counted. */
export function switchToTextMode(context: UserContext, id: string): Promise<MockSession> {
  return context.db.transaction(async (db) => {
    const session = await lockOpenSession({ ...context, db }, id);
    if (session.mode === 'voice' && !session.turns.every(needsAnswer)) {
      throw new ApiError('conflict', `mock session ${id} already has an answer`);
    }
    await db.update(mockSessions).set({ mode: 'text' }).where(eq(mockSessions.id, id));
    return presentSession(context, { ...session, mode: 'text' });
  });
}
