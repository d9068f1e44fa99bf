import { z } from 'zod';

export const monthSchema = z.string().regex(/^(19|2\d)\d\d-(0[1-9]|1[0-2])$/, 'must be a month such as 2026-11');

/** Consumer price index values in ascending order of month. */
export const priceIndexSchema = z.object({
  items: z.array(z.object({ month: monthSchema, value: z.number().positive() })).min(1),
});
export type PriceIndex = z.infer<typeof priceIndexSchema>;
export type PriceIndexEntry = PriceIndex['items'][number];

export function getLatestIndexEntry({ items }: PriceIndex): PriceIndexEntry {
  const entry = items.at(-1);
  if (!entry) throw new Error('priceIndex.items must not be empty');
  return entry;
}

/**
 * Returns what `amount`, paid at `date` (`YYYY-MM` or `YYYY-MM-DD`), equals in the prices of the index's latest month.
 * A later `date` returns `amount` unchanged. A `date` before the index's first month uses that month.
 */
export function adjustForInflation(amount: number, date: string, priceIndex: PriceIndex): number {
  const latestEntry = getLatestIndexEntry(priceIndex);
  const baseEntry = priceIndex.items.find(({ month }) => month >= date.slice(0, 7)) ?? latestEntry;
  return amount * (latestEntry.value / baseEntry.value);
}
