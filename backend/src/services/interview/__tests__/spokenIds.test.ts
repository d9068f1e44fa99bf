import { expect, it } from 'vitest';
import { removeSpokenIds } from '../spokenIds.ts';

it.each([
  'bir sıfır sıfır sıfır sıfır sıfır sıfır sıfır bir dört altı',
  'yüz yirmi üç, dört yüz elli altı, yedi yüz seksen dokuz, elli',
  'ON İKİ OTUZ DÖRT ELLİ ALTI YETMİŞ SEKİZ DOKUZ YÜZ ELLİ',
  'one two three four five six seven eight nine five oh',
  'one, double oh, triple oh, double oh, one four six',
  'one hundred and twenty-three four hundred and fifty-six seventy-eight ninety-five zero',
  '123, 456, 789, 50',
  '123 456 yedi sekiz 950',
])('removes the national ID dictated as "%s"', (dictation) => {
  expect(removeSpokenIds(`TC ${dictation}. Devam`)).toBe('TC …. Devam');
});

it.each([
  'on iki milyar üç yüz kırk beş milyon altı yüz yetmiş sekiz bin dokuz yüz elli lira',
  'yüz on, yüz yirmi beş bin arası',
  'between one hundred and ten and one hundred and thirty thousand',
  'in 2021, 2022, 2023 and 2024',
  'scores of 120, 135, 150, 90',
])('keeps the figures in "%s"', (text) => {
  expect(removeSpokenIds(text)).toBe(text);
});
