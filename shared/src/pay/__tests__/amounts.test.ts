import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { formatLira } from '../../locale/index.ts';
import { INVALID_AMOUNT_ISSUE, optionalTypedAmountSchema, parseAmount, typedAmountSchema } from '../index.ts';

it.each([
  '85000',
  '85.000',
  '85,000',
  '85 000',
  '85\u00a0000',
  ' ₺85.000 ',
  '85.000 TL',
  'TRY 85,000.00',
  '85 BİN',
  '85k',
  '85 thousand',
  '85.000.-TL',
  '85.000,- ₺',
  '85.000 Türk Lirası',
  '\u200e85.000',
])('parses %j as 85000', (text) => {
  expect(parseAmount(text)).toBe(85_000);
});

it.each([
  ['85.000,50', 85_000.5],
  ['85,000.50', 85_000.5],
  ['85000,5', 85_000.5],
  ['1.250.000', 1_250_000],
  ['1,2 milyon', 1_200_000],
  ['1,2 mn TL', 1_200_000],
  ['85 bin 500', 85_500],
  ['1 milyon 250 bin lira', 1_250_000],
])('parses %j as %d', (text, expected) => {
  expect(parseAmount(text)).toBe(expected);
});

it.each([
  '',
  'yüz bin',
  '-5000',
  '85.000.50',
  '8500.000',
  '1,250 milyon',
  '$5000',
  '80-90 bin',
  '1e5',
  '80 bin 90 bin',
  '85k5',
  'TL',
])('rejects %j', (text) => {
  expect(parseAmount(text)).toBeUndefined();
});

it('parses every amount that the app formats', async () => {
  await fc.assert(
    fc.property(fc.nat(), fc.constantFrom('tr', 'en'), (kurus, language) => {
      expect(parseAmount(formatLira(kurus / 100, language, 2))).toBe(kurus / 100);
    }),
  );
});

it('parses any amount in any mix of separators, spacing and currency', async () => {
  const separators = fc.constantFrom(['.', ','], [',', '.'], [' ', ','], ['\u00a0', '.'], ['', ','], ['', '.']);
  const layouts = fc.constantFrom('#', ' # ', '₺#', '#₺', '# TL', '#tl', 'TRY #', '# lira');
  await fc.assert(
    fc.property(fc.nat(), separators, layouts, (kurus, [groupSeparator, decimalSeparator], layout) => {
      const [integer, fraction] = (kurus / 100).toFixed(2).split('.');
      const digits = integer.replace(/\B(?=(\d{3})+$)/g, groupSeparator) + decimalSeparator + fraction;

      expect(parseAmount(layout.replace('#', digits))).toBe(kurus / 100);
    }),
    { numRuns: 1000 },
  );
});

it('returns a non-negative number or undefined for arbitrary text', async () => {
  await fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...'019.,- ₺k\ud800', 'TL', 'bin'), maxLength: 60 }), (text) => {
      expect(parseAmount(text) ?? 0).toBeGreaterThanOrEqual(0);
    }),
    { numRuns: 5000 },
  );
});

it('reports an unparsable field with its issue code', () => {
  expect(typedAmountSchema.safeParse('çok').error.issues[0].message).toBe(INVALID_AMOUNT_ISSUE);
});

it('reads a blank optional field as 0', () => {
  expect(optionalTypedAmountSchema.parse(' ')).toBe(0);
});
