import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { CASE_ANSWERS, SAMPLE_CASE_ID } from '../../../../test/factories/cases.ts';
import { setUpBackend } from '../../../../test/setUpBackend.ts';
import { caseAttempts } from '../../../db/schema/cases.ts';
import { createCaseAttempt } from '../attempts.ts';

const backend = await setUpBackend();
const INPUT = { caseId: SAMPLE_CASE_ID, answer: CASE_ANSWERS.wrong.en };

function createProUser() {
  return backend.createUser({ plan: 'pro', language: 'en' });
}

it('lists cases without their solutions', async () => {
  const { client } = await createProUser();

  const { body } = await client.get('/cases');

  expect(Object.keys(body.items[0])).toEqual(['id', 'category', 'difficulty', 'title', 'prompt', 'exhibit']);
  expect(JSON.stringify(body)).not.toMatch(/5,?702,?400/);
});

it('returns the feedback and the model answer with an attempt', async () => {
  const { client } = await createProUser();

  const { body } = await client.post('/case-attempts').send(INPUT);

  expect(body.feedback).toContain('“138,800 TL” is wrong. The calculation you wrote gives 118,800.');
  expect(body.modelAnswer.steps.at(-1).result).toBe('₺5,702,400');
});

it('stores a retried request once', async () => {
  const { client } = await createProUser();
  const key = randomUUID();

  await Promise.all(
    [1, 2].map(() => client.post('/case-attempts').set('Idempotency-Key', key).send(INPUT).expect(200)),
  );

  expect((await client.get('/case-attempts')).body.items).toHaveLength(1);
});

it('refuses an attempt on the Standard plan', async () => {
  const { client } = await backend.createUser({ plan: 'standard' });

  expect((await client.post('/case-attempts').send(INPUT)).body.error.code).toBe('plan_required');
});

it('keeps an attempt readable on the Free plan', async () => {
  const { client, context } = await backend.createUser({ plan: 'free' });
  const attempt = await createCaseAttempt(context, INPUT);

  expect((await client.get(`/case-attempts/${attempt.id}`)).body).toEqual(attempt);
});

it("hides another user's attempt", async () => {
  const { id } = await createCaseAttempt((await createProUser()).context, INPUT);
  const { client } = await createProUser();

  expect((await client.get(`/case-attempts/${id}`)).status).toBe(404);
  expect((await client.get('/case-attempts')).body.items).toEqual([]);
});

it.each([
  ['an unknown case', { caseId: 'unknown' }, 'not_found'],
  ['a blank answer', { answer: ' \n' }, 'validation_failed'],
  ['6,001 characters', { answer: 'a'.repeat(6001) }, 'validation_failed'],
  ['a national ID', { answer: 'Kimlik 10000000146' }, 'national_id_detected'],
])('refuses %s', async (_, fields, code) => {
  const { client } = await createProUser();

  expect((await client.post('/case-attempts').send({ ...INPUT, ...fields })).body.error.code).toBe(code);
});

it('deletes an attempt, also on the Free plan', async () => {
  const { client, context } = await backend.createUser({ plan: 'free' });
  const { id } = await createCaseAttempt(context, INPUT);

  await client.delete(`/case-attempts/${id}`);

  expect((await client.get('/case-attempts')).body.items).toEqual([]);
});

it("does not delete another user's attempt", async () => {
  const owner = await createProUser();
  const { id } = await createCaseAttempt(owner.context, INPUT);
  const { client } = await createProUser();

  expect((await client.delete(`/case-attempts/${id}`)).status).toBe(404);
  expect((await owner.client.get(`/case-attempts/${id}`)).status).toBe(200);
});

it('limits a user to 2,000 attempts', async () => {
  const { id: userId, client } = await createProUser();
  await backend.dependencies.db
    .insert(caseAttempts)
    .values(Array(2000).fill({ ...INPUT, userId, grade: 0, review: {} }));

  expect((await client.post('/case-attempts').send(INPUT)).body.error).toMatchObject({ reason: 'record_limit' });
});
