import type { Route } from './defineRoute.ts';

export const logbookRoutes: Route[] = [];
