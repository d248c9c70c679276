import { getPortionStorage } from '../planner/food-safety';
import type { Box, Label, PrepDish, PrepSession, Storage } from '../schemas/prep-session';
import type { Slot } from '../schemas/week-plan';
import { addDays, countDaysBetween, getDateInWeek } from '../week';

const FREEZER_LIFE_DAYS = 90;

function getStorage(dish: PrepDish, ageDays: number | null): Storage {
  if (dish.recipe.servedFrozen) return 'freezer';
  if (!dish.recipe.freezable) return 'fridge';
  return ageDays === null ? 'freezer' : getPortionStorage(ageDays, dish.fridgeLifeDays);
}

/** Returns the days from cooking to the box's meal, or null when it has none or that has passed. */
function getAgeDays({ day }: Box, weekId: string, cookedDate: string): number | null {
  if (day === null) return null;
  const ageDays = countDaysBetween(cookedDate, getDateInWeek(weekId, day));
  return ageDays < 0 ? null : ageDays;
}

/** Returns one label per box. A box whose day was before `cookedDate` becomes a spare portion. */
export function createLabels(dish: PrepDish, weekId: string, cookedDate: string): Label[] {
  return dish.boxes.map((box, index) => {
    const ageDays = getAgeDays(box, weekId, cookedDate);
    const storage = getStorage(dish, ageDays);
    const lifeDays = storage === 'fridge' ? dish.fridgeLifeDays : FREEZER_LIFE_DAYS;
    return {
      ...box,
      ...(ageDays === null && { day: null, personName: null }),
      id: `${dish.recipe.id}/${index}`,
      recipeId: dish.recipe.id,
      storage,
      cookedDate,
      eatByDate: addDays(cookedDate, lifeDays),
    };
  });
}

/** Returns true for a dish that cannot be frozen and was cooked too early for this box's meal. */
export function expiresBeforeMeal({ day, eatByDate }: Label, weekId: string): boolean {
  return day !== null && eatByDate < getDateInWeek(weekId, day);
}

/** Returns where the slot's food is kept, or null when no session has a safe box for it. */
export function findPreparedStorage(
  sessions: readonly Pick<PrepSession, 'weekId' | 'labels'>[],
  weekId: string,
  slot: Pick<Slot, 'day' | 'meal' | 'recipeId' | 'role'>,
): Storage | null {
  const day = slot.role === 'freezer' ? null : slot.day;
  const label = sessions
    .filter((session) => session.weekId === weekId)
    .flatMap(({ labels }) => labels)
    .find((box) => box.recipeId === slot.recipeId && box.day === day && box.meal === slot.meal);
  return label && !expiresBeforeMeal(label, weekId) ? label.storage : null;
}
