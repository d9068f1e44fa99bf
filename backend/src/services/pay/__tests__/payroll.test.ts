import { readFileSync } from 'node:fs';
import { calculateAverageNet, calculateEquivalentGross, calculatePayslips } from '@kerteriz/shared/pay';
import { parse } from 'csv-parse/sync';
import * as fc from 'fast-check';
import sumBy from 'lodash/sumBy.js';
import { expect, it } from 'vitest';
import { loadContent } from '../../../loadContent.ts';
import { payrollYearsSchema } from '../payrollYears.ts';

const payrollYears = loadContent('pay/payroll.yaml', payrollYearsSchema);
const vectors = parse(readFileSync(new URL('payrollVectors.csv', import.meta.url)), { cast: true, from: 2 });
const getParameters = (year) => payrollYears.find((parameters) => parameters.year === year);
const buildGrossSalary = (monthlyAmount) => ({ amountType: 'gross', monthlyAmount });
const amountArbitrary = fc.integer({ min: 100_000, max: 100_000_000 }).map((kurus) => kurus / 100);
const parametersArbitrary = fc.constantFrom(...payrollYears);

it.each(vectors)('matches the %d reference payslips of %d gross within 1 kuruş', (year, gross, ...expectedNets) => {
  const payslips = calculatePayslips(buildGrossSalary(gross), getParameters(year));

  const kurusErrors = expectedNets.map((net, index) => Math.round(100 * Math.abs(payslips[index].net - net)));
  expect(Math.max(...kurusErrors)).toBeLessThanOrEqual(1);
});

it('returns the input from net to gross to net, in any month and at any tax base', async () => {
  const startArbitrary = fc.record({ startMonth: fc.integer({ min: 1, max: 12 }), carriedTaxBase: fc.nat(8_000_000) });
  await fc.assert(
    fc.property(amountArbitrary, parametersArbitrary, startArbitrary, (monthlyAmount, parameters, start) => {
      const [{ gross }] = calculatePayslips({ amountType: 'net', monthlyAmount }, parameters, start);

      expect(calculatePayslips(buildGrossSalary(gross), parameters, start)[0].net).toBe(monthlyAmount);
    }),
    { numRuns: 500 },
  );
});

it('finds the constant gross salary of an average net salary', async () => {
  await fc.assert(
    fc.property(amountArbitrary, parametersArbitrary, (net, parameters) => {
      expect(calculateAverageNet(buildGrossSalary(calculateEquivalentGross(net, parameters)), parameters)).toBe(net);
    }),
  );
});

it('continues the year when the whole tax base is carried over', () => {
  const fullYear = calculatePayslips(buildGrossSalary(150_000), getParameters(2027));
  const start = { startMonth: 7, carriedTaxBase: sumBy(fullYear.slice(0, 6), 'taxBase') };

  expect(calculatePayslips(buildGrossSalary(150_000), getParameters(2027), start)).toEqual(fullYear.slice(6));
});

it('applies the first bracket and the calendar month’s exemption after a start in September', () => {
  const [payslip] = calculatePayslips(buildGrossSalary(150_000), getParameters(2027), {
    startMonth: 9,
    carriedTaxBase: 0,
  });

  // January's 113,040.78 plus the exemption's second-bracket increase, 5% of 36,521.10.
  expect(payslip.net).toBe(114_866.83);
});
