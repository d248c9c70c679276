import { PRODUCT_RULES } from '@sparegryde/catalog/vocabulary/product-rules';
import type { Trait } from '@sparegryde/catalog/vocabulary/types';
import type { OfferCategory } from '@sparegryde/domain/schemas/offer';

/** Staples such as spices have no rule. */
const DEFAULT_INGREDIENT_CATEGORY = 'pantry';

export function categorizeIngredient(ingredientId: string): OfferCategory {
  const rule = PRODUCT_RULES.find((candidate) => candidate.ingredientId === ingredientId);
  return rule?.category ?? DEFAULT_INGREDIENT_CATEGORY;
}

/** Moves raw goods to the category that their treatment puts them in. */
export function categorizeTreatedFood(
  category: OfferCategory,
  traits: ReadonlySet<Trait>,
): OfferCategory {
  if (category !== 'meat-fish' && category !== 'produce') {
    return category;
  }
  if (traits.has('pickled') || traits.has('dried') || traits.has('canned')) {
    return 'pantry';
  }
  if (traits.has('smoked')) {
    return 'cold-cuts';
  }
  return traits.has('cooked') || traits.has('breaded') ? 'ready-meals' : category;
}

export function isNonFood(category: OfferCategory | undefined): boolean {
  return category === 'household' || category === 'other';
}

/** Goods of these categories are named after fruit that only flavours them. */
export function isFlavouredCategory(category: OfferCategory | undefined): boolean {
  return category === 'dairy' || category === 'sweets-snacks' || category === 'drinks';
}
