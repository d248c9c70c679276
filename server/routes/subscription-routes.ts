import { grantTierEndpoint, submitReceiptEndpoint } from '@sparegryde/domain/api/subscription';
import { grantTier } from '../controllers/subscription/grant-tier';
import { submitReceipt } from '../controllers/subscription/submit-receipt';
import { createRoute, type Route } from './route';

export const subscriptionRoutes: Route[] = [
  createRoute(submitReceiptEndpoint, submitReceipt),
  createRoute(grantTierEndpoint, grantTier),
];
