import { z } from 'zod';
import { catalogIdSchema, isoDateSchema, oreSchema, packUnitSchema, weekIdSchema } from './common';
import { storeIdSchema } from './store';

/** In display order: groceries first. */
export const OFFER_CATEGORIES = [
  'meat-fish',
  'produce',
  'dairy',
  'bread',
  'pantry',
  'cold-cuts',
  'ready-meals',
  'sweets-snacks',
  'drinks',
  'household',
  'other',
] as const;
export const offerCategorySchema = z.enum(OFFER_CATEGORIES);
export type OfferCategory = z.infer<typeof offerCategorySchema>;

export const purchaseLimitSchema = z.object({
  maxPackCount: z.int().positive(),
  /** The price of each further pack; null when no further pack is sold under the offer. */
  excessPriceOre: oreSchema.nullable(),
});
export type PurchaseLimit = z.infer<typeof purchaseLimitSchema>;

/** One product at one price. A flyer row with several products or prices gives several offers. */
export const offerSchema = z.object({
  /** Unique within a week and stable across imports of the same row. */
  id: z.string().min(1),
  /** The id of the flyer row. */
  sourceId: z.string().min(1),
  storeId: storeIdSchema,
  weekId: weekIdSchema,
  productName: z.string().min(1),
  description: z.string(),
  ingredientId: catalogIdSchema.nullable(),
  category: offerCategorySchema,
  priceOre: oreSchema,
  previousPriceOre: oreSchema.nullable(),
  packSize: z.number().positive(),
  unit: packUnitSchema,
  loyaltyOnly: z.boolean(),
  /** True when `priceOre` is the rate for `packSize` and the till charges the actual weight. */
  soldByWeight: z.boolean(),
  /** True when the size or price is in doubt. Plans skip the offer. */
  needsReview: z.boolean(),
  /** True when the price has a condition, such as a minimum purchase. Plans skip the offer. */
  isConditional: z.boolean(),
  purchaseLimit: purchaseLimitSchema.nullable(),
  validFrom: isoDateSchema,
  validTo: isoDateSchema,
});
export type Offer = z.infer<typeof offerSchema>;
