import type { Route } from './route';

export const prepRoutes: Route[] = [];
