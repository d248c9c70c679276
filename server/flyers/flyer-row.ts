import { isoDateSchema, oreSchema } from '@sparegryde/domain/schemas/common';
import { purchaseLimitSchema } from '@sparegryde/domain/schemas/offer';
import { storeIdSchema, type StoreId } from '@sparegryde/domain/schemas/store';
import { z } from 'zod';

export const FLYER_UNITS = ['g', 'kg', 'ml', 'cl', 'l', 'pcs'] as const;
export type FlyerUnit = (typeof FLYER_UNITS)[number];

/** One advertised item as its source states it, before its text is interpreted. */
export const flyerRowSchema = z.object({
  storeId: storeIdSchema,
  /** Unique within a store's flyer. */
  sourceId: z.string(),
  heading: z.string(),
  description: z.string(),
  priceOre: oreSchema,
  previousPriceOre: oreSchema.nullable(),
  /** The size of one piece, in `unit`. A source that states no size gives 1 pcs. */
  sizeFrom: z.number(),
  sizeTo: z.number(),
  unit: z.enum(FLYER_UNITS),
  pieceCount: z.number(),
  /** Both dates are inclusive. */
  validFrom: isoDateSchema,
  validTo: isoDateSchema,

  // Only the chains' own feeds state the fields below. When absent, they come from the text.

  /** True when `priceOre` requires the chain's app. */
  loyaltyOnly: z.boolean().optional(),
  /** The price with the chain's app, when `priceOre` is the price without it. */
  loyaltyPriceOre: oreSchema.optional(),
  soldByWeight: z.boolean().optional(),
  purchaseLimit: purchaseLimitSchema.optional(),
  /** The chain's own name for the department or campaign, such as `Frugt & grønt`. */
  department: z.string().optional(),
});
export type FlyerRow = z.infer<typeof flyerRowSchema>;

/** An item of a source that gave no `FlyerRow`. */
export interface RowError {
  /** Where the item is in its source, such as `row 12` or `product 360597`. */
  location: string;
  /** Null when the item names no known chain. */
  storeId: StoreId | null;
  message: string;
}

/** Every item of a source is in one of the three lists. */
export interface FlyerContent {
  rows: FlyerRow[];
  rowErrors: RowError[];
  /** Repetitions of an item in `rows`. */
  duplicateRows: FlyerRow[];
}

/** A source that cannot be read at all. The message names the cause, for the operator. */
export class FlyerSourceError extends Error {
  override name = 'FlyerSourceError';
}
