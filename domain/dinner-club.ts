import clamp from 'lodash/clamp.js';
import sumBy from 'lodash/sumBy.js';
import { scaleRecipeIngredients } from './kitchen-amount';
import { roundOre } from './money';
import { calculateRecipeGrams } from './pricing/needs';
import { calculatePurchase, type Purchase } from './pricing/purchase';
import { createIngredientMap, getIngredient } from './quantity';
import type { Ingredient } from './schemas/ingredient';
import type { Recipe, RecipeIngredient } from './schemas/recipe';
import { MAX_DINNER_CLUB_SIZE, MIN_DINNER_CLUB_SIZE } from './schemas/shopping-change';
import type { WeekPlan } from './schemas/week-plan';

export interface DinnerClubIngredient {
  ingredient: Ingredient;
  /** One amount for each time that the recipe lists the ingredient. */
  amounts: RecipeIngredient[];
  /** Null for staples and water, which are outside the total. */
  purchase: Purchase | null;
}

export interface DinnerClubQuote {
  personCount: number;
  ingredients: DinnerClubIngredient[];
  /** What the whole packs cost at the till. */
  totalOre: number;
  pricePerPersonOre: number;
}

/** Returns the nearest valid number of people; the minimum for NaN. */
export function clampPersonCount(personCount: number): number {
  return clamp(Math.round(personCount) || 0, MIN_DINNER_CLUB_SIZE, MAX_DINNER_CLUB_SIZE);
}

/** Prices one standard portion of `recipe` per person, with the plan's offers. */
export function calculateDinnerClub(
  plan: Pick<WeekPlan, 'ingredients' | 'priceOptions'>,
  recipe: Recipe,
  requestedPersonCount: number,
): DinnerClubQuote {
  const personCount = clampPersonCount(requestedPersonCount);
  const ingredientMap = createIngredientMap(plan.ingredients);
  const amounts = scaleRecipeIngredients(recipe, personCount);
  const ingredients = [...calculateRecipeGrams(recipe, personCount, ingredientMap)].map(
    ([ingredientId, grams]): DinnerClubIngredient => {
      const ingredient = getIngredient(ingredientMap, ingredientId);
      const isBought = !ingredient.isStaple && ingredient.regularPack.priceOre > 0;
      const options = plan.priceOptions[ingredientId] ?? [];
      return {
        ingredient,
        amounts: amounts.filter((amount) => amount.ingredientId === ingredientId),
        purchase: isBought ? calculatePurchase(ingredient, grams, options) : null,
      };
    },
  );
  const totalOre = sumBy(ingredients, ({ purchase }) => purchase?.totalOre ?? 0);
  return {
    personCount,
    ingredients,
    totalOre,
    pricePerPersonOre: roundOre(totalOre / personCount),
  };
}
