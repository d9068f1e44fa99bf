import type { Route } from './defineRoute.ts';

export const cvFilesRoutes: Route[] = [];
