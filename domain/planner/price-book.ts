import memoize from 'lodash/memoize.js';
import { createPriceOptions } from '../pricing/price-options';
import { calculatePurchase, type Purchase } from '../pricing/purchase';
import type { Ingredient } from '../schemas/ingredient';
import type { Offer } from '../schemas/offer';
import type { PriceOption } from '../schemas/price';
import type { StoreId } from '../schemas/store';

/** The prices in one set of stores. Results are shared between calls and must not be changed. */
export interface PriceBook {
  getOptions(ingredient: Ingredient): PriceOption[];
  getPurchase(ingredient: Ingredient, needGrams: number): Purchase;
}

/** Caches every result, because the plans that a swap compares have most of their needs in common. */
export function createPriceBook(
  offersByIngredientId: ReadonlyMap<string, Offer[]>,
  storeIds: readonly StoreId[],
): PriceBook {
  const getOptions = memoize((ingredient: Ingredient) =>
    createPriceOptions(ingredient, offersByIngredientId.get(ingredient.id) ?? [], storeIds),
  );
  const getPricer = memoize((ingredient: Ingredient) =>
    memoize((needGrams: number) =>
      calculatePurchase(ingredient, needGrams, getOptions(ingredient)),
    ),
  );
  return { getOptions, getPurchase: (ingredient, needGrams) => getPricer(ingredient)(needGrams) };
}
