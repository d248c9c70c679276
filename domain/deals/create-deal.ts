import capitalize from 'lodash/capitalize.js';
import min from 'lodash/min.js';
import partition from 'lodash/partition.js';
import truncate from 'lodash/truncate.js';
import uniq from 'lodash/uniq.js';
import { roundOre } from '../money';
import { convertToGrams, findGramsPerUnit } from '../quantity';
import type { Deal } from '../schemas/deal';
import type { IngredientMap } from '../schemas/ingredient';
import type { Offer } from '../schemas/offer';

const MAX_DESCRIPTION_LENGTH = 400;
/** The regular price is an estimate, so a smaller difference from it means nothing. */
const MIN_ESTIMATED_DISCOUNT = 0.1;
/** A larger difference points to another product or size than the catalog's, not to a bargain. */
export const MAX_ESTIMATED_DISCOUNT = 0.65;

export function getIngredientIds(offers: readonly Offer[]): string[] {
  return uniq(offers.flatMap((offer) => offer.ingredientId ?? []));
}

function getPack(offer: Offer, offers: readonly Offer[]): Deal['pack'] {
  const { packSize, unit } = offer;
  const isShared = offers.every((other) => other.packSize === packSize && other.unit === unit);
  // Flyers give "1 pcs" for an unknown size, which only a matched ingredient can confirm.
  const isUnknown = offer.ingredientId === null && unit === 'pcs' && packSize === 1;
  const isInDoubt = offers.some((other) => other.needsReview);
  return isShared && !isUnknown && !isInDoubt ? { packSize, unit } : null;
}

/** Returns what the offer's pack costs at the ingredient's regular price, or 0 when unknown. */
function estimateRegularPriceOre(offer: Offer, ingredientMap: IngredientMap): number {
  const ingredient = ingredientMap.get(offer.ingredientId ?? '');
  if (!ingredient || offer.needsReview || findGramsPerUnit(ingredient, offer.unit) === undefined) {
    return 0;
  }
  const { packSize, unit, priceOre } = ingredient.regularPack;
  const packShare =
    convertToGrams(ingredient, offer.packSize, offer.unit) /
    convertToGrams(ingredient, packSize, unit);
  return roundOre(priceOre * packShare);
}

function getReferencePrice(
  { priceOre, previousPriceOre }: Offer,
  offers: readonly Offer[],
  ingredientMap: IngredientMap,
): Deal['referencePrice'] {
  if (previousPriceOre !== null && previousPriceOre > priceOre) {
    return { priceOre: previousPriceOre, isEstimate: false };
  }
  const regularPriceOre =
    min(offers.map((offer) => estimateRegularPriceOre(offer, ingredientMap))) ?? 0;
  const discount = 1 - priceOre / regularPriceOre;
  return discount >= MIN_ESTIMATED_DISCOUNT && discount <= MAX_ESTIMATED_DISCOUNT
    ? { priceOre: regularPriceOre, isEstimate: true }
    : null;
}

/** Some chains write every heading in capitals. */
function formatProductName(productName: string): string {
  return productName === productName.toUpperCase() ? capitalize(productName) : productName;
}

/** Merges the offers of one flyer row. A loyalty price leads. Returns null for no offers. */
export function createDeal(
  id: string,
  rowOffers: readonly Offer[],
  ingredientMap: IngredientMap,
): Deal | null {
  const [loyaltyOffers, ordinaryOffers] = partition(rowOffers, (offer) => offer.loyaltyOnly);
  const offers = loyaltyOffers.length > 0 ? loyaltyOffers : ordinaryOffers;
  const [offer] = offers;
  if (!offer) {
    return null;
  }
  return {
    id,
    sourceId: offer.sourceId,
    storeId: offer.storeId,
    productName: formatProductName(offer.productName),
    description: truncate(offer.description, { length: MAX_DESCRIPTION_LENGTH, omission: '…' }),
    category: offer.category,
    ingredientIds: getIngredientIds(offers),
    priceOre: offer.priceOre,
    ordinaryPriceOre: offer.loyaltyOnly ? (ordinaryOffers[0]?.priceOre ?? null) : null,
    referencePrice: getReferencePrice(offer, offers, ingredientMap),
    pack: getPack(offer, offers),
    loyaltyOnly: offer.loyaltyOnly,
    soldByWeight: offer.soldByWeight,
    isConditional: offer.isConditional,
    purchaseLimit: offer.purchaseLimit,
    validFrom: offer.validFrom,
    validTo: offer.validTo,
  };
}
