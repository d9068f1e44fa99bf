import type { Route } from './defineRoute.ts';

export const cvStudioRoutes: Route[] = [];
