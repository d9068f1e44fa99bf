import type { Route } from './defineRoute.ts';

export const signalsRoutes: Route[] = [];
