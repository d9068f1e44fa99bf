import { expect, it } from 'vitest';
import { rankGaps, selectStaleSkills } from '../index.ts';

it('gives a tie to the higher premium although floating point differs', () => {
  const gaps = [
    { name: 'A', isGap: true, premium: 0.1, outlook: 1, weeksToBridge: 1 },
    { name: 'B', isGap: true, premium: 0.3, outlook: 1, weeksToBridge: 3 },
  ];

  expect(rankGaps(gaps).map(({ name }) => name)).toEqual(['B', 'A']);
});

it.each([
  ['2026-01-08', []],
  ['2026-01-07', [12]],
  ['2025-06-08', [19]],
  ['2028-01-01', []],
  [null, []],
])('reports lastUsed %s on 2027-01-08 as stale for %j months', (lastUsed, expectedCounts) => {
  expect(selectStaleSkills([{ lastUsed }], '2027-01-08').map((skill) => skill.unusedMonthCount)).toEqual(
    expectedCounts,
  );
});
