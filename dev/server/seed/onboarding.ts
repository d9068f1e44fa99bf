import type { UserContext } from '@kerteriz/backend/src/dependencies.ts';
import { saveOnboardingProfile } from '@kerteriz/backend/src/services/onboarding/profiles.ts';

export async function seedOnboarding(context: UserContext): Promise<void> {
  await saveOnboardingProfile(context, { function: 'finance', yearsExp: 6, city: 'İstanbul', target: 'new_job' });
}
