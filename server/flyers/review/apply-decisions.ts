import { ingredientMap } from '@sparegryde/catalog/ingredients';
import type { Offer } from '@sparegryde/domain/schemas/offer';
import { flyerItemSchema, type FlyerItem } from '../flyer-item';
import { createOffers } from '../parse-offers';
import { getDecisionKeys, type Correction, type RememberedDecisions } from './remembered-decision';

export interface DecidedItem extends FlyerItem {
  isIgnored: boolean;
}

/** Returns the offer whose size and price an operator sees and corrects. */
export function getReviewedOffer({ offers }: FlyerItem): Offer {
  return offers.find((offer) => offer.needsReview) ?? offers[0];
}

function replaceOffers(item: FlyerItem, offers: Offer[]): FlyerItem {
  return flyerItemSchema.parse({ ...item, offers });
}

export function applyMapping(item: FlyerItem, ingredientIds: readonly string[]): FlyerItem {
  // A decision can outlive an ingredient that has left the catalog.
  const knownIds = ingredientIds.filter((ingredientId) => ingredientMap.has(ingredientId));
  return replaceOffers(item, createOffers(item.row, item.offers[0].weekId, knownIds));
}

/** Corrects the offers that have the reviewed offer's size. A row's other products keep theirs. */
function applyCorrection(item: FlyerItem, correction: Correction): FlyerItem {
  const reviewedOffer = getReviewedOffer(item);
  const correctOffer = (offer: Offer): Offer => {
    if (offer.packSize !== reviewedOffer.packSize || offer.unit !== reviewedOffer.unit) {
      return offer;
    }
    const hasReviewedPrice = offer.priceOre === reviewedOffer.priceOre;
    return {
      ...offer,
      packSize: correction.packSize,
      unit: correction.unit,
      priceOre: hasReviewedPrice ? (correction.priceOre ?? offer.priceOre) : offer.priceOre,
      needsReview: false,
    };
  };
  return replaceOffers(item, item.offers.map(correctOffer));
}

export function applyDecisions(item: FlyerItem, decisions: RememberedDecisions): DecidedItem {
  const { mappingKey, sizeKey, priceKey } = getDecisionKeys(item.row);
  const ingredientIds = decisions.get(mappingKey)?.ingredientIds;
  const correction = (decisions.get(priceKey) ?? decisions.get(sizeKey))?.correction;

  const mappedItem = ingredientIds ? applyMapping(item, ingredientIds) : item;
  const correctedItem = correction ? applyCorrection(mappedItem, correction) : mappedItem;
  return { ...correctedItem, isIgnored: ingredientIds?.length === 0 };
}
