import { truncateText } from '@kerteriz/shared/text';
import type { z } from 'zod';
import { OperatorError } from '../errors.ts';
import { readCsvTable } from './readCsvTable.ts';

const MAX_QUOTED_LENGTH = 80;

/** Reads a CSV file whose columns are the keys of `rowSchema`. An error names the line, column and value. */
export function readCsvRows<Schema extends z.ZodObject>(
  filePath: string,
  rowSchema: Schema,
  optionalColumns: string[] = [],
): z.output<Schema>[] {
  const requiredColumns = Object.keys(rowSchema.shape).filter((column) => !optionalColumns.includes(column));
  const rows = readCsvTable(filePath, requiredColumns, optionalColumns);
  if (rows.length === 0) throw new OperatorError('The file has no rows under its header.');
  return rows.map(({ lineNumber, cells }) => {
    const result = rowSchema.safeParse(cells);
    if (result.success) return result.data;
    const [issue] = result.error.issues;
    const column = String(issue?.path[0]);
    throw new OperatorError(
      `Line ${lineNumber}, ${column} "${truncateText(cells[column] ?? '', MAX_QUOTED_LENGTH)}": ${issue?.message}.`,
    );
  });
}
