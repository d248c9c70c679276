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
import { generatePlan } from '../controllers/plans/generate-plan';
import { getFeedback } from '../controllers/plans/get-feedback';
import { getPlans } from '../controllers/plans/get-plans';
import { getStoreComparison } from '../controllers/plans/get-store-comparison';
import { getSwapAlternatives } from '../controllers/plans/get-swap-alternatives';
import { planCheapestWeek } from '../controllers/plans/plan-cheapest-week';
import { setCooked } from '../controllers/plans/set-cooked';
import { setFeedback } from '../controllers/plans/set-feedback';
import { swapDish } from '../controllers/plans/swap-dish';
import { undoPlanChange } from '../controllers/plans/undo-plan-change';
import { createRoute, type Route } from './route';

export const planRoutes: Route[] = [
  createRoute(getPlansEndpoint, getPlans),
  createRoute(generatePlanEndpoint, generatePlan),
  createRoute(getSwapAlternativesEndpoint, getSwapAlternatives),
  createRoute(swapDishEndpoint, swapDish),
  createRoute(cheapestWeekEndpoint, planCheapestWeek),
  createRoute(undoPlanChangeEndpoint, undoPlanChange),
  createRoute(adjustWeekEndpoint, adjustWeek),
  createRoute(compareStoreCountsEndpoint, getStoreComparison),
  createRoute(getFeedbackEndpoint, getFeedback),
  createRoute(setFeedbackEndpoint, setFeedback),
  createRoute(setCookedEndpoint, setCooked),
];
