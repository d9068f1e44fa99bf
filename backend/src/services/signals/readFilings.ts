import { dateCellSchema } from '../../csv/cellSchemas.ts';
import { readCsvRows } from '../../csv/readCsvRows.ts';
import { sourceItemSchema, type SourceItem } from './sourceItem.ts';

const filingRowSchema = sourceItemSchema.extend({ date: dateCellSchema });

/** Reads a CSV of filings. A bad row fails the whole file and is named by its line. */
export function readFilings(filePath: string): SourceItem[] {
  return readCsvRows(filePath, filingRowSchema, ['tickerCode']);
}
