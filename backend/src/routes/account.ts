import type { Route } from './defineRoute.ts';

export const accountRoutes: Route[] = [];
