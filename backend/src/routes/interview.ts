import type { Route } from './defineRoute.ts';

export const interviewRoutes: Route[] = [];
