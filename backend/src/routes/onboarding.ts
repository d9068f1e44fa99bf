import type { Route } from './defineRoute.ts';

export const onboardingRoutes: Route[] = [];
