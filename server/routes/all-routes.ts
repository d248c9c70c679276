import { accountRoutes } from './account-routes';
import { cycleRoutes } from './cycle-routes';
import { dealRoutes } from './deal-routes';
import { familyRoutes } from './family-routes';
import { flyerRoutes } from './flyer-routes';
import { operatorRoutes } from './operator-routes';
import { planRoutes } from './plan-routes';
import { prepRoutes } from './prep-routes';
import { profileRoutes } from './profile-routes';
import { shoppingRoutes } from './shopping-routes';
import { subscriptionRoutes } from './subscription-routes';
import type { Route } from './route';

export const allRoutes: readonly Route[] = [
  ...accountRoutes,
  ...cycleRoutes,
  ...dealRoutes,
  ...familyRoutes,
  ...flyerRoutes,
  ...operatorRoutes,
  ...planRoutes,
  ...prepRoutes,
  ...profileRoutes,
  ...shoppingRoutes,
  ...subscriptionRoutes,
];
