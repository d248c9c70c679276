import {
  getAlertSuggestionsEndpoint,
  getPriceAlertsEndpoint,
  removePriceAlertEndpoint,
  savePriceAlertEndpoint,
  syncAlertNotificationsEndpoint,
} from '@sparegryde/domain/api/price-alerts';
import { getAlertSuggestions } from '../controllers/price-alerts/get-alert-suggestions';
import { getPriceAlerts } from '../controllers/price-alerts/get-price-alerts';
import { removePriceAlert } from '../controllers/price-alerts/remove-price-alert';
import { savePriceAlert } from '../controllers/price-alerts/save-price-alert';
import { syncAlertNotifications } from '../controllers/price-alerts/sync-alert-notifications';
import { createRoute, type Route } from './route';

export const priceAlertRoutes: Route[] = [
  createRoute(getPriceAlertsEndpoint, getPriceAlerts),
  createRoute(savePriceAlertEndpoint, savePriceAlert),
  createRoute(removePriceAlertEndpoint, removePriceAlert),
  createRoute(getAlertSuggestionsEndpoint, getAlertSuggestions),
  createRoute(syncAlertNotificationsEndpoint, syncAlertNotifications),
];
