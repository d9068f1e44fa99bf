import { eq } from 'drizzle-orm';
import { defineUserQuery, selectJson } from '../../db/batchedQuery.ts';
import { onboardingProfiles } from '../../db/schema/onboarding.ts';

export const selectProfile = defineUserQuery('get_onboarding_profile', {}, ({ user }) =>
  selectJson(onboardingProfiles).from(onboardingProfiles).where(eq(onboardingProfiles.userId, user.id)),
);
