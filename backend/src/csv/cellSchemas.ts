import { calendarDateSchema } from '@kerteriz/shared/api';
import { monthSchema, parseAmount } from '@kerteriz/shared/pay';
import { z } from 'zod';

/** A date such as 01/02/2027 matches no pattern, because its day and month are ambiguous. A time is ignored. */
const DATE_PATTERNS = [
  /^(?<year>\d{4})[-./](?<month>\d\d?)(?:$|[-./](?<day>\d\d?)(?:$|[T ]))/,
  /^(?<day>\d\d?)\.(?<month>\d\d?)\.(?<year>\d{4})(?:$| )/,
  /^(?<month>\d\d?)[-./](?<year>\d{4})$/,
];

/** Returns `YYYY-MM-DD`, `YYYY-MM`, or `text` itself when it is neither a date nor a month. */
function normalizeDate(text: string): string {
  const parts = DATE_PATTERNS.map((pattern) => pattern.exec(text)?.groups).find(Boolean);
  if (!parts) return text;
  return [parts.year, parts.month, parts.day].flatMap((part) => part?.padStart(2, '0') ?? []).join('-');
}

export const dateCellSchema = z
  .string()
  .overwrite(normalizeDate)
  .refine((date) => calendarDateSchema.safeParse(date).success, 'must be a date such as 2026-11-30 or 30.11.2026');

export const monthCellSchema = z
  .string()
  .overwrite((text) => normalizeDate(text).replace(/^(\d{4}-\d\d)-\d\d$/, '$1'))
  .pipe(monthSchema);

export const amountCellSchema = z
  .string()
  .transform(parseAmount)
  .pipe(z.number('must be an amount such as 85000 or 85.000,50'));

/** An index value has no thousands separator, so a comma and a period are both decimal. */
export const indexCellSchema = z
  .string()
  .transform((text) => Number(text.replace(',', '.')))
  .pipe(z.number('must be a number such as 142.33 or 142,33').positive());

export const singleLineSchema = z.string().overwrite((text) =>
  text
    .toWellFormed()
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim(),
);
