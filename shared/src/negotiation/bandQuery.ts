import { buildBandQuery, getDefaultBandQuery, type OnboardingAnswers } from '../onboarding/index.ts';
import type { BandQuery } from '../pay/index.ts';
import type { OfferTerms } from './offers.ts';

/** Returns the band that an offer is compared with. A switcher asks for a raise in the current function. */
export function getOfferBandQuery(
  { kind, bandQuery }: Pick<OfferTerms, 'kind' | 'bandQuery'>,
  answers: OnboardingAnswers | null | undefined,
): BandQuery {
  if (bandQuery) return bandQuery;
  return kind === 'raise' && answers?.target === 'switch' ? buildBandQuery(answers) : getDefaultBandQuery(answers);
}
