import type { Recipe } from '@sparegryde/domain/schemas/recipe';
import recipeRecords from './generated/recipes.json';

/** `npm run catalog:build` has validated these records, so they are not parsed at start-up. */
export const recipes = recipeRecords as unknown as readonly Recipe[];

export const recipeMap: ReadonlyMap<string, Recipe> = new Map(
  recipes.map((recipe) => [recipe.id, recipe]),
);
