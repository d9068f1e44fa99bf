import { readFile } from 'node:fs/promises';
import { monthSchema, parseAmount } from '@kerteriz/shared/pay';
import { parse as parseYaml } from 'yaml';
import { z } from 'zod';
import { OperatorError } from '../../errors.ts';
import { readCsvTable } from '../../readCsvTable.ts';

/** A date such as 01/02/2027 matches no pattern, because its day and month are ambiguous. */
const MONTH_PATTERNS = [
  /^(?<year>\d{4})[-/.](?<month>\d\d?)(?:[-/.]\d\d?)?$/,
  /^(?<month>\d\d?)[-/.](?<year>\d{4})$/,
  /^\d\d?\.(?<month>\d\d?)\.(?<year>\d{4})$/,
];

function normalizeMonth(text: string): string {
  const parts = MONTH_PATTERNS.map((pattern) => pattern.exec(text)?.groups).find(Boolean);
  return parts ? `${parts.year}-${parts.month?.padStart(2, '0')}` : text;
}

export const monthCellSchema = z.string().trim().transform(normalizeMonth).pipe(monthSchema);

export const amountCellSchema = z
  .string()
  .transform(parseAmount)
  .pipe(z.number('must be an amount such as 85000 or 85.000,50'));

/** An index value has no thousands separator, so a comma and a period are both decimal. */
export const indexCellSchema = z
  .string()
  .transform((text) => Number(text.replace(',', '.')))
  .pipe(z.number('must be a number such as 142.33 or 142,33').positive());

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
    throw new OperatorError(`Line ${lineNumber}, ${column} "${cells[column]}": ${issue?.message}.`);
  });
}

export async function readYamlFile<Content>(filePath: string, schema: z.ZodType<Content>): Promise<Content> {
  try {
    return schema.parse(parseYaml(await readFile(filePath, 'utf8')));
  } catch (error) {
    const cause = error instanceof z.ZodError ? z.prettifyError(error) : (error as Error).message;
    throw new OperatorError(`Cannot import ${filePath}: ${cause}`);
  }
}
