import { z } from 'zod';
import { catalogIdSchema, isoDateSchema, oreSchema, packUnitSchema } from './common';
import { purchaseLimitSchema } from './offer';
import { storeIdSchema } from './store';

/** The flyer offer that a price comes from. */
export const offerReferenceSchema = z.object({
  id: z.string(),
  sourceId: z.string(),
  productName: z.string(),
  loyaltyOnly: z.boolean(),
  validTo: isoDateSchema,
});

/** One way to buy an ingredient: an offer, or the regular pack when `offer` is null. */
export const priceOptionSchema = z.object({
  storeId: storeIdSchema,
  priceOre: oreSchema,
  packSize: z.number().positive(),
  unit: packUnitSchema,
  soldByWeight: z.boolean(),
  purchaseLimit: purchaseLimitSchema.nullable(),
  offer: offerReferenceSchema.nullable(),
});
export type PriceOption = z.infer<typeof priceOptionSchema>;

/** Price options by ingredient id. */
export const priceOptionTableSchema = z.record(catalogIdSchema, z.array(priceOptionSchema));

/** Packs of one product at one price. An ingredient has several lines when a mix is cheapest. */
export const purchaseLineSchema = z.object({
  ingredientId: catalogIdSchema,
  storeId: storeIdSchema,
  /** The part of the ingredient's need that this line covers, in `unit`. */
  needQty: z.number().positive(),
  /** `packs × packSize`, or the weight to buy when `soldByWeight` is true, in `unit`. */
  purchasedQty: z.number().positive(),
  packSize: z.number().positive(),
  unit: packUnitSchema,
  /** Always 1 when `soldByWeight` is true. */
  packs: z.int().positive(),
  /** The price of one pack, or the rate for `packSize` when `soldByWeight` is true. */
  packPriceOre: oreSchema,
  lineOre: oreSchema,
  soldByWeight: z.boolean(),
  /** True for the packs beyond the offer's purchase limit, which have a higher price. */
  isAboveLimit: z.boolean(),
  offer: offerReferenceSchema.nullable(),
});
export type PurchaseLine = z.infer<typeof purchaseLineSchema>;
