import { accountRoutes } from './account-routes';
import { dealRoutes } from './deal-routes';
import { familyRoutes } from './family-routes';
import { flyerRoutes } from './flyer-routes';
import { historyRoutes } from './history-routes';
import { operatorRoutes } from './operator-routes';
import { planRoutes } from './plan-routes';
import { prepRoutes } from './prep-routes';
import { priceAlertRoutes } from './price-alert-routes';
import { profileRoutes } from './profile-routes';
import { shoppingRoutes } from './shopping-routes';
import { subscriptionRoutes } from './subscription-routes';
import type { Route } from './route';

export const allRoutes: readonly Route[] = [
  ...accountRoutes,
  ...dealRoutes,
  ...familyRoutes,
  ...flyerRoutes,
  ...historyRoutes,
  ...operatorRoutes,
  ...planRoutes,
  ...prepRoutes,
  ...priceAlertRoutes,
  ...profileRoutes,
  ...shoppingRoutes,
  ...subscriptionRoutes,
];
