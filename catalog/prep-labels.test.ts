import {
  findPrepNight,
  isSafeToStore,
  PREP_NIGHT_DAYS,
} from '@sparegryde/domain/planner/food-safety';
import { createPlannerCatalog } from '@sparegryde/domain/planner/planner-catalog';
import { MEAL_TYPE_BY_POSITION, WEEK_TEMPLATES } from '@sparegryde/domain/planner/week-structure';
import { getRecipe } from '@sparegryde/domain/pricing/needs';
import { PREP_NIGHTS, type Label } from '@sparegryde/domain/schemas/prep-session';
import {
  NO_ADJUSTMENTS,
  type DishPosition,
  type WeekPlan,
} from '@sparegryde/domain/schemas/week-plan';
import { createTestPerson } from '@sparegryde/domain/testing/builders';
import { createPlanSession, finishTestSession } from '@sparegryde/domain/testing/prep-builders';
import { createSamplePlan } from '@sparegryde/domain/testing/sample-plan';
import { countDaysBetween, getDateInWeek, getTimestamp } from '@sparegryde/domain/week';
import * as fc from 'fast-check';
import groupBy from 'lodash/groupBy.js';
import mapValues from 'lodash/mapValues.js';
import round from 'lodash/round.js';
import sumBy from 'lodash/sumBy.js';
import times from 'lodash/times.js';
import { expect, test } from 'vitest';
import { ingredients } from './ingredients';
import { recipes } from './recipes';

const CATALOG = createPlannerCatalog(recipes, ingredients);

/** The recipes that the planner may put at each position. */
const CANDIDATE_IDS_BY_POSITION = mapValues(
  groupBy(WEEK_TEMPLATES.full, 'position'),
  (meals, position) =>
    [...CATALOG.profileMap.values()]
      .filter(({ recipe }) => recipe.mealType === MEAL_TYPE_BY_POSITION[position as DishPosition])
      .filter(({ recipe, fridgeLifeDays }) => isSafeToStore(meals, recipe, fridgeLifeDays))
      .map(({ recipe }) => recipe.id),
);
const PLAN_COUNT = Math.max(
  ...Object.values(CANDIDATE_IDS_BY_POSITION).map(({ length }) => length),
);

const HOUSEHOLD = fc.record({
  ages: fc.array(fc.integer({ min: 1, max: 80 }), { minLength: 1, maxLength: 6 }),
  guest: fc.record({ day: fc.integer({ min: 0, max: 6 }), count: fc.integer({ min: 1, max: 4 }) }),
  awayDays: fc.subarray([1, 3, 6], { maxLength: 1 }),
});

/** Rotates through each position's candidates, so that every recipe is planned where it can be. */
function selectRecipeIds(planIndex: number): Record<string, string | undefined> {
  const selectedIds = new Set<string | undefined>();
  return mapValues(CANDIDATE_IDS_BY_POSITION, (candidateIds) => {
    const rotatedIds = times(
      candidateIds.length,
      (offset) => candidateIds[(planIndex + offset) % candidateIds.length],
    );
    const recipeId = rotatedIds.find((id) => !selectedIds.has(id));
    selectedIds.add(recipeId);
    return recipeId;
  });
}

function cookBothNights(plan: WeekPlan): Label[] {
  return PREP_NIGHTS.flatMap((night) => {
    const startMs = getTimestamp(getDateInWeek(plan.weekId, PREP_NIGHT_DAYS[night]), 16);
    return finishTestSession(createPlanSession(plan, night), startMs).labels;
  });
}

const HOUSEHOLDS = await fc.sample(HOUSEHOLD, { seed: 8, numRuns: PLAN_COUNT });

const WEEKS = HOUSEHOLDS.map((household, planIndex) => {
  const plan = createSamplePlan({
    catalog: CATALOG,
    offers: [],
    recipeIds: selectRecipeIds(planIndex),
    persons: household.ages.map((age, index) => createTestPerson({ id: `person-${index}`, age })),
    adjustments: { ...NO_ADJUSTMENTS, awayDays: household.awayDays, guests: [household.guest] },
  });
  return { plan, labels: cookBothNights(plan) };
});

function sumPortionsByMeal(
  entries: Pick<Label, 'recipeId' | 'day' | 'meal' | 'portions'>[],
): Record<string, number> {
  const groups = groupBy(entries, ({ recipeId, day, meal }) => [recipeId, day, meal].join());
  return mapValues(groups, (group) => round(sumBy(group, 'portions'), 3));
}

test('the labels account for every portion that is made ahead', () => {
  for (const { plan, labels } of WEEKS) {
    const expectedPortions = plan.slots
      .filter(
        (slot) =>
          slot.portions > 0 && findPrepNight(slot, getRecipe(plan.recipes, slot.recipeId)) !== null,
      )
      .map((slot) => ({ ...slot, day: slot.role === 'freezer' ? null : slot.day }));
    expect(sumPortionsByMeal(labels)).toEqual(sumPortionsByMeal(expectedPortions));
  }
});

test('every fridge label is for a day within the fridge life', () => {
  const unsafeLabels = WEEKS.flatMap(({ plan, labels }) =>
    labels.filter(({ storage, day, recipeId, cookedDate }) => {
      const fridgeLifeDays = CATALOG.profileMap.get(recipeId)?.fridgeLifeDays ?? 0;
      const ageDays =
        day === null ? Infinity : countDaysBetween(cookedDate, getDateInWeek(plan.weekId, day));
      return storage === 'fridge' && ageDays > fridgeLifeDays;
    }),
  );
  expect(unsafeLabels).toEqual([]);
});

test('every freezer label is for a freezable dish', () => {
  const unsafeLabels = WEEKS.flatMap(({ labels }) =>
    labels.filter(
      ({ storage, recipeId }) => storage === 'freezer' && !getRecipe(recipes, recipeId).freezable,
    ),
  );
  expect(unsafeLabels).toEqual([]);
});

test('the weeks label every batch recipe that the planner can choose', () => {
  const labelledIds = new Set(
    WEEKS.flatMap(({ labels }) => labels.map(({ recipeId }) => recipeId)),
  );
  const missingIds = Object.values(CANDIDATE_IDS_BY_POSITION)
    .flat()
    .filter((id) => getRecipe(recipes, id).preparation === 'batch' && !labelledIds.has(id));
  expect(missingIds).toEqual([]);
});
