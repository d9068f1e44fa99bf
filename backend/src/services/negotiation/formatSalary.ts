import { formatLira, type Language } from '@kerteriz/shared/locale';
import type { Offer } from '@kerteriz/shared/negotiation';
import { MONTHS_PER_YEAR } from '@kerteriz/shared/pay';
import { NEGOTIATION_TEXTS } from '../../locales/negotiation.ts';

/** Formats `monthlyAmount` in the offer's own terms, such as `₺92,000 net (on 16 payments a year)`. */
export function formatSalary(
  { amountType, paymentsPerYear }: Offer,
  monthlyAmount: number,
  language: Language,
): string {
  const { salary, payments } = NEGOTIATION_TEXTS[language];
  const text = salary[amountType](formatLira(monthlyAmount, language));
  return paymentsPerYear > MONTHS_PER_YEAR ? `${text} (${payments(paymentsPerYear)})` : text;
}
