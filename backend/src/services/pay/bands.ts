import type { Grade } from '@kerteriz/shared/career';
import {
  adjustForInflation,
  calculateAverageNet,
  calculateEquivalentGross,
  calculateMinimumNet,
  getLatestIndexEntry,
  MONTHS_PER_YEAR,
  type BandQuery,
  type PayBand,
  type PayRange,
} from '@kerteriz/shared/pay';
import meanBy from 'lodash/meanBy.js';
import pick from 'lodash/pick.js';
import round from 'lodash/round.js';
import sumBy from 'lodash/sumBy.js';
import { ESTIMATE, isSurveyFunction, SURVEY, type EstimatedFunction, type SurveyFunction } from './bandContent.ts';
import type { ImportedBand, PayData } from './payData.ts';

/** An unrounded net range in current prices, with its origin. */
type SourcedRange = Pick<PayBand, 'net' | 'basis' | 'source' | 'sourcePeriod' | 'sampleSize'>;

const bandsByPayData = new WeakMap<PayData, Map<string, PayBand>>();

function buildRange(getAmount: (point: keyof PayRange) => number): PayRange {
  return { low: getAmount('low'), typical: getAmount('typical'), high: getAmount('high') };
}

function getProvinceMultiplier(query: BandQuery): number {
  const { listed, other } = (isSurveyFunction(query.function) ? SURVEY : ESTIMATE).provinceMultipliers;
  return listed[query.city] ?? other;
}

function calculateImportedRange(band: ImportedBand, provinceMultiplier: number, { priceIndex }: PayData): SourcedRange {
  return {
    net: buildRange((point) => adjustForInflation(band[point], band.month, priceIndex) * provinceMultiplier),
    basis: 'survey',
    source: { tr: band.source, en: band.source },
    sourcePeriod: band.month,
    sampleSize: band.sampleSize,
  };
}

function calculateSurveyRange(
  jobFunction: SurveyFunction,
  grade: Grade,
  provinceMultiplier: number,
  { priceIndex }: PayData,
): SourcedRange {
  const cells = SURVEY.cells[jobFunction][grade];
  const sampleSize = sumBy(cells, 'sampleSize');
  const net = buildRange((point) => {
    const weightedMean = sumBy(cells, (cell) => cell[point] * cell.sampleSize) / sampleSize;
    return adjustForInflation(weightedMean, SURVEY.month, priceIndex) * provinceMultiplier;
  });
  return { net, basis: 'survey', source: SURVEY.source, sourcePeriod: SURVEY.month, sampleSize };
}

/** The multipliers scale only the pay above the minimum wage, because low salaries are compressed against it. */
function calculateEstimatedRange(
  jobFunction: EstimatedFunction,
  grade: Grade,
  provinceMultiplier: number,
  { priceIndex, payroll }: PayData,
): SourcedRange {
  const sourcePeriod = String(ESTIMATE.year);
  const sourceYearEntries = priceIndex.items.filter(({ month }) => month.startsWith(sourcePeriod));
  const inflationFactor = getLatestIndexEntry(priceIndex).value / meanBy(sourceYearEntries, 'value');

  const { occupation, multiplier: gradeMultiplier } = ESTIMATE.grades[grade];
  const monthlyExcess = (ESTIMATE.annualGrossEarnings[occupation] - ESTIMATE.annualMinimumGross) / MONTHS_PER_YEAR;
  const multiplier = gradeMultiplier * ESTIMATE.functionMultipliers[jobFunction] * provinceMultiplier;
  const net = buildRange((point) => {
    const excess = monthlyExcess * inflationFactor * multiplier * ESTIMATE.rangeMultipliers[point];
    return calculateAverageNet({ amountType: 'gross', monthlyAmount: payroll.minimumGross + excess }, payroll);
  });
  return { net, basis: 'estimate', source: ESTIMATE.source, sourcePeriod, sampleSize: null };
}

function calculateSourcedRange(query: BandQuery, payData: PayData): SourcedRange {
  const { function: jobFunction, grade } = query;
  const provinceMultiplier = getProvinceMultiplier(query);
  const importedBand = payData.importedBands.find((band) => band.function === jobFunction && band.grade === grade);
  if (importedBand) return calculateImportedRange(importedBand, provinceMultiplier, payData);
  return isSurveyFunction(jobFunction)
    ? calculateSurveyRange(jobFunction, grade, provinceMultiplier, payData)
    : calculateEstimatedRange(jobFunction, grade, provinceMultiplier, payData);
}

function buildPayBand(query: BandQuery, payData: PayData): PayBand {
  const { payroll, priceIndex } = payData;
  const range = calculateSourcedRange(query, payData);
  const roundAmount = (amount: number, minimum: number): number => Math.max(round(amount, -3), Math.ceil(minimum));
  const net = buildRange((point) => roundAmount(range.net[point], calculateMinimumNet(payroll)));
  const gross = buildRange((point) => roundAmount(calculateEquivalentGross(net[point], payroll), payroll.minimumGross));
  const indexMonth = getLatestIndexEntry(priceIndex).month;
  const priceMonth = range.sourcePeriod > indexMonth ? range.sourcePeriod : indexMonth;
  return { ...pick(query, 'function', 'grade', 'city'), ...range, net, gross, priceMonth, payrollYear: payroll.year };
}

/** Returns the band in current prices, rounded to 1,000 lira and never below the minimum wage. Cached per `payData`. */
export function calculatePayBand(query: BandQuery, payData: PayData): PayBand {
  const bandsByKey = bandsByPayData.get(payData) ?? new Map<string, PayBand>();
  const key = `${query.function} ${query.grade} ${query.city}`;
  const band = bandsByKey.get(key) ?? buildPayBand(query, payData);
  bandsByPayData.set(payData, bandsByKey.set(key, band));
  return band;
}
