import {
  adjustWeekEndpoint,
  cheapestWeekEndpoint,
  compareStoreCountsEndpoint,
  generatePlanEndpoint,
  getFeedbackEndpoint,
  getPlansEndpoint,
  getSwapAlternativesEndpoint,
  setCookedEndpoint,
  setFeedbackEndpoint,
  swapDishEndpoint,
  undoPlanChangeEndpoint,
} from '@sparegryde/domain/api/plan';
import { adjustWeek } from '../controllers/plans/adjust-week';
import { cheapestWeek } from '../controllers/plans/cheapest-week';
import { getFeedback, setFeedback } from '../controllers/plans/feedback';
import { generatePlan } from '../controllers/plans/generate-plan';
import { getPlans } from '../controllers/plans/get-plans';
import { getStoreComparison } from '../controllers/plans/get-store-comparison';
import { setCooked } from '../controllers/plans/set-cooked';
import { getSwapAlternatives, swapDish } from '../controllers/plans/swap-dish';
import { undoPlanChange } from '../controllers/plans/undo-plan-change';
import { createRoute, type Route } from './route';

export const planRoutes: Route[] = [
  createRoute(getPlansEndpoint, getPlans),
  createRoute(generatePlanEndpoint, generatePlan),
  createRoute(getSwapAlternativesEndpoint, getSwapAlternatives),
  createRoute(swapDishEndpoint, swapDish),
  createRoute(cheapestWeekEndpoint, cheapestWeek),
  createRoute(undoPlanChangeEndpoint, undoPlanChange),
  createRoute(adjustWeekEndpoint, adjustWeek),
  createRoute(compareStoreCountsEndpoint, getStoreComparison),
  createRoute(getFeedbackEndpoint, getFeedback),
  createRoute(setFeedbackEndpoint, setFeedback),
  createRoute(setCookedEndpoint, setCooked),
];
