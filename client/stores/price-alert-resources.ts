import {
  getAlertSuggestionsEndpoint,
  getPriceAlertsEndpoint,
  priceAlertListSchema,
} from '@sparegryde/domain/api/price-alerts';
import { createResource } from './resource';

export const priceAlertsResource = createResource({
  name: 'price-alerts',
  schemaVersion: 1,
  schema: priceAlertListSchema,
  load: (api) => api.call(getPriceAlertsEndpoint, {}),
});

export const alertSuggestionsResource = createResource({
  name: 'alert-suggestions',
  schemaVersion: 1,
  schema: getAlertSuggestionsEndpoint.responseSchema,
  load: (api) => api.call(getAlertSuggestionsEndpoint, {}),
});
