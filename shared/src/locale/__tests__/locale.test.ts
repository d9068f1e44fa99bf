import { expect, it } from 'vitest';
import { formatDate, formatLira, formatList, formatNumber, formatPercent, getIstanbulMonth } from '../index.ts';

it.each([
  ['an amount', (language) => formatLira(78_000, language), { tr: '₺78.000', en: '₺78,000' }],
  ['a decimal', (language) => formatNumber(0.27, language, 2), { tr: '0,27', en: '0.27' }],
  ['a percentage', (language) => formatPercent(-4, language), { tr: '−%4', en: '−4%' }],
  ['a date', (language) => formatDate('2027-01-08', language), { tr: '8 Ocak', en: '8 January' }],
  ['a list', (language) => formatList(['A', 'B', 'C'], language), { tr: 'A, B ve C', en: 'A, B and C' }],
])('formats %s in both languages', (_description, formatValue, expected) => {
  expect({ tr: formatValue('tr'), en: formatValue('en') }).toEqual(expected);
});

it('writes no sign for a value that rounds to zero', () => {
  expect(formatPercent(-0.2, 'tr')).toBe('%0');
});

it('starts the month at midnight in Istanbul', () => {
  const months = ['2027-01-31T20:59:59Z', '2027-01-31T21:00:00Z'].map((time) => getIstanbulMonth(new Date(time)));

  expect(months).toEqual(['2027-01', '2027-02']);
});
