import { DAY_MS } from '@kerteriz/shared/locale';
import type { SpeechAudio } from '@kerteriz/shared/speech';
import { and, desc, eq, inArray, lt } from 'drizzle-orm';
import { getOnlyRow } from '../../db/connection.ts';
import { speechClips } from '../../db/schema/speech.ts';
import type { Dependencies, UserContext } from '../../dependencies.ts';
import { requireFound } from '../../errors.ts';
import { hashWithSecret } from '../auth/hashing.ts';
import { signPath } from './signedPaths.ts';
import { synthesizeMp3, type SpeechText } from './synthesizeMp3.ts';

const CLIP_LIFETIME_MS = DAY_MS;
export const MAX_CLIP_COUNT = 100;
const clipColumns = { id: speechClips.id, durationMs: speechClips.durationMs };

async function evictLeastRecentClips({ db }: Dependencies, userId: string): Promise<void> {
  const excessIds = db
    .select({ id: speechClips.id })
    .from(speechClips)
    .where(eq(speechClips.userId, userId))
    .orderBy(desc(speechClips.expiresAt))
    .offset(MAX_CLIP_COUNT);
  await db.delete(speechClips).where(inArray(speechClips.id, excessIds));
}

/** Returns the user's cached clip of `speech`, synthesizing it when there is none. */
export async function ensureSpeechClip(
  dependencies: Dependencies,
  userId: string,
  speech: SpeechText,
): Promise<{ id: string; durationMs: number }> {
  const { db, config, getNow } = dependencies;
  const textHash = hashWithSecret(config, 'speech-text', `${speech.language}:${speech.text}`);
  const expiresAt = new Date(getNow().getTime() + CLIP_LIFETIME_MS).toISOString();
  const isSameClip = and(eq(speechClips.userId, userId), eq(speechClips.textHash, textHash));
  const [cachedClip] = await db.update(speechClips).set({ expiresAt }).where(isSameClip).returning(clipColumns);
  if (cachedClip) return cachedClip;

  const { mp3, durationMs } = await synthesizeMp3(dependencies, speech);
  const rows = await db
    .insert(speechClips)
    .values({ userId, textHash, audio: mp3, durationMs, expiresAt })
    .onConflictDoUpdate({ target: [speechClips.userId, speechClips.textHash], set: { expiresAt } })
    .returning(clipColumns);
  await evictLeastRecentClips(dependencies, userId);
  return getOnlyRow(rows);
}

/** Returns a signed URL that plays `speech`. Pass text that the server holds, never a request body. */
export async function createSpeechAudio(context: UserContext, speech: SpeechText): Promise<SpeechAudio> {
  const { id, durationMs } = await ensureSpeechClip(context, context.user.id, speech);
  const path = signPath(context, `/speech-clips/${id}/audio.mp3`);
  return { url: context.config.PUBLIC_URL + path, path, durationMs };
}

/** Has no owner filter: the caller has checked the URL's signature. */
export async function readClipAudio({ db }: Dependencies, id: string): Promise<Buffer> {
  const [clip] = await db.select({ audio: speechClips.audio }).from(speechClips).where(eq(speechClips.id, id));
  return requireFound(clip, `speech clip ${id}`).audio;
}

export async function deleteExpiredClips({ db, getNow }: Dependencies): Promise<void> {
  await db.delete(speechClips).where(lt(speechClips.expiresAt, getNow().toISOString()));
}
