import type { PrepDish, PrepSession } from '../schemas/prep-session';
import { findStepOrderError, listPrepSteps } from './prep-steps';

/** Bounds the work of deriving a night's steps. The catalog's recipes have at most 9. */
const MAX_RECIPE_STEP_COUNT = 12;

function findDishError({ recipe }: PrepDish): string | null {
  const { id, steps } = recipe;
  if (steps.length > MAX_RECIPE_STEP_COUNT) {
    return `recipeId=${id} must have at most ${MAX_RECIPE_STEP_COUNT} steps, received ${steps.length}`;
  }
  return findStepOrderError(recipe);
}

/** Checks the references that the schema cannot. Returns a description of the first error. */
export function findSessionError(session: PrepSession): string | null {
  const { dishes, timeline, completedSteps, currentStep, labels, state } = session;
  const dishError = dishes.map(findDishError).find((error) => error !== null);
  if (dishError) return dishError;

  const stepIds = listPrepSteps(dishes).map(({ id }) => id);
  const references = [...timeline, ...completedSteps, ...(currentStep ? [currentStep] : [])];
  const unknownStep = references.find(({ stepId }) => !stepIds.includes(stepId));
  if (unknownStep) return `stepId=${unknownStep.stepId} is not a step of the session's dishes`;

  const hasLabels = labels.length > 0;
  return hasLabels === (state === 'done')
    ? null
    : `labels must be set exactly when state=done (state=${state}, labelCount=${labels.length})`;
}
