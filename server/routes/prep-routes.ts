import { getPrepSessionsEndpoint, savePrepSessionEndpoint } from '@sparegryde/domain/api/prep';
import { getPrepSessions } from '../controllers/prep/get-prep-sessions';
import { savePrepSession } from '../controllers/prep/save-prep-session';
import { createRoute, type Route } from './route';

export const prepRoutes: Route[] = [
  createRoute(getPrepSessionsEndpoint, getPrepSessions),
  createRoute(savePrepSessionEndpoint, savePrepSession),
];
