import { createIngredientMap } from '@sparegryde/domain/quantity';
import type { Ingredient, IngredientMap } from '@sparegryde/domain/schemas/ingredient';
import ingredientRecords from './generated/ingredients.json';

/** `npm run catalog:build` has validated these records, so they are not parsed at start-up. */
export const ingredients = ingredientRecords as readonly Ingredient[];

export const ingredientMap: IngredientMap = createIngredientMap(ingredients);
