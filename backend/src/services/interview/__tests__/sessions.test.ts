import { expect, it } from 'vitest';
import {
  createCompletedSession,
  createMockSession,
  SESSION_INPUT,
  STRONG_ANSWER,
} from '../../../../test/factories/interview.ts';
import { postJob } from '../../../../test/factories/jobs.ts';
import { createApplication } from '../../../../test/factories/tracker.ts';
import { setUpBackend } from '../../../../test/setUpBackend.ts';
import { mockSessions } from '../../../db/schema/interview.ts';

const backend = await setUpBackend();
const createProUser = (options) => backend.createUser({ plan: 'pro', language: 'en', ...options });

it('requires the Pro plan', async () => {
  const { client } = await createProUser({ plan: 'standard' });

  expect((await client.post('/mock-sessions').send(SESSION_INPUT)).body.error.code).toBe('plan_required');
});

it('refuses a voice session at the monthly limit', async () => {
  const { client } = await createProUser({ usage: { voiceMocks: 8 } });

  expect((await client.post('/mock-sessions').send({ ...SESSION_INPUT, mode: 'voice' })).body.error.code).toBe(
    'quota_exceeded',
  );
});

it('refuses a voice session when no transcription server is configured', async () => {
  const { client } = await createProUser();

  expect((await client.post('/mock-sessions').send({ ...SESSION_INPUT, mode: 'voice' })).body.error.code).toBe(
    'coach_unavailable',
  );
});

it('grades a text session at the monthly limit and counts nothing', async () => {
  const { client } = await createProUser({ usage: { voiceMocks: 8 } });
  const { id } = (await client.post('/mock-sessions').send(SESSION_INPUT)).body;
  await client.put(`/mock-sessions/${id}/turns/0`).send({ transcript: STRONG_ANSWER });

  const { body } = await client.post(`/mock-sessions/${id}/complete`).send({});

  expect(body.score).toBeGreaterThanOrEqual(70);
  expect(body.verdictText).toContain('4 questions were left unanswered');
  expect((await client.get('/usage')).body.voiceMocks).toBe(8);
});

it("asks in the chosen language and gives the verdict in the user's", async () => {
  const user = await createProUser({ language: 'tr' });
  const { id } = await createMockSession(user, { language: 'en', answers: [STRONG_ANSWER] });

  const { body } = await user.client.post(`/mock-sessions/${id}/complete`).send({});

  expect(body.turns[0].question).toMatch(/^How did you/);
  expect(body.verdictText).toMatch(/^Puanınız/);
});

it("builds questions from a tracker card's posting", async () => {
  const user = await createProUser();
  const postingText =
    'Financial Analyst\nRequirements:\n- Experience in budgeting and IFRS is required\n- Fluent English';
  const job = await postJob(user, postingText);
  const application = await createApplication(user, { jobId: job.id, company: 'Boğaziçi Enerji', stage: 'recruiter' });

  const { turns } = await createMockSession(user, { questionSetId: 'posting', applicationId: application.id });

  expect(turns.map(({ question }) => question).join(' ')).toMatch(
    /Boğaziçi Enerji.*“budgeting”.*“IFRS”.*salary expectation/i,
  );
});

it.each([
  [0, {}, 'validation_failed'],
  [0, { transcript: ' \n ' }, 'validation_failed'],
  [0, { transcript: 'x'.repeat(6001) }, 'validation_failed'],
  [0, { transcript: 'My number is 10000000146' }, 'national_id_detected'],
  [5, { transcript: STRONG_ANSWER }, 'not_found'],
])('refuses invalid answer %#', async (index, body, code) => {
  const user = await createProUser();
  const { id } = await createMockSession(user);

  expect((await user.client.put(`/mock-sessions/${id}/turns/${index}`).send(body)).body.error.code).toBe(code);
});

it('keeps every one of five concurrent answers', async () => {
  const user = await createProUser();
  const { id } = await createMockSession(user);
  const transcripts = ['one', 'two', 'three', 'four', 'five'];

  await Promise.all(
    transcripts.map((transcript, index) => user.client.put(`/mock-sessions/${id}/turns/${index}`).send({ transcript })),
  );

  expect((await user.client.get(`/mock-sessions/${id}`)).body.turns.map((turn) => turn.transcript)).toEqual(
    transcripts,
  );
});

it('refuses to complete a session with no answer', async () => {
  const user = await createProUser();
  const { id } = await createMockSession(user);

  expect((await user.client.post(`/mock-sessions/${id}/complete`).send({})).body.error.reason).toBe('no_answers');
});

it('refuses an answer after the verdict', async () => {
  const user = await createProUser();
  const { id } = await createCompletedSession(user);

  expect((await user.client.put(`/mock-sessions/${id}/turns/1`).send({ transcript: 'Late' })).status).toBe(409);
});

it('retries the weakest question with its previous score', async () => {
  const user = await createProUser();
  const { id, turns } = await createCompletedSession(user, [STRONG_ANSWER, 'No idea.']);

  const { body } = await user.client.post(`/mock-sessions/${id}/retry`).send({ mode: 'text' });

  expect(body).toMatchObject({
    previousScore: turns[1].grade.score,
    turns: [{ question: turns[1].question, transcript: '' }],
  });
});

it("hides another user's session on every route", async () => {
  const path = `/mock-sessions/${(await createCompletedSession(await createProUser())).id}`;
  const { client } = await createProUser();

  const responses = await Promise.all([
    client.get(path),
    client.delete(path),
    client.put(path).send({ mode: 'text' }),
    client.put(`${path}/turns/0`).send({ transcript: 'Mine' }),
    ...['complete', 'retry', 'audio'].map((action) => client.post(`${path}/${action}`).send({ mode: 'text' })),
  ]);

  expect(responses.map(({ status }) => status)).toEqual(Array(7).fill(404));
});

it('removes a deleted session from the history', async () => {
  const user = await createProUser();
  const keptSession = await createCompletedSession(user);
  const deletedSession = await createMockSession(user);

  await user.client.delete(`/mock-sessions/${deletedSession.id}`);

  expect((await user.client.get('/mock-sessions')).body.items).toMatchObject([
    { id: keptSession.id, score: keptSession.score, questionCount: 5 },
  ]);
});

it('starts one session for a retried request', async () => {
  const { client } = await createProUser();
  const sendRequest = () => client.post('/mock-sessions').set('Idempotency-Key', 'start').send(SESSION_INPUT);

  await Promise.all([sendRequest().expect(200), sendRequest().expect(200)]);

  expect((await client.get('/mock-sessions')).body.items).toHaveLength(1);
});

it('stores no text of the client as the question set of a tracker card', async () => {
  const user = await createProUser();
  const input = { ...SESSION_INPUT, questionSetId: '10000000146', applicationId: (await createApplication(user)).id };

  expect((await user.client.post('/mock-sessions').send(input)).body.questionSetId).toBe('posting');
});

it('limits a user to 2,000 sessions', async () => {
  const { id: userId, client } = await createProUser();
  const row = { ...SESSION_INPUT, userId, title: {}, language: 'en', turns: [] };
  await backend.dependencies.db.insert(mockSessions).values(Array(2000).fill(row));

  expect((await client.post('/mock-sessions').send(SESSION_INPUT)).body.error).toMatchObject({
    reason: 'record_limit',
  });
});
