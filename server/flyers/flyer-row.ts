import type { PurchaseLimit } from '@sparegryde/domain/schemas/offer';
import type { StoreId } from '@sparegryde/domain/schemas/store';

export const FLYER_UNITS = ['g', 'kg', 'ml', 'cl', 'l', 'pcs'] as const;
export type FlyerUnit = (typeof FLYER_UNITS)[number];

/** One advertised item as its source states it, before its text is interpreted. */
export interface FlyerRow {
  storeId: StoreId;
  /** Unique within a store's flyer. */
  sourceId: string;
  heading: string;
  description: string;
  priceOre: number;
  previousPriceOre: number | null;
  /** The size of one piece, in `unit`. A source that states no size gives 1 pcs. */
  sizeFrom: number;
  sizeTo: number;
  unit: FlyerUnit;
  pieceCount: number;
  /** Calendar dates, both inclusive. */
  validFrom: string;
  validTo: string;

  // Only the chains' own feeds state the fields below. When absent, they come from the text.

  /** True when `priceOre` requires the chain's app. */
  loyaltyOnly?: boolean;
  /** The price with the chain's app, when `priceOre` is the price without it. */
  loyaltyPriceOre?: number;
  soldByWeight?: boolean;
  purchaseLimit?: PurchaseLimit;
  /** The chain's own name for the department or campaign, such as `Frugt & grønt`. */
  department?: string;
}

/** An item of a source that gave no `FlyerRow`. */
export interface RowError {
  /** Where the item is in its source, such as `row 12` or `product 360597`. */
  location: string;
  /** Null when the item names no known chain. */
  storeId: StoreId | null;
  message: string;
}

/** Every item of a source is in `rows`, in `rowErrors` or counted in `duplicateCount`. */
export interface FlyerContent {
  rows: FlyerRow[];
  rowErrors: RowError[];
  duplicateCount: number;
}

/** A source that cannot be read at all. The message names the cause, for the operator. */
export class FlyerSourceError extends Error {
  override name = 'FlyerSourceError';
}
