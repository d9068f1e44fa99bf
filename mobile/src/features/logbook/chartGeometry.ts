import type { MonthlyAmount } from '@kerteriz/shared/logbook';
import range from 'lodash/range';

export const CHART_HEIGHT = 112;
const PADDING = 7;
const MIN_LABEL_WIDTH = 44;

export interface ChartGeometry {
  nominalPath: string;
  areaPath: string;
  realPath: string;
  endPoint: { cx: number; cy: number };
  yearLabels: { year: number; x: number }[];
}

/** Returns the number of months from year 0 to a `YYYY-MM` month. */
function getMonthIndex(month: string): number {
  return 12 * Number(month.slice(0, 4)) + Number(month.slice(5, 7)) - 1;
}

/** Lays out both series on one scale that starts at zero. `salaries` is oldest first and not empty. */
export function calculateChartGeometry(
  salaries: MonthlyAmount[],
  realSalaries: MonthlyAmount[],
  currentMonth: string,
  width: number,
): ChartGeometry {
  const monthIndexes = salaries.map(({ month }) => getMonthIndex(month));
  const firstYear = Math.floor(Math.min(...monthIndexes) / 12);
  const lastYear = Math.floor(Math.max(...monthIndexes, getMonthIndex(currentMonth)) / 12);
  const endIndex = Math.max(...monthIndexes, getMonthIndex(currentMonth)) + 1;
  const monthWidth = Math.min(
    (width - PADDING) / (endIndex - 12 * firstYear),
    (width - MIN_LABEL_WIDTH) / (12 * (lastYear - firstYear)),
  );
  const maxAmount = Math.max(...[...salaries, ...realSalaries].map(({ amount }) => amount));

  const getX = (monthIndex: number): number => (monthIndex - 12 * firstYear) * monthWidth;
  const toPoint = ({ month, amount }: MonthlyAmount): { x: number; y: number } => ({
    x: getX(getMonthIndex(month)),
    y: CHART_HEIGHT - (amount / maxAmount) * (CHART_HEIGHT - PADDING),
  });

  const points = salaries.map(toPoint);
  const endPoint = { cx: getX(endIndex), cy: points.at(-1)?.y ?? CHART_HEIGHT };
  const nominalPath = `${points.map(({ x, y }, index) => (index === 0 ? `M${x} ${y}` : `H${x}V${y}`)).join('')}H${endPoint.cx}`;
  const yearStep = Math.ceil(MIN_LABEL_WIDTH / (12 * monthWidth));
  return {
    nominalPath,
    areaPath: `${nominalPath}V${CHART_HEIGHT}H${points[0]?.x}Z`,
    realPath: realSalaries
      .map(toPoint)
      .map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${x} ${y}`)
      .join(''),
    endPoint,
    yearLabels: range(firstYear, lastYear + 1, yearStep).map((year) => ({ year, x: getX(12 * year) })),
  };
}
