import { expect, it } from 'vitest';
import { buildCvLines, importCv } from '../../../../test/factories/cvStudio.ts';
import { createNegotiator, GROSS_OFFER, postOffer } from '../../../../test/factories/negotiation.ts';
import { createApplication } from '../../../../test/factories/tracker.ts';
import { setUpModelBackend } from '../../../../test/setUpModelBackend.ts';
import { selectAchievements } from '../achievements.ts';

const { backend, model } = await setUpModelBackend({ overrides: { getNow: () => new Date('2027-01-08') } });

async function postOfferWithCv(fields) {
  const user = await createNegotiator(backend);
  await importCv(user);
  return postOffer(user, fields);
}

async function rewriteEmail(editEmail) {
  const user = await createNegotiator(backend);
  const { id, scripts } = await postOffer(user, GROSS_OFFER);
  model.setReplies({ json: { passages: [editEmail(scripts.email)] } });
  await user.client.post(`/offers/${id}/rewrite`).expect(200);
  return { template: scripts.email, email: (await user.client.get(`/offers/${id}`)).body.scripts.email };
}

it('quotes the CV’s results in both scripts', async () => {
  const achievement = expect.stringContaining('Reduced overdue receivables by 27% in 8 months.');

  expect((await postOfferWithCv()).scripts).toEqual({ email: achievement, call: achievement });
});

it('quotes no bullet whose only number is a standard or a label', () => {
  const lines = buildCvLines(['Prepared the ISO 9001 audit', 'Achievement 1;', 'Trained 12 analysts']);

  expect(selectAchievements(lines, 'offer')).toEqual(['Trained 12 analysts']);
});

it('converts extra payments to a monthly average before it quotes the band', async () => {
  const { scripts } = await postOffer(await createNegotiator(backend), { monthlyAmount: 80_000, paymentsPerYear: 16 });

  expect(scripts.email).toContain('averages ₺106,667 net a month');
});

it('quotes only the current job in a raise request', async () => {
  const { scripts } = await postOfferWithCv({ kind: 'raise' });

  expect(scripts.email).toContain('cutting variance from 12% to 4%');
  expect(scripts.email).not.toContain('overdue receivables');
});

it('keeps English achievements out of the Turkish script', async () => {
  const { scriptsByLanguage } = await postOfferWithCv();

  expect(scriptsByLanguage.tr).toMatchObject({
    achievementGap: 'other_language',
    email: expect.not.stringContaining('Reduced'),
  });
});

it('mentions a better offer without naming its company or amount', async () => {
  const user = await createNegotiator(backend);
  await postOffer(user);

  const { scripts } = await postOffer(user, GROSS_OFFER);

  expect(scripts.email).toContain('another offer');
  expect(JSON.stringify(scripts)).not.toMatch(/Poyraz|105,000/);
});

it.each([
  ['has expired', (user) => postOffer(user, { deadline: '2027-01-07' })],
  ['is from the same company', (user) => postOffer(user, { company: 'KUZEY SİGORTA' })],
  ['is a raise request', (user) => postOffer(user, { kind: 'raise' })],
  ['was deleted', async (user) => user.client.delete(`/offers/${(await postOffer(user)).id}`)],
  [
    'has a closed application',
    async (user) => {
      const application = await createApplication(user, { stage: 'closed', outcome: 'withdrawn' });
      await postOffer(user, { applicationId: application.id });
    },
  ],
])('claims no other offer when it %s', async (_, prepareOtherOffer) => {
  const user = await createNegotiator(backend);
  await prepareOtherOffer(user);

  expect(JSON.stringify((await postOffer(user, GROSS_OFFER)).scripts)).not.toContain('another offer');
});

it('stores a faithful rewording from the model', async () => {
  const { email } = await rewriteEmail((text) => text.replace('the role, and would like', 'the role. I would like'));

  expect(email).toContain('the role. I would like');
});

it.each([
  ['invents an offer', (text) => `${text}\nI have another offer.`],
  ['changes an amount', (text) => text.replace('₺150,000', '₺165,000')],
  ['turns gross into net', (text) => text.replaceAll('gross', 'net')],
])('keeps the template when the model %s', async (_, editEmail) => {
  const { email, template } = await rewriteEmail(editEmail);

  expect(editEmail(template)).not.toBe(template);
  expect(email).toBe(template);
});
