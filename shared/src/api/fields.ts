import { z } from 'zod';
import { containsNationalId } from '../text/index.ts';

/** Issue messages that the backend maps to an error code and the app maps to translated text. */
export const NATIONAL_ID_ISSUE = 'national_id_detected';
export const INVALID_URL_ISSUE = 'invalid_url';

/** Returns the schema of a free-text field: trimmed, in NFC, bounded, and free of national IDs. */
export function createFreeTextSchema(maxLength: number, minLength = 0): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, { abort: true })
    .normalize('NFC')
    .overwrite((text) => text.replace(/\r\n?/g, '\n'))
    .min(minLength)
    .refine((text) => !containsNationalId(text), NATIONAL_ID_ISSUE);
}

export const idSchema = z.guid().toLowerCase();
export const timestampSchema = z.iso.datetime({ offset: true }).regex(/^(19|2\d)/, 'year must be 1900 to 2999');
export const calendarDateSchema = z.iso.date().regex(/^(19|2\d)/, 'year must be 1900 to 2999');
export const scoreSchema = z.int().min(0).max(100);

/** A Turkish keyboard capitalizes `i` as `İ`, which has no single-character lower case outside Turkish. */
export const emailSchema = z
  .string()
  .trim()
  .max(254, { abort: true })
  .overwrite((email) => email.replace(/İ/g, 'i').toLowerCase())
  .check(z.email());

/** An http or https URL. A host typed without a scheme, such as `kariyer.net/ilan`, gets `https://`. */
export const webUrlSchema = z
  .string()
  .trim()
  .max(2000, { abort: true })
  .overwrite((url) => (/^[\w-]+(\.[\w-]+)+([/?#]|$)/.test(url) ? `https://${url}` : url))
  .regex(/^https?:\/\/[^\s/?#]+([/?#]\S*)?$/i, INVALID_URL_ISSUE);

export interface List<Item> {
  items: Item[];
}

export function createListSchema<Item extends z.ZodType>(itemSchema: Item): z.ZodObject<{ items: z.ZodArray<Item> }> {
  return z.object({ items: z.array(itemSchema) });
}
