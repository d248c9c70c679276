import sumBy from 'lodash/sumBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { listUsesToFreeze } from '../planner/food-safety';
import { calculatePlanNeeds, calculateRecipeGrams } from '../pricing/needs';
import { createIngredientMap } from '../quantity';
import type {
  BasisDish,
  BasisIngredient,
  ListBasis,
  ShoppingList,
  StoredShoppingList,
} from '../schemas/shopping-list';
import type { WeekPlan } from '../schemas/week-plan';
import { listActiveEntries } from './entries';

/** An ingredient with no price (water) is left out. */
function createListBasis(plan: WeekPlan): ListBasis {
  const needs = calculatePlanNeeds(plan);
  const ingredientMap = createIngredientMap(plan.ingredients);
  const ingredients = plan.ingredients
    .filter(({ regularPack }) => regularPack.priceOre > 0)
    .map((ingredient): BasisIngredient => {
      const need = needs.find((candidate) => candidate.ingredient.id === ingredient.id);
      return {
        ingredient,
        options: plan.priceOptions[ingredient.id] ?? [],
        grams: need?.grams ?? 0,
        freezeGrams: need ? sumBy(listUsesToFreeze(need, plan), 'grams') : 0,
        recipeIds: need?.recipeIds ?? [],
      };
    });
  const dishes = plan.recipes.map((recipe): BasisDish => ({
    recipeId: recipe.id,
    name: recipe.name,
    portionAmounts: [...calculateRecipeGrams(recipe, 1, ingredientMap)].map(
      ([ingredientId, grams]) => ({ ingredientId, grams }),
    ),
  }));
  return { shoppingDate: plan.shoppingDate, storeIds: plan.storeIds, ingredients, dishes };
}

/** Returns the dishes and ingredients that dinner clubs, ticks and added staples refer to. */
function selectReferencedBasis({
  basis,
  entries,
}: ShoppingList): Pick<ListBasis, 'dishes' | 'ingredients'> {
  if (basis === null) return { dishes: [], ingredients: [] };
  const clubRecipeIds = listActiveEntries(entries, 'dinner-club').map(({ key }) => key);
  const dishes = basis.dishes.filter(({ recipeId }) => clubRecipeIds.includes(recipeId));
  const ingredientIds = new Set([
    ...dishes.flatMap(({ portionAmounts }) => portionAmounts.map((amount) => amount.ingredientId)),
    ...listActiveEntries(entries, 'tick').map(({ value }) => value.ingredientId),
    ...listActiveEntries(entries, 'staple').map(({ key }) => key),
  ]);
  const ingredients = basis.ingredients
    .filter(({ ingredient }) => ingredientIds.has(ingredient.id))
    .map((basisIngredient) => ({ ...basisIngredient, grams: 0, freezeGrams: 0, recipeIds: [] }));
  return { dishes, ingredients };
}

/** Makes the list follow `plan`. Its entries stay, and so does whatever they refer to. */
export function applyPlan(list: StoredShoppingList, plan: WeekPlan): StoredShoppingList {
  const basis = createListBasis(plan);
  const referenced = selectReferencedBasis(list);
  return {
    ...list,
    revision: list.revision + 1,
    basis: {
      ...basis,
      dishes: uniqBy([...basis.dishes, ...referenced.dishes], 'recipeId'),
      ingredients: uniqBy([...basis.ingredients, ...referenced.ingredients], 'ingredient.id'),
    },
  };
}
