import { GRADES, JOB_FUNCTIONS } from '@kerteriz/shared/career';
import { expect, it } from 'vitest';
import { setUpBackend } from '../../../../test/setUpBackend.ts';
import { ESTIMATE, SURVEY } from '../bandContent.ts';
import { calculatePayBand } from '../bands.ts';
import { loadPayData } from '../payData.ts';
import { isStrictlyIncreasing } from '../payrollYears.ts';

const NET_MINIMUM_WAGE = 36_521.1;
const QUERY = { function: 'finance', grade: 'G4', city: 'İstanbul' };

const backend = await setUpBackend({ overrides: { getNow: () => new Date('2027-01-08') } });
const payData = await loadPayData(backend.dependencies);
const cities = [
  ...Object.keys({ ...SURVEY.provinceMultipliers.listed, ...ESTIMATE.provinceMultipliers.listed }),
  'Van',
];
const rangesByGrade = JOB_FUNCTIONS.flatMap((jobFunction) =>
  cities.map((city) => GRADES.map((grade) => calculatePayBand({ function: jobFunction, grade, city }, payData).net)),
);

it.each(['low', 'typical', 'high'])(
  'increases %s pay with grade for every function and province multiplier',
  (point) => {
    expect(rangesByGrade.filter((ranges) => !isStrictlyIncreasing(ranges.map((range) => range[point])))).toEqual([]);
  },
);

it('orders every band above the net minimum wage', () => {
  const isOrdered = ({ low, typical, high }) => isStrictlyIncreasing([NET_MINIMUM_WAGE, low, typical, high]);

  expect(rangesByGrade.flat().filter((range) => !isOrdered(range))).toEqual([]);
});

it('raises a survey quartile to a minimum wage that has overtaken it', () => {
  const payroll = { ...payData.payroll, minimumGross: 60_000 };

  expect(calculatePayBand({ function: 'software', grade: 'G1', city: 'Konya' }, { ...payData, payroll }).net.low).toBe(
    51_000,
  );
});

it('indexes the survey median to the latest prices', () => {
  // 142,500 × (142.33 ÷ 121.47) × 1.033
  expect(calculatePayBand({ ...QUERY, function: 'software' }, payData)).toMatchObject({
    net: { typical: 172_000 },
    basis: 'survey',
    sourcePeriod: '2026-03',
    priceMonth: '2026-11',
    sampleSize: 855,
  });
});

it('labels a modelled band as an estimate', () => {
  expect(calculatePayBand(QUERY, payData)).toMatchObject({ basis: 'estimate', sourcePeriod: '2023', sampleSize: null });
});
