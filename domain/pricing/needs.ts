import { convertToGrams, createIngredientMap, getIngredient } from '../quantity';
import type { Ingredient, IngredientMap } from '../schemas/ingredient';
import type { Recipe } from '../schemas/recipe';
import type { Slot, WeekPlan } from '../schemas/week-plan';

export interface IngredientUse {
  recipeId: string;
  /** The day on which the dish is cooked or assembled. */
  day: number;
  grams: number;
}

/** How much of one ingredient a week uses, before rounding to packs. */
export interface IngredientNeed {
  ingredient: Ingredient;
  grams: number;
  /** The dishes that use the ingredient, in order of first use. */
  recipeIds: string[];
  firstDay: number;
  uses: IngredientUse[];
}

/** Returns the grams of each ingredient in `portions` standard portions of `recipe`. */
export function calculateRecipeGrams(
  recipe: Recipe,
  portions: number,
  ingredientMap: IngredientMap,
): Map<string, number> {
  const gramsByIngredientId = new Map<string, number>();
  for (const { ingredientId, qty, unit } of recipe.ingredients) {
    const baseGrams = convertToGrams(getIngredient(ingredientMap, ingredientId), qty, unit);
    const grams = (baseGrams * portions) / recipe.servingsBase;
    gramsByIngredientId.set(ingredientId, (gramsByIngredientId.get(ingredientId) ?? 0) + grams);
  }
  return gramsByIngredientId;
}

export function getRecipe(recipes: readonly Recipe[], recipeId: string): Recipe {
  const recipe = recipes.find(({ id }) => id === recipeId);
  if (!recipe) throw new Error(`recipes has no entry for recipeId=${recipeId}`);
  return recipe;
}

/** One occasion on which a dish is cooked or assembled when no prep night is used. */
export interface CookingSession {
  recipeId: string;
  day: number;
  portions: number;
  /** The slots that the session supplies, starting with its `cook` slot. */
  slots: Slot[];
}

/** Groups the slots that need cooking under their `cook` slot. `slots` is in chronological order. */
export function listCookingSessions(slots: readonly Slot[]): CookingSession[] {
  const sessions: CookingSession[] = [];
  const latestSessionByPosition = new Map<string, CookingSession>();
  for (const slot of slots) {
    if (slot.portions === 0 || slot.isFromFreezer) continue;
    let session = latestSessionByPosition.get(slot.position);
    if (!session || slot.role === 'cook') {
      session = { recipeId: slot.recipeId, day: slot.day, portions: 0, slots: [] };
      sessions.push(session);
      latestSessionByPosition.set(slot.position, session);
    }
    session.portions += slot.portions;
    session.slots.push(slot);
  }
  return sessions;
}

/** Sums each ingredient over the week, staples included. An ingredient with no price (water) is left out. */
export function calculatePlanNeeds(
  plan: Pick<WeekPlan, 'slots' | 'recipes' | 'ingredients'>,
): IngredientNeed[] {
  const ingredientMap = createIngredientMap(plan.ingredients);
  const needs = new Map<string, IngredientNeed>();
  for (const { recipeId, day, portions } of listCookingSessions(plan.slots)) {
    const recipe = getRecipe(plan.recipes, recipeId);
    for (const [ingredientId, grams] of calculateRecipeGrams(recipe, portions, ingredientMap)) {
      const ingredient = getIngredient(ingredientMap, ingredientId);
      if (ingredient.regularPack.priceOre === 0) continue;
      const need = needs.get(ingredientId) ?? {
        ingredient,
        grams: 0,
        recipeIds: [],
        firstDay: day,
        uses: [],
      };
      need.grams += grams;
      if (!need.recipeIds.includes(recipeId)) need.recipeIds.push(recipeId);
      need.uses.push({ recipeId, day, grams });
      needs.set(ingredientId, need);
    }
  }
  return [...needs.values()];
}
