import { isQuantified } from '../scoring/quantification.ts';

/** The rank of a figure that is neither a change nor an amount of money. */
export const COUNT_RANK = 1;
const CHANGE_PATTERN = /%|[Yy]üzde |per ?cent\b|from \d|[dt][ae]n \d/;
const AMOUNT_PATTERN = /[₺$€]|\b(TL|TRY)\b/;

/** A change outranks an amount, which outranks a count. Returns 0 when `text` measures nothing. */
export function rankResult(text: string): number {
  if (!isQuantified(text)) return 0;
  return COUNT_RANK + 2 * Number(CHANGE_PATTERN.test(text)) + Number(AMOUNT_PATTERN.test(text));
}
