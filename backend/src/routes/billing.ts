import type { Route } from './defineRoute.ts';

export const billingRoutes: Route[] = [];
