import { DAY_MS } from '@kerteriz/shared/locale';
import { afterAll, beforeEach, expect, it, vi } from 'vitest';
import { createMockSession, STRONG_ANSWER } from '../../../../test/factories/interview.ts';
import { buildWav } from '../../../../test/factories/speech.ts';
import { setUpBackend } from '../../../../test/setUpBackend.ts';
import { startSpeechServer } from '../../../../test/speechServer.ts';
import { createProcessClient, startTestProcess } from '../../../../test/testProcess.ts';
import { mockRecordings } from '../../../db/schema/interview.ts';
import { consumeRateLimit, RATE_LIMITS } from '../../auth/rateLimits.ts';
import { LEASE_DURATION_MS, processRecordingBacklog } from '../transcription.ts';

const speechServer = await startSpeechServer();
const backend = await setUpBackend({ environment: speechServer.environment });
const transcribe = vi.fn();
speechServer.setTranscriber(transcribe);
afterAll(() => speechServer.close());
beforeEach(async () => {
  await backend.dependencies.db.delete(mockRecordings);
  transcribe.mockReset().mockReturnValue({ text: STRONG_ANSWER });
});

const countRecordings = () => backend.dependencies.db.$count(mockRecordings);
const waitForRequest = () => vi.waitUntil(() => transcribe.mock.calls.length > 0, { timeout: 10_000 });

async function startVoiceSession() {
  const user = await backend.createUser({ plan: 'pro', language: 'en' });
  const path = `/mock-sessions/${(await createMockSession(user, { mode: 'voice' })).id}`;
  return {
    user,
    path,
    uploadAnswer: (audio = buildWav(1), index = 0) =>
      user.client.put(`${path}/turns/${index}`).attach('file', audio, 'recording'),
    completeSession: async (options = {}) => (await user.client.post(`${path}/complete`).send(options)).body,
    getTurns: async () => (await user.client.get(path)).body.turns,
    getUsedCount: async () => (await user.client.get('/usage')).body.voiceMocks,
  };
}

function deferNextTranscription() {
  const { promise, resolve } = Promise.withResolvers();
  transcribe.mockReturnValueOnce(promise);
  return resolve;
}

it('answers an upload before transcription ends, and waits for it on completion', async () => {
  const { uploadAnswer, completeSession } = await startVoiceSession();
  const resolveTranscription = deferNextTranscription();

  expect((await uploadAnswer()).body.turns[0].status).toBe('transcribing');
  const completion = completeSession();
  resolveTranscription({ text: STRONG_ANSWER });

  expect((await completion).turns[0].transcript).toBe(STRONG_ANSWER);
  expect(await countRecordings()).toBe(0);
});

it.each([
  ['answer.wav', buildWav(1)],
  ['answer.m4a', Buffer.from('\0\0\0\x10ftypM4A \0\0\0\0', 'latin1')],
  ['answer.webm', Buffer.from('1a45dfa3874282847765626d', 'hex')],
])('sends the recording once as %s', async (fileName, audio) => {
  const { uploadAnswer, completeSession } = await startVoiceSession();
  await uploadAnswer(audio);
  await completeSession();

  expect(transcribe.mock.calls).toEqual([[{ fileName, language: 'en', model: 'stand-in', response_format: 'json' }]]);
});

it('refuses a file that is not audio', async () => {
  const { uploadAnswer } = await startVoiceSession();

  expect((await uploadAnswer(Buffer.from('%PDF-1.7'))).body.error).toMatchObject({
    code: 'validation_failed',
    field: 'file',
  });
});

it('takes the pace from the file when the recorder sends no duration', async () => {
  const { uploadAnswer, completeSession } = await startVoiceSession();
  transcribe.mockReturnValue({ text: 'word '.repeat(60) });
  await uploadAnswer(buildWav(30));

  expect((await completeSession()).verdict.delivery.wordsPerMinute).toBe(120);
});

