import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import { getPortionStorage } from './planner/food-safety';
import { WEEK_TEMPLATES } from './planner/week-structure';
import { getPortionFactor } from './portions';
import { getRecipe, listCookingSessions, type CookingSession } from './pricing/needs';
import type { MealType, Recipe } from './schemas/recipe';
import type { PlanDish, Slot, WeekPlan } from './schemas/week-plan';
import { DAY_INDEXES, getDateInWeek } from './week';

/** A slot together with its dish and recipe. */
export interface PlanMeal {
  slot: Slot;
  dish: PlanDish;
  recipe: Recipe;
  /** The session that cooks the slot's portions; null when nothing is cooked for the slot. */
  session: CookingSession | null;
}

export interface PlanDay {
  day: number;
  date: string;
  state: 'planned' | 'away' | 'before-start';
  isCookDay: boolean;
  guestCount: number;
  /** The meals that someone eats at home: dinner first, then the others in chronological order. */
  meals: PlanMeal[];
  /** The meals that every person eats elsewhere. */
  externalMealTypes: MealType[];
  /** The meals that only a full plan has. */
  lockedMealTypes: MealType[];
}

/** Lists every meal of the week in chronological order, including those with no portions. */
export function listPlanMeals(plan: WeekPlan): PlanMeal[] {
  const sessions = listCookingSessions(plan.slots);
  return plan.slots.flatMap((slot) => {
    const dish = plan.dishes.find(({ position }) => position === slot.position);
    if (dish === undefined || slot.role === 'freezer') return [];
    const session = sessions.find(({ slots }) => slots.includes(slot)) ?? null;
    return [{ slot, dish, recipe: getRecipe(plan.recipes, slot.recipeId), session }];
  });
}

/** Returns the dish's meal on `day`, or else its first meal that has portions, or else its first. */
export function findPlanMeal(plan: WeekPlan, recipeId: string, day?: number): PlanMeal | null {
  const meals = listPlanMeals(plan).filter(({ recipe }) => recipe.id === recipeId);
  const eatenMeals = meals.filter(({ slot }) => slot.portions > 0);
  return eatenMeals.find(({ slot }) => slot.day === day) ?? eatenMeals[0] ?? meals[0] ?? null;
}

function getDayState({ adjustments }: WeekPlan, day: number): PlanDay['state'] {
  if (day < (adjustments.startDay ?? 0)) return 'before-start';
  return adjustments.awayDays.includes(day) ? 'away' : 'planned';
}

function listLockedMealTypes({ scope }: WeekPlan, day: number): MealType[] {
  const listMealTypes = (template: typeof WEEK_TEMPLATES.full): MealType[] =>
    template.filter((meal) => meal.day === day).map(({ meal }) => meal);
  const includedMealTypes = listMealTypes(WEEK_TEMPLATES[scope]);
  return listMealTypes(WEEK_TEMPLATES.full).filter((meal) => !includedMealTypes.includes(meal));
}

export function listPlanDays(plan: WeekPlan): PlanDay[] {
  const weekMeals = listPlanMeals(plan);
  return DAY_INDEXES.map((day) => {
    const state = getDayState(plan, day);
    const dayMeals = weekMeals.filter(({ slot }) => slot.day === day && state === 'planned');
    const meals = dayMeals.filter(({ slot }) => slot.portions > 0);
    const dinner = meals.find(({ slot }) => slot.meal === 'dinner');
    return {
      day,
      date: getDateInWeek(plan.weekId, day),
      state,
      isCookDay: dinner?.slot.role === 'cook',
      guestCount: dinner?.slot.guestCount ?? 0,
      meals: sortBy(meals, (meal) => meal !== dinner),
      externalMealTypes: dayMeals.flatMap(({ slot }) => (slot.portions === 0 ? [slot.meal] : [])),
      lockedMealTypes: state === 'planned' ? listLockedMealTypes(plan, day) : [],
    };
  });
}

/** Returns the portions to cook at once; one meal for the household when nothing is planned. */
export function getCookingPortions({ persons }: WeekPlan, { session }: PlanMeal): number {
  return session?.portions ?? sumBy(persons, getPortionFactor);
}

/** Returns the days of the meal's cooking session whose portions would outlast the fridge life. */
export function listDaysToFreeze({ session, dish }: PlanMeal): number[] {
  if (session === null) return [];
  return session.slots
    .map(({ day }) => day)
    .filter((day) => getPortionStorage(day - session.day, dish.fridgeLifeDays) === 'freezer');
}

/** Returns the first day from today that has a meal, or else the last that has one. 0 in other weeks. */
export function getOpeningDay(days: readonly PlanDay[], todayDate: string): number {
  if (!days.some(({ date }) => date === todayDate)) return 0;
  const mealDays = days.filter(({ meals }) => meals.length > 0);
  return (mealDays.find(({ date }) => date >= todayDate) ?? mealDays.at(-1))?.day ?? 0;
}
