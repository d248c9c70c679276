import type { MealType } from '../schemas/recipe';
import type { DishPosition, PlanScope, Slot } from '../schemas/week-plan';
import { DAY_INDEXES } from '../week';

/** One meal of the week and the dish position that fills it. */
export type TemplateMeal = Pick<Slot, 'day' | 'meal' | 'position'>;

/** The order of a day's meals. */
const MEAL_ORDER: readonly MealType[] = ['breakfast', 'lunch', 'snack', 'dinner', 'dessert'];

/** The position of each meal from Monday to Sunday. */
const FULL_WEEK: Record<MealType, readonly (DishPosition | null)[]> = {
  // prettier-ignore
  breakfast: ['breakfastA', 'breakfastB', 'breakfastA', 'breakfastB', 'breakfastA', 'breakfastB', 'breakfastA'],
  lunch: ['lunchA', 'dinnerA', 'lunchB', 'dinnerB', 'lunchA', 'dinnerC', 'lunchB'],
  snack: ['snackA', 'snackB', 'snackA', 'snackB', 'snackA', 'snackB', 'snackA'],
  dinner: ['dinnerA', 'dinnerA', 'dinnerB', 'dinnerB', 'dinnerC', 'dinnerD', 'dinnerD'],
  dessert: [null, null, null, null, 'dessert', 'dessert', null],
};

/** The meals of each scope in chronological order. */
export const WEEK_TEMPLATES: Record<PlanScope, readonly TemplateMeal[]> = {
  free: [
    { day: 0, meal: 'dinner', position: 'dinnerA' },
    { day: 2, meal: 'dinner', position: 'dinnerB' },
    { day: 4, meal: 'dinner', position: 'dinnerC' },
  ],
  full: DAY_INDEXES.flatMap((day) =>
    MEAL_ORDER.flatMap((meal) => {
      const position = FULL_WEEK[meal][day];
      return position ? [{ day, meal, position }] : [];
    }),
  ),
};

/** The meal type of the recipes that can fill each position. */
export const MEAL_TYPE_BY_POSITION: Record<DishPosition, MealType> = {
  dinnerA: 'dinner',
  dinnerB: 'dinner',
  dinnerC: 'dinner',
  dinnerD: 'dinner',
  breakfastA: 'breakfast',
  breakfastB: 'breakfast',
  lunchA: 'lunch',
  lunchB: 'lunch',
  snackA: 'snack',
  snackB: 'snack',
  dessert: 'dessert',
  packedLunchA: 'lunch',
  packedLunchB: 'lunch',
};

/** The energy that a standard portion of each meal stands for. A full week averages 2,000 a day. */
export const NOMINAL_MEAL_KCAL: Record<MealType, number> = {
  breakfast: 480,
  lunch: 580,
  snack: 240,
  dinner: 620,
  dessert: 280,
};

/** Returns the position that a swap of `meal` changes: a packed lunch is swapped on its own. */
export function getSwapPosition({ meal, position }: Omit<TemplateMeal, 'day'>): DishPosition {
  if (meal === 'lunch' && position === 'dinnerA') return 'packedLunchA';
  if (meal === 'lunch' && position === 'dinnerB') return 'packedLunchB';
  return position;
}

export function isDinnerPosition(position: DishPosition): boolean {
  return MEAL_TYPE_BY_POSITION[position] === 'dinner';
}
