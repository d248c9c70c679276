import { findGramsPerUnit } from '../quantity';
import type { Ingredient } from '../schemas/ingredient';
import type { Offer } from '../schemas/offer';
import type { PriceOption } from '../schemas/price';
import type { StoreId } from '../schemas/store';

/** Returns the offers that a plan may use on `shoppingDate`. */
export function filterUsableOffers(
  offers: readonly Offer[],
  shoppingDate: string,
  loyaltyStoreIds: readonly StoreId[],
): Offer[] {
  return offers.filter(
    (offer) =>
      offer.ingredientId !== null &&
      !offer.needsReview &&
      !offer.isConditional &&
      offer.validFrom <= shoppingDate &&
      shoppingDate <= offer.validTo &&
      (!offer.loyaltyOnly || loyaltyStoreIds.includes(offer.storeId)),
  );
}

function createRegularOption(ingredient: Ingredient, storeId: StoreId): PriceOption {
  const { priceOre, packSize, unit } = ingredient.regularPack;
  return {
    storeId,
    priceOre,
    packSize,
    unit,
    soldByWeight: false,
    purchaseLimit: null,
    offer: null,
  };
}

function createOfferOption(offer: Offer): PriceOption {
  const { storeId, priceOre, packSize, unit, soldByWeight, purchaseLimit } = offer;
  const { id, sourceId, productName, loyaltyOnly, validTo } = offer;
  return {
    storeId,
    priceOre,
    packSize,
    unit,
    soldByWeight,
    purchaseLimit,
    offer: { id, sourceId, productName, loyaltyOnly, validTo },
  };
}

/**
 * Returns the ways to buy `ingredient` in `storeIds`: its offers in store order, then the regular
 * pack in the first store. Of two equal options, pricing takes the earlier one.
 */
export function createPriceOptions(
  ingredient: Ingredient,
  usableOffers: readonly Offer[],
  storeIds: readonly StoreId[],
): PriceOption[] {
  const [mainStoreId] = storeIds;
  if (mainStoreId === undefined) {
    throw new Error(`storeIds must not be empty (ingredientId=${ingredient.id})`);
  }
  const ownOffers = usableOffers.filter(
    (offer) =>
      offer.ingredientId === ingredient.id &&
      findGramsPerUnit(ingredient, offer.unit) !== undefined,
  );
  const offerOptions = storeIds.flatMap((storeId) =>
    ownOffers.filter((offer) => offer.storeId === storeId).map(createOfferOption),
  );
  return [...offerOptions, createRegularOption(ingredient, mainStoreId)];
}
