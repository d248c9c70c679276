import groupBy from 'lodash/groupBy.js';
import max from 'lodash/max.js';
import uniq from 'lodash/uniq.js';
import type { PrepDish } from '../schemas/prep-session';
import type { Equipment, Recipe, Step } from '../schemas/recipe';

const PREHEAT_MIN = 10;

/** The part of hands-on time that grows with the batch; the rest is setting up and heating. */
const BATCH_DEPENDENT_SHARE = 0.5;

export type Batch = Pick<PrepDish, 'recipe' | 'portions'>;

/** A step of a prep night. Its `id` and `dependsOn` are unique across the night's dishes. */
export interface PrepStep {
  id: string;
  /** Null for preheating the oven. */
  source: { recipe: Recipe; step: Step } | null;
  activeMin: number;
  passiveMin: number;
  equipment: Equipment;
  ovenTemperatureC: number | null;
  dependsOn: string[];
  /** For a recipe's oven step: the step that heats the oven for it. */
  preheatId: string | null;
}

export function scaleActiveMin(activeMin: number, { recipe, portions }: Batch): number {
  const batchFactor = portions / recipe.servingsBase;
  const timeFactor = 1 + BATCH_DEPENDENT_SHARE * (batchFactor - 1);
  return Math.max(1, Math.round(activeMin * timeFactor));
}

export function getPrepStepId(recipeId: string, stepId: string): string {
  return `${recipeId}/${stepId}`;
}

/** Returns the steps of `recipe` that `step` depends on, directly or not. */
export function listAncestors(recipe: Recipe, step: Step): Step[] {
  const parents = recipe.steps.filter(({ id }) => step.dependsOn.includes(id));
  return uniq([...parents, ...parents.flatMap((parent) => listAncestors(recipe, parent))]);
}

function listAncestorsAtOtherTemperatures(recipe: Recipe, step: Step): Step[] {
  return listAncestors(recipe, step).filter(
    (ancestor) =>
      ancestor.equipment === 'oven' && ancestor.ovenTemperatureC !== step.ovenTemperatureC,
  );
}

function countTemperatureChanges(recipe: Recipe, step: Step): number {
  const counts = listAncestorsAtOtherTemperatures(recipe, step).map(
    (ancestor) => countTemperatureChanges(recipe, ancestor) + 1,
  );
  return max(counts) ?? 0;
}

/**
 * Oven steps at one temperature share a preheating step. The count of earlier changes is part of
 * its id, so that dishes that need two temperatures in opposite order do not wait for each other.
 */
function getPreheatId(recipe: Recipe, step: Step): string | null {
  if (step.equipment !== 'oven') return null;
  return `oven/${step.ovenTemperatureC}-${countTemperatureChanges(recipe, step)}`;
}

/** Requiring dependencies to be earlier steps rules out cycles. Returns the first violation. */
export function findStepOrderError({ id: recipeId, steps }: Recipe): string | null {
  const stepIds = steps.map(({ id }) => id);
  const misplacedStep = steps.find(
    ({ id, dependsOn }, index) =>
      stepIds.indexOf(id) !== index ||
      dependsOn.some((stepId) => !stepIds.slice(0, index).includes(stepId)),
  );
  if (!misplacedStep) return null;
  const stepId = getPrepStepId(recipeId, misplacedStep.id);
  return `stepId=${stepId} must be unique and depend on earlier steps only`;
}

function createRecipeSteps(batch: Batch): PrepStep[] {
  const { recipe } = batch;
  const orderError = findStepOrderError(recipe);
  if (orderError !== null) throw new Error(orderError);
  return recipe.steps.map((step) => ({
    id: getPrepStepId(recipe.id, step.id),
    source: { recipe, step },
    activeMin: scaleActiveMin(step.activeMin, batch),
    passiveMin: step.passiveMin,
    equipment: step.equipment,
    ovenTemperatureC: step.ovenTemperatureC ?? null,
    dependsOn: step.dependsOn.map((stepId) => getPrepStepId(recipe.id, stepId)),
    preheatId: getPreheatId(recipe, step),
  }));
}

function createPreheatStep(id: string, ovenSteps: PrepStep[]): PrepStep {
  const earlierOvenStepIds = ovenSteps.flatMap(({ source }) =>
    source === null
      ? []
      : listAncestorsAtOtherTemperatures(source.recipe, source.step).map((ancestor) =>
          getPrepStepId(source.recipe.id, ancestor.id),
        ),
  );
  return {
    id,
    source: null,
    activeMin: 1,
    passiveMin: PREHEAT_MIN,
    equipment: 'oven',
    ovenTemperatureC: ovenSteps[0]?.ovenTemperatureC ?? null,
    dependsOn: uniq(earlierOvenStepIds),
    preheatId: null,
  };
}

/** Returns the preheating steps, followed by each recipe's steps scaled to its batch. */
export function listPrepSteps(batches: readonly Batch[]): PrepStep[] {
  const recipeSteps = batches.flatMap(createRecipeSteps);
  const ovenSteps = recipeSteps.filter(({ preheatId }) => preheatId !== null);
  const preheatSteps = Object.entries(groupBy(ovenSteps, 'preheatId')).map(([id, steps]) =>
    createPreheatStep(id, steps),
  );
  return [...preheatSteps, ...recipeSteps];
}

export function getPrepStep(steps: readonly PrepStep[], stepId: string): PrepStep {
  const step = steps.find(({ id }) => id === stepId);
  if (!step) throw new Error(`steps has no entry for stepId=${stepId}`);
  return step;
}

export function usesBurner({ equipment }: Pick<Step, 'equipment'>): boolean {
  return equipment === 'pot' || equipment === 'pan';
}

/** Returns true when the step ends with food on the heat and a timer. */
export function isHeatedWait({ source, equipment, passiveMin }: PrepStep): boolean {
  return source !== null && equipment !== 'none' && passiveMin > 0;
}

export function isFinalStep({ source }: PrepStep): boolean {
  return source !== null && source.step === source.recipe.steps.at(-1);
}
