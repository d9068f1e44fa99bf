import type { Route } from './defineRoute.ts';

export const speechRoutes: Route[] = [];
