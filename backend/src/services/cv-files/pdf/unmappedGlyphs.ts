import escapeRegExp from 'lodash/escapeRegExp.js';
import type { PdfItem } from './readPdfPages.ts';

/** In font sizes. Every ligature and icon is wider. */
const MAX_LETTER_I_WIDTH = 0.38;
/** Matches a character that stands in place of "ti" in a common English or Turkish word. */
const TI_SUBSTITUTE_PATTERN =
  /[!-`{-~](?:(?<=[a-z]{2}[acu].)(?=on(?:s|al)?\b)|(?<=[a-z]{3}.)(?=(?:ng|cal|ves)\b)|(?<=[Ee]ği.|[Yy]öne.|[Üü]re.)(?=m)|(?<=[Gg]eliş.)(?=r))/;

/** Canva and Chrome draw the "i" of Turkish text with a glyph variant that maps to no character. */
export function isUnmappedLetterI({ text, left, right, fontSize }: PdfItem): boolean {
  return /^\0+$/.test(text) && right > left && right - left < MAX_LETTER_I_WIDTH * fontSize * text.length;
}

/** macOS maps a font's "ti" ligature to an arbitrary character. Returns a pattern for that character by font name. */
export function findTiSubstitutes(items: PdfItem[]): Map<string, RegExp> {
  const patterns = new Map<string, RegExp>();
  for (const [fontName, fontItems] of Map.groupBy(items, (item) => item.fontName)) {
    if (fontItems.some(({ text }) => text.includes('ti'))) continue;
    const character = escapeRegExp(TI_SUBSTITUTE_PATTERN.exec(fontItems.map(({ text }) => text).join(' '))?.[0]);
    if (character) patterns.set(fontName, new RegExp(`(?<=\\p{L})${character}(?=\\p{Ll})`, 'gu'));
  }
  return patterns;
}
