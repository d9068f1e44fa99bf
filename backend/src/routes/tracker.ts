import type { Route } from './defineRoute.ts';

export const trackerRoutes: Route[] = [];
