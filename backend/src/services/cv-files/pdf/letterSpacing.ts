import escapeRegExp from 'lodash/escapeRegExp.js';
import { collapseLetterSpacing } from '../repairText.ts';
import { findHeadingSection } from '../structure/headingWords.ts';
import type { PdfItem } from './readPdfPages.ts';

// Distances are multiples of the font size.
const LETTER_GAP = { min: 0.5, max: 2.5 };
const MIN_WORD_GAP_EXCESS = 0.2;
const MIN_DISTINCT_LETTER_COUNT = 4;
const SPACED_CAPITALS_PATTERN = /^(?:[\p{Lu}&./-] ?){6,60}\p{Lu}$/u;

/**
 * pdf.js reports the letter gaps and word gaps of "E L İ F K A Y A" alike, and no gap in a kerned pair such as "AY".
 * A heading's words are known.
 */
export function lacksWordGaps({ text }: PdfItem): boolean {
  return SPACED_CAPITALS_PATTERN.test(text) && collapseLetterSpacing(text) !== text && !findHeadingSection(text);
}

/** Returns `item` with its text as it stands in `glyphText`, which has only the spaces that the page draws. */
export function restoreWordGaps(item: PdfItem, glyphText: string): PdfItem {
  if (!lacksWordGaps(item)) return item;
  const pattern = new RegExp(escapeRegExp(item.text).replaceAll(' ', ' {0,3}'));
  return { ...item, text: pattern.exec(glyphText)?.[0] ?? item.text };
}

function getGap(previous: PdfItem, item: PdfItem): number {
  return (item.left - previous.right) / item.fontSize;
}

function isNextSpacedLetter(previous: PdfItem | undefined, item: PdfItem): boolean {
  if (item.text.length > 1 || previous?.fontName !== item.fontName || previous.baseline !== item.baseline) return false;
  const gap = getGap(previous, item);
  return gap > LETTER_GAP.min && gap < LETTER_GAP.max && /^[\p{L}&]{2}$/u.test(previous.text + item.text);
}

function joinLetters(letters: PdfItem[]): PdfItem[] {
  const [first, ...others] = letters;
  const last = others.at(-1);
  if (!first || !last || new Set(letters.map(({ text }) => text)).size < MIN_DISTINCT_LETTER_COUNT) return letters;
  const gaps = others.map((letter, index) => getGap(letters[index] ?? first, letter));
  const minWordGap = Math.min(...gaps) + MIN_WORD_GAP_EXCESS;
  const texts = others.map(({ text }, index) => ((gaps[index] ?? 0) > minWordGap ? ` ${text}` : text));
  return [{ ...first, text: first.text + texts.join(''), right: last.right }];
}

/** Very wide letter spacing makes each letter an item. Joins such items into words. */
export function joinSpacedLetters(items: PdfItem[]): PdfItem[] {
  const groups: PdfItem[][] = [];
  for (const item of items) {
    const group = groups.at(-1);
    if (group && isNextSpacedLetter(group.at(-1), item)) group.push(item);
    else groups.push([item]);
  }
  return groups.length === items.length ? items : groups.flatMap(joinLetters);
}
