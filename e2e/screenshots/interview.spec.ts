import { createCompletedSession, createMockSession, STRONG_ANSWER } from '../../backend/test/factories/interview.ts';
import { buildWav } from '../../backend/test/factories/speech.ts';
import { SAMPLE_ANSWERS } from '../../dev/server/seed/interviewAnswers.ts';
import { expect, test } from '../support/fixtures.ts';
import { startRecording } from '../support/interviewDriver.ts';
import { loadMessages } from '../support/messages.ts';
import { mockTimeout } from '../support/mockTimeout.ts';
import { captureLoadingStates } from '../support/screenStates.ts';

/** Each recording takes the next of these; with none left it is inaudible. */
const transcripts: string[] = [];
test.use({
  backendOptions: { overrides: { transcriber: { transcribeAudio: async () => transcripts.shift() ?? '' } } },
});

test('setup', async ({ app, page, language, capture, createUser }) => {
  const { interview } = loadMessages(language);
  const user = await createUser({ plan: 'pro', seed: 'history', usage: { voiceMocks: 3 } });
  await captureLoadingStates(
    { app, language, capture },
    { user, path: '/interview', apiPath: '/question-sets', name: 'interview/setup' },
  );
  await expect(page.getByText(interview.history.trend)).toBeVisible();
  await capture('interview/setup');

  await page.getByRole('button', { name: interview.setup.questionSet }).click();
  await capture('interview/question-sets');

  const [application] = (await user.client.get('/applications')).body.items;
  await createMockSession(user);
  await app.open(`/interview?applicationId=${application.id}`, user);
  await expect(page.getByText(interview.history.unfinished)).toBeVisible();
  await capture('interview/setup-posting');
});

test('locked and at the limit', async ({ app, page, language, capture, createUser }) => {
  const { interview } = loadMessages(language);
  await app.open('/interview', await createUser());
  await expect(page.getByText(interview.locked.title)).toBeVisible();
  await capture('interview/locked');

  await app.open('/interview', await createUser({ plan: 'pro', usage: { voiceMocks: 8 } }));
  await expect(page.getByText(interview.setup.limitTitle)).toBeVisible();
  await capture('interview/at-limit');
  await app.setOffline(true);
  await capture('interview/setup-offline');
});

test('read-only account', async ({ app, page, capture, createUser }) => {
  const user = await createUser({ plan: 'pro', deletionRequestedAt: new Date().toISOString() });
  const { id, turns } = await createMockSession(user);
  await app.open(`/interview/${id}`, user);
  await expect(page.getByText(turns[0].question)).toBeVisible();
  await capture('interview/read-only');
});

test('recording', async ({ app, page, context, language, capture, createUser }) => {
  const { interview, common } = loadMessages(language);
  await context.grantPermissions(['microphone']);
  const user = await createUser({ plan: 'pro' });
  const { id } = await createMockSession(user, { mode: 'voice', answers: [STRONG_ANSWER] });
  await app.open(`/interview/${id}`, user);
  await expect(page.getByText(interview.question.privacy)).toBeVisible();
  await capture('interview/question');

  await startRecording(page, language);
  await capture('interview/recording');

  await app.setOffline(true);
  await page.getByRole('button', { name: interview.question.finish }).click();
  await page.getByRole('button', { name: common.actions.close }).click();
  await capture('interview/exit');

  await page.getByRole('button', { name: interview.exit.finishEarly }).click();
  await expect(page.getByText(interview.grading.offline)).toBeVisible();
  await capture('interview/grading-offline');

  await mockTimeout(page, '/complete');
  await app.setOffline(false);
  await expect(page.getByText(common.errors.coach_timeout.title)).toBeVisible();
  await capture('interview/grading-timed-out');

  await page.getByRole('button', { name: common.actions.retry }).click();
  await expect(page.getByText(interview.grading.inaudibleMessage)).toBeVisible();
  await capture('interview/inaudible');
});

test('paused and failed recording', async ({ app, page, context, language, capture, createUser }) => {
  const { question } = loadMessages(language).interview;
  await context.grantPermissions(['microphone']);
  const user = await createUser({ plan: 'pro' });
  await app.open(`/interview/${(await createMockSession(user, { mode: 'voice' })).id}`, user);
  await page.evaluate(() => {
    const { start } = MediaRecorder.prototype;
    MediaRecorder.prototype.start = function () {
      start.call(this);
      window.addEventListener('interruption', () => this.pause(), { once: true });
    };
  });
  await startRecording(page, language);
  await page.evaluate(() => window.dispatchEvent(new Event('interruption')));
  await expect(page.getByText(question.pausedTitle)).toBeVisible();
  await capture('interview/recording-paused');

  await page.getByRole('button', { name: question.restart }).click();
  await page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new Error('The microphone is in use'));
  });
  await page.getByRole('button', { name: question.record, exact: true }).click();
  await expect(page.getByText(question.failedTitle)).toBeVisible();
  await capture('interview/recording-failed');
});

test('microphone denied and text mode', async ({ app, page, context, language, capture, createUser }) => {
  const { interview } = loadMessages(language);
  await context.grantPermissions([]);
  const user = await createUser({ plan: 'pro' });
  await app.open(`/interview/${(await createMockSession(user, { mode: 'voice' })).id}`, user);
  await expect(page.getByText(interview.microphone.title)).toBeVisible();
  await capture('interview/microphone-denied');

  await page.getByRole('button', { name: interview.microphone.useText }).click();
  await page.getByRole('textbox').fill(SAMPLE_ANSWERS[language][0]);
  await capture('interview/text-answer');
});

test('voice verdict', async ({ app, page, language, capture, createUser }) => {
  const { interview, speech } = loadMessages(language);
  const user = await createUser({ plan: 'pro' });
  const { id } = await createMockSession(user, { mode: 'voice' });
  for (const [index, answer] of SAMPLE_ANSWERS[language].entries()) {
    transcripts.push(answer);
    const measurements = { durationMs: 55 * answer.length, longPauseCount: index % 2 };
    await user.client
      .put(`/mock-sessions/${id}/turns/${index}`)
      .field(measurements)
      .attach('file', buildWav(1), 'answer.wav');
    await expect.poll(() => transcripts).toEqual([]);
  }
  await app.open(`/interview/${id}`, user);
  await page.getByRole('button', { name: interview.verdict.listen }).click();
  await expect(page.getByRole('button', { name: speech.pause })).toBeVisible();
  await page.getByRole('button', { name: interview.verdict.showDetails }).first().dispatchEvent('click');
  await capture('interview/verdict');

  await page.getByRole('button', { name: interview.verdict.retry }).click();
  await capture('interview/retry');
});

test('verdict on a very long answer with failed audio', async ({ app, page, language, capture, createUser }) => {
  const { interview, speech } = loadMessages(language);
  const user = await createUser({ plan: 'pro' });
  await app.open(`/interview/${(await createCompletedSession(user, ['Muvaffakiyet'.repeat(400)])).id}`, user);
  await page.route('**/audio', (route) => route.abort());
  await page.getByRole('button', { name: interview.verdict.listen }).click();
  await expect(page.getByText(speech.failed)).toBeVisible();
  await capture('interview/verdict-audio-failed');

  await page.getByRole('button', { name: interview.deletion.action }).click();
  await capture('interview/delete');
});
