import type { Route } from './defineRoute.ts';

export const academyRoutes: Route[] = [];
