import { expect, it } from 'vitest';
import { normalizeNameCase, removeLegalForm } from '../names.ts';

it.each([
  ['Toros Gıda Sanayi ve Ticaret A.Ş.', 'Toros Gıda'],
  ['TOROS GIDA SAN. TİC. LTD. ŞTİ.', 'TOROS GIDA'],
  ['Toros, Inc.', 'Toros'],
  ['Toros Sanayi', 'Toros Sanayi'],
])('removes the legal form of "%s"', (company, expectedName) => {
  expect(removeLegalForm(company)).toBe(expectedName);
});

it.each([
  ['İK VE İDARİ İŞLER UZMANI', 'tr', 'İK ve İdari İşler Uzmanı'],
  ['İŞ ANALİSTİ', 'tr', 'İş Analisti'],
  ['SENIOR ABAP ENGINEER', 'en', 'Senior ABAP Engineer'],
  ['HEAD OF PRICING', 'en', 'Head of Pricing'],
  ['INSAN KAYNAKLARI UZMANI', 'tr', 'INSAN KAYNAKLARI UZMANI'],
  ['ASELSAN', 'tr', 'ASELSAN'],
])('normalizes the case of "%s"', (name, language, expectedName) => {
  expect(normalizeNameCase(name, language)).toBe(expectedName);
});
