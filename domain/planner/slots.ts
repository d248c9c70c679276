import sumBy from 'lodash/sumBy.js';
import { getPortionFactor } from '../portions';
import type { Person } from '../schemas/person';
import type { Recipe } from '../schemas/recipe';
import type { DishChoice, DishPosition, Slot } from '../schemas/week-plan';
import { findPrepNight } from './food-safety';
import type { PlanBasis } from './plan-context';
import { getSwapPosition, isDinnerPosition, WEEK_TEMPLATES } from './week-structure';
import type { TemplateMeal } from './week-structure';

/** A meal of the week with those who eat it. */
export type PlannedMeal = TemplateMeal & Pick<Slot, 'portions' | 'personIds' | 'guestCount'>;

type Attendance = Pick<PlanBasis, 'scope' | 'persons' | 'adjustments'>;

function isEatenAtHome(person: Person, { day, meal }: TemplateMeal): boolean {
  const attendedMeal = meal === 'dessert' ? 'dinner' : meal;
  return !person.externalMeals.some((entry) => entry.day === day && entry.meal === attendedMeal);
}

function addAttendance(meal: TemplateMeal, { persons, adjustments }: Attendance): PlannedMeal {
  const { startDay, awayDays, guests } = adjustments;
  if (meal.day < (startDay ?? 0) || awayDays.includes(meal.day)) {
    return { ...meal, portions: 0, personIds: [], guestCount: 0 };
  }
  const eaters = persons.filter((person) => isEatenAtHome(person, meal));
  const dinnerGuests = guests.find(({ day }) => day === meal.day && meal.meal === 'dinner');
  const guestCount = dinnerGuests?.count ?? 0;
  const portions = Number((sumBy(eaters, getPortionFactor) + guestCount).toFixed(4));
  return { ...meal, portions, personIds: eaters.map(({ id }) => id), guestCount };
}

/**
 * Returns the week's meals. A packed lunch moves to its own position when `positions` has it, and
 * to `lunchA` when the dinner that it would be left over from is not cooked the day before.
 */
export function listPlannedMeals(
  attendance: Attendance,
  positions: readonly DishPosition[],
): PlannedMeal[] {
  const meals = WEEK_TEMPLATES[attendance.scope].map((meal) => addAttendance(meal, attendance));
  return meals.map((meal) => {
    if (meal.meal !== 'lunch' || !isDinnerPosition(meal.position)) return meal;
    const swapPosition = getSwapPosition(meal);
    if (swapPosition !== meal.position && positions.includes(swapPosition)) {
      return { ...meal, position: swapPosition };
    }
    const isCookedEarlier = meals.some(
      ({ position, day, portions }) => position === meal.position && day < meal.day && portions > 0,
    );
    return isCookedEarlier || meal.portions === 0 ? meal : { ...meal, position: 'lunchA' };
  });
}

function getRole(meal: PlannedMeal, dishMeals: PlannedMeal[], recipe: Recipe): Slot['role'] {
  if (meal.meal === 'lunch' && getSwapPosition(meal) !== meal.position) return 'lunch';
  const night = findPrepNight(meal, recipe);
  if (night === null && recipe.mealType !== 'dinner') return 'cook';
  const batchMeals = dishMeals.filter((other) => findPrepNight(other, recipe) === night);
  const firstMeal = batchMeals.find(({ portions }) => portions > 0) ?? batchMeals[0];
  return meal === firstMeal ? 'cook' : 'leftover';
}

/** Fills `meals` with the chosen dishes. A meal whose position has no dish gets no slot. */
export function createSlots(
  meals: readonly PlannedMeal[],
  dishes: readonly { choice: DishChoice; recipe: Recipe }[],
): Slot[] {
  return meals.flatMap((meal) => {
    const dish = dishes.find(({ choice }) => choice.position === meal.position);
    if (!dish) return [];
    const { recipeId, swapped, isFromFreezer } = dish.choice;
    const dishMeals = meals.filter(({ position }) => position === meal.position);
    const role = getRole(meal, dishMeals, dish.recipe);
    const isReheated = isFromFreezer && role === 'cook';
    return [{ ...meal, recipeId, role: isReheated ? 'leftover' : role, swapped, isFromFreezer }];
  });
}

export function sumPortions(meals: readonly PlannedMeal[], position: DishPosition): number {
  const portions = sumBy(meals, (meal) => (meal.position === position ? meal.portions : 0));
  return Number(portions.toFixed(4));
}
