import type { Route } from './defineRoute.ts';

export const negotiationRoutes: Route[] = [];
