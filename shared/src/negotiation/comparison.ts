import type { Offer } from './offers.ts';

type ComparedPay = Pick<Offer, 'monthlyNetAmounts' | 'annualPackage'>;

/** Returns true when both offers pay a January salary and that of `offer` is higher, but its annual salary is lower. */
export function leadsOnlyEarlyInYear(offer: ComparedPay, otherOffer: ComparedPay): boolean {
  const [januaryNet = 0] = offer.monthlyNetAmounts;
  const [otherJanuaryNet = 0] = otherOffer.monthlyNetAmounts;
  return (
    otherJanuaryNet > 0 && januaryNet > otherJanuaryNet && offer.annualPackage.salary < otherOffer.annualPackage.salary
  );
}

/** Returns the net salary of the first paid month and of December, and the rounded percentage that it falls by. */
export function getNetDecline({ monthlyNetAmounts }: ComparedPay): {
  firstNet: number;
  lastNet: number;
  percent: number;
} {
  const firstNet = monthlyNetAmounts.find((amount) => amount > 0) ?? 0;
  const lastNet = monthlyNetAmounts.at(-1) ?? 0;
  return { firstNet, lastNet, percent: Math.round(100 * (1 - lastNet / firstNet)) };
}
