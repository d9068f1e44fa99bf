import { expect, it } from 'vitest';
import { createFreeTextSchema, emailSchema, NATIONAL_ID_ISSUE } from '../fields.ts';

it.each([
  ['decomposed letters', 'Bütçe'.normalize('NFD'), 'Bütçe'],
  ['Windows line endings', 'ab\r\ncd', 'ab\ncd'],
  ['a line separator', 'ab\u2028cd', 'ab\ncd'],
  ['a soft hyphen', 'Ex\u00adcel', 'Excel'],
  ['direction marks', '\u202a Excel\u202c', 'Excel'],
  ['a non-breaking space', 'MS\u00a0BI', 'MS BI'],
])('reads free text with %s as clean text, also at the length limit', (_, text, expected) => {
  expect(createFreeTextSchema(5).parse(text)).toBe(expected);
});

it('refuses a required text that has only invisible characters', () => {
  expect(createFreeTextSchema(5, 1).safeParse('\u200b').success).toBe(false);
});

it.each(['100\u00a0000\u00a0001\u00a046', '10000\u200b000146'])('finds the national ID in pasted text %#', (text) => {
  expect(createFreeTextSchema(20).safeParse(text).error.issues[0].message).toBe(NATIONAL_ID_ISSUE);
});

it('reads an address that was copied with direction marks', () => {
  expect(emailSchema.parse('\u202aElif@example.com\u202c')).toBe('elif@example.com');
});
