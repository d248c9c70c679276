import { listUsesToFreeze, PREP_NIGHT_DAYS, type PrepNight } from '../planner/food-safety';
import { calculatePlanNeeds } from '../pricing/needs';
import type { LocalizedText } from '../schemas/common';
import type { Label, PrepDish } from '../schemas/prep-session';
import type { WeekPlan } from '../schemas/week-plan';
import { getDateInWeek } from '../week';
import { createLabels, expiresBeforeMeal } from './labels';
import { listPrepDishes } from './prep-dishes';
import { calculateSequentialMin, scheduleBatches, type Schedule } from './schedule';

export interface NightOverview extends Schedule {
  dishes: PrepDish[];
  sequentialMin: number;
  /** The raw meat and fish that the shopping list says to freeze. */
  frozenIngredientNames: LocalizedText[];
}

function listFrozenIngredientNames(plan: WeekPlan, dishes: readonly PrepDish[]): LocalizedText[] {
  const recipeIds = dishes.map(({ recipe }) => recipe.id);
  return calculatePlanNeeds(plan)
    .filter((need) => listUsesToFreeze(need, plan).some((use) => recipeIds.includes(use.recipeId)))
    .map(({ ingredient }) => ingredient.name);
}

/** Spare portions have no day, so they cannot tell one night's batch of a dish from the other's. */
function hasLabelledBox({ recipe, boxes }: PrepDish, labels: readonly Label[]): boolean {
  return labels
    .filter(({ recipeId, day }) => recipeId === recipe.id && day !== null)
    .some((label) => boxes.some(({ day, meal }) => day === label.day && meal === label.meal));
}

/**
 * Returns null when the night has nothing to cook. A dish is left out when `memberLabels` shows
 * that another member of the household has cooked this night's batch.
 */
export function createNightOverview(
  plan: WeekPlan,
  night: PrepNight,
  cookedRecipeIds: readonly string[],
  memberLabels: readonly Label[] = [],
): NightOverview | null {
  const dishes = listPrepDishes(plan, night, cookedRecipeIds).filter(
    (dish) => !hasLabelledBox(dish, memberLabels),
  );
  if (dishes.length === 0) return null;
  return {
    ...scheduleBatches(dishes),
    dishes,
    sequentialMin: calculateSequentialMin(dishes),
    frozenIngredientNames: listFrozenIngredientNames(plan, dishes),
  };
}

/** Returns the dishes that would not keep until their last meal if they were cooked on `date`. */
export function listExpiringDishes(
  dishes: readonly PrepDish[],
  weekId: string,
  date: string,
): PrepDish[] {
  return dishes.filter((dish) =>
    createLabels(dish, weekId, date).some((label) => expiresBeforeMeal(label, weekId)),
  );
}

/** Returns night 2 once night 1 is done, and from the day before night 2. */
export function getDefaultNight(
  weekId: string,
  today: string,
  isFirstNightDone: boolean,
): PrepNight {
  return isFirstNightDone || today >= getDateInWeek(weekId, PREP_NIGHT_DAYS[2] - 1) ? 2 : 1;
}
