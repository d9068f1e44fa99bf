import { expect, it } from 'vitest';
import { containsNationalId, removeNationalIds } from '../nationalId.ts';

it.each([
  '12345678901',
  'TC: 10000000146.',
  'TCKN10000000146',
  'Kimlik No-19090909018',
  '100 000 001 46',
  '(19090909018)',
])('detects the national ID in %j', (text) => expect(containsNationalId(text)).toBe(true));

it.each([
  '05321234567',
  '+905321234567',
  '0532 123 45 67',
  '+14155550123',
  '123456789012',
  '10.000.000.146 TL',
  'https://example.com/ilan/12345678901',
])('accepts %j', (text) => expect(containsNationalId(text)).toBe(false));

it('removes the ID and keeps the phone number', () => {
  expect(removeNationalIds('10000000146 | 05321234567')).toBe(' | 05321234567');
});
