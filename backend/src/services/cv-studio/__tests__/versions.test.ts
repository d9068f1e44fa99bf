import { randomUUID } from 'node:crypto';
import omit from 'lodash/omit.js';
import { describe, expect, it, vi } from 'vitest';
import { buildCvLines } from '../../../../test/factories/cvStudio.ts';
import { putOnboardingProfile } from '../../../../test/factories/onboarding.ts';
import { buildMutation, sendMutations } from '../../../../test/factories/sync.ts';
import { setUpBackend } from '../../../../test/setUpBackend.ts';
import { cvVersions } from '../../../db/schema/cvStudio.ts';
import { getRecord } from '../../sync/records.ts';
import { createCvVersion, findActiveCv, MAX_CV_VERSION_COUNT } from '../versions.ts';

const generateJson = vi.fn();
const backend = await setUpBackend({ overrides: { languageModel: { generateJson } } });

const CLOSE = 'Responsible for the month-end close.';
const REPORTS = 'Preparation of management reports';
const RESULT = 'Reduced overdue receivables by 27%.';
const NEW_VERSION = { lines: buildCvLines([CLOSE, REPORTS, RESULT]), title: 'CV', origin: 'import' } as const;

async function createUserWithCv() {
  const user = await backend.createUser({ language: 'en' });
  const cv = await createCvVersion(user.context, NEW_VERSION);
  const acceptFix = (fix, body = {}) => user.client.post(`/cv-fixes/${fix.id}/accept`).send(body);
  const setFixStatus = (fix, status) =>
    sendMutations(user, [buildMutation({ entity: 'cvFix', recordId: fix.id, fields: { status } })]);
  return { user, cv, acceptFix, setFixStatus };
}

const findFix = (cv, kind, lineText) => cv.fixes.find((fix) => fix.kind === kind && fix.lineText === lineText);
const listBullets = (cv) => cv.lines.filter(({ kind }) => kind === 'bullet').map(({ text }) => text);

it('refuses a version beyond the record limit', async () => {
  const { user, cv } = await createUserWithCv();
  const row = omit(await getRecord(user.context, cvVersions, cv.id), 'sequence');
  const copies = Array.from({ length: MAX_CV_VERSION_COUNT - 1 }, () => ({ ...row, id: randomUUID() }));
  await user.context.db.insert(cvVersions).values(copies);

  await expect(createCvVersion(user.context, NEW_VERSION)).rejects.toThrow(
    `limited to ${MAX_CV_VERSION_COUNT} records`,
  );
});

describe('accepting a fix', () => {
  it('creates a rescored child version', async () => {
    const { cv, acceptFix } = await createUserWithCv();
    const fix = findFix(cv, 'clarity', REPORTS);

    const { body } = await acceptFix(fix, { text: fix.suggestion });

    expect(body).toMatchObject({ parentId: cv.id, origin: 'fix', atsScore: cv.atsScore + fix.scoreGain });
    expect(body.lines).toContainEqual(
      expect.objectContaining({ id: fix.lineId, text: 'Prepared management reports.' }),
    );
  });

  it.each([undefined, 'Cut the close by X%.', 'Cut the close to [number] days.', 'Cut the close to __ days.'])(
    'rejects the placeholder in %s',
    async (text) => {
      const { cv, acceptFix } = await createUserWithCv();

      const { body } = await acceptFix(findFix(cv, 'quantify', CLOSE), { text });

      expect(body.error).toMatchObject({ code: 'validation_failed', reason: 'placeholder' });
    },
  );

  it('rejects an unchanged line', async () => {
    const { cv, acceptFix } = await createUserWithCv();

    expect((await acceptFix(findFix(cv, 'clarity', CLOSE), { text: CLOSE })).body.error.reason).toBe('unchanged');
  });

  it('keeps later edits when the fix belongs to an older version', async () => {
    const { cv, acceptFix } = await createUserWithCv();
    await acceptFix(findFix(cv, 'clarity', REPORTS));
    await acceptFix(findFix(cv, 'clarity', CLOSE));

    const { body } = await acceptFix(cv.fixes.find(({ operation }) => operation.type === 'move'));

    expect(listBullets(body)).toEqual([RESULT, 'Handled the month-end close.', 'Prepared management reports.']);
  });

  it('refuses a fix whose line has changed since', async () => {
    const { cv, acceptFix } = await createUserWithCv();
    await acceptFix(findFix(cv, 'quantify', CLOSE), { text: 'Cut the close to 5 days.' });

    expect((await acceptFix(findFix(cv, 'clarity', CLOSE))).body.error).toMatchObject({
      code: 'conflict',
      reason: 'stale_fix',
    });
  });

  it('applies two concurrent fixes in turn', async () => {
    const { user, cv, acceptFix } = await createUserWithCv();

    await Promise.all([CLOSE, REPORTS].map((text) => acceptFix(findFix(cv, 'clarity', text))));

    expect(listBullets(await findActiveCv(user.context))).toEqual([
      'Handled the month-end close.',
      'Prepared management reports.',
      RESULT,
    ]);
  });

  it('creates one version for a retried request', async () => {
    const { cv, acceptFix } = await createUserWithCv();
    const fix = findFix(cv, 'clarity', REPORTS);
    const { body: version } = await acceptFix(fix).expect(200);

    expect((await acceptFix(fix)).body.id).toBe(version.id);
  });

  it("does not find another user's fix", async () => {
    const [owner, otherUser] = await Promise.all([createUserWithCv(), createUserWithCv()]);

    expect((await otherUser.acceptFix(findFix(owner.cv, 'clarity', REPORTS))).status).toBe(404);
  });
});

