import type { Route } from './defineRoute.ts';

export const jobsRoutes: Route[] = [];
