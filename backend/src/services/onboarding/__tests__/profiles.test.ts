import { expect, it } from 'vitest';
import { ONBOARDING_ANSWERS } from '../../../../test/factories/onboarding.ts';
import { setUpBackend } from '../../../../test/setUpBackend.ts';
import { getPersonas } from '../persona.ts';

const backend = await setUpBackend();
const CITY_EDITS = ['İstanbul', 'Ankara', 'İzmir', 'Bursa', 'Van'].map((city) => ({ city }));

async function saveAnswers(...edits) {
  const { client } = await backend.createUser({ language: 'en' });
  let response;
  for (const edit of edits) response = await client.put('/onboarding-profile').send({ ...ONBOARDING_ANSWERS, ...edit });
  return { client, body: response.body };
}

it('has no profile before onboarding', async () => {
  const { client } = await backend.createUser();

  expect((await client.get('/onboarding-profile')).status).toBe(404);
});

it.each([
  [0, 'G1'],
  [2, 'G2'],
  [3, 'G3'],
  [6, 'G4'],
  [40, 'G8'],
])('grades %d years as %s', async (yearsExp, grade) => {
  expect((await saveAnswers({ yearsExp })).body).toMatchObject({ grade, payBand: { grade } });
});

it('accepts a city typed without Turkish letters', async () => {
  expect((await saveAnswers({ city: ' SANLIURFA' })).body.city).toBe('Şanlıurfa');
});

it.each([
  ['yearsExp', 41],
  ['city', 'Berlin'],
  ['function', 'pilot'],
])('rejects %s %j', async (field, value) => {
  expect((await saveAnswers({ [field]: value })).body.error).toMatchObject({ code: 'validation_failed', field });
});

it('saves a fourth edit in a month but keeps the band', async () => {
  expect((await saveAnswers(...CITY_EDITS)).body).toMatchObject({
    city: 'Van',
    payBand: { city: 'Bursa' },
    remainingBandRecalculations: 0,
  });
});

it('updates a kept band on the 1st in Istanbul', async () => {
  backend.setNow('2027-01-31T20:59:00Z');
  const { client } = await saveAnswers(...CITY_EDITS);

  backend.setNow('2027-01-31T21:00:00Z');

  expect((await client.get('/onboarding-profile')).body).toMatchObject({
    payBand: { city: 'Van' },
    remainingBandRecalculations: 3,
  });
});

it('counts no recalculation for an edit that keeps the band', async () => {
  expect((await saveAnswers({}, { yearsExp: 7, target: 'promotion' })).body.remainingBandRecalculations).toBe(3);
});

it('logs only the edit that changes the persona', async () => {
  const { client } = await saveAnswers({}, { city: 'Ankara' }, { yearsExp: 9 });

  expect((await client.get('/log-entries')).body.items).toMatchObject([
    { type: 'persona', title: 'Senior Specialist, Finance → Team Lead, Finance' },
  ]);
});

it('puts a switcher’s target persona one grade lower in the target function', () => {
  const { target } = getPersonas({ ...ONBOARDING_ANSWERS, target: 'switch', targetFunction: 'data' }, 'tr');

  expect(target).toEqual({ title: 'Uzman, Veri ve analitik', grade: 'G3', gradeLabel: 'Uzman', function: 'data' });
});

it('counts the first edit of a later month as a recalculation', async () => {
  backend.setNow('2027-01-31T20:59:00Z');
  const { client } = await saveAnswers({});
  backend.setNow('2027-01-31T21:00:00Z');

  const { body } = await client.put('/onboarding-profile').send({ ...ONBOARDING_ANSWERS, city: 'Van' });

  expect(body.remainingBandRecalculations).toBe(2);
});

it.each([
  ['a director', { yearsExp: 25 }, 'Vice President, Finance'],
  ['a switcher who names no other function', { target: 'switch' }, 'Team Lead, Finance'],
])('gives %s a higher target persona', async (_, edit, expectedTitle) => {
  const { client } = await saveAnswers(edit);

  expect((await client.get('/persona-map')).body.target.title).toBe(expectedTitle);
});
