import { recipes } from '@sparegryde/catalog/recipes';
import type { ReviewItem } from '@sparegryde/domain/api/operator';
import { getIngredientIds } from '@sparegryde/domain/deals/create-deal';
import type { OfferCategory } from '@sparegryde/domain/schemas/offer';
import countBy from 'lodash/countBy.js';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import { getReviewedOffer, type DecidedItem } from './apply-decisions';

/** The categories in which an unmatched offer may be an ingredient, the likeliest first. */
const INGREDIENT_CATEGORIES: OfferCategory[] = ['produce', 'meat-fish', 'dairy', 'pantry', 'bread'];

const RECIPE_COUNT_BY_INGREDIENT_ID = countBy(
  recipes.flatMap((recipe) => recipe.ingredients),
  'ingredientId',
);

function isAwaitingReview({ isIgnored, offers }: DecidedItem): boolean {
  return !isIgnored && offers.some((offer) => offer.needsReview || offer.ingredientId === null);
}

function createReviewItem(item: DecidedItem): ReviewItem {
  const { storeId, productName, category, priceOre, packSize, unit } = getReviewedOffer(item);
  const ingredientIds = getIngredientIds(item.offers);
  return {
    id: item.id,
    reason: ingredientIds.length > 0 ? 'needs-review' : 'unmatched',
    storeId,
    productName,
    description: item.row.description,
    category,
    priceOre,
    packSize,
    unit,
    ingredientIds,
  };
}

function getCategoryRank({ category }: ReviewItem): number {
  const index = INGREDIENT_CATEGORIES.indexOf(category);
  return index === -1 ? INGREDIENT_CATEGORIES.length : index;
}

/**
 * Returns the items that plans cannot use yet, most useful first: matched items by the number of
 * recipes that need them, then unmatched groceries, then the rest.
 */
export function createReviewQueue(items: readonly DecidedItem[]): ReviewItem[] {
  return sortBy(items.filter(isAwaitingReview).map(createReviewItem), [
    ({ reason }) => reason === 'unmatched',
    ({ ingredientIds }) => -sumBy(ingredientIds, (id) => RECIPE_COUNT_BY_INGREDIENT_ID[id] ?? 0),
    getCategoryRank,
    ({ productName }) => productName.toLowerCase(),
  ]);
}
