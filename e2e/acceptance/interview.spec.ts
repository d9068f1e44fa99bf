import { STRONG_ANSWER } from '../../backend/test/factories/interview.ts';
import { startSpeechServer } from '../../backend/test/speechServer.ts';
import { test as baseTest, expect } from '../support/fixtures.ts';
import { startRecording } from '../support/interviewDriver.ts';

const NEXT_QUESTION_LIMIT_MS = 2000;

/** The speech server answers no request until this resolves. */
let transcriptionGate = Promise.resolve();

const test = baseTest.extend({
  backendOptions: [
    async ({ browserName: _browserName }, use) => {
      const server = await startSpeechServer();
      server.setTranscriber(async ({ fileName }) => {
        await transcriptionGate;
        return fileName === 'answer.webm' ? { text: STRONG_ANSWER } : { status: 415 };
      });
      await use({ environment: server.environment });
      await server.close();
    },
    { scope: 'worker' },
  ],
});

/** Runs in the page, so that the time holds none of Playwright's own delays. */
async function measureClickToText(button: HTMLElement, text: string): Promise<number> {
  const startTime = performance.now();
  button.click();
  while (!document.body.textContent?.includes(text)) await new Promise(requestAnimationFrame);
  return Math.round(performance.now() - startTime);
}

test.beforeEach(async ({ app, page, createUser }) => {
  await app.open('/interview', await createUser({ plan: 'pro', usage: { voiceMocks: 3 } }));
  await page.getByRole('textbox', { name: 'Role' }).fill('Planner');
});

test('acceptance check 9: a denied microphone offers text mode and leaves the counter unchanged', async ({
  page,
  context,
}) => {
  await context.grantPermissions([]);
  await page.getByRole('button', { name: 'Start voice mock' }).click();
  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();

  await page.getByRole('button', { name: 'Answer in text' }).click();
  for (const questionNumber of [1, 2, 3, 4, 5]) {
    await expect(page.getByText(`Question ${questionNumber} / 5`)).toBeVisible();
    await page.getByRole('textbox', { name: 'Your answer' }).fill(STRONG_ANSWER);
    await page.getByRole('button', { name: 'Send answer' }).click();
  }
  await expect(page.getByRole('img', { name: /^Interview score/ })).toBeVisible();

  await page.getByRole('button', { name: 'Close' }).click();
  await expect(page.getByText('Past mocks')).toBeVisible();
  await expect(page.getByText('3 / 8 voice mocks this month')).toBeVisible();
});

test('a voice interview advances before transcription and ends in a verdict that plays', async ({ page, context }) => {
  const { promise, resolve: allowTranscription } = Promise.withResolvers();
  transcriptionGate = promise;
  await context.grantPermissions(['microphone']);
  await page.getByRole('button', { name: 'Start voice mock' }).click();

  for (const nextTitle of ['Question 2', 'Question 3', 'Question 4', 'Question 5', 'Verdict']) {
    await startRecording(page, 'en');
    const delayMs = await page.getByRole('button', { name: 'Finish' }).evaluate(measureClickToText, nextTitle);
    test.info().annotations.push({ type: nextTitle, description: `${delayMs} ms` });

    expect(delayMs).toBeLessThan(NEXT_QUESTION_LIMIT_MS);
  }
  allowTranscription();
  await expect(page.getByText('long pauses')).toBeVisible();
  await expect(page.getByRole('img', { name: /^Answer score/ })).toHaveCount(5);

  await page.getByRole('button', { name: 'Listen to the verdict' }).click();
  await expect(page.getByText(/^0:0[2-9] \/ /)).toBeVisible();

  await page.getByRole('button', { name: 'Close' }).click();
  await expect(page.getByText('4 / 8 voice mocks this month')).toBeVisible();
});

test('an answer recorded offline survives a restart and is graded', async ({ app, page, context }) => {
  await context.grantPermissions(['microphone']);
  await page.getByRole('button', { name: 'Start voice mock' }).click();
  await startRecording(page, 'en');
  await app.setOffline(true);
  await page.getByRole('button', { name: 'Finish' }).click();
  await expect(page.getByText('Question 2 / 5')).toBeVisible();

  await page.reload();
  await expect(page.getByText('Question 2 / 5')).toBeVisible();
  await app.setOffline(false);
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Grade what I have answered' }).click();

  await expect(page.getByText('Question 1 · Achievement')).toBeVisible();
});