it('removes national IDs and NUL characters from a transcript', async () => {
  const { uploadAnswer, completeSession } = await startVoiceSession();
  transcribe.mockReturnValue({
    text: ' My ID is 10000000146\0 or ten zero zero zero zero zero zero one forty-six thanks',
  });
  await uploadAnswer();

  expect((await completeSession()).turns[0].transcript).toBe('My ID is … or … thanks');
});

it('counts one use for concurrent and repeated completions', async () => {
  const { uploadAnswer, completeSession, getUsedCount } = await startVoiceSession();
  await uploadAnswer();

  const sessions = [...(await Promise.all([completeSession(), completeSession()])), await completeSession()];

  expect(sessions.map(({ score }) => score)).toEqual(Array(3).fill(expect.any(Number)));
  expect(await getUsedCount()).toBe(1);
});

it('counts nothing while the transcription server fails, and succeeds on a retry', async () => {
  const { uploadAnswer, completeSession, getUsedCount } = await startVoiceSession();
  transcribe.mockReturnValue({ status: 500 });
  await uploadAnswer();

  expect((await completeSession()).error.code).toBe('coach_unavailable');
  expect(await getUsedCount()).toBe(0);

  transcribe.mockReturnValue({ text: STRONG_ANSWER });
  expect((await completeSession()).turns[0].transcript).toBe(STRONG_ANSWER);
});

it.each([{ text: '[BLANK_AUDIO]' }, { status: 415 }])('reports the reply %o as an inaudible answer', async (reply) => {
  const { uploadAnswer, completeSession } = await startVoiceSession();
  transcribe.mockReturnValue(reply);
  await uploadAnswer();

  expect((await completeSession({ requiresAudibleAnswers: true })).error.reason).toBe('inaudible_answer');
});

it('discards the transcript of a recording that was replaced', async () => {
  const { uploadAnswer, completeSession } = await startVoiceSession();
  const resolveTranscription = deferNextTranscription();
  await uploadAnswer();
  await waitForRequest();

  await uploadAnswer();
  resolveTranscription({ text: 'The first recording' });

  expect((await completeSession()).turns[0].transcript).toBe(STRONG_ANSWER);
});

it('refuses text mode once an answer is recorded', async () => {
  const { user, path, uploadAnswer } = await startVoiceSession();
  await uploadAnswer();

  expect((await user.client.put(path).send({ mode: 'text' })).status).toBe(409);
});

it('refuses a recording in text mode', async () => {
  const { user, path, uploadAnswer, getTurns } = await startVoiceSession();
  await user.client.put(path).send({ mode: 'text' });

  expect((await uploadAnswer()).status).toBe(400);
  expect((await getTurns())[0].status).toBe('unanswered');
});

it('deletes a recording that stays untranscribed for a day', async () => {
  const { uploadAnswer, getTurns } = await startVoiceSession();
  transcribe.mockReturnValue({ status: 503 });
  await uploadAnswer();

  backend.advanceClock(DAY_MS + 1000);
  await processRecordingBacklog(backend.dependencies);

  expect(await countRecordings()).toBe(0);
  expect((await getTurns())[0].status).toBe('inaudible');
});

it('takes over a recording only after the process that held it is killed', { timeout: 120_000 }, async () => {
  const { user, path, completeSession } = await startVoiceSession();
  const backendProcess = await startTestProcess(backend);
  deferNextTranscription();
  await createProcessClient(backendProcess, user).put(`${path}/turns/0`).attach('file', buildWav(1), 'recording');
  await waitForRequest();

  await processRecordingBacklog(backend.dependencies);
  expect(transcribe).toHaveBeenCalledTimes(1);

  await backendProcess.stop();
  backend.advanceClock(LEASE_DURATION_MS);
  expect((await completeSession()).turns[0].transcript).toBe(STRONG_ANSWER);
});

it('limits the recordings of sessions that are never completed', async () => {
  const { user, uploadAnswer } = await startVoiceSession();
  await consumeRateLimit(user.context, 'recordings', user.id, RATE_LIMITS.recordings.maxCount);

  expect((await uploadAnswer()).body.error.code).toBe('rate_limited');
});
