import { expect, it } from 'vitest';
import { formatDate, formatLira, formatList, formatNumber, formatPercent, getIstanbulMonth } from '../index.ts';

it.each([
  ['tr', ['₺78.000', '0,27', '−%4', '8 Ocak', 'A, B ve C']],
  ['en', ['₺78,000', '0.27', '−4%', '8 January', 'A, B and C']],
])('formats values in %s', (language, expected) => {
  expect([
    formatLira(78_000, language),
    formatNumber(0.27, language, 2),
    formatPercent(-4, language),
    formatDate('2027-01-08', language),
    formatList(['A', 'B', 'C'], language),
  ]).toEqual(expected);
});

it('writes no sign for a value that rounds to zero', () => {
  expect(formatPercent(-0.2, 'tr')).toBe('%0');
});

it('starts the month at midnight in Istanbul', () => {
  const months = ['2027-01-31T20:59:59Z', '2027-01-31T21:00:00Z'].map((time) => getIstanbulMonth(new Date(time)));

  expect(months).toEqual(['2027-01', '2027-02']);
});
