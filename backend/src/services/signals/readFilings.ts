import { OperatorError } from '../../errors.ts';
import { readCsvTable } from '../../readCsvTable.ts';
import { sourceItemSchema, type SourceItem } from './storeSignals.ts';

const DATE_PATTERNS = [
  /^(?<year>\d{4})[-./](?<month>\d\d?)[-./](?<day>\d\d?)(?:$|[T ])/,
  /^(?<day>\d\d?)\.(?<month>\d\d?)\.(?<year>\d{4})(?:$| )/,
];

/** Dates with slashes and the year last are left as they are, because their order of day and month is ambiguous. */
function normalizeDate(text: string): string {
  const parts = DATE_PATTERNS.map((pattern) => pattern.exec(text)?.groups).find(Boolean);
  return parts ? [parts.year, parts.month?.padStart(2, '0'), parts.day?.padStart(2, '0')].join('-') : text;
}

/** Reads a CSV of filings. A bad row fails the whole file and is named by its line. */
export function readFilings(filePath: string): SourceItem[] {
  return readCsvTable(filePath, ['date', 'company', 'title', 'sourceUrl'], ['tickerCode']).map(
    ({ lineNumber, cells }) => {
      const result = sourceItemSchema.safeParse({ ...cells, date: normalizeDate(cells.date) });
      if (result.success) return result.data;

      const column = result.error.issues[0]?.path[0] as keyof typeof cells;
      const expectations = { date: 'YYYY-MM-DD or DD.MM.YYYY', sourceUrl: 'an http or https URL' };
      const expected = column === 'date' || column === 'sourceUrl' ? expectations[column] : '1 to 1,000 characters';
      throw new OperatorError(
        `Line ${lineNumber}: ${column} is "${cells[column].slice(0, 80)}", expected ${expected}. Nothing was imported.`,
      );
    },
  );
}
