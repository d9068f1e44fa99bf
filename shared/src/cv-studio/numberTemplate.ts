import { formatLira, formatNumber, type Language } from '../locale/index.ts';
import { inflectName, type GrammaticalCase } from '../turkish/index.ts';
import type { NumberPrompt } from './fixes.ts';

export type NumberField = 'value' | 'before' | 'after';
export type NumberAnswer = Partial<Record<NumberField, number>>;

/** `{value}`, `{after:dative}`, or `{day/days}`, which agrees with the number before it. */
const TOKEN_PATTERN = /\{(?:(value|before|after)(?::(ablative|dative))?|(\w+)\/(\w+))\}/g;
const PLACEHOLDER_PATTERN =
  /\{[^{}]{0,30}\}|\[[^[\]\d]{0,30}\]|<[^<>\d]{1,30}>|[%₺] ?[xn?](?!\p{L})|(?<![\p{L}\d])(?:[xn] ?%|x{2,9}(?!\p{L})|x (?=gün|kişi|adet|saat|days|people|hours))|_{2,9}|\?{2,9}/giu;
const UNANSWERED_NUMBER = '__';
const AMOUNT_SCALES = [
  { size: 1e9, tr: 'milyar', en: 'billion' },
  { size: 1e6, tr: 'milyon', en: 'million' },
];

export function isChangePrompt({ type }: Pick<NumberPrompt, 'type'>): boolean {
  return type === 'decrease' || type === 'increase';
}

function countFractionDigits(value: number): number {
  return String(value).split('.')[1]?.length ?? 0;
}

/** Uses a scale word only when it loses no digit. */
function formatAmount(amount: number, language: Language): string {
  const scale = AMOUNT_SCALES.find(({ size }) => amount >= size && amount % (size / 100) === 0);
  const value = amount / (scale?.size ?? 1);
  return formatLira(value, language, countFractionDigits(value)) + (scale ? ` ${scale[language]}` : '');
}

/** Writes the user's numbers into the suggestion of a `quantify` fix. A missing number stays a placeholder. */
export function fillNumberTemplate(
  template: string,
  answer: NumberAnswer,
  type: NumberPrompt['type'],
  language: Language,
): string {
  let value: number | undefined;
  return template.replace(
    TOKEN_PATTERN,
    (
      _,
      field: NumberField | undefined,
      grammaticalCase: GrammaticalCase | undefined,
      singular: string,
      plural: string,
    ) => {
      if (!field) return value === 1 ? singular : plural;
      value = answer[field];
      if (value === undefined) return UNANSWERED_NUMBER;
      const text =
        type === 'amount' ? formatAmount(value, language) : formatNumber(value, language, countFractionDigits(value));
      return grammaticalCase ? inflectName(text, grammaticalCase) : text;
    },
  );
}

/** Returns true when `text` has a blank such as `{value}`, `[sayı]` or `%X` that `originalText` did not have. */
export function containsPlaceholder(text: string, originalText: string): boolean {
  return (text.match(PLACEHOLDER_PATTERN) ?? []).some((placeholder) => !originalText.includes(placeholder));
}
