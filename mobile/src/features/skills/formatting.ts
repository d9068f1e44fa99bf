import { formatNumber, type Language } from '@kerteriz/shared/locale';
import { MONTHS_PER_YEAR } from '@kerteriz/shared/pay';
import { calculateGapScore, type GapFactors } from '@kerteriz/shared/skills';
import round from 'lodash/round';
import { i18n } from '../../locales';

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

/** Returns months below two years, and whole years from then on. */
export function formatUnusedPeriod(monthCount: number): string {
  const yearCount = Math.floor(monthCount / MONTHS_PER_YEAR);
  return yearCount < 2 ? i18n.t('skills:decay.months', { monthCount }) : i18n.t('skills:decay.years', { yearCount });
}
