import type { Route } from './defineRoute.ts';

export const payRoutes: Route[] = [];
