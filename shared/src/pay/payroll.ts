import { roundToKurus, type AmountType } from './amounts.ts';

export const MONTHS_PER_YEAR = 12;

/** Deductions never take three quarters of a salary, so this multiple of a net amount bounds its gross amount. */
const MAX_GROSS_TO_NET_RATIO = 4;

export interface PayrollParameters {
  year: number;
  minimumGross: number;
  sgkCeiling: number;
  sgkRate: number;
  unemploymentRate: number;
  stampTaxRate: number;
  /** In ascending order. A `rate` applies to the cumulative tax base above its `threshold`. */
  brackets: { threshold: number; rate: number }[];
}

export interface Salary {
  amountType: AmountType;
  monthlyAmount: number;
}

interface PayrollStart {
  /** The first paid month, from 1 to 12. */
  startMonth: number;
  /** The cumulative income tax base carried over from the previous employer. */
  carriedTaxBase: number;
}

interface Payslip {
  month: number;
  gross: number;
  taxBase: number;
  net: number;
}

function calculateCumulativeTax(taxBase: number, { brackets }: PayrollParameters): number {
  return brackets.reduce((tax, { threshold, rate }, index) => {
    const upperLimit = brackets[index + 1]?.threshold ?? Infinity;
    return tax + rate * Math.max(0, Math.min(taxBase, upperLimit) - threshold);
  }, 0);
}

function calculateIncomeTax(taxBase: number, previousTaxBase: number, parameters: PayrollParameters): number {
  const previousTax = calculateCumulativeTax(previousTaxBase, parameters);
  return roundToKurus(calculateCumulativeTax(previousTaxBase + taxBase, parameters) - previousTax);
}

function calculateTaxBase(gross: number, { sgkCeiling, sgkRate, unemploymentRate }: PayrollParameters): number {
  const premiumBase = Math.min(gross, sgkCeiling);
  return roundToKurus(gross - roundToKurus(premiumBase * sgkRate) - roundToKurus(premiumBase * unemploymentRate));
}

function calculatePayslip(
  gross: number,
  month: number,
  previousTaxBase: number,
  parameters: PayrollParameters,
): Payslip {
  const taxBase = calculateTaxBase(gross, parameters);
  const incomeTax = calculateIncomeTax(taxBase, previousTaxBase, parameters);
  const minimumTaxBase = calculateTaxBase(parameters.minimumGross, parameters);
  const exemption = calculateIncomeTax(minimumTaxBase, (month - 1) * minimumTaxBase, parameters);
  const stampTax = roundToKurus(parameters.stampTaxRate * Math.max(0, gross - parameters.minimumGross));
  return { month, gross, taxBase, net: roundToKurus(taxBase - Math.max(0, incomeTax - exemption) - stampTax) };
}

/** Returns the gross amount for which `calculateNet` reaches `net`, by binary search over whole kuruş. */
function solveGross(net: number, calculateNet: (gross: number) => number): number {
  let lowerKurus = Math.floor(net * 100);
  let upperKurus = lowerKurus * MAX_GROSS_TO_NET_RATIO;
  while (lowerKurus < upperKurus) {
    const middleKurus = Math.floor((lowerKurus + upperKurus) / 2);
    if (calculateNet(middleKurus / 100) < net) lowerKurus = middleKurus + 1;
    else upperKurus = middleKurus;
  }
  return lowerKurus / 100;
}

/** Returns one payslip per month from `startMonth` to December. */
export function calculatePayslips(
  { amountType, monthlyAmount }: Salary,
  parameters: PayrollParameters,
  { startMonth, carriedTaxBase }: PayrollStart = { startMonth: 1, carriedTaxBase: 0 },
): Payslip[] {
  const payslips: Payslip[] = [];
  let previousTaxBase = carriedTaxBase;
  for (let month = startMonth; month <= MONTHS_PER_YEAR; month += 1) {
    const calculateNet = (gross: number): number => calculatePayslip(gross, month, previousTaxBase, parameters).net;
    const gross = amountType === 'gross' ? monthlyAmount : solveGross(monthlyAmount, calculateNet);
    const payslip = calculatePayslip(gross, month, previousTaxBase, parameters);
    payslips.push(payslip);
    previousTaxBase += payslip.taxBase;
  }
  return payslips;
}

export function calculateAnnualNet(salary: Salary, parameters: PayrollParameters): number {
  if (salary.amountType === 'net') return roundToKurus(salary.monthlyAmount * MONTHS_PER_YEAR);
  return roundToKurus(calculatePayslips(salary, parameters).reduce((total, { net }) => total + net, 0));
}

/** Returns the mean monthly net pay of `salary` over a full calendar year. */
export function calculateAverageNet(salary: Salary, parameters: PayrollParameters): number {
  return roundToKurus(calculateAnnualNet(salary, parameters) / MONTHS_PER_YEAR);
}

/** Returns the constant monthly gross salary that pays `averageNet` a month over a full calendar year. */
export function calculateEquivalentGross(averageNet: number, parameters: PayrollParameters): number {
  return solveGross(averageNet, (monthlyAmount) =>
    calculateAverageNet({ amountType: 'gross', monthlyAmount }, parameters),
  );
}

/** The minimum wage is exempt from income tax and stamp tax, so its net amount is its tax base. */
export function calculateMinimumNet(parameters: PayrollParameters): number {
  return calculateTaxBase(parameters.minimumGross, parameters);
}
