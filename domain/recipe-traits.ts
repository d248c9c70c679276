import { NO_ADDED_SUGAR_MAX_G } from './goal-thresholds';
import { calculatePortionNutrition } from './nutrition';
import { getIngredient } from './quantity';
import type { Allergen, IngredientMap, Nutrition } from './schemas/ingredient';
import type { Recipe } from './schemas/recipe';

/** Properties derived from a recipe's ingredients. Exclusions never trust the recipe's own flags. */
export interface RecipeTraits {
  nutrition: Nutrition;
  allergens: Allergen[];
  isVegetarian: boolean;
  /** True for fish and for shellfish. */
  isFish: boolean;
  hasProcessedIngredient: boolean;
  hasNoAddedSugar: boolean;
  /** How many days after the cook date a portion may be eaten from the fridge. */
  fridgeLifeDays: 1 | 2;
}

export function deriveRecipeTraits(recipe: Recipe, ingredientMap: IngredientMap): RecipeTraits {
  const ingredients = recipe.ingredients.map(({ ingredientId }) =>
    getIngredient(ingredientMap, ingredientId),
  );
  const nutrition = calculatePortionNutrition(recipe, ingredientMap);
  const hasMeat = ingredients.some(({ origin }) => origin === 'meat');
  const isFish = ingredients.some(({ origin }) => origin === 'fish' || origin === 'shellfish');
  const hasRice = ingredients.some(({ starchGroup }) => starchGroup === 'rice');
  const hasSweetener = ingredients.some(({ isSweetener }) => isSweetener);
  return {
    nutrition,
    allergens: [...new Set(ingredients.flatMap(({ allergens }) => allergens))],
    isVegetarian: !hasMeat && !isFish,
    isFish,
    hasProcessedIngredient: ingredients.some(({ processed }) => processed),
    hasNoAddedSugar: !hasSweetener && nutrition.addedSugar <= NO_ADDED_SUGAR_MAX_G,
    fridgeLifeDays: isFish || hasRice ? 1 : 2,
  };
}
