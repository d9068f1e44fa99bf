import { GRADES } from '@kerteriz/shared/career';
import { getIstanbulMonth } from '@kerteriz/shared/locale';
import { adjustForInflation, calculateMinimumNet, type PriceIndexEntry } from '@kerteriz/shared/pay';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { parseISO } from 'date-fns/parseISO';
import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';
import unionBy from 'lodash/unionBy.js';
import { readCsvRows } from '../../csv/readCsvRows.ts';
import { acquireTransactionLock } from '../../db/connection.ts';
import { payDatasets } from '../../db/schema/pay.ts';
import type { Dependencies } from '../../dependencies.ts';
import { OperatorError } from '../../errors.ts';
import { bandRowSchema, indexRowSchema } from './importRows.ts';
import {
  loadImportedDatasets,
  loadPayData,
  type ImportedBand,
  type ImportedDatasets,
  type PayData,
} from './payData.ts';
import { isStrictlyIncreasing, payrollYearsSchema } from './payrollYears.ts';
import { readYamlFile } from './readYamlFile.ts';

/** A larger monthly change means a typing error or an index with another base year. */
const MAX_MONTHLY_INDEX_CHANGE = 0.25;

interface DatasetImport<Name extends keyof ImportedDatasets> {
  name: Name;
  entries: ImportedDatasets[Name];
  getKey: (entry: ImportedDatasets[Name][number]) => string | number;
  /** Receives the merged data, and throws to roll the import back. */
  assertValid?: (payData: PayData) => void;
}

/** Adds `entries`, replacing the stored ones that have the same key. Returns their count. */
async function mergeDataset<Name extends keyof ImportedDatasets>(
  dependencies: Dependencies,
  { name, entries, getKey, assertValid }: DatasetImport<Name>,
): Promise<number> {
  const duplicateKey = entries
    .map(getKey)
    .sort()
    .find((key, index, keys) => key === keys[index - 1]);
  if (duplicateKey) throw new OperatorError(`The file has more than one entry for ${duplicateKey}.`);

  await dependencies.db.transaction(async (db) => {
    await acquireTransactionLock(db, 'pay-datasets');
    const storedEntries = (await loadImportedDatasets(db))[name];
    const row = { name, entries: unionBy<ImportedDatasets[Name][number]>(entries, storedEntries, getKey) };
    await db.insert(payDatasets).values(row).onConflictDoUpdate({ target: payDatasets.name, set: row });
    assertValid?.(await loadPayData({ ...dependencies, db }));
  });
  return entries.length;
}

function assertNoFutureMonth({ getNow }: Dependencies, entries: { month: string }[]): void {
  const futureEntry = entries.find(({ month }) => month > getIstanbulMonth(getNow()));
  if (futureEntry) throw new OperatorError(`month ${futureEntry.month} is in the future.`);
}

function assertContinuousIndex(entries: PriceIndexEntry[]): void {
  for (const [index, { month, value }] of entries.entries()) {
    const previous = entries[index - 1];
    if (!previous) continue;
    if (differenceInCalendarMonths(parseISO(month), parseISO(previous.month)) !== 1) {
      throw new OperatorError(`The months between ${previous.month} and ${month} have no value.`);
    }
    if (Math.abs(value / previous.value - 1) > MAX_MONTHLY_INDEX_CHANGE) {
      throw new OperatorError(`value ${value} for ${month} does not continue ${previous.value}; use base 2025 = 100.`);
    }
  }
}

function assertValidBands(bands: ImportedBand[], { priceIndex, payroll }: PayData): void {
  for (const { function: jobFunction, grade, low, typical, high, month } of bands) {
    if (!isStrictlyIncreasing([low, typical, high]))
      throw new OperatorError(`${jobFunction} ${grade} must have low < typical < high.`);
    if (adjustForInflation(high, month, priceIndex) < calculateMinimumNet(payroll)) {
      throw new OperatorError(`${jobFunction} ${grade} is below the minimum wage; give monthly net amounts in lira.`);
    }
  }
  for (const [jobFunction, rows] of Object.entries(groupBy(sortBy(bands, 'grade'), 'function'))) {
    if (rows.length !== GRADES.length) throw new OperatorError(`${jobFunction} needs one row for each of G1 to G8.`);
    const isIncreasing = (['low', 'typical', 'high'] as const).every((point) =>
      isStrictlyIncreasing(rows.map((band) => adjustForInflation(band[point], band.month, priceIndex))),
    );
    if (!isIncreasing) throw new OperatorError(`The bands of ${jobFunction} must increase with grade.`);
  }
}

export async function importPriceIndex(dependencies: Dependencies, filePath: string): Promise<number> {
  const entries = readCsvRows(filePath, indexRowSchema).map(({ month, index_2025_100: value }) => ({ month, value }));
  assertNoFutureMonth(dependencies, entries);
  return mergeDataset(dependencies, {
    name: 'priceIndex',
    entries,
    getKey: ({ month }) => month,
    assertValid: ({ priceIndex }) => assertContinuousIndex(priceIndex.items),
  });
}

export async function importBands(dependencies: Dependencies, filePath: string): Promise<number> {
  const entries = readCsvRows(filePath, bandRowSchema, ['sample_size']).map(({ sample_size: sampleSize, ...row }) => ({
    ...row,
    sampleSize: sampleSize || null,
  }));
  assertNoFutureMonth(dependencies, entries);
  return mergeDataset(dependencies, {
    name: 'bands',
    entries,
    getKey: (band) => `${band.function} ${band.grade}`,
    assertValid: (payData) => assertValidBands(entries, payData),
  });
}

export async function importPayrollYears(dependencies: Dependencies, filePath: string): Promise<number> {
  const entries = await readYamlFile(filePath, payrollYearsSchema);
  return mergeDataset(dependencies, { name: 'payroll', entries, getKey: ({ year }) => year });
}
