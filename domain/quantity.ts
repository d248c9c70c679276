import type { PackUnit } from './schemas/common';
import type { Ingredient, IngredientMap } from './schemas/ingredient';
import type { RecipeUnit } from './schemas/recipe';

const MILLILITERS_PER_TABLESPOON = 15;
const MILLILITERS_PER_TEASPOON = 5;
const GRAMS_PER_CLOVE = 4;

export function createIngredientMap(ingredients: readonly Ingredient[]): IngredientMap {
  return new Map(ingredients.map((ingredient) => [ingredient.id, ingredient]));
}

export function getIngredient(ingredientMap: IngredientMap, ingredientId: string): Ingredient {
  const ingredient = ingredientMap.get(ingredientId);
  if (!ingredient) {
    throw new Error(`ingredientMap has no entry for ingredientId=${ingredientId}`);
  }
  return ingredient;
}

/** Returns the weight of one `unit`, or undefined when `ingredient` lacks that conversion. */
export function findGramsPerUnit(ingredient: Ingredient, unit: RecipeUnit): number | undefined {
  const density = ingredient.gramsPerMilliliter;
  switch (unit) {
    case 'g':
      return 1;
    case 'ml':
      return density;
    case 'tbsp':
      return density && density * MILLILITERS_PER_TABLESPOON;
    case 'tsp':
      return density && density * MILLILITERS_PER_TEASPOON;
    case 'pcs':
      return ingredient.gramsPerPiece;
    case 'slice':
      return ingredient.gramsPerSlice;
    case 'clove':
      return GRAMS_PER_CLOVE;
  }
}

export function convertToGrams(ingredient: Ingredient, qty: number, unit: RecipeUnit): number {
  const gramsPerUnit = findGramsPerUnit(ingredient, unit);
  if (gramsPerUnit === undefined) {
    throw new Error(`unit=${unit} has no conversion to grams (ingredientId=${ingredient.id})`);
  }
  return qty * gramsPerUnit;
}

export function convertFromGrams(ingredient: Ingredient, grams: number, unit: PackUnit): number {
  return grams / convertToGrams(ingredient, 1, unit);
}
