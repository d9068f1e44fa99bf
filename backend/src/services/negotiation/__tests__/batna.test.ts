import { DEFAULT_OFFER_TERMS } from '@kerteriz/shared/negotiation';
import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { createNegotiator, GROSS_OFFER, postOffer } from '../../../../test/factories/negotiation.ts';
import { setUpBackend } from '../../../../test/setUpBackend.ts';
import { addLogEntry } from '../../logbook/logEntries.ts';
import { calculatePayBand } from '../../pay/bands.ts';
import { loadPayData } from '../../pay/payData.ts';
import { buildOffer } from '../offers.ts';
import { calculateStrategy } from '../strategy.ts';

const backend = await setUpBackend({ overrides: { getNow: () => new Date('2027-01-08') } });

it('says that a gross offer wins January and loses the year', async () => {
  const user = await createNegotiator(backend);
  await postOffer(user);

  const { batna } = await postOffer(user, GROSS_OFFER);

  expect(batna.verdict).toContain(
    'Do not be fooled by January’s net pay. Poyraz Ambalaj pays ₺30,198 net more a year.',
  );
});

it('says that a net offer loses January and wins the year', async () => {
  const user = await createNegotiator(backend);
  await postOffer(user, GROSS_OFFER);

  expect((await postOffer(user)).batna.verdict).toContain('more in January, but this offer is ₺30,198 net ahead');
});

it('does not round the walk-away point above a round competing salary', async () => {
  const user = await createNegotiator(backend);
  await postOffer(user);

  expect((await postOffer(user, GROSS_OFFER)).batna.asks.walkAway.averageMonthlyNet).toBe(105_000);
});

it('does not advise against an offer that is behind by less than 1%', async () => {
  const user = await createNegotiator(backend);
  await postOffer(user, { company: 'Karya', monthlyMealCard: 100 });

  expect((await postOffer(user)).batna.verdict).toContain('Karya pays almost the same');
});

it('states the payment count with the opening ask', async () => {
  const { batna } = await postOffer(await createNegotiator(backend), { monthlyAmount: 80_000, paymentsPerYear: 16 });

  expect(batna.verdict).toContain('Open at ₺92,000 net (on 16 payments a year).');
});

it.each([
  [80_000, 'With no alternative'],
  [190_000, 'already exceeds the band'],
])('explains the small opening margin on %d net with "%s"', async (monthlyAmount, expected) => {
  const { batna } = await postOffer(await createNegotiator(backend), { monthlyAmount });

  expect(batna.asks.opening.reason).toContain(expected);
});

it.each([
  [70_000, 'below the band'],
  [105_000, 'below typical pay'],
  [130_000, 'upper half of the band'],
  [190_000, 'above the band'],
  [30_000, 'below the net minimum wage'],
])('calls %d net "%s"', async (monthlyAmount, expected) => {
  expect((await postOffer(await createNegotiator(backend), { monthlyAmount })).batna.verdict).toContain(expected);
});

it('tells a user with no alternative not to walk away', async () => {
  const { batna } = await postOffer(await createNegotiator(backend));

  expect(batna).toMatchObject({
    bestAlternative: 'none',
    asks: { walkAway: { monthlyAmount: 105_000, reason: expect.stringContaining('Do not walk away') } },
  });
});

it('takes the walk-away point from the most valuable alternative', async () => {
  const user = await createNegotiator(backend);
  await postOffer(user, GROSS_OFFER);

  const { batna } = await postOffer(user, {
    canKeepSearching: true,
    currentSalary: { amountType: 'net', monthlyAmount: 112_000 },
  });

  expect(batna).toMatchObject({ bestAlternative: 'current_job', asks: { walkAway: { averageMonthlyNet: 112_000 } } });
});

it('does not lower the walk-away point for a large bonus', async () => {
  const user = await createNegotiator(backend);
  await postOffer(user);

  const { batna } = await postOffer(user, { company: 'Karya', monthlyAmount: 110_000, annualBonus: 900_000 });

  expect(batna.asks.walkAway.averageMonthlyNet).toBe(105_000);
});

