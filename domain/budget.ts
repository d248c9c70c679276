import sumBy from 'lodash/sumBy.js';
import { getPortionFactor } from './portions';
import type { Person } from './schemas/person';
import { MAX_WEEKLY_BUDGET_ORE } from './schemas/planning-settings';

const BUDGET_PER_PORTION_FACTOR_ORE = 45_000;
const BUDGET_STEP_ORE = 5000;

/** Returns a starting value for the weekly budget of `persons`: 900 kr. for two adults. */
export function suggestWeeklyBudgetOre(persons: readonly Person[]): number {
  const budgetOre = Math.max(1, sumBy(persons, getPortionFactor)) * BUDGET_PER_PORTION_FACTOR_ORE;
  return Math.min(Math.round(budgetOre / BUDGET_STEP_ORE) * BUDGET_STEP_ORE, MAX_WEEKLY_BUDGET_ORE);
}
