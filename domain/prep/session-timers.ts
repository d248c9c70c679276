import sortBy from 'lodash/sortBy.js';
import type { LocalizedText } from '../schemas/common';
import type { PrepDish, PrepSession } from '../schemas/prep-session';
import type { Timer } from '../schemas/prep-timer';
import { getPrepStep, listAncestors, listPrepSteps, type PrepStep } from './prep-steps';
import { getRemainingMs } from './timer';

export interface StepTimer {
  step: PrepStep;
  timer: Timer;
  /** What is cooking. Null for preheating. */
  subject: LocalizedText | null;
  /** The step that takes the food further, or null when this one finishes its dish. */
  followUp: PrepStep | null;
}

/** Returns the ingredient where a step has only one besides staples, and otherwise the dish. */
function findSubject(dishes: readonly PrepDish[], { source }: PrepStep): LocalizedText | null {
  if (source === null) return null;
  const { recipe, step } = source;
  const usedIds = [step, ...listAncestors(recipe, step)].flatMap((used) => used.ingredientIds);
  const dish = dishes.find((candidate) => candidate.recipe.id === recipe.id);
  const [ingredient, ...otherIngredients] =
    dish?.ingredients.filter(({ id, isStaple }) => !isStaple && usedIds.includes(id)) ?? [];
  return ingredient && otherIngredients.length === 0 ? ingredient.name : recipe.name;
}

/** Returns the timers that the cook has not ended, the first to expire first. */
export function listStepTimers(session: PrepSession, nowMs: number): StepTimer[] {
  const steps = listPrepSteps(session.dishes);
  const stepTimers = session.completedSteps.flatMap(({ stepId, timer }) => {
    if (timer === null) return [];
    const followUp = steps.find(({ source, dependsOn }) => source && dependsOn.includes(stepId));
    const step = getPrepStep(steps, stepId);
    return [
      { step, timer, subject: findSubject(session.dishes, step), followUp: followUp ?? null },
    ];
  });
  return sortBy(stepTimers, ({ timer }) => getRemainingMs(timer, nowMs));
}
