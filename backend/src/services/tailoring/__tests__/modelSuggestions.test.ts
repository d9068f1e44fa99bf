import { expect, it } from 'vitest';
import { createApplicant } from '../../../../test/factories/tailoring.ts';
import { setUpModelBackend } from '../../../../test/setUpModelBackend.ts';

const { backend, model } = await setUpModelBackend({ environment: { COACH_TIMEOUT_MS: '3000' } });

async function createEnglishApplicant() {
  return createApplicant(await backend.createUser({ language: 'en' }));
}

async function tailorWithSuggestion(sourceText, text) {
  const user = await createEnglishApplicant();
  const lineId = sourceText ? user.getLineId(sourceText) : 'unknown';
  model.setReplies({ json: { suggestions: [{ lineId, text }] } });
  const { body } = await user.client.post(`/jobs/${user.jobId}/tailor`).send({});
  return { lineId, removed: body.removedSuggestions, texts: body.cvVersion.lines.map((line) => line.text) };
}

it('applies a faithful rewording', async () => {
  const text = 'Cut overdue receivables by 27% within eight months.';

  expect((await tailorWithSuggestion('overdue', text)).texts).toContain(text);
});

it.each([
  ['a new employer', 'Reconciled', 'Reconciled bank and customer accounts at akbank.'],
  ['a keyword of the posting', 'Reconciled', 'Reconciled bank and customer accounts in Power BI.'],
  ['a fact of another line', 'Reconciled', 'Reconciled bank and customer accounts with 9 departments.'],
  ['an edited title', 'Senior Finance', 'Finance Specialist, Senior'],
  ['an edited date', 'Jan 2023', '2023 – Present'],
  ['an unknown line', null, 'Prepared reports.'],
])('removes a suggestion with %s', async (_, sourceText, text) => {
  const { lineId, removed, texts } = await tailorWithSuggestion(sourceText, text);

  expect(removed).toEqual([{ lineId, text, reason: expect.stringMatching(/not in your CV/i) }]);
  expect(texts).not.toContain(text);
});

it('removes a suggestion that omits a fact, and names the word', async () => {
  const { removed } = await tailorWithSuggestion('overdue', 'Cut receivables by 27% within eight months.');

  expect(removed).toMatchObject([{ reason: expect.stringContaining('“overdue”') }]);
});

it('sends no name, contact line or employer', async () => {
  await tailorWithSuggestion(null, '');

  expect(model.requestBodies[0]).toContain('overdue receivables');
  expect(model.requestBodies[0]).not.toMatch(/elif|kaya|532|Marmara/i);
});

it.each([
  [{ content: '{"suggestions": [' }, 'coach_unavailable'],
  [{ status: 500 }, 'coach_unavailable'],
  [{ isHanging: true }, 'coach_timeout'],
])('answers the reply %j with %s and counts nothing', async (reply, code) => {
  const { client, jobId } = await createEnglishApplicant();
  model.setReplies(reply);

  expect((await client.post(`/jobs/${jobId}/tailor`).send({})).body.error.code).toBe(code);
  expect((await client.get('/usage')).body.tailoredCvs).toBe(0);
});

it('keeps only the faithful paragraphs of a reworded cover letter', async () => {
  const { client, jobId } = await createEnglishApplicant();
  const rewording = 'As Finance Specialist at Ege Lojistik, I cut overdue receivables by 27% in eight months.';
  model.setReplies({
    json: { paragraphs: ['At Marmara Gıda I reduced overdue receivables by 27%.', rewording, 'I hold an MBA.'] },
  });

  await client.post(`/jobs/${jobId}/cover-letter`).send({});

  const { text } = (await client.get(`/jobs/${jobId}/cover-letter`)).body;
  expect(text).toContain(rewording);
  expect(text).not.toMatch(/MBA|At Marmara/);
});
