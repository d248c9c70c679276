import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import uniqBy from 'lodash/uniqBy.js';
import type { StoreId } from '../schemas/store';
import type { WeekPlan } from '../schemas/week-plan';
import { buildPlan, type FixedFreezerPortions } from './build-plan';
import { getMissedGoals } from './notices';
import type { PlanContext } from './plan-context';
import { createSearchProblem, type SearchRequest } from './search/search-problem';
import { listStoreSets, searchStoreSets } from './search/store-search';
import { WEEK_TEMPLATES } from './week-structure';

export interface SolveRequest extends SearchRequest {
  /** Restricts the plan to exactly these stores. By default the search picks the best ones. */
  storeIds?: StoreId[];
  fixedFreezerPortions?: FixedFreezerPortions;
}

/** Returns the stores whose offers the plan uses, the largest spend first; at least one. */
function listOfferStoreIds({ storeIds, items }: WeekPlan): StoreId[] {
  const sumOfferSpend = (storeId: StoreId): number =>
    sumBy(items, (line) => (line.offer && line.storeId === storeId ? line.lineOre : 0));
  const usedStoreIds = storeIds.filter((storeId) => sumOfferSpend(storeId) > 0);
  if (usedStoreIds.length === 0) return storeIds.slice(0, 1);
  return sortBy(usedStoreIds, (storeId) => -sumOfferSpend(storeId));
}

/** Returns the largest sets of stores that `maxStoreCount` allows. A smaller set is never cheaper. */
export function listAllowedStoreSets({
  availableStoreIds,
  settings,
  weekId,
}: PlanContext): StoreId[][] {
  if (availableStoreIds.length === 0) {
    throw new Error(`availableStoreIds must not be empty (weekId=${weekId})`);
  }
  return listStoreSets(
    availableStoreIds,
    Math.min(settings.maxStoreCount, availableStoreIds.length),
  );
}

function meetsHardRules(plan: WeekPlan): boolean {
  const templateDinners = WEEK_TEMPLATES[plan.scope].filter(({ meal }) => meal === 'dinner');
  const dinners = plan.slots.filter(({ meal }) => meal === 'dinner');
  return (
    uniqBy(dinners, 'recipeId').length === uniqBy(templateDinners, 'position').length &&
    !getMissedGoals(plan).includes('fishTwice')
  );
}

/**
 * Searches for the best week. Returns null when no week has distinct dinners and meets the hard
 * goals.
 */
export function solvePlan(context: PlanContext, request: SolveRequest): WeekPlan | null {
  const storeSets = request.storeIds ? [request.storeIds] : listAllowedStoreSets(context);
  const { storeIds, assignment } = searchStoreSets(
    createSearchProblem(context, request),
    storeSets,
  );
  const choices = assignment.flatMap((candidate) => (candidate ? [candidate.choice] : []));

  const selection = { mode: request.mode, storeIds, choices };
  const plan = buildPlan(context, selection, request.fixedFreezerPortions);
  if (!meetsHardRules(plan)) return null;
  if (request.storeIds) return plan;
  const usedSelection = { ...selection, storeIds: listOfferStoreIds(plan) };
  return buildPlan(context, usedSelection, request.fixedFreezerPortions);
}
