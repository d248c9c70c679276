import {
  changeShoppingListEndpoint,
  pollShoppingListEndpoint,
} from '@sparegryde/domain/api/shopping';
import { changeShoppingList } from '../controllers/shopping/change-shopping-list';
import { pollShoppingList } from '../controllers/shopping/poll-shopping-list';
import { createRoute, type Route } from './route';

export const shoppingRoutes: Route[] = [
  createRoute(pollShoppingListEndpoint, pollShoppingList),
  createRoute(changeShoppingListEndpoint, changeShoppingList),
];
