import type { OnboardingAnswers } from '@kerteriz/shared/onboarding';
import type { TestUser } from '../testBackend.ts';

/** These answers give the grade G4. */
export const ONBOARDING_ANSWERS = { function: 'finance', yearsExp: 6, city: 'İstanbul', target: 'new_job' };

export async function putOnboardingProfile(
  { client }: TestUser,
  answers: Partial<OnboardingAnswers> = {},
): Promise<void> {
  await client
    .put('/onboarding-profile')
    .send({ ...ONBOARDING_ANSWERS, ...answers })
    .expect(200);
}
