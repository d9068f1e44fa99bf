import { hasContent, type SourceLine } from '../sourceDocument.ts';
import { findHeadingSection } from '../structure/headingWords.ts';
import { isDateOnly } from '../structure/textShape.ts';
import { readParagraph, type StyleSheet } from './paragraphs.ts';
import { findOutermost, type XmlElement } from './xml.ts';

type Cell = SourceLine[];

/** Removes empty lines, and counts each as space above the next line. */
function collapseEmptyLines(lines: SourceLine[]): SourceLine[] {
  return lines.flatMap((line, index) => {
    const previous = lines[index - 1];
    if (!hasContent(line)) return [];
    return previous && !hasContent(previous)
      ? [{ ...line, gapBefore: line.gapBefore + 1, continuation: 'no' }]
      : [line];
  });
}

function isHeadingRow(cells: Cell[]): boolean {
  return (
    cells.length > 1 &&
    cells.every(([line, ...otherLines]) => line && otherLines.length === 0 && findHeadingSection(line.text))
  );
}

/** A row of one-line cells is one line. Longer cells are read in turn, with the date of a right-hand cell first. */
function readRow(cells: Cell[]): SourceLine[] {
  const lines = cells.flat();
  const [firstLine] = lines;
  if (!firstLine || cells.length === 1) return lines;
  if (lines.length === cells.length) {
    return [
      {
        ...firstLine,
        text: lines.map((line) => line.text).join('\t'),
        styleRuns: lines.flatMap((line) => line.styleRuns),
      },
    ];
  }
  const lastCell = cells.at(-1) ?? [];
  const dateLine = lastCell.length <= 2 ? lastCell.find((line) => isDateOnly(line.text)) : undefined;
  return dateLine && !findHeadingSection(firstLine.text)
    ? [dateLine, ...lines.filter((line) => line !== dateLine)]
    : lines;
}

function readTable(table: XmlElement, styleSheet: StyleSheet): SourceLine[] {
  const readCell = (cell: XmlElement): Cell =>
    readBlocks(cell, styleSheet).map((line, index) => (index === 0 ? { ...line, continuation: 'no' } : line));
  const rows = findOutermost(table, 'tr')
    .map((row) =>
      findOutermost(row, 'tc')
        .map(readCell)
        .filter((cell) => cell.length > 0),
    )
    .filter((cells) => cells.length > 0);
  const headsNextRow = (index: number): boolean =>
    isHeadingRow(rows[index] ?? []) &&
    rows[index]?.length === rows[index + 1]?.length &&
    !isHeadingRow(rows[index + 1] ?? []);

  return rows.flatMap((cells, index) => {
    if (headsNextRow(index)) return [];
    if (headsNextRow(index - 1))
      return cells.flatMap((cell, column) => [...(rows[index - 1]?.[column] ?? []), ...cell]);
    const lines = readRow(cells);
    return lines.map((line, lineIndex) =>
      lineIndex === 0 && lines.length > 1 ? { ...line, gapBefore: line.gapBefore + 1 } : line,
    );
  });
}

/** Reads the paragraphs, tables and text boxes under `container` in document order. */
export function readBlocks(container: XmlElement, styleSheet: StyleSheet): SourceLine[] {
  const lines = findOutermost(container, 'p', 'tbl').flatMap((block) => {
    if (block.name === 'tbl') return readTable(block, styleSheet);
    const textBoxLines = findOutermost(block, 'txbxContent').flatMap((textBox) => readBlocks(textBox, styleSheet));
    return [...textBoxLines, ...readParagraph(block, styleSheet)];
  });
  return collapseEmptyLines(lines);
}
