import { z } from 'zod';
import { foldText } from '../text/index.ts';

export const MAX_AMOUNT = 100_000_000;
export const INVALID_AMOUNT_ISSUE = 'invalid_amount';
export const MAX_AMOUNT_TEXT_LENGTH = 40;

const UNIT_MULTIPLIERS: Record<string, number> = {
  k: 1e3,
  bin: 1e3,
  thousand: 1e3,
  m: 1e6,
  mn: 1e6,
  milyon: 1e6,
  million: 1e6,
};
/** A currency before or after the amount, and the `.-` or `,-` that closes an amount in Turkish documents. */
const CURRENCY_PATTERN = /^(?:₺|tl|try) ?|(?:[.,]-)? ?(?:₺|tl\.?|try|lira|turk lirasi)?$/g;
/** Zero-width and directional marks, which pasted text often contains. */
const FORMAT_CHARACTER_PATTERN = /[\u200b-\u200f\u202a-\u202e\u2060]/g;
const TERM_PATTERN = /(\d(?:[\d., ]*\d)?) ?(thousand|milyon|million|bin|mn|k|m)?(?: |$)/gy;
const UNGROUPED_PATTERN = /^(?<integer>\d+)(?:[.,](?<fraction>\d{1,2}))?$/;
const GROUPED_PATTERN =
  /^(?<integer>[1-9]\d{0,2}(?<separator>[., ])\d{3}(?:\k<separator>\d{3})*)(?:(?!\k<separator>)[.,](?<fraction>\d{1,2}))?$/;

export const AMOUNT_TYPES = ['gross', 'net'] as const;
export const amountTypeSchema = z.enum(AMOUNT_TYPES);
export type AmountType = z.infer<typeof amountTypeSchema>;

export function roundToKurus(amount: number): number {
  // The offset rounds up a half kuruş whose binary representation lies just below the half.
  return Math.round(amount * 100 + 1e-6) / 100;
}

/** Returns undefined for malformed `digits`, and for the ambiguous combination of a thousands separator with a `unit`. */
function parseTerm(digits: string, unit: string): number | undefined {
  const match = UNGROUPED_PATTERN.exec(digits) ?? (unit ? null : GROUPED_PATTERN.exec(digits));
  if (!match?.groups) return undefined;
  const { integer = '', fraction = '0' } = match.groups;
  return Number(`${integer.replace(/\D/g, '')}.${fraction}`) * (UNIT_MULTIPLIERS[unit] ?? 1);
}

/**
 * Parses a lira amount in Turkish or English notation, such as `85.000,50 TL`, `₺85,000.50` or `1 milyon 250 bin`.
 * A separator before three digits groups thousands. Returns undefined for other text, including `1,250 milyon`.
 */
export function parseAmount(text: string): number | undefined {
  if (text.trim().length > MAX_AMOUNT_TEXT_LENGTH) return undefined;
  const plainText = foldText(text).replace(FORMAT_CHARACTER_PATTERN, '').replace(/\s+/g, ' ').trim();
  const numberText = plainText.replace(CURRENCY_PATTERN, '');
  if (numberText === '' || numberText.replace(TERM_PATTERN, '') !== '') return undefined;

  let total = 0;
  let upperLimit = Infinity;
  for (const [, digits = '', unit = ''] of numberText.matchAll(TERM_PATTERN)) {
    const value = parseTerm(digits, unit);
    if (value === undefined || value >= upperLimit) return undefined;
    total += value;
    upperLimit = UNIT_MULTIPLIERS[unit] ?? 0;
  }
  return roundToKurus(total);
}

/** An amount in lira, rounded to the kuruş. */
export const amountSchema = z.number().min(0).max(MAX_AMOUNT).overwrite(roundToKurus);

function convertTypedAmount(text: string, context: z.RefinementCtx<string>): number {
  const amount = parseAmount(text);
  if (amount !== undefined) return amount;
  context.addIssue(INVALID_AMOUNT_ISSUE);
  return z.NEVER;
}

/** The schema of a required form field that holds an amount as the user typed it. */
export const typedAmountSchema = z.string().trim().min(1).transform(convertTypedAmount).pipe(amountSchema);

/** Like `typedAmountSchema`, with 0 as the value of a blank field. */
export const optionalTypedAmountSchema = z
  .string()
  .transform((text) => text.trim() || '0')
  .pipe(typedAmountSchema);
