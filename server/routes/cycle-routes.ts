import type { Route } from './route';

export const cycleRoutes: Route[] = [];
