import { DAY_MS, getIstanbulDate } from '@kerteriz/shared/locale';
import { expect, it } from 'vitest';
import { importCv } from '../../../../test/factories/cvStudio.ts';
import { CV_TEXTS } from '../../../../test/factories/cvText.ts';
import { postJob } from '../../../../test/factories/jobs.ts';
import { createNegotiator, postOffer } from '../../../../test/factories/negotiation.ts';
import { POSTING_TEXTS } from '../../../../test/factories/postingText.ts';
import { createApplication } from '../../../../test/factories/tracker.ts';
import { setUpBackend } from '../../../../test/setUpBackend.ts';
import { findCvFixes } from '../growthCandidates.ts';

const backend = await setUpBackend();
const addDays = (dayCount) => new Date(Date.now() + dayCount * DAY_MS);
const getAction = async (user) => (await user.client.get('/daily-action').expect(200)).body;
const createUser = (target) => createNegotiator(backend, target);

async function createUserWithCv(target) {
  const user = await createUser(target);
  await importCv(user);
  return user;
}

async function createReturningUser(target) {
  const user = await createUser(target);
  backend.setNow(addDays(-1));
  await getAction(user);
  backend.setNow(null);
  await importCv(user);
  return user;
}

it('returns one action per day, also to concurrent requests', async () => {
  const user = await createUser();

  const actions = await Promise.all([getAction(user), getAction(user), getAction(user)]);

  expect(new Set(actions.map(({ id }) => id)).size).toBe(1);
});

it('starts a new day at midnight in Istanbul', async () => {
  backend.setNow('2027-01-08T20:59:00Z');
  const user = await createUser();
  const lateAction = await getAction(user);
  backend.setNow('2027-01-08T21:01:00Z');

  expect([lateAction.date, (await getAction(user)).date]).toEqual(['2027-01-08', '2027-01-09']);
});

it('replaces the request for a CV with its best fix once one is uploaded', async () => {
  const user = await createUser();
  expect((await getAction(user)).kind).toBe('uploadCv');

  const cv = await importCv(user);

  expect((await getAction(user)).target).toBe(`/cv?fixId=${cv.fixes[0].id}`);
});

it('puts an offer deadline before an interview', async () => {
  const user = await createUserWithCv();
  await createApplication(user, { stage: 'hm', nextEventType: 'interview', nextEventAt: addDays(1).toISOString() });
  const offer = await postOffer(user, { company: 'Kuzey Sigorta', deadline: getIstanbulDate(addDays(1)) });

  expect(await getAction(user)).toMatchObject({
    text: expect.stringContaining('Kuzey Sigorta offer expires tomorrow'),
    target: `/negotiation/${offer.id}`,
  });
});

it('names an overdue application and opens its draft', async () => {
  const user = await createUserWithCv();
  const { id } = await createApplication(user, { stage: 'applied' });
  backend.setNow(addDays(9));

  expect(await getAction(user)).toMatchObject({
    text: expect.stringContaining('Boğaziçi Enerji has been silent for 9 days'),
    target: `/applications/${id}?draft=followUp`,
  });
});

it('marks the action done when the user has followed up', async () => {
  const user = await createUserWithCv();
  const { id } = await createApplication(user, { stage: 'applied' });
  backend.setNow(addDays(9));
  await getAction(user);

  await user.client
    .put(`/applications/${id}`)
    .send({ followedUpAt: addDays(9).toISOString() })
    .expect(200);

  expect((await getAction(user)).status).toBe('done');
});

it('marks the action done when the user has analysed a posting', async () => {
  const user = await createUser();
  await getAction(user);
  backend.setNow(addDays(1));
  await getAction(user);

  await postJob(user, POSTING_TEXTS.dataEngineer.en);

  expect(await getAction(user)).toMatchObject({ kind: 'analysePosting', status: 'done' });
});

it('quotes no line for a fix that inserts one', async () => {
  const user = await createUser();
  await importCv(user, CV_TEXTS.en.replace(/SUMMARY\n.*\n/, ''));

  const texts = (await findCvFixes(user.context)).map(({ text }) => text);

  expect(texts.find((text) => /summary/i.test(text))).toMatch(/^Open your CV\. /);
});

it('keeps a skipped action for the rest of the day', async () => {
  const user = await createUserWithCv();
  const { id } = await getAction(user);

  await user.client.put(`/daily-actions/${id}`).send({ status: 'skipped' }).expect(200);

  expect(await getAction(user)).toMatchObject({ id, status: 'skipped' });
});

it.each([
  ['promotion', 'skillGap'],
  ['switch', 'skillGap'],
  ['first_job', 'academyTask'],
  ['new_job', 'cvFix'],
])('follows the target %s with a %s', async (target, expectedKind) => {
  expect((await getAction(await createReturningUser(target))).kind).toBe(expectedKind);
});

it('starts with the best CV fix for any target', async () => {
  expect((await getAction(await createUserWithCv('switch'))).kind).toBe('cvFix');
});

it('names the top gap and opens it', async () => {
  const user = await createReturningUser('promotion');
  const [gap] = (await user.client.get('/skills')).body.items;

  expect(await getAction(user)).toMatchObject({
    text: expect.stringContaining(gap.name),
    target: `/skills?skillId=${gap.id}`,
  });
});

it.each([
  ['done', 'closed', { isGap: false }],
  ['open', 'outranked', { premium: 0 }],
])('leaves the action %s when its gap is %s', async (status, _change, fields) => {
  const user = await createReturningUser('promotion');
  const skillId = (await getAction(user)).target.split('=')[1];

  await user.client.put(`/skills/${skillId}`).send(fields).expect(200);

  expect((await getAction(user)).status).toBe(status);
});

it('completes and reopens the Academy task with its action', async () => {
  const user = await createReturningUser('first_job');
  const { id } = await getAction(user);
  const setStatus = async (status) => {
    await user.client.put(`/daily-actions/${id}`).send({ status }).expect(200);
    return (await user.client.get(`/academy-progress/${user.id}`)).body.tasksDone;
  };

  expect([await setStatus('done'), await setStatus('open')]).toEqual([['list-experience'], []]);
});

it('shows the top gap and the need of the next grade on the persona map', async () => {
  const user = await createUserWithCv();
  const [topGap] = (await user.client.get('/skills')).body.items;

  expect((await user.client.get('/persona-map')).body.gaps).toEqual([topGap.name, 'Team management']);
});

it.each([
  ['with a CV', createUserWithCv],
  ['without a CV', createUser],
])('never repeats on consecutive days for an idle user %s', async (_name, createIdleUser) => {
  const user = await createIdleUser();
  const texts = [];
  for (let day = 0; day < 21; day += 1) {
    backend.setNow(addDays(day));
    texts.push((await getAction(user)).text);
  }

  expect(texts.filter((text, index) => text === texts[index - 1])).toEqual([]);
});
