import type { SalaryEntry } from '@kerteriz/shared/logbook';
import type { Offer } from '@kerteriz/shared/negotiation';
import type { PayData } from '../pay/payData.ts';
import type { OfferPay } from './offerPay.ts';

export type CompetingOffer = OfferPay & { company: string };

/** Everything that the strategy for one offer depends on. */
export interface NegotiationInput {
  offer: Offer;
  /** The open offer from another company that has the largest annual package. */
  competingOffer: CompetingOffer | undefined;
  /** Logged salaries up to `today`, latest first. Empty for a job offer. */
  salaryHistory: Pick<SalaryEntry, 'amount' | 'date'>[];
  payData: PayData;
  today: string;
}
