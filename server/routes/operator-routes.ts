import type { Route } from './route';

export const operatorRoutes: Route[] = [];
