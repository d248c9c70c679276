import differenceWith from 'lodash/differenceWith.js';
import isEqual from 'lodash/isEqual.js';
import sortBy from 'lodash/sortBy.js';
import type { Person } from '../schemas/person';
import type { Restriction } from '../schemas/plan-notice';
import type { WeekPlan } from '../schemas/week-plan';
import { breaksExclusion, hasGoal, isRecipeAllowed, listExclusions } from './exclusions';
import type { PlanContext } from './plan-context';
import { getFixedFreezerPortions, listKeptDishes, type PlanProgress } from './plan-progress';
import type { Preferences } from './search/preferences';
import { solvePlan } from './solve-plan';

/** Returns true when `persons` have an exclusion or hard goal that `plan` was not made for. */
export function hasNewHardGoal(plan: WeekPlan, persons: readonly Person[]): boolean {
  const newExclusions = differenceWith(
    listExclusions(persons),
    listExclusions(plan.persons),
    isEqual,
  );
  const isFishTwiceNew = hasGoal(persons, 'fishTwice') && !hasGoal(plan.persons, 'fishTwice');
  return newExclusions.length > 0 || isFishTwiceNew;
}

/** Replaces only the dishes that break a hard goal of `context`. Returns null when nothing fits. */
export function replaceExcludedDishes(
  context: PlanContext,
  progress: PlanProgress,
  preferences: Preferences,
): WeekPlan | null {
  // A skip replaces nothing by itself, so a hidden dish that is already planned stays.
  const hiddenRecipeIds = new Set(preferences.hiddenRecipeIds);
  for (const { recipeId } of progress.plan.dishes) hiddenRecipeIds.delete(recipeId);
  return solvePlan(context, {
    mode: progress.plan.mode,
    preferences: { ...preferences, hiddenRecipeIds },
    keptDishes: listKeptDishes(progress, () => true),
    ignoredGoals: [],
    purchasedGrams: progress.purchasedGrams,
    storeIds: progress.plan.storeIds,
    fixedFreezerPortions: getFixedFreezerPortions(progress),
  });
}

/**
 * Returns the restrictions to loosen when nothing fits. Those that alone keep the most dinners out
 * come first.
 */
export function listBlockingRestrictions(
  context: PlanContext,
  preferences: Preferences,
): Restriction[] {
  const exclusions = listExclusions(context.persons);
  const dinners = [...context.catalog.profileMap.values()].filter(
    ({ recipe }) => recipe.mealType === 'dinner',
  );
  const blockers = exclusions.map((exclusion) => {
    const otherExclusions = exclusions.filter((other) => other !== exclusion);
    const blocked = dinners.filter((profile) => breaksExclusion(profile, exclusion));
    const freed = blocked.filter((profile) => isRecipeAllowed(profile, otherExclusions));
    return { exclusion, blockedCount: blocked.length, freedCount: freed.length };
  });
  const restrictions: Restriction[] = sortBy(
    blockers.filter(({ blockedCount }) => blockedCount > 0),
    [({ freedCount }) => -freedCount, ({ blockedCount }) => -blockedCount],
  ).map(({ exclusion }) => exclusion);
  if (context.allowedProfiles.some(({ recipe }) => preferences.hiddenRecipeIds.has(recipe.id))) {
    restrictions.unshift({ kind: 'hidden-dishes' });
  }
  if (hasGoal(context.persons, 'fishTwice') && !context.isFishRuledOut) {
    restrictions.unshift({ kind: 'goal', goal: 'fishTwice' });
  }
  return restrictions;
}
