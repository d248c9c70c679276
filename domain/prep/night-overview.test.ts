import { expect, test } from 'vitest';
import { createPlanSession, finishTestSession } from '../testing/prep-builders';
import { createSamplePlan } from '../testing/sample-plan';
import { getTimestamp } from '../week';
import { createNightOverview } from './night-overview';

const PLAN = createSamplePlan();
const { labels: FIRST_NIGHT_LABELS } = finishTestSession(
  createPlanSession(PLAN, 1),
  getTimestamp('2026-11-16', 17),
);

test('createNightOverview returns null for a night that another member has cooked', () => {
  expect(createNightOverview(PLAN, 1, [], FIRST_NIGHT_LABELS)).toBeNull();
});

test('createNightOverview omits only the dishes that another member has labelled', () => {
  const curryLabels = FIRST_NIGHT_LABELS.filter(({ recipeId }) => recipeId === 'chicken-curry');
  const allDishes = createNightOverview(PLAN, 1, [])?.dishes ?? [];

  expect(createNightOverview(PLAN, 1, [], curryLabels)?.dishes).toEqual(
    allDishes.filter(({ recipe }) => recipe.id !== 'chicken-curry'),
  );
});

test("createNightOverview keeps night 2 whole after another member's night 1", () => {
  expect(createNightOverview(PLAN, 2, [], FIRST_NIGHT_LABELS)).toEqual(
    createNightOverview(PLAN, 2, []),
  );
});
