import { formatLira, LANGUAGES } from '@kerteriz/shared/locale';
import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { findQuantities } from '../quantities.ts';

it.each([
  ['%20', 20, 'percent'],
  ['% 20', 20, 'percent'],
  ['YÜZDE YİRMİ', 20, 'percent'],
  ['twenty-five per cent', 25, 'percent'],
  ['1,5 milyon', 1_500_000, 'count'],
  ["bir buçuk milyon TL'lik", 1_500_000, 'TRY'],
  ['1.500.000 TL', 1_500_000, 'TRY'],
  ['1.500.000,50₺', 1_500_000.5, 'TRY'],
  ['iki yüz elli bin lira', 250_000, 'TRY'],
  ['1 milyon 200 bin lira', 1_200_000, 'TRY'],
  ['yüzde yetmişini', 70, 'percent'],
  ['6 milyondu', 6_000_000, 'count'],
  ['two dozen', 24, 'count'],
  ['binde 8', 8, 'perMille'],
  ['$1.2M', 1_200_000, 'USD'],
  ['half a million euros', 500_000, 'EUR'],
  ['iki katına', 2, 'multiple'],
  ['doubled', 2, 'multiple'],
  ['on sekiz ayda', 18, 'month'],
  ["2021'de", 2021, 'calendarYear'],
])('reads %s', (text, value, unit) => {
  expect(findQuantities(text)).toEqual([{ text, value, unit, start: 0, end: text.length }]);
});

it.each([
  'bir ekip kurdum',
  'ön muhasebe',
  'uçtan uca',
  'yüz yüze',
  'Worked on the report',
  'S/4HANA, B2B',
  'Six Sigma',
])('finds no quantity in "%s"', (text) => {
  expect(findQuantities(text)).toEqual([]);
});

it('reads any formatted amount back', async () => {
  await fc.assert(
    fc.property(fc.nat(), fc.constantFrom(...LANGUAGES), (value, language) => {
      expect(findQuantities(formatLira(value, language))).toMatchObject([{ value, unit: 'TRY' }]);
    }),
  );
});

it('reads a percentage whose suffix has no apostrophe', () => {
  expect(findQuantities('hedefimin %118ini')).toMatchObject([{ value: 118, unit: 'percent' }]);
});

it('does not read "the" as an ordinal suffix', () => {
  expect(findQuantities('at a multiple of 6 the value')).toMatchObject([{ value: 6, unit: 'count', text: '6' }]);
});

it('does not read "MBA" as megabytes with a case ending', () => {
  expect(findQuantities('two MBA courses')).toMatchObject([{ value: 2, unit: 'count' }]);
});
