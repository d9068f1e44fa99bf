import type { CvLine, CvLineKind } from '@kerteriz/shared/cv';
import type { Language } from '@kerteriz/shared/locale';
import { addLineTags, type TaggedLine } from '../lineTags.ts';

export interface ExportedCv {
  lines: CvLine[];
  language: Language;
}

/** Sizes are in points. */
export interface ParagraphStyle {
  fontSize: number;
  isBold: boolean;
  color: string;
  spaceBefore: number;
  keepsWithNext: boolean;
}

export interface ExportParagraph {
  kind: CvLineKind;
  style: ParagraphStyle;
  /** One line, or several contact details that share a row. */
  lines: TaggedLine[];
  /** Set at the right margin. */
  date?: TaggedLine;
}

/** A4, in points. */
export const PAGE = { width: 595.28, height: 841.89, margin: 52 };
export const TEXT_WIDTH = PAGE.width - 2 * PAGE.margin;
export const BULLET_INDENT = 13;
export const CONTACT_SEPARATOR = '  |  ';
export const RULE_COLOR = '#B9BDC2';

const BODY_STYLE: ParagraphStyle = {
  fontSize: 10,
  isBold: false,
  color: '#15171A',
  spaceBefore: 2.5,
  keepsWithNext: false,
};
const MUTED_COLOR = '#50555B';
const ENTRY_SPACE = 10;
const SPACE_AFTER_HEADING = 7;

export const PARAGRAPH_STYLES: Record<CvLineKind, ParagraphStyle> = {
  name: { ...BODY_STYLE, fontSize: 23, isBold: true, spaceBefore: 0 },
  contact: { ...BODY_STYLE, fontSize: 9.5, color: MUTED_COLOR },
  heading: { ...BODY_STYLE, fontSize: 11.5, isBold: true, spaceBefore: 16, keepsWithNext: true },
  title: { ...BODY_STYLE, fontSize: 10.5, isBold: true, keepsWithNext: true },
  organization: { ...BODY_STYLE, color: MUTED_COLOR, spaceBefore: 0, keepsWithNext: true },
  dateRange: { ...BODY_STYLE, color: MUTED_COLOR, spaceBefore: 0 },
  bullet: BODY_STYLE,
  text: BODY_STYLE,
};

export function getDocumentTitle({ lines }: ExportedCv): string {
  return [...lines.filter((line) => line.kind === 'name').map((line) => line.text), 'CV'].join(' – ');
}

function getSpaceBefore(line: CvLine, previous: CvLine | undefined): number {
  if (line.kind === 'heading') return PARAGRAPH_STYLES.heading.spaceBefore;
  if (previous?.kind === 'heading') return SPACE_AFTER_HEADING;
  return line.entryId === previous?.entryId ? PARAGRAPH_STYLES[line.kind].spaceBefore : ENTRY_SPACE;
}

/** Lays the lines out as the paragraphs that both file formats draw. */
export function createParagraphs(cvLines: CvLine[]): ExportParagraph[] {
  const paragraphs: ExportParagraph[] = [];
  // XML forbids most control characters, and a font has no glyph for them.
  const lines = addLineTags(cvLines).map((line) => ({ ...line, text: line.text.replace(/[\s\p{Cc}]+/gu, ' ') }));
  for (const [index, line] of lines.entries()) {
    const paragraph = paragraphs.at(-1);
    const previous = lines[index - 1];
    const followsEntryName =
      previous?.entryId === line.entryId && (previous?.kind === 'title' || previous?.kind === 'organization');
    if (paragraph && line.kind === 'dateRange' && followsEntryName) paragraph.date = line;
    else if (paragraph?.kind === 'contact' && line.kind === 'contact') paragraph.lines.push(line);
    else
      paragraphs.push({
        kind: line.kind,
        lines: [line],
        style: { ...PARAGRAPH_STYLES[line.kind], spaceBefore: getSpaceBefore(line, previous) },
      });
  }
  return paragraphs;
}
