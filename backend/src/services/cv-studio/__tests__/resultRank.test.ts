import { expect, it } from 'vitest';
import { rankResult } from '../fixes/resultRank.ts';

it.each([
  ['Prepared the reports from 2021 onwards.', 0],
  ['Trained 14 users.', 1],
  ['420 milyon TL bütçe hazırladım.', 2],
  ['Cut costs by 12%.', 3],
  ['Cut costs by 12 percent.', 3],
  ['Maliyeti yüzde 12 düşürdüm.', 3],
  ['Cut costs by 12%, or TRY 3 million.', 4],
])('gives "%s" rank %d', (text, expectedRank) => {
  expect(rankResult(text)).toBe(expectedRank);
});
