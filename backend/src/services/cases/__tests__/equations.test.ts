import { expect, it } from 'vitest';
import { parseSentences } from '../grading/sentences.ts';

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
