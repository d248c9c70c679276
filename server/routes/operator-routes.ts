import {
  fetchFlyersEndpoint,
  getImportStatusEndpoint,
  getReviewQueueEndpoint,
  importFileEndpoint,
  saveDecisionsEndpoint,
} from '@sparegryde/domain/api/operator';
import { fetchFlyers } from '../controllers/operator/fetch-flyers';
import { getImportStatus } from '../controllers/operator/get-import-status';
import { getReviewQueue } from '../controllers/operator/get-review-queue';
import { importFile } from '../controllers/operator/import-file';
import { saveDecisions } from '../controllers/operator/save-decisions';
import { createRoute, type Route } from './route';

export const operatorRoutes: Route[] = [
  createRoute(getImportStatusEndpoint, getImportStatus),
  createRoute(fetchFlyersEndpoint, fetchFlyers),
  createRoute(importFileEndpoint, importFile),
  createRoute(getReviewQueueEndpoint, getReviewQueue),
  createRoute(saveDecisionsEndpoint, saveDecisions),
];
