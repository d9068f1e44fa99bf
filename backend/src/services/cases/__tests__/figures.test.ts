import { expect, it } from 'vitest';
import { matchesValue } from '../grading/figures.ts';
import { parseSentences } from '../grading/sentences.ts';

function statesValue(text, expected) {
  return parseSentences(text)[0].figures.some((figure) => matchesValue(figure, expected));
}

it.each([
  '₺5.702.400',
  '5,702,400 TL',
  '5 702 400',
  '5702400',
  '5.702.400,00 TL',
  '5,7 milyon',
  '5.7M',
  'TRY5.70mn',
  '5,7MTL',
  '5,702 milyon',
  '5.702 million',
  '5.702,4 bin TL',
  '5,702k',
  '5 milyon 702 bin 400 lira',
  '5,7 milyondur',
  "5,7 MİLYON TL'LİK",
])('reads %s as 5,702,400 lira', (text) => {
  expect(statesValue(text, { value: 5_702_400, unit: 'TRY' })).toBe(true);
});

it.each(['57 milyon', '5,7 milyar', '5,7 bin TL', '%5,7', '5.8 million', '6 million', '5.742.400 TL'])(
  'does not read %s as 5,702,400 lira',
  (text) => {
    expect(statesValue(text, { value: 5_702_400, unit: 'TRY' })).toBe(false);
  },
);

it.each(['3,2 yıl', '38.4 months', '38 ay'])('reads %s as 3.2 years', (text) => {
  expect(statesValue(text, { value: 3.2, unit: 'year' })).toBe(true);
});

it.each([
  '60x66x30=118.800',
  '60 cups/day × ₺66 = ₺3,960 × 30 = ₺118,800',
  '80 × (1 − 25%) = 60',
  '500 + 20% = 600',
  '25% of 80 × 66 = 1,320',
  '708 − 170 − 25 = 513 milyon',
  '20.736m − 24.3m = −3.564m',
  '35 − 6,6 milyon = 28,4 milyon',
  '(120 − 54) × 60 × 30 = 118,800',
  '9.7m − 8.6m = 1.08m',
  '99,000 / 66 / 30 = 50',
  'Kâr: 2024-2025 = 5 milyon',
])('finds no error in %s', (text) => {
  expect(parseSentences(text)[0].equations.filter(({ isCorrect }) => !isCorrect)).toEqual([]);
});

it('recomputes a wrong equation', () => {
  const [{ equations }] = parseSentences('Katkı: 60 bardak × 66 TL × 30 gün = 138.800 TL');

  expect(equations).toMatchObject([{ isCorrect: false, computedValue: 118_800 }]);
});

it('finds the error in an equation whose left side is zero', () => {
  expect(parseSentences('120 − 120 = 60')[0].equations).toMatchObject([{ isCorrect: false, computedValue: 0 }]);
});
