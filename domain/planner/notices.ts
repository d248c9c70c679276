import difference from 'lodash/difference.js';
import uniq from 'lodash/uniq.js';
import { getPortionFactor, STANDARD_DAILY_KCAL } from '../portions';
import type { Person } from '../schemas/person';
import type { PlanNotice, WeekGoal } from '../schemas/plan-notice';
import type { DishPosition, WeekPlan } from '../schemas/week-plan';
import { hasGoal } from './exclusions';
import { areCarbGoalsCancelled, type PlanContext } from './plan-context';
import type { PlannedMeal } from './slots';
import { createGoalRules, listMissedGoals, type DishTraits } from './week-goals';

const PORTION_FACTOR_STEPS_PER_PORTION = 20;

function listChildNotices(person: Person): PlanNotice[] {
  const portionKcal = Math.round(getPortionFactor(person) * STANDARD_DAILY_KCAL);
  const { id: personId, kcalTarget, isChild } = person;
  if (!isChild || portionKcal >= kcalTarget) return [];
  const stepCount = Math.ceil(
    (kcalTarget * PORTION_FACTOR_STEPS_PER_PORTION) / STANDARD_DAILY_KCAL,
  );
  const suggestedPortionFactor = stepCount / PORTION_FACTOR_STEPS_PER_PORTION;
  return [
    { kind: 'child-energy-shortfall', personId, portionKcal, kcalTarget, suggestedPortionFactor },
  ];
}

export function listNotices(
  context: PlanContext,
  meals: readonly PlannedMeal[],
  dishByPosition: ReadonlyMap<DishPosition, DishTraits>,
): PlanNotice[] {
  const notices: PlanNotice[] = [];
  const missingStoreIds = difference(context.settings.storeIds, context.availableStoreIds);
  if (missingStoreIds.length > 0) {
    notices.push({ kind: 'stores-missing', storeIds: missingStoreIds });
  }
  const omittedMeals = meals.filter(({ position }) => !dishByPosition.has(position));
  for (const meal of uniq(omittedMeals.map((omitted) => omitted.meal))) {
    notices.push({ kind: 'meal-omitted', meal });
  }
  for (const missed of listMissedGoals(createGoalRules(context, meals), dishByPosition)) {
    notices.push({ kind: 'goal-missed', ...missed });
  }
  if (areCarbGoalsCancelled(context)) notices.push({ kind: 'carb-goals-cancelled' });
  if (context.isFishRuledOut && hasGoal(context.persons, 'fishTwice')) {
    notices.push({ kind: 'fish-twice-ruled-out' });
  }
  if (context.scope === 'full') notices.push(...context.persons.flatMap(listChildNotices));
  return notices;
}

export function getMissedGoals({ notices }: Pick<WeekPlan, 'notices'>): WeekGoal[] {
  return notices.flatMap((notice) => (notice.kind === 'goal-missed' ? [notice.goal] : []));
}
