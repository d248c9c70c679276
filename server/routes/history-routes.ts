import {
  getArchivedPlanEndpoint,
  getHistoryEndpoint,
  getStreakEndpoint,
} from '@sparegryde/domain/api/history';
import { getArchivedPlan } from '../controllers/history/get-archived-plan';
import { getHistory } from '../controllers/history/get-history';
import { getStreak } from '../controllers/history/get-streak';
import { createRoute, type Route } from './route';

export const historyRoutes: Route[] = [
  createRoute(getStreakEndpoint, getStreak),
  createRoute(getHistoryEndpoint, getHistory),
  createRoute(getArchivedPlanEndpoint, getArchivedPlan),
];
