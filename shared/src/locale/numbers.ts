import type { Language, Localized } from './language.ts';

const SEPARATORS: Localized<{ group: string; decimal: string }> = {
  tr: { group: '.', decimal: ',' },
  en: { group: ',', decimal: '.' },
};

function formatMagnitude(value: number, language: Language, fractionDigits: number): string {
  const { group, decimal } = SEPARATORS[language];
  const [integerPart = '', fractionPart] = Math.abs(value).toFixed(fractionDigits).split('.');
  const groupedPart = integerPart.replace(/\B(?=(\d{3})+$)/g, group);
  return fractionPart ? groupedPart + decimal + fractionPart : groupedPart;
}

function formatSign(value: number, fractionDigits: number): string {
  return Number(value.toFixed(fractionDigits)) < 0 ? '−' : '';
}

/** Returns `78.000` or `0,27` in Turkish and `78,000` or `0.27` in English. */
export function formatNumber(value: number, language: Language, fractionDigits = 0): string {
  return formatSign(value, fractionDigits) + formatMagnitude(value, language, fractionDigits);
}

export function formatLira(amount: number, language: Language, fractionDigits = 0): string {
  return `${formatSign(amount, fractionDigits)}₺${formatMagnitude(amount, language, fractionDigits)}`;
}

/** Returns `%74` in Turkish and `74%` in English for a `percent` of 74. */
export function formatPercent(percent: number, language: Language, fractionDigits = 0): string {
  const magnitude = formatMagnitude(percent, language, fractionDigits);
  return formatSign(percent, fractionDigits) + (language === 'tr' ? `%${magnitude}` : `${magnitude}%`);
}
