import type { OfferDetail, OfferFields } from '@kerteriz/shared/negotiation';
import type { OnboardingAnswers } from '@kerteriz/shared/onboarding';
import type { TestBackend, TestUser } from '../testBackend.ts';
import { putOnboardingProfile } from './onboarding.ts';

export const GROSS_OFFER: OfferFields = { company: 'Kuzey Sigorta', amountType: 'gross', monthlyAmount: 150_000 };
export const NET_OFFER: OfferFields = { company: 'Poyraz Ambalaj', amountType: 'net', monthlyAmount: 105_000 };

/** Creates an English-speaking Pro user in finance, G4, İstanbul. */
export async function createNegotiator(
  backend: TestBackend,
  target: OnboardingAnswers['target'] = 'new_job',
): Promise<TestUser> {
  const user = await backend.createUser({ plan: 'pro', language: 'en' });
  await putOnboardingProfile(user, { target });
  return user;
}

export async function postOffer({ client }: TestUser, fields: Partial<OfferFields> = {}): Promise<OfferDetail> {
  const response = await client
    .post('/offers')
    .send({ ...NET_OFFER, ...fields })
    .expect(200);
  return response.body as OfferDetail;
}
