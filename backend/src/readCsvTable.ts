import { readFileSync } from 'node:fs';
import { foldText } from '@kerteriz/shared/text';
import { parse } from 'csv-parse/sync';
import { OperatorError } from './errors.ts';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_TITLE_LINE_COUNT = 20;

export interface CsvRow<Column extends string> {
  lineNumber: number;
  /** Trimmed. An optional column that the file lacks is empty. */
  cells: Record<Column, string>;
}

const foldColumnName = (name: string): string => foldText(name).replace(/[^a-z0-9]/g, '');

function readText(filePath: string): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(readFileSync(filePath));
  } catch (error) {
    throw new OperatorError(`Cannot read ${filePath} as UTF-8 text: ${(error as Error).message}`);
  }
}

function findHeader(
  lines: string[],
  columns: readonly string[],
): { lineIndex: number; delimiter: string; names: string[] } {
  for (const [lineIndex, line] of lines.slice(0, MAX_TITLE_LINE_COUNT).entries()) {
    for (const delimiter of DELIMITERS) {
      const names = line.split(delimiter).map(foldColumnName);
      if (columns.every((column) => names.includes(foldColumnName(column)))) return { lineIndex, delimiter, names };
    }
  }
  throw new OperatorError(`The file needs a header row with the columns ${columns.join(', ')}`);
}

function parseRecords(text: string, delimiter: string): { record: string[]; info: { lines: number } }[] {
  try {
    const options = { delimiter, info: true, relax_column_count: true, relax_quotes: true, ltrim: delimiter !== '\t' };
    return parse(text, options) as unknown as { record: string[]; info: { lines: number } }[];
  } catch (error) {
    throw new OperatorError(`The file is not valid CSV: ${(error as Error).message}`);
  }
}

/** Reads a CSV as spreadsheets save it: any usual delimiter, column order or header case, title lines and blank rows. */
export function readCsvTable<Column extends string>(
  filePath: string,
  requiredColumns: readonly Column[],
  optionalColumns: readonly Column[] = [],
): CsvRow<Column>[] {
  const lines = readText(filePath).split(/\r\n|\r|\n/);
  const { lineIndex, delimiter, names } = findHeader(lines, requiredColumns);
  const columnIndexes = [...requiredColumns, ...optionalColumns].map(
    (column) => [column, names.indexOf(foldColumnName(column))] as const,
  );

  return parseRecords(lines.slice(lineIndex + 1).join('\n'), delimiter)
    .filter(({ record }) => record.some((cell) => cell.trim()))
    .map(({ record, info }) => {
      const lineNumber = lineIndex + 1 + info.lines;
      if (record.slice(names.length).some((cell) => cell.trim())) {
        throw new OperatorError(`Line ${lineNumber} has ${record.length} cells, but the header has ${names.length}`);
      }
      const cells = columnIndexes.map(([column, index]) => [column, record[index]?.trim().normalize('NFC') ?? '']);
      return { lineNumber, cells: Object.fromEntries(cells) as Record<Column, string> };
    });
}