it('values a continued search at the low end of the band', async () => {
  const { batna, bandMin } = await postOffer(await createNegotiator(backend), { canKeepSearching: true });

  expect(batna.asks.walkAway.averageMonthlyNet).toBe(bandMin);
});

it('starts a raise request from the recent salary with the highest real value', async () => {
  const user = await createNegotiator(backend, 'promotion');
  for (const [date, amount] of [
    ['2022-01-01', 40_000],
    ['2026-01-01', 88_000],
    ['2027-01-01', 100_000],
  ]) {
    await addLogEntry(user.context, { type: 'salary', title: 'Raise', date, amount });
  }

  const { batna, scripts } = await postOffer(user, { kind: 'raise', monthlyAmount: 100_000 });

  expect(batna.asks.walkAway.averageMonthlyNet).toBe(109_000);
  expect(scripts.email).toMatch(/23% from January 2026 to November 2026\. The ₺88,000 net .* equals ₺108,226 today/);
});

async function requestRaiseAfterSalary(date, amount) {
  const user = await createNegotiator(backend);
  await addLogEntry(user.context, { type: 'salary', title: 'Raise', date, amount });
  return postOffer(user, { kind: 'raise', monthlyAmount: 100_000 });
}

it('asks for a newer salary when the logbook stops years before the current pay', async () => {
  const { batna } = await requestRaiseAfterSalary('2019-01-01', 18_000);

  expect(batna.asks.walkAway.averageMonthlyNet).toBe(100_000);
  expect(batna.advice[0]).toContain('no recent salary');
});

it('counts the inflation since an old salary that is still the current pay', async () => {
  expect((await requestRaiseAfterSalary('2024-07-01', 100_000)).scripts.email).toContain('from July 2024');
});

it('bases a raise request on a better outside offer', async () => {
  const user = await createNegotiator(backend);
  await addLogEntry(user.context, { type: 'salary', title: 'Raise', date: '2026-07-01', amount: 100_000 });
  await postOffer(user, { monthlyAmount: 140_000 });

  const { batna, scripts } = await postOffer(user, { kind: 'raise', company: 'Karya', monthlyAmount: 100_000 });

  expect(batna.verdict).toContain('Poyraz Ambalaj pays ₺480,000 net more a year');
  expect(batna.asks.target.averageMonthlyNet).toBe(147_000);
  expect(scripts.email).toContain('an outside offer');
});

it('bases a raise request with no logged salary on the gap to the band', async () => {
  const { batna } = await postOffer(await createNegotiator(backend), { kind: 'raise', monthlyAmount: 80_000 });

  expect(batna.verdict).toContain('₺15,000 net a month below the band');
});

it('orders the asks and always targets more than the offer', async () => {
  const payData = await loadPayData(backend.dependencies);
  const band = calculatePayBand({ function: 'sales', grade: 'G4', city: 'İzmir' }, payData);
  const salaryFields = {
    amountType: fc.constantFrom('gross', 'net'),
    monthlyAmount: fc.integer({ min: 1000, max: 400_000 }),
  };
  const termsArbitrary = fc.record({
    ...salaryFields,
    kind: fc.constantFrom('offer', 'raise'),
    paymentsPerYear: fc.integer({ min: 12, max: 18 }),
    currentSalary: fc.option(fc.record(salaryFields)),
    canKeepSearching: fc.boolean(),
  });
  await fc.assert(
    fc.property(termsArbitrary, (terms) => {
      const offer = buildOffer({ ...DEFAULT_OFFER_TERMS, ...terms }, band, payData.payroll);

      const { walkAway, target, opening } = calculateStrategy({
        offer,
        salaryHistory: [],
        payData,
        today: '2027-01-08',
      });

      expect(target.monthlyAmount).toBeGreaterThan(Math.max(walkAway.monthlyAmount, terms.monthlyAmount));
      expect(opening.monthlyAmount).toBeGreaterThan(target.monthlyAmount);
    }),
    { numRuns: 500 },
  );
});
