import { groupCvEntries } from '@kerteriz/shared/cv';
import { describe, expect, it } from 'vitest';
import { CV_TEXTS } from '../../../../test/factories/cvText.ts';
import { POSTING_TEXTS } from '../../../../test/factories/postingText.ts';
import { createApplicant } from '../../../../test/factories/tailoring.ts';
import { setUpBackend } from '../../../../test/setUpBackend.ts';

const backend = await setUpBackend();

async function createTailoring({ cvText, postingText, ...userOptions } = {}) {
  const account = await backend.createUser({ language: 'tr', plan: 'standard', ...userOptions });
  const user = await createApplicant(account, { cvText, postingText });
  const { body } = await user.client
    .post(`/jobs/${user.jobId}/tailor`)
    .set('Idempotency-Key', 'first-attempt')
    .send({});
  const getUsedCount = async () => (await user.client.get('/usage')).body.tailoredCvs;
  return { user, body, getUsedCount, path: `/jobs/${user.jobId}/tailoring` };
}

describe('with no model', () => {
  it('stores a variant for the job and counts it', async () => {
    const { user, body, getUsedCount } = await createTailoring();

    expect((await user.client.get(`/cv-versions/${body.cvVersion.id}`)).body.jobId).toBe(user.jobId);
    expect(await getUsedCount()).toBe(1);
  });

  it('moves the highest-scoring matching bullet to the top of its job', async () => {
    const { user, body } = await createTailoring();

    expect(groupCvEntries(body.cvVersion.lines)[0].bullets[0].id).toBe(user.getLineId('tahmin modelini'));
  });

  it('keeps every line in its job, and every employer, title and date unchanged', async () => {
    const { user, body } = await createTailoring();
    const getOutline = (lines) => lines.map((line) => (['bullet', 'text'].includes(line.kind) ? line.entryId : line));

    expect(getOutline(body.cvVersion.lines)).toEqual(getOutline(user.lines));
  });

  it('stores the highlights on the lines of the variant', async () => {
    const { user, body } = await createTailoring();

    expect(body.cvVersion.lines.find(({ id }) => id === user.getLineId('SAP FI')).highlights).toEqual(['SAP FI']);
  });

  it.each([
    ['Aylık IFRS raporlarını hazırladım.', 'Aylık UFRS raporlarını hazırladım.'],
    ["Raporları IFRS'e göre hazırladım.", "Raporları UFRS'ye göre hazırladım."],
  ])("uses the posting's term in %s", async (before, after) => {
    const { body } = await createTailoring({
      cvText: CV_TEXTS.tr.replace('Yönetim raporlarının hazırlanması', before),
      postingText: POSTING_TEXTS.financialController.tr,
    });

    expect(body.changes).toContainEqual(expect.objectContaining({ kind: 'term', before, after }));
  });

  it.each([
    ['SGK bildirgelerini hazırladım.', 'SGK mevzuatına hakim'],
    ['Power BI raporlarını hazırladım.', 'PowerBI kullanabilen'],
  ])('keeps the term in "%s" for "%s"', async (text, requirement) => {
    const { body } = await createTailoring({
      cvText: CV_TEXTS.tr.replace('Yönetim raporlarının hazırlanması', text),
      postingText: requirement,
    });

    expect(body.cvVersion.lines).toContainEqual(expect.objectContaining({ text }));
  });

  it("names the CV's own term when it only implies the posting's", async () => {
    const { body } = await createTailoring({
      cvText: CV_TEXTS.tr.replace('Yönetim raporlarının hazırlanması', 'PostgreSQL ile 12 rapor hazırladım.'),
      postingText: 'SQL bilen',
    });

    expect(body.changes.find(({ kind }) => kind === 'move').reason).toMatch(/“SQL”.*“PostgreSQL”/);
  });

  it('does not move a beginner skill to the start of a list', async () => {
    const { body } = await createTailoring({
      cvText: CV_TEXTS.tr.replace(/Excel, SAP FI.*/, 'Figma, Power BI (temel), Excel'),
    });

    expect(body.changes.find(({ kind }) => kind === 'reorder').after).toBe('Excel, Figma, Power BI (temel)');
  });

  it('sorts a skill list without splitting a parenthesis', async () => {
    const cvText = CV_TEXTS.tr.replace(/Excel, SAP FI.*/, 'Araçlar: Photoshop, Excel (pivot, makro), Figma');
    const { body } = await createTailoring({ cvText });

    expect(body.changes.find(({ kind }) => kind === 'reorder').after).toBe(
      'Araçlar: Excel (pivot, makro), Photoshop, Figma',
    );
  });

  it('names a missing keyword in the advice and does not add it', async () => {
    const { body } = await createTailoring();

    expect(body.advice).toContain('Power BI');
    expect(JSON.stringify(body.cvVersion.lines)).not.toContain('Power BI');
  });
});

