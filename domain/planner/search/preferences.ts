import type { MealType } from '../../schemas/recipe';
import { hasGoal } from '../exclusions';
import type { PlanContext } from '../plan-context';
import type { RecipeProfile } from '../planner-catalog';
import { NOMINAL_MEAL_KCAL } from '../week-structure';
import type { GroupRule } from './constraints';
import type { PortionNeeds } from './cost-model';

/** What is known of a household's taste. */
export interface Preferences {
  /** Likes minus skips, by recipe id. */
  weightByRecipeId: ReadonlyMap<string, number>;
  hiddenRecipeIds: ReadonlySet<string>;
  lastWeekRecipeIds: ReadonlySet<string>;
  /** The dishes of the week before last. Avoiding them keeps two weeks from alternating. */
  earlierRecipeIds?: ReadonlySet<string>;
}

export const NO_PREFERENCES: Preferences = {
  weightByRecipeId: new Map(),
  hiddenRecipeIds: new Set(),
  lastWeekRecipeIds: new Set(),
};

// Preferences are prices: the øre per portion that the default plan pays to satisfy each of them.
const LIKE_VALUE_ORE: Record<MealType, number> = {
  dinner: 4500,
  lunch: 3000,
  breakfast: 2000,
  snack: 1500,
  dessert: 2500,
};
/** A liked dish may be repeated, but is not pushed into every single week. */
const REPEATED_LIKE_SHARE = 0.1;
/** The same breakfast two weeks running is normal; the same dessert is dull. */
const REPEATED_MEAL_COST_ORE: Record<MealType, number> = {
  dinner: 700,
  lunch: 700,
  breakfast: 300,
  snack: 600,
  dessert: 1500,
};
const EARLIER_DINNER_COST_ORE = 700;
const MEAT_OR_FISH_DINNER_VALUE_ORE = 300;
const CHILD_FRIENDLY_VALUE_ORE = 400;
/** Keeps the default plan near full energy, where price alone would settle at the lower limit. */
const MISSING_KCAL_COST_ORE = 2;
/** How much each øre saved on an offer counts, on top of lowering the total. */
const DEAL_WEIGHT = 1;

/** A fruit or vegetable marks a dish from this weight per portion. */
const MIN_MARKING_PRODUCE_G = 50;
const MAX_DISHES_PER_PRODUCE = 2;
/** Per further dish and person. */
const REPEATED_PRODUCE_COST_ORE = 1500;

const MAX_MEATLESS_DINNERS = 2;
/** Per further dinner and person. */
const MEATLESS_DINNER_COST_ORE = 2500;

function listProduceRules(context: PlanContext, profile: RecipeProfile): GroupRule[] {
  return profile.portionIngredients
    .filter(
      ({ ingredient, grams }) => ingredient.aisle === 'produce' && grams >= MIN_MARKING_PRODUCE_G,
    )
    .map(({ ingredient }) => ({
      key: `produce:${ingredient.id}`,
      limit: MAX_DISHES_PER_PRODUCE,
      penaltyOre: REPEATED_PRODUCE_COST_ORE * context.persons.length,
    }));
}

/** Returns the rules that keep one cheap vegetable, or meatless dinners, from filling the week. */
export function listMixRules(context: PlanContext, profile: RecipeProfile): GroupRule[] {
  const rules = listProduceRules(context, profile);
  if (profile.recipe.mealType === 'dinner' && profile.isVegetarian) {
    const penaltyOre = MEATLESS_DINNER_COST_ORE * context.persons.length;
    rules.push({ key: 'meatless-dinner', limit: MAX_MEATLESS_DINNERS, penaltyOre });
  }
  return rules;
}

function calculateLikeValue({ recipe }: RecipeProfile, preferences: Preferences): number {
  const weight = preferences.weightByRecipeId.get(recipe.id) ?? 0;
  const valueOre = weight * LIKE_VALUE_ORE[recipe.mealType];
  if (preferences.lastWeekRecipeIds.has(recipe.id)) {
    if (weight > 0) return valueOre * REPEATED_LIKE_SHARE;
    return valueOre - REPEATED_MEAL_COST_ORE[recipe.mealType];
  }
  const isEarlierDinner =
    recipe.mealType === 'dinner' && preferences.earlierRecipeIds?.has(recipe.id);
  return isEarlierDinner ? valueOre - EARLIER_DINNER_COST_ORE : valueOre;
}

/** Returns the part of a portion's preference cost that does not depend on the stores. */
export function calculateTasteCost(
  context: PlanContext,
  profile: RecipeProfile,
  preferences: Preferences,
): number {
  const { mealType, childFriendly } = profile.recipe;
  let costOre = -calculateLikeValue(profile, preferences);
  if (context.settings.isStudent) return costOre;
  if (!hasGoal(context.persons, 'moderateKcal')) {
    const missingKcal = Math.max(0, NOMINAL_MEAL_KCAL[mealType] - profile.nutrition.kcal);
    costOre += missingKcal * MISSING_KCAL_COST_ORE;
  }
  if (mealType === 'dinner' && !profile.isVegetarian) costOre -= MEAT_OR_FISH_DINNER_VALUE_ORE;
  if (childFriendly && context.persons.some(({ isChild }) => isChild)) {
    costOre -= CHILD_FRIENDLY_VALUE_ORE;
  }
  return costOre;
}

/**
 * Returns the part of a portion's preference cost that follows from the selected stores' unit
 * prices: a student counts the price per portion first, and other households favour deals.
 */
export function calculatePricePreferenceCost(needs: PortionNeeds, isStudent: boolean): number {
  let portionCostOre = 0;
  let savingOre = 0;
  for (const { tally, grams } of needs) {
    const { minOrePerGram } = tally.curve.supply;
    portionCostOre += grams * minOrePerGram;
    savingOre += grams * (tally.regularOrePerGram - minOrePerGram);
  }
  return isStudent ? portionCostOre : -savingOre * DEAL_WEIGHT;
}
