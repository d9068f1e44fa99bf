import type { Route } from './defineRoute.ts';

export const profileAuditRoutes: Route[] = [];
