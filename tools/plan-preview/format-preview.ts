import { getRecipe } from '@sparegryde/domain/pricing/needs';
import { convertToGrams, createIngredientMap, getIngredient } from '@sparegryde/domain/quantity';
import type { PurchaseLine } from '@sparegryde/domain/schemas/price';
import type { PlanDish, WeekPlan } from '@sparegryde/domain/schemas/week-plan';
import pick from 'lodash/pick.js';
import uniqBy from 'lodash/uniqBy.js';

/** Ingredient quantities are in grams, for `servingsBase` standard portions. */
function describeRecipe(plan: WeekPlan, dish: PlanDish): object {
  const recipe = getRecipe(plan.recipes, dish.recipeId);
  const ingredientMap = createIngredientMap(plan.ingredients);
  return {
    ...pick(
      recipe,
      'id',
      'name',
      'mealType',
      'servingsBase',
      'preparation',
      'freezable',
      'vegetarian',
      'fish',
    ),
    ...pick(dish, 'pricePerPortionOre', 'nutrition', 'allergens'),
    kcalPerPortion: Math.round(dish.nutrition.kcal),
    ingredients: recipe.ingredients.map(({ ingredientId, qty, unit }) => ({
      ingredientId,
      qty: Number(convertToGrams(getIngredient(ingredientMap, ingredientId), qty, unit).toFixed(3)),
      unit: 'g',
    })),
  };
}

/** Goods sold by weight get a fractional `packs`, so that `packs × packPriceOre` is the line price. */
function describeItem({ offer, ...line }: PurchaseLine): object {
  return {
    ...line,
    packs: line.soldByWeight ? line.purchasedQty / line.packSize : line.packs,
    loyaltyOnly: offer?.loyaltyOnly ?? false,
    offerSourceId: offer?.sourceId ?? null,
    productName: offer?.productName ?? null,
  };
}

export function formatPreview(plan: WeekPlan, durationMs: number): string {
  return JSON.stringify({
    ...pick(plan, 'totalOre', 'baselineOre', 'weekId', 'shoppingDate', 'storeIds', 'notices'),
    durationMs: Math.round(durationMs),
    slots: plan.slots.map((slot) => pick(slot, 'day', 'meal', 'recipeId', 'role', 'portions')),
    recipes: uniqBy(plan.dishes, 'recipeId').map((dish) => describeRecipe(plan, dish)),
    items: plan.items.map(describeItem),
    ...pick(plan, 'stapleIds', 'personNutrition'),
  });
}
