import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import { z } from 'zod';
import { getRecipe } from './pricing/needs';
import { catalogIdSchema, localizedTextSchema, oreSchema, weekIdSchema } from './schemas/common';
import type { WeekPlan } from './schemas/week-plan';
import { getDateInWeek } from './week';

export const KEPT_PLAN_COUNT = 12;

const THURSDAY_INDEX = 3;

/** What is kept of a paid week. It outlasts the plan, so savings never lose a month. */
export const weekSummarySchema = z.object({
  weekId: weekIdSchema,
  totalOre: oreSchema,
  baselineOre: oreSchema,
  dinners: z.array(z.object({ recipeId: catalogIdSchema, name: localizedTextSchema })),
});
export type WeekSummary = z.infer<typeof weekSummarySchema>;

export const monthlySavingsSchema = z.object({
  /** `YYYY-MM` */
  month: z.string(),
  savedOre: oreSchema,
  totalOre: oreSchema,
  weekCount: z.int().positive(),
});
export type MonthlySavings = z.infer<typeof monthlySavingsSchema>;

export function summarizePlan({
  weekId,
  totalOre,
  baselineOre,
  dishes,
  recipes,
}: WeekPlan): WeekSummary {
  const dinners = dishes
    .filter(({ position }) => position.startsWith('dinner'))
    .map(({ recipeId }) => ({ recipeId, name: getRecipe(recipes, recipeId).name }));
  return { weekId, totalOre, baselineOre, dinners };
}

/** Returns the archived weeks whose plans are kept, newest first. */
export function listKeptWeeks(
  summaries: readonly WeekSummary[],
  currentWeekId: string,
): WeekSummary[] {
  const archivedWeeks = summaries.filter(({ weekId }) => weekId < currentWeekId);
  return sortBy(archivedWeeks, 'weekId').reverse().slice(0, KEPT_PLAN_COUNT);
}

/** Returns the months up to the current week, oldest first. A week belongs to its Thursday's month. */
export function calculateMonthlySavings(
  summaries: readonly WeekSummary[],
  currentWeekId: string,
): MonthlySavings[] {
  const startedWeeks = summaries.filter(({ weekId }) => weekId <= currentWeekId);
  const weeksByMonth = groupBy(sortBy(startedWeeks, 'weekId'), ({ weekId }) =>
    getDateInWeek(weekId, THURSDAY_INDEX).slice(0, 'YYYY-MM'.length),
  );
  return Object.entries(weeksByMonth).map(([month, weeks]) => ({
    month,
    savedOre: sumBy(weeks, 'baselineOre') - sumBy(weeks, 'totalOre'),
    totalOre: sumBy(weeks, 'totalOre'),
    weekCount: weeks.length,
  }));
}
