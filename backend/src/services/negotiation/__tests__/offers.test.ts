import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { createNegotiator, GROSS_OFFER, NET_OFFER, postOffer } from '../../../../test/factories/negotiation.ts';
import { setUpBackend } from '../../../../test/setUpBackend.ts';
import { users } from '../../../db/schema/auth.ts';

const backend = await setUpBackend({ overrides: { getNow: () => new Date('2027-01-08') } });

async function createOfferAndDowngrade() {
  const user = await createNegotiator(backend);
  const { id } = await postOffer(user);
  await backend.dependencies.db.update(users).set({ plan: 'free' }).where(eq(users.id, user.id));
  return { client: user.client, path: `/offers/${id}` };
}

it('calculates a gross offer for a user with no profile or CV', async () => {
  const offer = await postOffer(await backend.createUser({ plan: 'pro' }), GROSS_OFFER);

  expect([offer.payrollYear, offer.monthlyNetAmounts[0], offer.monthlyNetAmounts[11]]).toEqual([
    2027, 113_040.78, 99_566.83,
  ]);
});

it('pays a net offer to the kuruş in every month', async () => {
  const offer = await postOffer(await createNegotiator(backend), { monthlyAmount: 87_654.32 });

  expect(offer.monthlyNetAmounts).toEqual(Array(12).fill(87_654.32));
});

it('charts from the start month but values a full year', async () => {
  const offer = await postOffer(await createNegotiator(backend), { startMonth: 11 });

  expect(offer).toMatchObject({
    monthlyNetAmounts: [...Array(10).fill(0), 105_000, 105_000],
    annualPackage: { total: 1_260_000 },
  });
});

it('adds extra payments, bonus and allowances to the package', async () => {
  const terms = {
    monthlyAmount: 90_000,
    paymentsPerYear: 16,
    annualBonus: 50_000,
    monthlyMealCard: 8000,
    monthlyTransport: 2000,
  };

  expect(await postOffer(await createNegotiator(backend), terms)).toMatchObject({
    averageMonthlyNet: 120_000,
    annualPackage: { total: 1_610_000 },
  });
});

it('taxes a gross bonus at the marginal rate', async () => {
  const offer = await postOffer(await createNegotiator(backend), { ...GROSS_OFFER, annualBonus: 120_000 });

  expect(offer.annualPackage.bonus).toBeCloseTo(120_000 * (0.85 * (1 - 0.27) - 0.00759), 0);
});

it('recalculates an edited offer', async () => {
  const user = await createNegotiator(backend);
  const { id } = await postOffer(user);

  expect((await user.client.put(`/offers/${id}`).send({ monthlyAmount: 200_000 })).body.bandPosition).toBe('above');
});

it('stores a retried request once', async () => {
  const { client } = await createNegotiator(backend);
  const idempotencyKey = randomUUID();
  const sendOffer = () => client.post('/offers').set('Idempotency-Key', idempotencyKey).send(NET_OFFER).expect(200);

  await Promise.all([sendOffer(), sendOffer()]);

  expect((await client.get('/offers')).body.items).toHaveLength(1);
});

it('hides an offer from other users', async () => {
  const { id } = await postOffer(await createNegotiator(backend));
  const { client } = await createNegotiator(backend);

  expect((await client.get(`/offers/${id}`)).status).toBe(404);
});

it.each([
  ['national_id_detected', { benefits: 'TC 10000000146' }],
  ['validation_failed', { monthlyAmount: 150 }],
  ['not_found', { applicationId: randomUUID() }],
])('answers %s to an invalid offer', async (code, fields) => {
  const { client } = await createNegotiator(backend);

  expect((await client.post('/offers').send({ ...NET_OFFER, ...fields })).body.error.code).toBe(code);
});

it('refuses new and edited offers after a downgrade', async () => {
  const { client, path } = await createOfferAndDowngrade();

  expect((await client.post('/offers').send(NET_OFFER)).body.error.code).toBe('plan_required');
  expect((await client.put(path).send({ monthlyAmount: 120_000 })).body.error.code).toBe('plan_required');
});

it('keeps an offer readable and deletable after a downgrade', async () => {
  const { client, path } = await createOfferAndDowngrade();

  expect((await client.get(path)).status).toBe(200);
  expect((await client.delete(path)).status).toBe(204);
});

it('keeps the list readable after a name that normalization lengthens past the limit', async () => {
  const { client } = await createNegotiator(backend);

  await client
    .post('/offers')
    .send({ ...GROSS_OFFER, company: '\u0958'.repeat(200) })
    .expect(400);

  expect((await client.get('/offers')).body).toEqual({ items: [] });
});
