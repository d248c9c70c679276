import { getFlyerStatusEndpoint } from '@sparegryde/domain/api/flyers';
import { getFlyerStatus } from '../controllers/flyers/get-flyer-status';
import { createRoute, type Route } from './route';

export const flyerRoutes: Route[] = [createRoute(getFlyerStatusEndpoint, getFlyerStatus)];
