import type { Route } from './defineRoute.ts';

export const expertSessionRoutes: Route[] = [];
