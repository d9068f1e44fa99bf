import type { CvLineKind } from '@kerteriz/shared/cv';
import { splitHighlightedText } from '@kerteriz/shared/tailoring';
import { Bookmark, Document, Packer, Paragraph, Tab, TextRun, type IParagraphOptions } from 'docx';
import type { TaggedLine } from '../lineTags.ts';
import {
  BULLET_INDENT,
  CONTACT_SEPARATOR,
  createParagraphs,
  getDocumentTitle,
  PAGE,
  PARAGRAPH_STYLES,
  RULE_COLOR,
  TEXT_WIDTH,
  type ExportedCv,
  type ExportParagraph,
  type ParagraphStyle,
} from './paragraphs.ts';

/** Every copy of Word has Calibri. It draws smaller than the PDF's Inter, so it is set one point larger. */
const FONT = { name: 'Calibri', extraPoints: 1 };
const PROOFING_LANGUAGES = { tr: 'tr-TR', en: 'en-US' };
const BULLET_LIST = 'bullets';

const OPTIONS_BY_KIND: Partial<Record<CvLineKind, IParagraphOptions>> = {
  name: { heading: 'Title' },
  heading: { heading: 'Heading1', border: { bottom: { style: 'single', size: 4, space: 1, color: RULE_COLOR } } },
  bullet: { numbering: { reference: BULLET_LIST, level: 0 } },
};

function toTwips(points: number): number {
  return Math.round(20 * points);
}

function createRun(text: string, { fontSize, isBold, color }: ParagraphStyle): TextRun {
  return new TextRun({ text, size: 2 * (fontSize + FONT.extraPoints), bold: isBold, color });
}

function createTaggedRun({ text, highlights, tag, kind }: TaggedLine): Bookmark {
  const style = PARAGRAPH_STYLES[kind];
  const children = splitHighlightedText(text, highlights).map((part) =>
    createRun(part.text, { ...style, isBold: style.isBold || part.isHighlighted }),
  );
  return new Bookmark({ id: tag, children });
}

function createParagraph({ kind, style, lines, date }: ExportParagraph): Paragraph {
  const runs = lines.flatMap((line) => [createRun(CONTACT_SEPARATOR, style), createTaggedRun(line)]).slice(1);
  return new Paragraph({
    ...OPTIONS_BY_KIND[kind],
    keepNext: style.keepsWithNext,
    spacing: { before: toTwips(style.spaceBefore), after: 0 },
    tabStops: date && [{ type: 'right', position: toTwips(TEXT_WIDTH) }],
    children: date ? [...runs, new TextRun({ children: [new Tab()] }), createTaggedRun(date)] : runs,
  });
}

export function renderDocx(cv: ExportedCv): Promise<Buffer> {
  const margin = toTwips(PAGE.margin);
  const indent = { left: toTwips(BULLET_INDENT), hanging: toTwips(BULLET_INDENT) };
  const document = new Document({
    title: getDocumentTitle(cv),
    creator: '',
    lastModifiedBy: '',
    styles: {
      default: { document: { run: { font: FONT.name, language: { value: PROOFING_LANGUAGES[cv.language] } } } },
    },
    numbering: {
      config: [
        {
          reference: BULLET_LIST,
          levels: [{ level: 0, format: 'bullet', text: '•', style: { paragraph: { indent } } }],
        },
      ],
    },
    sections: [
      {
        properties: { page: { margin: { top: margin, right: margin, bottom: margin, left: margin } } },
        children: createParagraphs(cv.lines).map(createParagraph),
      },
    ],
  });
  return Packer.toBuffer(document);
}
