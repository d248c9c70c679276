import maxBy from 'lodash/maxBy.js';
import { calculateRecipeGrams } from '../pricing/needs';
import { createIngredientMap, getIngredient } from '../quantity';
import { deriveRecipeTraits, type RecipeTraits } from '../recipe-traits';
import type { Ingredient, IngredientMap } from '../schemas/ingredient';
import type { Recipe } from '../schemas/recipe';

export interface PortionIngredient {
  ingredient: Ingredient;
  grams: number;
}

/** A recipe with everything that the planner derives from its ingredients. */
export interface RecipeProfile extends RecipeTraits {
  recipe: Recipe;
  /** The ingredients of one standard portion. */
  portionIngredients: PortionIngredient[];
  mainProtein: Ingredient['proteinGroup'];
  mainStarch: Ingredient['starchGroup'];
}

export interface PlannerCatalog {
  ingredientMap: IngredientMap;
  profileMap: ReadonlyMap<string, RecipeProfile>;
}

/** Returns the ingredient that supplies the most of `nutrient`, among those that have `group`. */
function findMainSource(
  portionIngredients: readonly PortionIngredient[],
  group: 'proteinGroup' | 'starchGroup',
  nutrient: 'protein' | 'carb',
): Ingredient | undefined {
  return maxBy(
    portionIngredients.filter(({ ingredient }) => ingredient[group] !== undefined),
    ({ ingredient, grams }) => grams * ingredient.edibleFraction * ingredient.per100g[nutrient],
  )?.ingredient;
}

function createRecipeProfile(recipe: Recipe, ingredientMap: IngredientMap): RecipeProfile {
  const portionIngredients = [...calculateRecipeGrams(recipe, 1, ingredientMap)].map(
    ([ingredientId, grams]) => ({ ingredient: getIngredient(ingredientMap, ingredientId), grams }),
  );
  return {
    ...deriveRecipeTraits(recipe, ingredientMap),
    recipe,
    portionIngredients,
    mainProtein: findMainSource(portionIngredients, 'proteinGroup', 'protein')?.proteinGroup,
    mainStarch: findMainSource(portionIngredients, 'starchGroup', 'carb')?.starchGroup,
  };
}

/** Of two recipes or ingredients with the same id, the later one is kept. */
export function createPlannerCatalog(
  recipes: readonly Recipe[],
  ingredients: readonly Ingredient[],
): PlannerCatalog {
  const ingredientMap = createIngredientMap(ingredients);
  const profileMap = new Map(
    recipes.map((recipe) => [recipe.id, createRecipeProfile(recipe, ingredientMap)]),
  );
  return { ingredientMap, profileMap };
}

/** Adds the entries of a plan's snapshot that have since been removed from `catalog`. */
export function restoreRemovedEntries(
  catalog: PlannerCatalog,
  snapshot: { recipes: readonly Recipe[]; ingredients: readonly Ingredient[] },
): PlannerCatalog {
  if (snapshot.recipes.every(({ id }) => catalog.profileMap.has(id))) return catalog;
  return createPlannerCatalog(
    [...snapshot.recipes, ...[...catalog.profileMap.values()].map(({ recipe }) => recipe)],
    [...snapshot.ingredients, ...catalog.ingredientMap.values()],
  );
}

export function getRecipeProfile(catalog: PlannerCatalog, recipeId: string): RecipeProfile {
  const profile = catalog.profileMap.get(recipeId);
  if (!profile) throw new Error(`catalog has no entry for recipeId=${recipeId}`);
  return profile;
}
