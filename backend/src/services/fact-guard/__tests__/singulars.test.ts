import { toLowerCase, toUpperCase } from '@kerteriz/shared/text';
import { expect, it } from 'vitest';
import { findInventedFacts } from '../index.ts';

const BRANCH_LINE = 'Market zincirinin Bornova şubesini yönettim.';

it.each([BRANCH_LINE, toLowerCase(BRANCH_LINE, 'tr'), toUpperCase(BRANCH_LINE, 'tr')])(
  'rejects a plural of the named branch in "%s"',
  (source) => {
    expect(findInventedFacts('Market zincirinin Bornova şubelerini yönettim.', [source])).toMatchObject([
      { text: 'şubelerini' },
    ]);
  },
);

it('rejects a plural after a name that starts the sentence', () => {
  expect(findInventedFacts('Bornova şubelerini yönettim.', ['Bornova şubesini yönettim.'])).toMatchObject([
    { text: 'şubelerini' },
  ]);
});

it.each([
  ['Wrote weekly reports.', 'Wrote a weekly report.'],
  ['Haftalık satış raporlarını hazırladım.', 'Haftalık satış raporunu hazırladım.'],
])('accepts the plural of a recurring item in "%s"', (rewrite, source) => {
  expect(findInventedFacts(rewrite, [source])).toEqual([]);
});

it.each([
  ['Wrote shortlisted slogans.', 'Wrote slogans; one was shortlisted.'],
  ['With the team, wrote shortlisted slogans.', 'Wrote slogans with the team, one of them shortlisted.'],
  ['Bir marka için yazdığım sloganlar ödül aldı.', 'Bir marka için sloganlar yazdım ve biri ödül aldı.'],
])('rejects "%s", which says of all what "%s" says of one', (rewrite, source) => {
  expect(findInventedFacts(rewrite, [source])).toContainEqual(expect.objectContaining({ category: 'number' }));
});

it.each([
  [
    'a plural',
    'As Finance Specialist at Ege Lojistik, I audited banks.',
    'I worked at Ege Lojistik as a Finance Specialist. I audited a bank.',
  ],
  [
    'a dropped "biri"',
    'Bir reklam ajansında yazdığım sloganlar ödül aldı.',
    'Bir reklam ajansında çalıştım. Sloganlar yazdım; biri ödül aldı.',
  ],
])('rejects %s in a sentence that merges two', (_, rewrite, source) => {
  expect(findInventedFacts(rewrite, [source])).toHaveLength(1);
});

it('accepts "one of" restated as membership', () => {
  expect(
    findInventedFacts('Worked in a team of five engineers.', ['Worked as one of five engineers in the team.']),
  ).toEqual([]);
});
