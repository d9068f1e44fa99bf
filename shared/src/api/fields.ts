import { z } from 'zod';
import { containsNationalId } from '../text/index.ts';

/** Issue messages that the backend maps to an error code and the app maps to translated text. */
export const NATIONAL_ID_ISSUE = 'national_id_detected';
export const INVALID_URL_ISSUE = 'invalid_url';

/** Soft hyphens, zero-width spaces and direction marks. The joiners stay, because emoji need them. */
const INVISIBLE_CHARACTER_PATTERN = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;
const TYPOGRAPHIC_SPACE_PATTERN = /[\u00a0\u2000-\u200a\u202f]/g;

/** Returns `text` as if it had been typed instead of copied from a web page or a document. */
function normalizePastedText(text: string): string {
  return text
    .replace(INVISIBLE_CHARACTER_PATTERN, '')
    .replace(TYPOGRAPHIC_SPACE_PATTERN, ' ')
    .replace(/\r\n?|[\u2028\u2029]/g, '\n')
    .normalize('NFC')
    .trim();
}

function isFreeOfNationalIds(text: string): boolean {
  return !containsNationalId(text);
}

/** Returns the schema of a free-text field: normalized, bounded, and free of national IDs. */
export function createFreeTextSchema(maxLength: number, minLength = 0): z.ZodString {
  return z
    .string()
    .overwrite(normalizePastedText)
    .max(maxLength, { abort: true })
    .min(minLength)
    .refine(isFreeOfNationalIds, NATIONAL_ID_ISSUE);
}

export const idSchema = z.guid().toLowerCase();
export const timestampSchema = z.iso.datetime({ offset: true }).regex(/^(19|2\d)/, 'year must be 1900 to 2999');
export const calendarDateSchema = z.iso.date().regex(/^(19|2\d)/, 'year must be 1900 to 2999');
export const scoreSchema = z.int().min(0).max(100);

/** A Turkish keyboard capitalizes `i` as `İ`, which has no single-character lower case outside Turkish. */
export const emailSchema = z
  .string()
  .overwrite(normalizePastedText)
  .max(254, { abort: true })
  .overwrite((email) => email.replace(/İ/g, 'i').toLowerCase())
  .check(z.email());

/** An http or https URL. A host typed without a scheme, such as `kariyer.net/ilan`, gets `https://`. */
export const webUrlSchema = z
  .string()
  .overwrite(normalizePastedText)
  .max(2000, { abort: true })
  .overwrite((url) => (/^[\w-]+(\.[\w-]+)+([/?#]|$)/.test(url) ? `https://${url}` : url))
  .regex(/^https?:\/\/[^\s/?#]+([/?#]\S*)?$/i, INVALID_URL_ISSUE);

/** A link that a user enters. An application portal can put the national ID into its query. */
export const userUrlSchema = webUrlSchema.refine(isFreeOfNationalIds, NATIONAL_ID_ISSUE);

export interface List<Item> {
  items: Item[];
}

export function createListSchema<Item extends z.ZodType>(itemSchema: Item): z.ZodObject<{ items: z.ZodArray<Item> }> {
  return z.object({ items: z.array(itemSchema) });
}