describe('quota', () => {
  it.each([
    ['nothing', 'Python, Kubernetes ve Docker konularında deneyimli'],
    ['only Office', 'Python ve MS Office konularında deneyimli'],
  ])('counts nothing when %s matches', async (_description, postingText) => {
    const { body, getUsedCount } = await createTailoring({ postingText, cvText: CV_TEXTS.tr.replace("Excel'de ", '') });

    expect(body).toMatchObject({ id: null, changes: [] });
    expect(await getUsedCount()).toBe(0);
  });

  it('rejects a run at the limit', async () => {
    const { body, getUsedCount } = await createTailoring({ usage: { tailoredCvs: 30 } });

    expect(body.error.code).toBe('quota_exceeded');
    expect(await getUsedCount()).toBe(30);
  });

  it('answers a retry with the first result', async () => {
    const { user, body } = await createTailoring({ plan: 'free' });

    const retry = await user.client.post(`/jobs/${user.jobId}/tailor`).set('Idempotency-Key', 'first-attempt').send({});

    expect(retry.body).toEqual(body);
  });
});

describe('a stored tailoring', () => {
  it('saves a selection at the limit, without more quota', async () => {
    const { user, path, getUsedCount } = await createTailoring({ plan: 'free' });

    await user.client.put(path).send({ selectedChangeIds: [] });

    const { body } = await user.client.get(path);
    expect(body.cvVersion).toMatchObject({ jobId: user.jobId, lines: user.lines });
    expect(body.scoreAfter).toBe(body.scoreBefore);
    expect(await getUsedCount()).toBe(1);
  });

  it('creates no version for an unchanged selection', async () => {
    const { user, body, path } = await createTailoring();

    const response = await user.client.put(path).send({ selectedChangeIds: body.changes.map(({ id }) => id) });

    expect(response.body.cvVersion.id).toBe(body.cvVersion.id);
  });

  it('rejects an unknown change id', async () => {
    const { user, path } = await createTailoring();

    expect((await user.client.put(path).send({ selectedChangeIds: ['unknown'] })).body.error.code).toBe('conflict');
  });

  it('is outdated once the active CV changes', async () => {
    const { user, path } = await createTailoring();
    expect((await user.client.get(path)).body.isOutdated).toBe(false);

    await createApplicant(user, { cvText: CV_TEXTS.en });

    expect((await user.client.get(path)).body.isOutdated).toBe(true);
  });

  it.each([
    ['get', 'tailoring'],
    ['put', 'tailoring'],
    ['post', 'tailor'],
    ['get', 'cover-letter'],
    ['post', 'cover-letter'],
  ])("answers %s %s of another user's job with not_found", async (method, resource) => {
    const { user } = await createTailoring();
    await user.client.post(`/jobs/${user.jobId}/cover-letter`).send({});
    const { client } = await backend.createUser();

    expect((await client[method](`/jobs/${user.jobId}/${resource}`).send({ selectedChangeIds: [] })).status).toBe(404);
  });
});

it.each(['tailor', 'cover-letter'])('requires a CV for %s', async (resource) => {
  const { client } = await backend.createUser();
  const { body: job } = await client.post('/jobs').send({ postingText: POSTING_TEXTS.budgetManager.tr });

  expect((await client.post(`/jobs/${job.id}/${resource}`).send({})).body.error.reason).toBe('cv_required');
});

it.each(['tailoring', 'cover-letter'])('has no %s for a deleted job', async (resource) => {
  const { client, jobId } = (await createTailoring()).user;
  await client.post(`/jobs/${jobId}/cover-letter`).expect(200);

  await client.delete(`/jobs/${jobId}`).expect(204);

  expect((await client.get(`/jobs/${jobId}/${resource}`)).status).toBe(404);
});
