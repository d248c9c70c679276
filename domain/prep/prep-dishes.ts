import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import times from 'lodash/times.js';
import { findPrepNight, type PrepNight } from '../planner/food-safety';
import { getPortionFactor } from '../portions';
import { getRecipe } from '../pricing/needs';
import type { Box, PrepDish } from '../schemas/prep-session';
import type { Slot, WeekPlan } from '../schemas/week-plan';

/** Returns the prep night on which the slot's food is cooked, or null when it needs none. */
function findSlotNight(plan: WeekPlan, slot: Slot): PrepNight | null {
  if (slot.portions === 0 || slot.isFromFreezer) return null;
  return findPrepNight(slot, getRecipe(plan.recipes, slot.recipeId));
}

export function getFridgeLifeDays(plan: WeekPlan, recipeId: string): number {
  const dish = plan.dishes.find((candidate) => candidate.recipeId === recipeId);
  if (!dish) throw new Error(`plan.dishes has no entry for recipeId=${recipeId}`);
  return dish.fridgeLifeDays;
}

function listBoxes(plan: WeekPlan, { day, meal, ...slot }: Slot): Box[] {
  if (slot.role === 'freezer') {
    return times(slot.portions, () => ({ day: null, meal, personName: null, portions: 1 }));
  }
  const persons = plan.persons.filter(({ id }) => slot.personIds.includes(id));
  return [
    ...persons.map((person) => ({
      day,
      meal,
      personName: person.name,
      portions: getPortionFactor(person),
    })),
    ...times(slot.guestCount, () => ({ day, meal, personName: null, portions: 1 })),
  ];
}

function createPrepDish(plan: WeekPlan, recipeId: string, slots: Slot[]): PrepDish {
  const recipe = getRecipe(plan.recipes, recipeId);
  return {
    recipe,
    portions: Number(sumBy(slots, 'portions').toFixed(4)),
    fridgeLifeDays: getFridgeLifeDays(plan, recipeId),
    boxes: slots.flatMap((slot) => listBoxes(plan, slot)),
    ingredients: plan.ingredients
      .filter(({ id }) => recipe.ingredients.some(({ ingredientId }) => ingredientId === id))
      .map(({ id, name, isStaple }) => ({ id, name, isStaple })),
  };
}

/**
 * Returns what `night` cooks, dinners first. A dish in `cookedRecipeIds` is left out, except from
 * night 2 when both nights make a batch of it.
 */
export function listPrepDishes(
  plan: WeekPlan,
  night: PrepNight,
  cookedRecipeIds: readonly string[] = [],
): PrepDish[] {
  const slotsByNight = groupBy(plan.slots, (slot) => findSlotNight(plan, slot));
  const isSecondBatch = (recipeId: string): boolean =>
    night === 2 && (slotsByNight[1] ?? []).some((slot) => slot.recipeId === recipeId);
  const dishes = Object.entries(groupBy(slotsByNight[night], 'recipeId'))
    .filter(([recipeId]) => !cookedRecipeIds.includes(recipeId) || isSecondBatch(recipeId))
    .map(([recipeId, slots]) => createPrepDish(plan, recipeId, slots));
  return sortBy(dishes, ({ recipe }) => recipe.mealType !== 'dinner');
}
