import type { IngredientNeed, IngredientUse } from '../pricing/needs';
import type { Recipe } from '../schemas/recipe';
import type { Slot, WeekPlan } from '../schemas/week-plan';
import { countDaysBetween, getDateInWeek } from '../week';

export type PrepNight = 1 | 2;

/** The day index of each prep night: Monday and Friday. */
export const PREP_NIGHT_DAYS: Record<PrepNight, number> = { 1: 0, 2: 4 };

/** How many days after the shopping date a raw ingredient may stay in the fridge. */
const RAW_FRIDGE_LIFE_DAYS = { fish: 1, mince: 1, meat: 2 };

type Meal = Pick<Slot, 'day' | 'meal'>;

/**
 * Returns the latest prep night before the meal is eaten, or null when the meal is made on the day.
 * A prep night supplies that evening's dinner and dessert, but not that day's earlier meals.
 */
export function findPrepNight({ day, meal }: Meal, recipe: Recipe): PrepNight | null {
  if (recipe.preparation === 'assemble') return null;
  const isEveningMeal = meal === 'dinner' || meal === 'dessert';
  const latestPrepDay = isEveningMeal ? day : day - 1;
  if (latestPrepDay >= PREP_NIGHT_DAYS[2]) return 2;
  return latestPrepDay >= PREP_NIGHT_DAYS[1] ? 1 : null;
}

/** Returns where a portion is kept when it is eaten `ageDays` after it was cooked. */
export function getPortionStorage(ageDays: number, fridgeLifeDays: number): 'fridge' | 'freezer' {
  return ageDays <= fridgeLifeDays ? 'fridge' : 'freezer';
}

/**
 * Returns true when every one of `meals` is within the fridge life or can be frozen. A prep night
 * is never later than the cook day, so a recipe that passes is also safe without prep nights.
 */
export function isSafeToStore(
  meals: readonly Meal[],
  recipe: Recipe,
  fridgeLifeDays: number,
): boolean {
  if (recipe.freezable) return true;
  return meals.every((meal) => {
    const night = findPrepNight(meal, recipe);
    if (night === null) return true;
    return getPortionStorage(meal.day - PREP_NIGHT_DAYS[night], fridgeLifeDays) === 'fridge';
  });
}

/** Returns the uses of raw meat or fish that are too late for the fridge: "Freeze when you get home". */
export function listUsesToFreeze(
  { ingredient, uses }: Pick<IngredientNeed, 'ingredient' | 'uses'>,
  { weekId, shoppingDate }: Pick<WeekPlan, 'weekId' | 'shoppingDate'>,
): IngredientUse[] {
  if (ingredient.rawCategory === undefined) return [];
  const fridgeLifeDays = RAW_FRIDGE_LIFE_DAYS[ingredient.rawCategory];
  return uses.filter(
    ({ day }) => countDaysBetween(shoppingDate, getDateInWeek(weekId, day)) > fridgeLifeDays,
  );
}
