import { BURNER_COUNT, MAX_UNATTENDED_MIN, OVEN_RACK_COUNT } from '@sparegryde/domain/prep/kitchen';
import {
  getPrepStep,
  isHeatedWait,
  listPrepSteps,
  usesBurner,
  type Batch,
  type PrepStep,
} from '@sparegryde/domain/prep/prep-steps';
import { scheduleBatches } from '@sparegryde/domain/prep/schedule';
import { createStepGraph, MIN_HANDS_OFF_MIN } from '@sparegryde/domain/prep/step-graph';
import type { Recipe } from '@sparegryde/domain/schemas/recipe';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { recipes } from './recipes';

const BATCH_RECIPES = recipes.filter(({ preparation }) => preparation === 'batch');

interface TimedStep extends PrepStep {
  startMin: number;
  /** The end of the hands-on work. */
  freeMin: number;
  endMin: number;
}

/** Returns an evening of `recipe` and up to five random others, each for 0.5 to 30 portions. */
function sampleEveningBatches(recipe: Recipe, seed: number): Promise<Batch[][]> {
  const others = fc.shuffledSubarray(
    BATCH_RECIPES.filter((other) => other !== recipe),
    { minLength: 1, maxLength: 5 },
  );
  const portions = fc.integer({ min: 2, max: 120 }).map((quarterCount) => quarterCount / 4);
  const evening = others.chain((otherRecipes) =>
    fc.tuple(
      ...[recipe, ...otherRecipes].map((entry) =>
        fc.record({ recipe: fc.constant(entry), portions }),
      ),
    ),
  );
  return fc.sample(evening, { seed, numRuns: 1 });
}

const EVENINGS = (await Promise.all(BATCH_RECIPES.map(sampleEveningBatches))).flat();

function scheduleEvening(batches: Batch[]): TimedStep[] {
  const steps = listPrepSteps(batches);
  return scheduleBatches(batches).timeline.map(({ stepId, startMin }) => {
    const step = getPrepStep(steps, stepId);
    const freeMin = startMin + step.activeMin;
    return { ...step, startMin, freeMin, endMin: freeMin + step.passiveMin };
  });
}

const SCHEDULES = EVENINGS.map(scheduleEvening);

/** Returns the ids of the steps, in all evenings, for which `isViolation` is true. */
function listViolations(isViolation: (step: TimedStep, steps: TimedStep[]) => boolean): string[] {
  return SCHEDULES.flatMap((steps) =>
    steps.filter((step) => isViolation(step, steps)).map(({ id }) => id),
  );
}

function listDependencies(step: TimedStep, steps: TimedStep[]): TimedStep[] {
  return steps.filter(({ id }) => step.dependsOn.includes(id));
}

function isRunningAt({ startMin, endMin }: TimedStep, timeMin: number): boolean {
  return startMin <= timeMin && timeMin < endMin;
}

/** Counts the running pot and pan steps, and the pots that wait on a burner for their next step. */
function countBurners(steps: TimedStep[], timeMin: number): number {
  const nodes = createStepGraph(steps);
  return steps.filter((step, index) => {
    const continuation = steps[nodes[index]?.continuation?.index ?? -1];
    const releaseMin = continuation?.startMin ?? step.endMin;
    return usesBurner(step) && step.startMin <= timeMin && timeMin < releaseMin;
  }).length;
}

function countOvenDishes(steps: TimedStep[], timeMin: number): number {
  return steps.filter((step) => step.preheatId !== null && isRunningAt(step, timeMin)).length;
}

function isHandsOff({ equipment, passiveMin }: PrepStep): boolean {
  return (equipment === 'oven' || equipment === 'pot') && passiveMin >= MIN_HANDS_OFF_MIN;
}

