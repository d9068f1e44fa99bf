import { readFileSync } from 'node:fs';
import { foldText } from '@kerteriz/shared/text';
import { parse, type Options } from 'csv-parse/sync';
import dropRightWhile from 'lodash/dropRightWhile.js';
import { OperatorError } from '../errors.ts';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_TITLE_LINE_COUNT = 20;

interface CsvRecord {
  lineNumber: number;
  /** Trimmed, without the empty cells at the end. */
  values: string[];
}

interface CsvRow {
  lineNumber: number;
  /** An optional column that the file lacks is empty. */
  cells: Record<string, string>;
}

const foldColumnName = (name: string): string => foldText(name).replace(/[^a-z0-9]/g, '');

function readText(filePath: string): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(readFileSync(filePath));
  } catch (error) {
    throw new OperatorError(`Cannot read ${filePath} as UTF-8 text: ${(error as Error).message}`);
  }
}

function parseRecords(text: string, options: Options): CsvRecord[] {
  const parserOptions = { info: true, relax_column_count: true, relax_quotes: true, ltrim: options.delimiter !== '\t' };
  try {
    const records = parse(text, { ...parserOptions, ...options }) as unknown as {
      record: string[];
      info: { lines: number };
    }[];
    return records.map(({ record, info }) => {
      const values = record.map((value) => value.trim().normalize('NFC'));
      return { lineNumber: info.lines, values: dropRightWhile(values, (value) => value === '') };
    });
  } catch (error) {
    throw new OperatorError(`The file is not valid CSV: ${(error as Error).message}`);
  }
}

function findHeader(lines: string[], columns: string[]): { lineNumber: number; delimiter: string; names: string[] } {
  for (const [lineIndex, line] of lines.slice(0, MAX_TITLE_LINE_COUNT).entries()) {
    for (const delimiter of DELIMITERS) {
      const [record] = parseRecords(line, { delimiter, skip_records_with_error: true });
      const names = record?.values.map(foldColumnName) ?? [];
      if (columns.every((column) => names.includes(foldColumnName(column)))) {
        return { lineNumber: lineIndex + 1, delimiter, names };
      }
    }
  }
  throw new OperatorError(`The file needs a header row with the columns ${columns.join(', ')}`);
}

function findColumnIndex(names: string[], column: string): number {
  const name = foldColumnName(column);
  if (names.indexOf(name) !== names.lastIndexOf(name)) {
    throw new OperatorError(`The header has the column ${column} more than once`);
  }
  return names.indexOf(name);
}

/** Reads a CSV as spreadsheets save it: any usual delimiter, column order or header case, title lines and blank rows. */
export function readCsvTable(filePath: string, requiredColumns: string[], optionalColumns: string[]): CsvRow[] {
  const lines = readText(filePath).split(/\r\n|\r|\n/);
  const { lineNumber: headerLineNumber, delimiter, names } = findHeader(lines, requiredColumns);
  const columns = [...requiredColumns, ...optionalColumns].map((name) => ({
    name,
    index: findColumnIndex(names, name),
  }));
  // Blanking the title and header lines keeps the line numbers of the file.
  const body = lines.fill('', 0, headerLineNumber).join('\n');

  return parseRecords(body, { delimiter })
    .filter(({ values }) => values.length > 0)
    .map(({ lineNumber, values }) => {
      if (values.length > names.length) {
        throw new OperatorError(`Line ${lineNumber} has ${values.length} cells, but the header has ${names.length}`);
      }
      return { lineNumber, cells: Object.fromEntries(columns.map(({ name, index }) => [name, values[index] ?? ''])) };
    });
}
