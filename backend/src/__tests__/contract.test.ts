import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { promisify } from 'node:util';
import difference from 'lodash/difference.js';
import supertest from 'supertest';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { buildRequiredEnvironment, startBackendProcess } from '../../test/backendProcess.ts';
import { createTestDatabase } from '../../test/databases.ts';
import { CV_TEXTS } from '../../test/factories/cvText.ts';
import { buildLogMutation } from '../../test/factories/logbook.ts';
import { POSTING_TEXTS } from '../../test/factories/postingText.ts';
import { buildMutation, sendMutations } from '../../test/factories/sync.ts';
import { buildRssFeed, startFeedServer } from '../../test/feedServer.ts';
import { startSmtpServer } from '../../test/smtpServer.ts';

// Released clients send these minimal bodies and read these fields, so this file imports no schema.

const [database, smtpServer, feedServer] = await Promise.all([
  createTestDatabase(),
  startSmtpServer(),
  startFeedServer(),
]);
feedServer.documents.set('/', buildRssFeed(['Toros Ambalaj 200 kişiyi işten çıkardı']));
const environment = buildRequiredEnvironment(database.url, smtpServer.url, 'http://127.0.0.1');
const backendProcess = await startBackendProcess({ ...environment, SIGNAL_FEED_URLS: feedServer.url });
afterAll(async () => {
  await backendProcess.stop();
  await Promise.all([database.drop(), smtpServer.close(), feedServer.close()]);
});

const email = 'elif@example.com';
const client = supertest.agent(backendProcess.url);

function runAdminCommand(...values) {
  const scriptPath = path.join(import.meta.dirname, '../admin/main.ts');
  return promisify(execFile)(process.execPath, [scriptPath, ...values], { env: environment });
}

async function sendRequest(method, route, body) {
  return (await client[method](route).send(body).expect(200)).body;
}

function expectFields(record, fieldNames) {
  expect(difference(fieldNames.split(' '), Object.keys(record))).toEqual([]);
}

const importCv = () => sendRequest('post', '/cv-versions/import', { text: CV_TEXTS.tr });
const createJob = () => sendRequest('post', '/jobs', { postingText: POSTING_TEXTS.financialAnalyst.tr });

beforeAll(async () => {
  await client.post('/auth/code').send({ email }).expect(204);
  const { token } = await sendRequest('post', '/auth/verify', { email, code: smtpServer.findSignInCode(email) });
  client.auth(token, { type: 'bearer' });
  await runAdminCommand('set-plan', email, 'pro');
});

it.each([
  ['/me', 'id email phone language plan createdAt deletionRequestedAt'],
  ['/usage', 'userId month tailoredCvs salaryLookups voiceMocks'],
  ['/daily-action', 'userId date text target'],
])('answers GET %s', async (route, fieldNames) => {
  expectFields(await sendRequest('get', route), fieldNames);
});

it.each(['finance', 'Finance', 'FİNANS'])('stores the onboarding function %s', async (name) => {
  const answers = { function: name, yearsExp: 6, city: 'İstanbul', target: 'new_job' };

  const profile = await sendRequest('put', '/onboarding-profile', answers);

  expect(profile).toMatchObject({ ...answers, function: 'finance' });
  expectFields(profile, 'userId grade payBandMin payBandMax');
});

it('imports a CV and accepts a fix', async () => {
  const [fix] = (await importCv()).fixes;

  const version = await sendRequest('post', `/cv-fixes/${fix.id}/accept`, { text: 'Kapanışı 4 gün kısalttım.' });

  expectFields(fix, 'id cvVersionId lineId kind suggestion status');
  expectFields(version, 'id userId parentId jobId title lines atsScore verdict createdAt fixes');
});

it.each([
  ['pdf', /pdf/],
  ['docx', /wordprocessingml/],
])('exports a CV as %s', async (format, contentType) => {
  await client.get(`/cv-versions/${(await importCv()).id}/file?format=${format}`).expect('Content-Type', contentType);
});

it('analyses a posting and tailors the CV', async () => {
  await importCv();
  const job = await createJob();

  expectFields(
    job,
    'id userId company role sourceUrl postingText matchScore matchedKeywords missingKeywords questions',
  );
  expectFields(await sendRequest('post', `/jobs/${job.id}/tailor`, {}), 'cvVersion changes removedSuggestions');
});

it('saves a job to the tracker', async () => {
  const application = await sendRequest('put', `/applications/${randomUUID()}`, { jobId: (await createJob()).id });

  expectFields(application, 'id userId jobId stage directorNote stageChangedAt');
});

it('syncs a logbook entry', async () => {
  const mutation = buildLogMutation();

  expect(await sendMutations({ client }, [mutation])).toEqual([{ id: mutation.id, status: 'applied' }]);
  expectFields(await sendRequest('get', `/log-entries/${mutation.recordId}`), 'id userId type title amount date');
});

it('calculates the net pay of an offer', async () => {
  const offer = await sendRequest('post', '/offers', { company: 'Ege', amountType: 'net', monthlyAmount: 85_000.5 });

  expect(offer.monthlyNetAmounts).toEqual(Array(12).fill(85_000.5));
  expectFields(offer, 'id userId company grossMonthly benefits alternatives bandMin bandMax scripts payrollYear');
});

it('repeats a result only for the same Idempotency-Key and body', async () => {
  const ids = [];
  for (const monthlyAmount of [90_000, 90_000, 95_000]) {
    const request = client.post('/offers').set('Idempotency-Key', 'offer-1');
    ids.push((await request.send({ company: 'Ege', amountType: 'gross', monthlyAmount })).body.id);
  }

  expect(ids.map((id) => id === ids[0])).toEqual([true, true, false]);
});

it('grades a case', async () => {
  const [caseStudy] = (await sendRequest('get', '/cases')).items;

  const attempt = await sendRequest('post', '/case-attempts', { caseId: caseStudy.id, answer: 'Fiyatı artırırım.' });

  expectFields(caseStudy, 'prompt');
  expectFields(attempt, 'id userId caseId answer grade feedback createdAt');
});

it('completes a text mock interview', async () => {
  const [{ id: questionSetId }] = (await sendRequest('get', '/question-sets')).items;
  const { id } = await sendRequest('post', '/mock-sessions', { role: 'Analist', questionSetId, mode: 'text' });
  await sendRequest('put', `/mock-sessions/${id}/turns/0`, { transcript: 'Kapanışı 4 gün kısalttım.' });

  const session = await sendRequest('post', `/mock-sessions/${id}/complete`, {});

  expectFields(session, 'id userId role turns verdictText verdictAudioUrl createdAt score');
});

it('lists the imported and polled signals of a followed company', async () => {
  await runAdminCommand('import-signals', path.join(import.meta.dirname, 'filings.csv'));
  await sendMutations({ client }, [buildMutation({ entity: 'companyFollow', fields: { company: 'Toros Ambalaj' } })]);
  const listSignals = async () => (await sendRequest('get', '/signals')).items;

  await expect
    .poll(listSignals, { timeout: 30_000, interval: 200 })
    .toMatchObject([{ type: 'layoff' }, { type: 'filing' }]);
  expectFields((await listSignals())[0], 'id company type title date sourceUrl');
});

it('allows export but no edit until a deletion request is cancelled', async () => {
  await sendRequest('post', '/account/deletion');

  expect((await client.put('/me').send({ language: 'en' })).body.error.code).toBe('account_locked');
  expectFields(await sendRequest('post', '/export'), 'user applications logEntries');
  expect((await sendRequest('delete', '/account/deletion')).deletionRequestedAt).toBeNull();
});
