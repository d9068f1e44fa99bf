import { z } from 'zod';
import { NATIONAL_ID_ISSUE } from '../api/index.ts';
import { containsNationalId } from '../text/index.ts';

export const INVALID_PHONE_ISSUE = 'invalid_phone';

const MAX_TYPED_LENGTH = 40;
/** Contact apps wrap a copied number in invisible direction marks, which are in the category Cf. */
const SEPARATOR_PATTERN = /[\s()./\p{Pd}\p{Cf}]/gu;
/** Landlines start with 2 to 4, mobiles with 5 and location-independent lines with 850. */
const TURKISH_NUMBER_PATTERN = /^(?:(?:\+|00|0)?90)?0?([2-5]\d{9}|850\d{7})$/;
const FOREIGN_NUMBER_PATTERN = /^(?:\+|00)(?!90)([1-9]\d{7,14})$/;

/** Returns the E.164 form of `text`, or undefined. A number without a country code is Turkish. */
export function normalizePhoneNumber(text: string): string | undefined {
  const compactText = text.normalize('NFKC').replace('(0)', '').replace(SEPARATOR_PATTERN, '');
  const turkishDigits = TURKISH_NUMBER_PATTERN.exec(compactText)?.[1];
  if (turkishDigits) return `+90${turkishDigits}`;
  const foreignDigits = FOREIGN_NUMBER_PATTERN.exec(compactText)?.[1];
  return foreignDigits && `+${foreignDigits}`;
}

/** Groups a Turkish E.164 number as `+90 532 123 45 67`. Other numbers are returned unchanged. */
export function formatPhoneNumber(phoneNumber: string): string {
  return phoneNumber.replace(/^\+90(\d{3})(\d{3})(\d\d)(\d\d)$/, '+90 $1 $2 $3 $4');
}

/** Parses a typed number to E.164. Blank text and null remove the number. */
export const optionalPhoneNumberSchema = z
  .string()
  .trim()
  .max(MAX_TYPED_LENGTH, { abort: true })
  .nullable()
  .transform((text, context) => {
    if (!text) return null;
    const phoneNumber = normalizePhoneNumber(text);
    if (phoneNumber) return phoneNumber;
    context.addIssue(containsNationalId(text) ? NATIONAL_ID_ISSUE : INVALID_PHONE_ISSUE);
    return z.NEVER;
  });
