import type { Route } from './defineRoute.ts';

export const casesRoutes: Route[] = [];
