import type { Language } from '@kerteriz/shared/locale';
import { truncateText } from '@kerteriz/shared/text';
import { z } from 'zod';
import { loadContent } from '../../loadContent.ts';

const MAX_SPOKEN_LENGTH = 4000;
const TURKISH_PRONUNCIATIONS = new Map(
  Object.entries(loadContent('speech/pronunciations.yaml', z.record(z.string(), z.string()))),
);

/** Spells out what a voice would skip or misread. Brackets are removed because espeak-ng reads `[[…]]` as phonemes. */
export function prepareSpokenText(text: string, language: Language): string {
  const plainText = text.replace(/₺(\d+(?:[.,]\d+)*)/g, '$1 lira').replace(/[[\]<>“”…\p{Cc}]/gu, ' ');
  const respellWord = (word: string): string => TURKISH_PRONUNCIATIONS.get(word.toLowerCase()) ?? word;
  return truncateText(language === 'tr' ? plainText.replace(/\p{L}+/gu, respellWord) : plainText, MAX_SPOKEN_LENGTH);
}
