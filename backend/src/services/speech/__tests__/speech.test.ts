import { DAY_MS, HOUR_MS } from '@kerteriz/shared/locale';
import { eq } from 'drizzle-orm';
import { parseBuffer } from 'music-metadata';
import { afterAll, afterEach, expect, it } from 'vitest';
import { createCompletedSession } from '../../../../test/factories/interview.ts';
import { setUpBackend } from '../../../../test/setUpBackend.ts';
import { startSpeechServer } from '../../../../test/speechServer.ts';
import { speechClips } from '../../../db/schema/speech.ts';
import { createSpeechSynthesizer } from '../../../providers/speechSynthesizer.ts';
import { prepareSpokenText } from '../prepareSpokenText.ts';
import { deleteExpiredClips, ensureSpeechClip, MAX_CLIP_COUNT } from '../speechClips.ts';
import { synthesizeMp3 } from '../synthesizeMp3.ts';

const speechServer = await startSpeechServer();
const backend = await setUpBackend({ environment: { TTS_URL: speechServer.url } });
const espeak = createSpeechSynthesizer({});
afterEach(() => speechServer.setSynthesisStatus(200));
afterAll(() => speechServer.close());

async function createAudioUrl() {
  return (await createCompletedSession(await backend.createUser({ plan: 'pro' }))).verdictAudioUrl;
}

it.runIf(espeak).each([
  ['tr', 'Hikâye var, sonuç yok. Her yanıtı bir rakamla bitirin.'],
  ['en', '--help is spoken as text, like every other word here.'],
])('synthesizes %s with espeak-ng as an MP3 of the reported duration', async (language, text) => {
  const { mp3, durationMs } = await synthesizeMp3(
    { ...backend.dependencies, speechSynthesizer: espeak },
    { text, language },
  );

  expect(durationMs).toBeGreaterThan(2000);
  expect((await parseBuffer(mp3, 'audio/mpeg', { duration: true })).format.duration).toBeCloseTo(durationMs / 1000, 0);
});

it('serves the requested byte range', async () => {
  const url = await createAudioUrl();
  const audio = await (await fetch(url)).bytes();

  const response = await fetch(url, { headers: { Range: 'bytes=0-1' } });

  expect(response.status).toBe(206);
  expect(response.headers.get('Content-Range')).toBe(`bytes 0-1/${audio.length}`);
  expect(await response.bytes()).toEqual(audio.slice(0, 2));
});

it('refuses a range past the end', async () => {
  expect((await fetch(await createAudioUrl(), { headers: { Range: 'bytes=9999999-' } })).status).toBe(416);
});

it('refuses an expired URL', async () => {
  const url = await createAudioUrl();
  backend.setNow(new Date(Date.now() + HOUR_MS));

  expect((await fetch(url)).status).toBe(404);
});

it("refuses the signature of another session's URL", async () => {
  const url = new URL(await createAudioUrl());
  url.search = new URL(await createAudioUrl()).search;

  expect((await fetch(url)).status).toBe(404);
});

it('delivers the text verdict while synthesis fails, and the audio on a retry', async () => {
  speechServer.setSynthesisStatus(500);
  const user = await backend.createUser({ plan: 'pro' });
  const { id, verdictText } = await createCompletedSession(user);
  expect(verdictText).toContain('100');
  expect((await user.client.post(`/mock-sessions/${id}/audio`)).body.error.code).toBe('coach_unavailable');

  speechServer.setSynthesisStatus(200);
  const { body } = await user.client.post(`/mock-sessions/${id}/audio`);

  expect((await fetch(body.url)).headers.get('Content-Type')).toBe('audio/mpeg');
});

it('deletes a clip one day after its last use', async () => {
  await fetch(await createAudioUrl());
  backend.setNow(new Date(Date.now() + DAY_MS + 1));

  await deleteExpiredClips(backend.dependencies);

  expect(await backend.dependencies.db.$count(speechClips)).toBe(0);
});

it('respells the lira sign and foreign terms for the Turkish voice', () => {
  expect(prepareSpokenText('Excel ile ₺78.000 kazandırdım.', 'tr')).toBe('eksel ile 78.000 lira kazandırdım.');
});

it("evicts a user's least recently used clip past the limit", async () => {
  const { db } = backend.dependencies;
  const { id: userId } = await backend.createUser();
  const clips = Array.from({ length: MAX_CLIP_COUNT }, (_, ageInSeconds) => ({
    userId,
    textHash: String(ageInSeconds),
    audio: Buffer.alloc(1),
    durationMs: 1,
    expiresAt: new Date(Date.now() - ageInSeconds * 1000).toISOString(),
  }));
  const storedRows = await db.insert(speechClips).values(clips).returning({ id: speechClips.id });

  const { id } = await ensureSpeechClip(backend.dependencies, userId, { text: 'Merhaba', language: 'tr' });

  const keptRows = await db.select({ id: speechClips.id }).from(speechClips).where(eq(speechClips.userId, userId));
  expect(new Set(keptRows)).toEqual(new Set([{ id }, ...storedRows.slice(0, -1)]));
});
