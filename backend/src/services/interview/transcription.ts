import { setTimeout as sleep } from 'node:timers/promises';
import { MAX_ANSWER_LENGTH } from '@kerteriz/shared/interview';
import { DAY_MS } from '@kerteriz/shared/locale';
import { removeNationalIds, splitWords, truncateText } from '@kerteriz/shared/text';
import { and, desc, eq, isNull, lte, or } from 'drizzle-orm';
import chunk from 'lodash/chunk.js';
import { mockRecordings, mockSessions } from '../../db/schema/interview.ts';
import type { Dependencies, UserContext } from '../../dependencies.ts';
import { ApiError } from '../../errors.ts';
import { updateTurn } from './sessions.ts';
import { removeSpokenIds } from './spokenIds.ts';

type RecordingRow = typeof mockRecordings.$inferSelect;
/** `busy` means that another attempt holds the recording or this process is at its limit. */
type AttemptOutcome = 'stored' | 'busy' | 'failed';

export const LEASE_DURATION_MS = 10_000;
const LEASE_RENEWAL_INTERVAL_MS = 3000;
const POLL_INTERVAL_MS = 100;
/** Bounds the audio that one process holds in memory. */
const MAX_CONCURRENT_TRANSCRIPTIONS = 8;
const BACKLOG_BATCH_SIZE = 4;

const referenceColumns = {
  id: mockRecordings.id,
  sessionId: mockRecordings.sessionId,
  turnIndex: mockRecordings.turnIndex,
};
let activeTranscriptionCount = 0;

/** Removes national IDs, characters that PostgreSQL refuses, and markers such as `[BLANK_AUDIO]`. */
function sanitizeTranscript(text: string): string {
  const plainText = text
    .toWellFormed()
    .normalize('NFC')
    .replace(/\[[^[\]]{1,30}\]/g, ' ')
    .replace(/[\p{Cc}\s]+/gu, ' ');
  return truncateText(removeSpokenIds(removeNationalIds(plainText, '…')).trim(), MAX_ANSWER_LENGTH);
}

/** Deletes the recording and stores its transcript, unless the answer was replaced in the meantime. */
function storeTranscript(
  { db }: Dependencies,
  recording: Pick<RecordingRow, keyof typeof referenceColumns>,
  transcript: string,
): Promise<void> {
  return db.transaction(async (transaction) => {
    const [session] = await transaction
      .select()
      .from(mockSessions)
      .where(eq(mockSessions.id, recording.sessionId))
      .for('update');
    const { rowCount } = await transaction.delete(mockRecordings).where(eq(mockRecordings.id, recording.id));
    if (!session || rowCount === 0) return;
    const isAudible = splitWords(transcript).length > 0;
    await updateTurn(
      transaction,
      session,
      recording.turnIndex,
      isAudible ? { status: 'answered', transcript } : { status: 'inaudible' },
    );
  });
}

async function transcribeUnderLease(dependencies: Dependencies, id: string): Promise<AttemptOutcome> {
  const { db, getNow, transcriber, logger } = dependencies;
  if (!transcriber) return 'failed';
  const createLease = (): Partial<RecordingRow> => ({
    leaseExpiresAt: new Date(getNow().getTime() + LEASE_DURATION_MS).toISOString(),
  });
  const isRecording = eq(mockRecordings.id, id);
  const isUnleased = or(
    isNull(mockRecordings.leaseExpiresAt),
    lte(mockRecordings.leaseExpiresAt, getNow().toISOString()),
  );
  const [recording] = await db
    .update(mockRecordings)
    .set(createLease())
    .where(and(isRecording, isUnleased))
    .returning();
  if (!recording) return 'busy';

  const renewalTimer = setInterval(() => {
    db.update(mockRecordings)
      .set(createLease())
      .where(isRecording)
      .catch((error: unknown) => logger.warn({ error }, 'transcription lease renewal failed'));
  }, LEASE_RENEWAL_INTERVAL_MS);
  try {
    await storeTranscript(dependencies, recording, sanitizeTranscript(await transcriber.transcribeAudio(recording)));
    return 'stored';
  } finally {
    clearInterval(renewalTimer);
    await db.update(mockRecordings).set({ leaseExpiresAt: null }).where(isRecording);
  }
}

/** Makes one attempt and never throws. The lease of a killed process expires, and any process can then take over. */
export async function transcribeRecording(dependencies: Dependencies, id: string): Promise<AttemptOutcome> {
  if (activeTranscriptionCount >= MAX_CONCURRENT_TRANSCRIPTIONS) return 'busy';
  activeTranscriptionCount += 1;
  try {
    return await transcribeUnderLease(dependencies, id);
  } catch (error) {
    dependencies.logger.warn({ error }, 'transcription failed');
    return 'failed';
  } finally {
    activeTranscriptionCount -= 1;
  }
}

/** Resolves when the session has no queued recording, or throws `coach_unavailable` and keeps them for a retry. */
export async function waitForTranscripts(context: UserContext, sessionId: string): Promise<void> {
  for (;;) {
    const recordings = await context.db
      .select(referenceColumns)
      .from(mockRecordings)
      .where(eq(mockRecordings.sessionId, sessionId));
    if (recordings.length === 0) return;
    const outcomes = await Promise.all(recordings.map(({ id }) => transcribeRecording(context, id)));
    if (outcomes.includes('failed')) throw new ApiError('coach_unavailable', 'The transcription server failed');
    if (outcomes.includes('busy')) await sleep(POLL_INTERVAL_MS, undefined, { signal: context.signal });
  }
}

/** Discards recordings that stayed untranscribed for a day, and retries the others until a whole batch fails. */
export async function processRecordingBacklog(dependencies: Dependencies): Promise<void> {
  const { db, getNow } = dependencies;
  const isExpired = lte(mockRecordings.createdAt, new Date(getNow().getTime() - DAY_MS).toISOString());
  for (const recording of await db.select(referenceColumns).from(mockRecordings).where(isExpired)) {
    await storeTranscript(dependencies, recording, '');
  }

  const backlog = await db.select(referenceColumns).from(mockRecordings).orderBy(desc(mockRecordings.createdAt));
  for (const batch of chunk(backlog, BACKLOG_BATCH_SIZE)) {
    const outcomes = await Promise.all(batch.map(({ id }) => transcribeRecording(dependencies, id)));
    if (outcomes.every((outcome) => outcome === 'failed')) return;
  }
}
