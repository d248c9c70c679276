import type { Route } from './route';

export const dealRoutes: Route[] = [];
