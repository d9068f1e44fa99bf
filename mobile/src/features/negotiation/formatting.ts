import { formatDate, formatLira, type Language } from '@kerteriz/shared/locale';
import type { Salary } from '@kerteriz/shared/pay';
import { i18n } from '../../locales';

/** `monthIndex` is 0 for January. */
export function formatMonthName(monthIndex: number, language: Language): string {
  return formatDate(new Date(2000, monthIndex), language, 'month');
}

export function formatSalary({ amountType, monthlyAmount }: Salary, language: Language): string {
  return i18n.t(`negotiation:salary.${amountType}`, { amount: formatLira(monthlyAmount, language) });
}

export function formatMonthAmount(monthIndex: number, amount: number, language: Language): string {
  return `${formatMonthName(monthIndex, language)} ${formatLira(amount, language)}`;
}

/** Returns the text equivalent of a chart of `monthlyNetAmounts`. */
export function describeMonthlyAmounts(monthlyNetAmounts: number[], language: Language): string {
  return monthlyNetAmounts
    .flatMap((amount, index) => (amount > 0 ? formatMonthAmount(index, amount, language) : []))
    .join(', ');
}
