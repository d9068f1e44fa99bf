import { collapseLetterSpacing, repairText } from '../repairText.ts';
import { createSourceLine, hasContent, type SourceLine } from '../sourceDocument.ts';
import { findChild, findOutermost, type XmlElement } from './xml.ts';

/** The `style` elements of a document by their id. */
export type StyleSheet = Map<string | undefined, XmlElement>;

interface Run {
  text: string;
  style: string;
  fontSize: number;
}

const RUN_CHARACTERS: Record<string, string> = {
  tab: '\t',
  ptab: '\t',
  br: '\n',
  cr: '\n',
  noBreakHyphen: '-',
  sym: '•',
};
const MAX_STYLE_DEPTH = 8;
const DEFAULT_HALF_POINTS = 22;
const TWIPS_PER_LINE = 220;

export function getRunText(run: XmlElement): string {
  return run.children.map((child) => (child.name === 't' ? child.text : (RUN_CHARACTERS[child.name] ?? ''))).join('');
}

/** Returns the style that `reference` names, followed by the styles that it is based on. */
function listStyles(styleSheet: StyleSheet, reference: XmlElement | undefined, depth = 0): XmlElement[] {
  const style = reference && depth < MAX_STYLE_DEPTH ? styleSheet.get(reference.attributes.val) : undefined;
  return style ? [style, ...listStyles(styleSheet, findChild(style, 'basedOn'), depth + 1)] : [];
}

function findProperty(owners: XmlElement[], ...path: string[]): Record<string, string> | undefined {
  return owners.map((owner) => findChild(owner, ...path)).find(Boolean)?.attributes;
}

function readRun(run: XmlElement, paragraphStyles: XmlElement[], styleSheet: StyleSheet): Run {
  const owners = [run, ...listStyles(styleSheet, findChild(run, 'rPr', 'rStyle')), ...paragraphStyles];
  const isOn = (name: string): boolean => {
    const property = findProperty(owners, 'rPr', name);
    return property !== undefined && !['0', 'false'].includes(property.val ?? '');
  };
  const fontSize = (Number(findProperty(owners, 'rPr', 'sz')?.val) || DEFAULT_HALF_POINTS) / 2;
  const style = [paragraphStyles[0]?.attributes.styleId, fontSize, ...['b', 'i', 'caps'].filter(isOn)].join(' ');
  return { text: getRunText(run), style, fontSize };
}

/** Splits at line breaks, and merges neighbouring runs that have one style. */
function splitIntoRows(runs: Run[]): Run[][] {
  const rows: Run[][] = [[]];
  for (const run of runs) {
    for (const [index, text] of run.text.split('\n').entries()) {
      if (index > 0) rows.push([]);
      const previous = rows.at(-1)?.at(-1);
      if (previous?.style === run.style) previous.text += text;
      else rows.at(-1)?.push({ ...run, text });
    }
  }
  return rows;
}

/** Returns a line for each row of a paragraph, the empty ones included. */
export function readParagraph(paragraph: XmlElement, styleSheet: StyleSheet): SourceLine[] {
  const styles = listStyles(styleSheet, findChild(paragraph, 'pPr', 'pStyle'));
  const owners = [paragraph, ...styles];
  const isListItem = (findProperty(owners, 'pPr', 'numPr', 'numId')?.val ?? '0') !== '0';
  const gapBefore = (Number(findProperty(owners, 'pPr', 'spacing')?.before) || 0) / TWIPS_PER_LINE;
  const runs = findOutermost(paragraph, 'r', 'moveFrom')
    .filter(({ name }) => name === 'r')
    .map((run) => readRun(run, styles, styleSheet));

  return splitIntoRows(runs).map((row, index) => {
    const { style = '', fontSize = 0 } = row.find(hasContent) ?? {};
    const text = collapseLetterSpacing(repairText(row.map((run) => run.text).join('')));
    const styleRuns = row.map((run) => run.text.trim());
    return createSourceLine(text, {
      style,
      fontSize,
      styleRuns,
      ...(index === 0 && { isBullet: isListItem, gapBefore }),
    });
  });
}
