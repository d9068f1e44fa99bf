import type { Route } from './defineRoute.ts';

export const skillsRoutes: Route[] = [];