/** Returns true when the step's dependencies, its equipment and the pots on the heat allow it. */
function couldStartAt(step: TimedStep, steps: TimedStep[], timeMin: number): boolean {
  const earlierSteps = steps.filter(({ startMin }) => startMin < timeMin);
  const freeMin = timeMin + step.activeMin;
  const isReady = listDependencies(step, steps).every(({ endMin }) => endMin <= timeMin);
  const delaysFollowUp = earlierSteps.some(
    (other) =>
      isHeatedWait(other) && other.endMin > timeMin && other.endMin + MAX_UNATTENDED_MIN < freeMin,
  );
  const isOvenHot = earlierSteps.some(
    ({ id, endMin }) => id === step.preheatId && endMin <= freeMin,
  );
  const isOvenAvailable =
    step.preheatId === null ||
    (isOvenHot && countOvenDishes(earlierSteps, timeMin) < OVEN_RACK_COUNT);
  const isBurnerAvailable = !usesBurner(step) || countBurners(steps, timeMin - 0.5) < BURNER_COUNT;
  return isReady && !delaysFollowUp && isOvenAvailable && isBurnerAvailable;
}

function followsHeat(step: TimedStep, steps: TimedStep[]): boolean {
  return listDependencies(step, steps).some(
    (parent) => isHeatedWait(parent) || (usesBurner(parent) && parent.equipment === step.equipment),
  );
}

test('every step of an evening is scheduled exactly once', () => {
  const listIds = (steps: PrepStep[]): string[] => steps.map(({ id }) => id).toSorted();
  expect(SCHEDULES.map(listIds)).toEqual(
    EVENINGS.map((batches) => listIds(listPrepSteps(batches))),
  );
});

test('no step starts before its dependencies have ended', () => {
  expect(
    listViolations((step, steps) =>
      listDependencies(step, steps).some(({ endMin }) => endMin > step.startMin),
    ),
  ).toEqual([]);
});

test('no hands-on work overlaps other hands-on work', () => {
  expect(
    listViolations((step, steps) =>
      steps.some(
        (other) =>
          other !== step && other.startMin <= step.startMin && step.startMin < other.freeMin,
      ),
    ),
  ).toEqual([]);
});

test('at most four burners are occupied', () => {
  expect(
    listViolations((step, steps) => countBurners(steps, step.startMin) > BURNER_COUNT),
  ).toEqual([]);
});

test('at most three dishes are in the oven', () => {
  expect(
    listViolations((step, steps) => countOvenDishes(steps, step.startMin) > OVEN_RACK_COUNT),
  ).toEqual([]);
});

test('the oven is never used at two temperatures at once', () => {
  expect(
    listViolations(
      (step, steps) =>
        step.equipment === 'oven' &&
        steps.some(
          (other) =>
            other.equipment === 'oven' &&
            other.ovenTemperatureC !== step.ovenTemperatureC &&
            isRunningAt(other, step.startMin),
        ),
    ),
  ).toEqual([]);
});

test("the last preheating before a dish goes in has ended, at the dish's temperature", () => {
  expect(
    listViolations((step, steps) => {
      if (step.equipment !== 'oven' || step.source === null) return false;
      const preheat = steps.findLast(({ source, startMin }) => !source && startMin < step.startMin);
      return preheat?.ovenTemperatureC !== step.ovenTemperatureC || preheat.endMin > step.freeMin;
    }),
  ).toEqual([]);
});

test('the cook is free within five minutes of every finished pot, pan and oven dish', () => {
  expect(
    listViolations(
      (step, steps) =>
        isHeatedWait(step) &&
        steps.some(
          ({ startMin, freeMin }) =>
            startMin < step.endMin && freeMin > step.endMin + MAX_UNATTENDED_MIN,
        ),
    ),
  ).toEqual([]);
});

test('only attending to heated food comes before a hands-off step that could start', () => {
  expect(
    listViolations(
      (step, steps) =>
        !isHandsOff(step) &&
        !followsHeat(step, steps) &&
        steps.some(
          (later) =>
            later.source !== null &&
            later.startMin > step.startMin &&
            isHandsOff(later) &&
            couldStartAt(later, steps, step.startMin),
        ),
    ),
  ).toEqual([]);
});

test('scheduleBatches returns the same schedule for the same batches', () => {
  expect(EVENINGS.slice(0, 5).map(scheduleEvening)).toEqual(SCHEDULES.slice(0, 5));
});
