import {
  getDealDishesEndpoint,
  getDealRecipeEndpoint,
  getDealsEndpoint,
} from '@sparegryde/domain/api/deals';
import { getDealDishes } from '../controllers/deals/get-deal-dishes';
import { getDealRecipe } from '../controllers/deals/get-deal-recipe';
import { getDeals } from '../controllers/deals/get-deals';
import { createRoute, type Route } from './route';

export const dealRoutes: Route[] = [
  createRoute(getDealsEndpoint, getDeals),
  createRoute(getDealDishesEndpoint, getDealDishes),
  createRoute(getDealRecipeEndpoint, getDealRecipe),
];
