import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { formatPhoneNumber, normalizePhoneNumber, optionalPhoneNumberSchema } from '../phoneNumber.ts';

it.each([
  '05321234567',
  '5321234567',
  '0532 123 45 67',
  '0 (532) 123-45-67',
  '(0532) 123.45.67',
  '0532/123 4567',
  '+90 532 123 45 67',
  '+90 (0) 532 123 45 67',
  '+9 0532 123 45 67',
  '+90 0532 123 45 67',
  '(+90) 532 123 45 67',
  '0090 532 123 45 67',
  '905321234567',
  '\u202a+90\u00a0532\u2011123\u201345\u201167\u202c',
  '＋９０５３２１２３４５６７',
])('reads the Turkish spelling %j', (text) => {
  expect(normalizePhoneNumber(text)).toBe('+905321234567');
});

it.each([
  ['0212 555 01 23', '+902125550123'],
  ['0850 555 01 23', '+908505550123'],
  ['+49 (0) 151 2345 6789', '+4915123456789'],
  ['001 415 555 0123', '+14155550123'],
])('reads %s as %s', (text, expectedNumber) => {
  expect(normalizePhoneNumber(text)).toBe(expectedNumber);
});

it.each(['123 45 67', '0532 123 45', '+90 532 123 45 678', '0151 2345 6789', '0532 123 45 67 dahili 2'])(
  'refuses %j',
  (text) => {
    expect(optionalPhoneNumberSchema.safeParse(text).error.issues[0].message).toBe('invalid_phone');
  },
);

it.each(['', '  ', null])('reads %j as no number', (text) => {
  expect(optionalPhoneNumberSchema.parse(text)).toBeNull();
});

it('reads back each number that it formats', async () => {
  const phoneNumbers = fc.stringMatching(/^\+90[2-5]\d{9}$/);

  await fc.assert(
    fc.property(phoneNumbers, (phoneNumber) => {
      expect(normalizePhoneNumber(formatPhoneNumber(phoneNumber))).toBe(phoneNumber);
    }),
  );
});

it('never reads a national ID as a phone number', async () => {
  await fc.assert(
    fc.property(fc.stringMatching(/^[1-9]\d{10}$/), (nationalId) => {
      expect(normalizePhoneNumber(nationalId)).toBeUndefined();
    }),
  );
});
