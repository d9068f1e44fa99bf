import { z } from 'zod';
import { foldText } from '../text/index.ts';

export const MAX_AMOUNT = 100_000_000;
export const INVALID_AMOUNT_ISSUE = 'invalid_amount';

const MAX_AMOUNT_TEXT_LENGTH = 40;
const UNIT_MULTIPLIERS: Record<string, number> = { k: 1e3, bin: 1e3, m: 1e6, milyon: 1e6, million: 1e6 };
const AMOUNT_PATTERN = /^(?:₺|tl|try)? ?(\d(?:[\d., ]*\d)?) ?(k|bin|m|milyon|million)? ?(?:₺|tl\.?|try|lira)?$/;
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

/**
 * Parses a lira amount in Turkish or English notation, such as `85.000,50 TL`, `₺85,000.50` or `85 bin`.
 * A separator before three digits groups thousands. Returns undefined for other text, and for the ambiguous
 * combination of such a separator with a unit (`1,250 milyon`).
 */
export function parseAmount(text: string): number | undefined {
  if (text.trim().length > MAX_AMOUNT_TEXT_LENGTH) return undefined;
  const [, digits = '', unit = ''] = AMOUNT_PATTERN.exec(foldText(text.trim()).replace(/\s+/g, ' ')) ?? [];
  const match = UNGROUPED_PATTERN.exec(digits) ?? (unit ? null : GROUPED_PATTERN.exec(digits));
  if (!match?.groups) return undefined;
  const { integer = '', fraction = '0' } = match.groups;
  return roundToKurus(Number(`${integer.replace(/\D/g, '')}.${fraction}`) * (UNIT_MULTIPLIERS[unit] ?? 1));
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
