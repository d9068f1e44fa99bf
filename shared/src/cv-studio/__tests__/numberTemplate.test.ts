import { expect, it } from 'vitest';
import { containsPlaceholder, fillNumberTemplate } from '../index.ts';

it('gives a number the suffix of its pronunciation', () => {
  expect(fillNumberTemplate('%{before:ablative} %{after:dative}', { before: 40, after: 2.6 }, 'decrease', 'tr')).toBe(
    "%40'tan %2,6'ya",
  );
});

it('makes an English unit agree with its number', () => {
  expect(fillNumberTemplate('from {before} to {after} {day/days}', { before: 3, after: 1 }, 'decrease', 'en')).toBe(
    'from 3 to 1 day',
  );
});

it.each([
  [2_500_000, '₺2,5 milyon'],
  [1_234_567, '₺1.234.567'],
  [850_000, '₺850.000'],
])('writes the amount %d without rounding', (value, expected) => {
  expect(fillNumberTemplate('{value}', { value }, 'amount', 'tr')).toBe(expected);
});

it.each(['%X azalttım', 'X gün', 'XX müşteri', '[sayı] hesap', '{value} hesap'])(
  'finds the placeholder in "%s"',
  (text) => {
    expect(containsPlaceholder(text, '')).toBe(true);
  },
);

it.each(['Grew sales 3x', 'Ran the X account', 'Kept latency <200 ms', '%5 net kâr'])(
  'finds no placeholder in "%s"',
  (text) => {
    expect(containsPlaceholder(text, '')).toBe(false);
  },
);

it('allows brackets that the line already had', () => {
  expect(containsPlaceholder('Audited 3 sites [contract]', 'Audits [contract]')).toBe(false);
});
