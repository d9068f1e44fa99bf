import type { Route } from './defineRoute.ts';

export const homeRoutes: Route[] = [];
