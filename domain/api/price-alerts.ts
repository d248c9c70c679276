import { z } from 'zod';
import { catalogIdSchema, entityIdSchema, weekIdSchema } from '../schemas/common';
import {
  MAX_PRICE_ALERT_COUNT,
  priceAlertSchema,
  priceAlertStatusSchema,
} from '../schemas/price-alert';
import { defineEndpoint } from './endpoint';

export const priceAlertListSchema = z.object({ alerts: z.array(priceAlertStatusSchema) });
export type PriceAlertList = z.infer<typeof priceAlertListSchema>;

export const getPriceAlertsEndpoint = defineEndpoint({
  functionName: 'handleApiRequest',
  method: 'GET',
  path: '/price-alerts',
  access: 'paid',
  requestSchema: z.strictObject({}),
  responseSchema: priceAlertListSchema,
});

/** Adds the alert, or changes its target. The unit is that of the ingredient's regular pack. */
export const savePriceAlertEndpoint = defineEndpoint({
  functionName: 'handleApiRequest',
  method: 'PUT',
  path: '/price-alerts',
  access: 'paid',
  requestSchema: priceAlertSchema.pick({ ingredientId: true, targetOre: true }).strict(),
  responseSchema: priceAlertListSchema,
});

export const removePriceAlertEndpoint = defineEndpoint({
  functionName: 'handleApiRequest',
  method: 'POST',
  path: '/price-alerts/removal',
  access: 'paid',
  requestSchema: z.strictObject({ ingredientId: catalogIdSchema }),
  responseSchema: priceAlertListSchema,
});

/** The ingredients that the household has ticked most often on recent lists. */
export const getAlertSuggestionsEndpoint = defineEndpoint({
  functionName: 'handleApiRequest',
  method: 'GET',
  path: '/price-alerts/suggestions',
  access: 'paid',
  requestSchema: z.strictObject({}),
  responseSchema: z.object({ ingredientIds: z.array(catalogIdSchema) }),
});

/**
 * Returns this week's triggered alerts that the installation has not shown. After showing them, the
 * phone calls again with them in `shownAlerts`, so a lost response never loses a notification.
 */
export const syncAlertNotificationsEndpoint = defineEndpoint({
  functionName: 'handleApiRequest',
  method: 'POST',
  path: '/price-alerts/notifications',
  access: 'paid',
  requestSchema: z.strictObject({
    installationId: entityIdSchema,
    shownAlerts: z
      .array(z.strictObject({ ingredientId: catalogIdSchema, weekId: weekIdSchema }))
      .max(MAX_PRICE_ALERT_COUNT),
  }),
  responseSchema: z.object({
    weekId: weekIdSchema,
    pendingAlerts: z.array(priceAlertStatusSchema),
  }),
});
