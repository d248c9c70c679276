import { z } from 'zod';
import { catalogIdSchema, oreSchema, packUnitSchema, weekIdSchema } from './common';
import { offerSchema } from './offer';

export const MAX_PRICE_ALERT_COUNT = 50;
export const MAX_TARGET_ORE = 500_000;

/** A user has at most one alert per ingredient, so `ingredientId` identifies it. */
export const priceAlertSchema = z.object({
  ingredientId: catalogIdSchema,
  /** The highest unit price that fires the alert; null fires on any offer. */
  targetOre: oreSchema.min(1).max(MAX_TARGET_ORE).nullable(),
  /** Unit prices are per kilogram for `g`, per litre for `ml` and per piece for `pcs`. */
  unit: packUnitSchema,
  lastNotifiedWeek: weekIdSchema.nullable(),
});
export type PriceAlert = z.infer<typeof priceAlertSchema>;

const alertOfferSchema = offerSchema
  .pick({
    storeId: true,
    productName: true,
    priceOre: true,
    packSize: true,
    unit: true,
    loyaltyOnly: true,
    validFrom: true,
    validTo: true,
  })
  .extend({
    /** In the alert's unit. */
    unitPriceOre: oreSchema,
  });
export type AlertOffer = z.infer<typeof alertOfferSchema>;

export const priceAlertStatusSchema = priceAlertSchema.extend({
  /** The offer with the lowest unit price in the household's stores, also when above the target. */
  bestOffer: alertOfferSchema.nullable(),
  isTriggered: z.boolean(),
});
export type PriceAlertStatus = z.infer<typeof priceAlertStatusSchema>;
