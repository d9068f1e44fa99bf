import type * as tr from '../tr';

export const onboarding: typeof tr.onboarding = {};
