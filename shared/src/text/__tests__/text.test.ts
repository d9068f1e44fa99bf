import { expect, it } from 'vitest';
import {
  detectLanguage,
  foldText,
  foldTextPreservingOffsets,
  matchesSearchQuery,
  toLowerCase,
  toUpperCase,
  truncateText,
} from '../index.ts';

it.each(['İŞ GELİŞTİRME', 'IS GELISTIRME', 'ış gelıştırme', 'İş Geliştirme'.normalize('NFD')])('folds %j', (text) => {
  expect(foldText(text)).toBe('is gelistirme');
});

it('matches search words in any order', () => {
  expect(matchesSearchQuery('Boğaziçi Enerji', ' ENERJI bogaz')).toBe(true);
});

it('uses Turkish casing for Turkish only', () => {
  expect([toUpperCase('eğitim', 'tr'), toUpperCase('skills', 'en'), toLowerCase('IŞIK', 'tr')]).toEqual([
    'EĞİTİM',
    'SKILLS',
    'ışık',
  ]);
});

it.each([
  ['Power BI ile aylık management reporting hazırladım.', 'tr'],
  ['Managed the budget of Boğaziçi Enerji in İstanbul.', 'en'],
])('detects the language of %j', (text, expectedLanguage) => {
  expect(detectLanguage(text)).toBe(expectedLanguage);
});

it('truncates at a word boundary', () => {
  expect(truncateText('Ay sonu kapanışını yönettim', 15)).toBe('Ay sonu…');
});

it.each([
  ['ŞUBAT 2021 – Hâlâ', 'subat 2021 – hala'],
  ['İş… ş\u0301', 'is… s\u0301'],
])('folds %j without moving an offset', (text, expected) => {
  expect(foldTextPreservingOffsets(text)).toBe(expected);
});
