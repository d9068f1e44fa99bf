import type { Route } from './defineRoute.ts';

export const tailoringRoutes: Route[] = [];