describe('a dismissed fix', () => {
  it('stays dismissed after its line is reworded', async () => {
    const { cv, acceptFix, setFixStatus } = await createUserWithCv();
    await setFixStatus(findFix(cv, 'quantify', REPORTS), 'dismissed');

    const { body } = await acceptFix(findFix(cv, 'clarity', REPORTS));

    expect(findFix(body, 'quantify', 'Prepared management reports.').status).toBe('dismissed');
  });

  it('stays dismissed in a new upload', async () => {
    const { user, cv, setFixStatus } = await createUserWithCv();
    await setFixStatus(findFix(cv, 'clarity', REPORTS), 'dismissed');

    expect(findFix(await createCvVersion(user.context, NEW_VERSION), 'clarity', REPORTS).status).toBe('dismissed');
  });

  it('is reopened in later versions by Undo', async () => {
    const { user, cv, acceptFix, setFixStatus } = await createUserWithCv();
    await setFixStatus(findFix(cv, 'clarity', REPORTS), 'dismissed');
    await acceptFix(findFix(cv, 'clarity', CLOSE));

    await setFixStatus(findFix(cv, 'clarity', REPORTS), 'open');

    expect(findFix(await findActiveCv(user.context), 'clarity', REPORTS).status).toBe('open');
  });
});

describe('versions', () => {
  it('scores a chain of offline edits and activates the last', async () => {
    const { user, cv } = await createUserWithCv();
    const first = buildMutation({
      entity: 'cvVersion',
      fields: { parentId: cv.id, title: 'A', lines: buildCvLines([CLOSE]) },
    });
    const second = buildMutation({
      entity: 'cvVersion',
      fields: { parentId: first.recordId, title: 'B', lines: buildCvLines([REPORTS]) },
    });

    await sendMutations(user, [first, second]);

    const activeCv = await findActiveCv(user.context);
    expect(activeCv).toMatchObject({ id: second.recordId, origin: 'edit' });
    expect(findFix(activeCv, 'clarity', REPORTS).status).toBe('open');
  });

  it('activates an edit whose clock is behind its parent', async () => {
    const { user, cv } = await createUserWithCv();
    const edit = buildMutation({
      entity: 'cvVersion',
      editedAt: '2020-01-01T00:00:00Z',
      fields: { parentId: cv.id, title: 'A', lines: cv.lines },
    });

    await sendMutations(user, [edit]);

    expect(await findActiveCv(user.context)).toMatchObject({ id: edit.recordId });
  });

  it('renames a version', async () => {
    const { user, cv } = await createUserWithCv();

    expect((await user.client.put(`/cv-versions/${cv.id}`).send({ ...cv, title: 'Banks' })).body.title).toBe('Banks');
  });

  it('refuses to overwrite the lines of a version', async () => {
    const { user, cv } = await createUserWithCv();

    expect((await user.client.put(`/cv-versions/${cv.id}`).send({ lines: buildCvLines([]) })).body.error.field).toBe(
      'lines',
    );
  });

  it('never activates a variant, even after one of its fixes is accepted', async () => {
    const { user, cv, acceptFix } = await createUserWithCv();
    const variant = await createCvVersion(user.context, { ...NEW_VERSION, origin: 'tailoring', jobId: randomUUID() });

    await acceptFix(findFix(variant, 'clarity', REPORTS)).expect(200);

    expect(await findActiveCv(user.context)).toMatchObject({ id: cv.id });
  });

  it('translates the advice, with the same fix ids, after a change of language', async () => {
    const { user, cv } = await createUserWithCv();

    const activeCv = await findActiveCv({ ...user.context, user: { ...user, language: 'tr' } });

    expect(findFix(activeCv, 'quantify', CLOSE)).toMatchObject({
      id: findFix(cv, 'quantify', CLOSE).id,
      advice: expect.stringContaining('kaç günden'),
    });
  });

  it("measures a switcher's CV against the target function", async () => {
    const { user, cv } = await createUserWithCv();

    await putOnboardingProfile(user, { target: 'switch', targetFunction: 'data' });

    expect((await user.client.get(`/cv-versions/${cv.id}`)).body.report.jobFunction).toBe('data');
  });
});

it.each([
  ['Prepared the management reports.', 'Prepared the management reports.', REPORTS],
  ['Prepared 40 management reports.', 'Prepared management reports.', REPORTS],
  ['Handled the close.', 'Handled the month-end close.', CLOSE],
])('answers the model wording "%s" with "%s"', async (suggestion, expected, lineText) => {
  const { user, cv } = await createUserWithCv();
  generateJson.mockResolvedValue({ suggestion });

  const { body } = await user.client.post(`/cv-fixes/${findFix(cv, 'clarity', lineText).id}/reword`).send({});

  expect(body.suggestion).toBe(expected);
});
