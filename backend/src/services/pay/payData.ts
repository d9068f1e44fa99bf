import type { Grade, JobFunction } from '@kerteriz/shared/career';
import { getIstanbulDate } from '@kerteriz/shared/locale';
import {
  monthSchema,
  type PayRange,
  type PayrollParameters,
  type PriceIndex,
  type PriceIndexEntry,
} from '@kerteriz/shared/pay';
import { sql } from 'drizzle-orm';
import sortBy from 'lodash/sortBy.js';
import unionBy from 'lodash/unionBy.js';
import { z } from 'zod';
import { defineBatchedQuery, selectJson } from '../../db/batchedQuery.ts';
import type { Database } from '../../db/connection.ts';
import { payDatasets } from '../../db/schema/pay.ts';
import type { Dependencies } from '../../dependencies.ts';
import { loadContent } from '../../loadContent.ts';
import { payrollYearsSchema } from './payrollYears.ts';

/** National quartiles of monthly net pay in the prices of `month`. */
export interface ImportedBand extends PayRange {
  function: JobFunction;
  grade: Grade;
  month: string;
  source: string;
  sampleSize: number | null;
}

export interface ImportedDatasets {
  priceIndex: PriceIndexEntry[];
  payroll: PayrollParameters[];
  bands: ImportedBand[];
}

export interface PayData {
  priceIndex: PriceIndex;
  /** The parameters of the current year, or of the latest earlier year that has any. */
  payroll: PayrollParameters;
  importedBands: ImportedBand[];
}

const BUNDLED_PAYROLL_YEARS = loadContent('pay/payroll.yaml', payrollYearsSchema);
const BUNDLED_INDEX_VALUES = loadContent('pay/price-index.yaml', z.record(monthSchema, z.number().positive()));
const BUNDLED_INDEX_ENTRIES = Object.entries(BUNDLED_INDEX_VALUES).map(([month, value]) => ({ month, value }));

/** `xmin` is the transaction that wrote a row, so every import changes it. */
const selectDatasetVersions = defineBatchedQuery('list_pay_dataset_versions', {}, () =>
  selectJson({ name: payDatasets.name, version: sql<string>`xmin` })
    .from(payDatasets)
    .orderBy(payDatasets.name),
);

let latestMerge: { key: string; payData: PayData } | undefined;

export async function loadImportedDatasets(db: Database): Promise<ImportedDatasets> {
  const rows = await db.select().from(payDatasets);
  return { priceIndex: [], payroll: [], bands: [], ...Object.fromEntries(rows.map((row) => [row.name, row.entries])) };
}

function mergeWithBundledData(imported: ImportedDatasets, currentYear: number): PayData {
  const payrollYears = sortBy(unionBy(imported.payroll, BUNDLED_PAYROLL_YEARS, 'year'), 'year');
  const payroll = payrollYears.findLast(({ year }) => year <= currentYear);
  if (!payroll) throw new Error(`No payroll parameters exist for year ${currentYear} or earlier`);
  return {
    priceIndex: { items: sortBy(unionBy(imported.priceIndex, BUNDLED_INDEX_ENTRIES, 'month'), 'month') },
    payroll,
    importedBands: imported.bands,
  };
}

/** Returns the same object until a dataset is imported, in any process, or the year changes. Do not mutate it. */
export async function loadPayData({ db, getNow }: Dependencies): Promise<PayData> {
  const currentYear = Number(getIstanbulDate(getNow()).slice(0, 4));
  const key = JSON.stringify([currentYear, await selectDatasetVersions(db, {})]);
  if (latestMerge?.key !== key) {
    latestMerge = { key, payData: mergeWithBundledData(await loadImportedDatasets(db), currentYear) };
  }
  return latestMerge.payData;
}
