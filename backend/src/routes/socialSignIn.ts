import type { Route } from './defineRoute.ts';

export const socialSignInRoutes: Route[] = [];
