import orderBy from 'lodash/orderBy.js';
import type { GapFactors } from './skill.ts';

/** Rounding to this precision makes 0.3 × 1 ÷ 3 equal to 0.1 × 1 ÷ 1. */
const SCORE_SIGNIFICANT_DIGITS = 12;

export function calculateGapScore({ premium, outlook, weeksToBridge }: GapFactors): number {
  return Number(((premium * outlook) / weeksToBridge).toPrecision(SCORE_SIGNIFICANT_DIGITS));
}

/** Returns the gaps among `skills`, highest score first. A tie goes to the higher premium. */
export function rankGaps<Item extends GapFactors & { isGap: boolean; name: string }>(skills: Item[]): Item[] {
  const gaps = skills.filter(({ isGap }) => isGap);
  return orderBy(gaps, [calculateGapScore, 'premium', 'name'], ['desc', 'desc', 'asc']);
}
