import { formatNumber, type Language } from '@kerteriz/shared/locale';
import { calculateGapScore, type GapFactors } from '@kerteriz/shared/skills';
import round from 'lodash/round';

const MAX_FRACTION_DIGITS = 3;
const SMALL_SCORE_LIMIT = 0.01;

/** Formats a premium, outlook or week count without trailing zeros. */
export function formatFactor(value: number, language: Language): string {
  const [, fraction = ''] = String(Number(value.toFixed(MAX_FRACTION_DIGITS))).split('.');
  return formatNumber(value, language, fraction.length);
}

export function formatGapScore(factors: GapFactors, language: Language): string {
  const score = calculateGapScore(factors);
  const fractionDigits = score < SMALL_SCORE_LIMIT ? MAX_FRACTION_DIGITS : 2;
  return formatNumber(round(score, fractionDigits), language, fractionDigits);
}
