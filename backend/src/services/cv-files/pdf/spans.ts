import { collapseLetterSpacing, repairText } from '../repairText.ts';
import { hasContent } from '../sourceDocument.ts';
import { findHeadingSection } from '../structure/headingWords.ts';
import { findDateField } from '../structure/textShape.ts';
import type { PdfItem } from './readPdfPages.ts';
import { findTiSubstitutes, isUnmappedLetterI } from './unmappedGlyphs.ts';

/** Text on one baseline with no wide gap in it. */
export interface Span {
  text: string;
  left: number;
  /** Where the text starts after a bullet glyph. */
  textLeft: number;
  right: number;
  baseline: number;
  fontSize: number;
  style: string;
  styleRuns: string[];
  /** The position in the file's drawing order. */
  drawIndex: number;
  isHeading: boolean;
  isDate: boolean;
}

interface FontDefects {
  iconFonts: Set<string>;
  tiSubstitutes: Map<string, RegExp>;
}

// Distances are multiples of the font size.
const MIN_SPACE_WIDTH = 0.14;
const MAX_SPACE_WIDTH = 0.75;
const MAX_BULLET_INDENT = 3;
export const BASELINE_TOLERANCE = 0.45;
const MAX_DATE_LENGTH = 60;
/** Many fonts map their visible hyphen to a soft hyphen. Word for Mac puts two more hyphens around it. */
const SOFT_HYPHEN_PATTERN = /-\u00ad\u2010|\u00ad/g;

/** An icon font maps its pictures to arbitrary letters. It shows itself by never drawing two in a row. */
function findIconFonts(items: PdfItem[]): Set<string> {
  const iconFonts = new Set(items.map((item) => item.fontName));
  const areAdjacent = (first?: PdfItem, second?: PdfItem): boolean =>
    Boolean(first && second && Math.abs(second.left - first.right) < MIN_SPACE_WIDTH * first.fontSize);
  for (const [index, item] of items.entries()) {
    if (!iconFonts.has(item.fontName)) continue;
    const isInWord =
      /\p{L}/u.test(item.text) && (areAdjacent(items[index - 1], item) || areAdjacent(item, items[index + 1]));
    if (isInWord || /\S.*\S|[\d|/&,:()–—-]/u.test(item.text.slice(0, 8))) iconFonts.delete(item.fontName);
  }
  return iconFonts;
}

export function findFontDefects(items: PdfItem[]): FontDefects {
  return { iconFonts: findIconFonts(items), tiSubstitutes: findTiSubstitutes(items) };
}

function cleanItem(item: PdfItem, { iconFonts, tiSubstitutes }: FontDefects): PdfItem {
  if (isUnmappedLetterI(item)) return { ...item, text: item.text.replaceAll('\0', 'i') };
  // Font Awesome for TeX maps one glyph to the icon's whole name.
  const width = item.right - item.left;
  const isNamedIcon =
    item.text.length > 4 && width > 0 && width < item.fontSize * Math.min(1.3, 0.23 * item.text.length);
  const isIcon = isNamedIcon || (iconFonts.has(item.fontName) && item.text !== '\0');
  if (isIcon) return { ...item, text: '•' };
  const tiSubstitute = tiSubstitutes.get(item.fontName);
  const text = tiSubstitute ? item.text.replace(tiSubstitute, 'ti') : item.text;
  const cleanText = collapseLetterSpacing(text.replace(SOFT_HYPHEN_PATTERN, '-'));
  return cleanText === item.text ? item : { ...item, text: cleanText };
}

function continuesSpan(group: PdfItem[], item: PdfItem): boolean {
  const previous = group.at(-1);
  if (!previous) return false;
  const fontSize = Math.max(previous.fontSize, item.fontSize);
  const gap = (item.left - previous.right) / fontSize;
  const maxGap =
    group.length === 1 && previous.text.length === 1 && !hasContent(previous) ? MAX_BULLET_INDENT : MAX_SPACE_WIDTH;
  return Math.abs(item.baseline - previous.baseline) < BASELINE_TOLERANCE * fontSize && gap > -1 && gap < maxGap;
}

export function classifyText(text: string): Pick<Span, 'text' | 'isHeading' | 'isDate'> {
  const isDate = text.length <= MAX_DATE_LENGTH && findDateField(text) !== null;
  return { text, isDate, isHeading: !isDate && !text.includes(':') && findHeadingSection(text) !== undefined };
}

/** Joins items into runs of one font. A single letter such as İ can come from a fallback font, so it starts no run. */
function listStyleRuns(items: PdfItem[]): string[] {
  if (items.length === 1) return items.map(({ text }) => text);
  const runs = [''];
  let fontName: string | undefined;
  for (const [index, item] of items.entries()) {
    const previous = items[index - 1];
    const hasSpace =
      previous && item.left - previous.right > MIN_SPACE_WIDTH * Math.min(item.fontSize, previous.fontSize);
    const startsRun = hasSpace && item.text.length > 1 && item.fontName !== (fontName ?? item.fontName);
    runs.push(`${startsRun ? '' : runs.pop()}${hasSpace ? ' ' : ''}${item.text}`);
    if (item.text.length > 1) fontName = item.fontName;
  }
  return runs;
}

/** Returns 0 when `texts` is empty. */
export function findMaxFontSize(texts: { fontSize: number }[]): number {
  return texts.reduce((maxFontSize, { fontSize }) => Math.max(maxFontSize, fontSize), 0);
}

function createSpan(items: [PdfItem, ...PdfItem[]], drawIndex: number): Span {
  const runs = listStyleRuns(items);
  const textItems = items.filter(hasContent);
  const firstItem = textItems[0] ?? items[0];
  const fontSize = findMaxFontSize(textItems) || firstItem.fontSize;
  const { fontName } = textItems.find((item) => item.text.length > 1) ?? firstItem;
  const { text, isDate, isHeading } = classifyText(repairText(runs.join('')));
  return {
    text,
    left: items[0].left,
    textLeft: firstItem.left,
    right: (items.at(-1) ?? firstItem).right,
    baseline: firstItem.baseline,
    fontSize,
    style: `${fontName} ${fontSize}`,
    styleRuns: runs.length > 1 ? runs.map((run) => repairText(run).trim()) : [],
    drawIndex,
    isHeading,
    isDate,
  };
}

export function createSpans(items: PdfItem[], fontDefects: FontDefects): Span[] {
  const groups: [PdfItem, ...PdfItem[]][] = [];
  const lastItemsByText = new Map<string, PdfItem>();
  for (const item of items.map((rawItem) => cleanItem(rawItem, fontDefects))) {
    const group = groups.at(-1);
    const earlierItem = lastItemsByText.get(item.text);
    // Some producers fake bold type or a shadow by drawing the text twice.
    if (earlierItem && Math.hypot(earlierItem.left - item.left, earlierItem.baseline - item.baseline) < 1) continue;
    lastItemsByText.set(item.text, item);
    if (group && continuesSpan(group, item)) group.push(item);
    else groups.push([item]);
  }
  return groups.map(createSpan);
}
