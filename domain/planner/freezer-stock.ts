import groupBy from 'lodash/groupBy.js';
import sumBy from 'lodash/sumBy.js';
import { z } from 'zod';
import { catalogIdSchema, weekIdSchema } from '../schemas/common';
import type { WeekPlan } from '../schemas/week-plan';
import { addWeeks } from '../week';
import { buildPlan, getPlanSelection } from './build-plan';
import type { PlanContext } from './plan-context';
import { getFixedFreezerPortions, type PlanProgress } from './plan-progress';

/** Frozen portions are offered for this many weeks after the week in which they were cooked. */
const FREEZER_LIFE_WEEKS = 8;

/** Frozen portions are whole, so 3 of them must do for a family that eats 3.25. */
const MIN_STOCK_SHARE = 0.9;

/** Portions that a week's plan puts into the freezer, or takes out when `portions` is negative. */
export const freezerEntrySchema = z.object({
  weekId: weekIdSchema,
  recipeId: catalogIdSchema,
  portions: z.number(),
});
export type FreezerEntry = z.infer<typeof freezerEntrySchema>;

/** The portions that a week can take from the freezer, by recipe id. */
export type FreezerStock = ReadonlyMap<string, number>;

/** Replaces the entries of the plan's week, and drops those that no visible week can use. */
export function recordFreezerEntries(
  entries: readonly FreezerEntry[],
  plan: WeekPlan,
): FreezerEntry[] {
  const { weekId } = plan;
  const oldestWeekId = addWeeks(weekId, -FREEZER_LIFE_WEEKS - 1);
  const planEntries = plan.dishes.map(({ recipeId, isFromFreezer, portions, freezerPortions }) => ({
    weekId,
    recipeId,
    portions: isFromFreezer ? -portions : freezerPortions,
  }));
  return [
    ...entries.filter((entry) => entry.weekId !== weekId && entry.weekId >= oldestWeekId),
    ...planEntries.filter(({ portions }) => portions !== 0),
  ];
}

/** Returns what earlier weeks have frozen, less what any other week takes out. */
export function getFreezerStock(entries: readonly FreezerEntry[], weekId: string): FreezerStock {
  const oldestWeekId = addWeeks(weekId, -FREEZER_LIFE_WEEKS);
  const countedEntries = entries.filter(
    (entry) =>
      entry.weekId >= oldestWeekId &&
      (entry.weekId < weekId || (entry.weekId > weekId && entry.portions < 0)),
  );
  const balances = Object.entries(groupBy(countedEntries, 'recipeId')).map(
    ([recipeId, recipeEntries]) => [recipeId, sumBy(recipeEntries, 'portions')] as const,
  );
  return new Map(balances.filter(([, portions]) => portions > 0));
}

export function isCoveredByStock(stock: FreezerStock, recipeId: string, portions: number): boolean {
  return (stock.get(recipeId) ?? 0) >= portions * MIN_STOCK_SHARE;
}

/** Turns each dish from the freezer that `stock` does not cover into a cooked one. */
export function cookUnderstockedDishes(
  context: PlanContext,
  progress: PlanProgress,
  stock: FreezerStock,
): WeekPlan {
  const { plan } = progress;
  const understockedPositions = plan.dishes
    .filter((dish) => dish.isFromFreezer && !isCoveredByStock(stock, dish.recipeId, dish.portions))
    .map(({ position }) => position);
  if (understockedPositions.length === 0) return plan;
  const selection = getPlanSelection(plan);
  const choices = selection.choices.map((choice) =>
    understockedPositions.includes(choice.position) ? { ...choice, isFromFreezer: false } : choice,
  );
  const cookedPlan = buildPlan(
    context,
    { ...selection, choices },
    getFixedFreezerPortions(progress),
  );
  return { ...cookedPlan, undoState: plan.undoState };
}
