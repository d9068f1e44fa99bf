import type { SpeechAudio } from '@kerteriz/shared/speech';
import { eq } from 'drizzle-orm';
import { mockSessions } from '../../db/schema/interview.ts';
import type { Dependencies, UserContext } from '../../dependencies.ts';
import { ApiError, requireFound } from '../../errors.ts';
import { createSpeechAudio, ensureSpeechClip, readClipAudio } from '../speech/speechClips.ts';
import type { SpeechText } from '../speech/synthesizeMp3.ts';
import { getSessionRow, type SessionRow } from './sessions.ts';

function getVerdictSpeech({ id, verdict, verdictText }: SessionRow): SpeechText {
  if (!verdict || !verdictText) throw new ApiError('conflict', `mock session ${id} has no verdict yet`);
  return { text: verdictText, language: verdict.language };
}

export async function createVerdictAudio(context: UserContext, id: string): Promise<SpeechAudio> {
  return createSpeechAudio(context, getVerdictSpeech(await getSessionRow(context, id)));
}

/** Synthesizes on the first request. Has no owner filter: the caller has checked the URL's signature. */
export async function readVerdictAudio(dependencies: Dependencies, id: string): Promise<Buffer> {
  const [row] = await dependencies.db.select().from(mockSessions).where(eq(mockSessions.id, id));
  const session = requireFound(row, `mock session ${id}`);
  const clip = await ensureSpeechClip(dependencies, session.userId, getVerdictSpeech(session));
  return readClipAudio(dependencies, clip.id);
}
