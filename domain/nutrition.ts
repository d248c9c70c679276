import { convertToGrams, getIngredient } from './quantity';
import type { IngredientMap, Nutrition } from './schemas/ingredient';
import type { Recipe } from './schemas/recipe';

export const KCAL_PER_GRAM_PROTEIN = 4;
export const KCAL_PER_GRAM_CARB = 4;

export const ZERO_NUTRITION: Nutrition = {
  kcal: 0,
  protein: 0,
  carb: 0,
  fibre: 0,
  addedSugar: 0,
  fat: 0,
};

/** Returns `total + nutrition × factor`. */
export function addNutrition(total: Nutrition, nutrition: Nutrition, factor: number): Nutrition {
  return {
    kcal: total.kcal + nutrition.kcal * factor,
    protein: total.protein + nutrition.protein * factor,
    carb: total.carb + nutrition.carb * factor,
    fibre: total.fibre + nutrition.fibre * factor,
    addedSugar: total.addedSugar + nutrition.addedSugar * factor,
    fat: total.fat + nutrition.fat * factor,
  };
}

export function scaleNutrition(nutrition: Nutrition, factor: number): Nutrition {
  return addNutrition(ZERO_NUTRITION, nutrition, factor);
}

/** Returns the nutrition of one standard portion. */
export function calculatePortionNutrition(recipe: Recipe, ingredientMap: IngredientMap): Nutrition {
  return recipe.ingredients.reduce((total, { ingredientId, qty, unit }) => {
    const ingredient = getIngredient(ingredientMap, ingredientId);
    const edibleGrams = convertToGrams(ingredient, qty, unit) * ingredient.edibleFraction;
    return addNutrition(total, ingredient.per100g, edibleGrams / 100 / recipe.servingsBase);
  }, ZERO_NUTRITION);
}
