import { typedJobFunctionSchema } from '@kerteriz/shared/career';
import { onboardingAnswersSchema, onboardingProfileSchema } from '@kerteriz/shared/onboarding';
import { requireFound } from '../errors.ts';
import { findOnboardingProfile, saveOnboardingProfile } from '../services/onboarding/profiles.ts';
import { defineRoute, type Route } from './defineRoute.ts';

export const onboardingRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/onboarding-profile',
    summary: "Returns the user's answers with the estimated grade and pay band.",
    response: onboardingProfileSchema,
    handle: async (context) => requireFound(await findOnboardingProfile(context), 'onboardingProfile'),
  }),
  defineRoute({
    method: 'put',
    path: '/onboarding-profile',
    summary: 'Stores the answers. Edits recalculate the pay band at most three times a month.',
    body: onboardingAnswersSchema.extend({ function: typedJobFunctionSchema }),
    response: onboardingProfileSchema,
    handle: (context, { body }) => saveOnboardingProfile(context, body),
  }),
];
