import maxBy from 'lodash/maxBy.js';

/** One visual row or paragraph of a CV in any format, before it has a section or kind. */
export interface SourceLine {
  /** Has single spaces and no bullet glyph. A tab separates cells. */
  text: string;
  isBullet: boolean;
  /** Equal for lines that start in the same font, size and weight. Empty in plain text. */
  style: string;
  /** In points; 0 in plain text. */
  fontSize: number;
  /** The blank space above the line, as a multiple of the font size. */
  gapBefore: number;
  /** The parts of the line that have one style each. */
  styleRuns: string[];
  /** Whether the layout shows that the line continues the previous one. `unknown` leaves it to the wording. */
  continuation: 'no' | 'unknown' | 'likely' | 'yes';
}

/** A piece of text with the line tag that our own export puts around it, if any. */
export interface TaggedText {
  text: string;
  tag: string | undefined;
}

export interface SourceDocument {
  /** Independent reading sequences, such as the main column and a sidebar. */
  flows: SourceLine[][];
  footer: SourceLine[];
  taggedTexts: TaggedText[];
}

const BULLET_PATTERN =
  /^(?:[•·∙⋅‣⁃→⇒»›]\s?|(?:[-–—−*+>§?]|o(?=\t| \p{Lu})|\d{1,2}[.)](?=\s\p{Lu}))\s|[-–*](?=\p{L}))+/u;

function normalizeSpaces(text: string): string {
  if (!/ {2}|[^\S ]/.test(text)) return text;
  return text.replace(/\s{2,}|[^\S ]/g, (space) => (space.length > 2 || space.includes('\t') ? '\t' : ' '));
}

function removeTrailingSeparators(text: string): string {
  return /[ \t•|]$/.test(text) ? text.replace(/(?<![ \t•|])[ \t•|]+$/, '') : text;
}

/** Builds a line from repaired text, normalizing its white space and taking off its bullet glyph. */
export function createSourceLine(rawText: string, layout: Partial<SourceLine> = {}): SourceLine {
  const spacedText = normalizeSpaces(rawText).trim();
  const bullet = BULLET_PATTERN.exec(spacedText)?.[0] ?? '';
  const text = removeTrailingSeparators(spacedText.slice(bullet.length));
  const { style = '', fontSize = 0, gapBefore = 0, styleRuns = [], continuation = 'unknown', isBullet } = layout;
  return { text, isBullet: isBullet || bullet !== '', style, fontSize, gapBefore, styleRuns, continuation };
}

export function hasContent({ text }: { text: string }): boolean {
  return /[a-z\d]/i.test(text) || /[\p{L}\p{N}]/u.test(text);
}

/** Merges each line into the one before it when `mergeTexts` returns their joined text. */
export function mergeLines(
  lines: SourceLine[],
  mergeTexts: (previous: SourceLine, line: SourceLine) => string | undefined,
): SourceLine[] {
  const mergedLines: SourceLine[] = [];
  for (const line of lines) {
    const previous = mergedLines.at(-1);
    const text = previous && mergeTexts(previous, line);
    if (previous && text) mergedLines[mergedLines.length - 1] = { ...previous, text };
    else mergedLines.push(line);
  }
  return mergedLines;
}

/** Returns the style that most of the text has. */
export function findBodyStyle(lines: SourceLine[]): string | undefined {
  const lengthsByStyle = new Map<string, number>();
  for (const { style, text } of lines) lengthsByStyle.set(style, (lengthsByStyle.get(style) ?? 0) + text.length);
  return maxBy([...lengthsByStyle.keys()], (style) => lengthsByStyle.get(style));
}
