import { SAMPLE_ADULTS, SAMPLE_SETTINGS } from '@sparegryde/dev/server/create-account';
import {
  adjustWeekEndpoint,
  generatePlanEndpoint,
  getPlansEndpoint,
  setCookedEndpoint,
  setFeedbackEndpoint,
  getFeedbackEndpoint,
} from '@sparegryde/domain/api/plan';
import { saveHouseholdEndpoint } from '@sparegryde/domain/api/profile';
import { ALLERGENS } from '@sparegryde/domain/schemas/ingredient';
import type { Person } from '@sparegryde/domain/schemas/person';
import { NO_ADJUSTMENTS } from '@sparegryde/domain/schemas/week-plan';
import {
  getDish,
  listDinnerIds,
  listRecipeIds,
  requirePlan,
} from '@sparegryde/domain/testing/plan-queries';
import { findPlan } from '@sparegryde/server/models/plans';
import intersection from 'lodash/intersection.js';
import { afterAll, expect, test } from 'vitest';
import { loadPlan, loadWeek } from '../support/plans';
import { startTestBackend, TEST_WEEK_ID as weekId } from '../support/test-backend';

const backend = await startTestBackend();
await backend.importFlyers(['meny']);
afterAll(() => backend.stop());

function createAdults(fields: Partial<Person>): Person[] {
  return SAMPLE_ADULTS.map((person) => ({ ...person, ...fields }));
}

const COMMON_INGREDIENT_IDS = [
  'onion',
  'garlic',
  'carrot',
  'potato',
  'rice',
  'salt',
  'black-pepper',
];

test('getPlans returns exactly 3 priced dinners to a free user', async () => {
  const plan = await loadPlan(await backend.createUser());
  expect(plan.slots.map(({ day, meal }) => [day, meal])).toEqual([
    [0, 'dinner'],
    [2, 'dinner'],
    [4, 'dinner'],
  ]);
  expect(plan.dishes.map((dish) => dish.pricePerPortionOre > 0)).toEqual([true, true, true]);
});

test('getPlans returns 4 cook slots with next-day leftovers to a pro user', async () => {
  const { slots } = await loadPlan(await backend.createUser({ tier: 'pro' }));
  const cookSlots = slots.filter(({ meal, role }) => meal === 'dinner' && role === 'cook');
  expect(cookSlots).toHaveLength(4);
  for (const { day, recipeId } of cookSlots) {
    expect(slots).toContainEqual(
      expect.objectContaining({ day: day + 1, recipeId, role: 'leftover' }),
    );
  }
});

test('generatePlan uses no meat or fish when a person is vegetarian', async () => {
  const user = await backend.createUser({
    tier: 'pro',
    persons: createAdults({ goals: ['vegetarian'] }),
  });
  const { week } = await user.call(generatePlanEndpoint, { weekId });
  const origins = requirePlan(week.plan).ingredients.map(({ origin }) => origin);
  expect(new Set(['plant', 'animal', ...origins])).toEqual(new Set(['plant', 'animal']));
});

test('generatePlan writes nothing when the inputs are unchanged', async () => {
  const user = await backend.createUser({ tier: 'pro' });
  const plan = await loadPlan(user);
  expect(await user.call(generatePlanEndpoint, { weekId })).toMatchObject({
    isChanged: false,
    week: { plan },
  });
});

test('generatePlan chooses other dinners when the stored revision is rejected', async () => {
  const user = await backend.createUser({ tier: 'pro' });
  const plan = await loadPlan(user);
  const { week } = await user.call(generatePlanEndpoint, {
    weekId,
    rejectedRevision: plan.revision,
  });
  expect(intersection(listDinnerIds(requirePlan(week.plan)), listDinnerIds(plan))).toEqual([]);
});

test('generatePlan does not return to the first dinners when two plans are rejected', async () => {
  const user = await backend.createUser();
  const plan = await loadPlan(user);
  await user.call(generatePlanEndpoint, { weekId, rejectedRevision: 1 });
  await user.call(generatePlanEndpoint, { weekId, rejectedRevision: 2 });
  expect(intersection(listDinnerIds(await loadPlan(user)), listDinnerIds(plan))).toEqual([]);
});

test('generatePlan has no further effect when the same revision is rejected again', async () => {
  const user = await backend.createUser();
  const request = { weekId, rejectedRevision: (await loadPlan(user)).revision };
  const { week } = await user.call(generatePlanEndpoint, request);
  expect(await user.call(generatePlanEndpoint, request)).toEqual({ week, isChanged: false });
});

test('generatePlan drops a dish that was skipped twice', async () => {
  const user = await backend.createUser({ tier: 'pro' });
  const { recipeId } = getDish(await loadPlan(user), 'dinnerA');
  await user.call(setFeedbackEndpoint, { recipeId, skipCount: 1 });
  await user.call(setFeedbackEndpoint, { recipeId, skipCount: 2 });
  const { week } = await user.call(generatePlanEndpoint, { weekId });
  expect(listRecipeIds(requirePlan(week.plan))).not.toContain(recipeId);
});

test('setFeedback leaves the plan unchanged when it hides a planned dish', async () => {
  const user = await backend.createUser();
  const plan = await loadPlan(user);
  await user.call(setFeedbackEndpoint, {
    recipeId: getDish(plan, 'dinnerA').recipeId,
    skipCount: 2,
  });
  expect(await loadPlan(user)).toEqual(plan);
});

test('getFeedback lists a liked dish with its name', async () => {
  const user = await backend.createUser();
  const [recipe] = (await loadPlan(user)).recipes;
  await user.call(setFeedbackEndpoint, { recipeId: recipe?.id ?? '', isLiked: true });
  const { feedback } = await user.call(getFeedbackEndpoint, {});
  expect(feedback).toMatchObject([{ recipeId: recipe?.id, name: recipe?.name, isLiked: true }]);
});

test('setFeedback fails with not-found for an unknown recipe', async () => {
  const user = await backend.createUser();
  const request = user.call(setFeedbackEndpoint, { recipeId: 'unknown', isLiked: true });
  await expect(request).rejects.toMatchObject({ code: 'not-found' });
});

test('generatePlan keeps a cooked dish although it was skipped once', async () => {
  const user = await backend.createUser({ tier: 'pro' });
  const { recipeId } = getDish(await loadPlan(user), 'dinnerA');
  await user.call(setCookedEndpoint, { weekId, recipeIds: [recipeId], isCooked: true });
  await user.call(setFeedbackEndpoint, { recipeId, skipCount: 1 });
  const { week } = await user.call(generatePlanEndpoint, { weekId });
  expect(getDish(requirePlan(week.plan), 'dinnerA').recipeId).toBe(recipeId);
});

test('setCooked removes only the given marks when isCooked is false', async () => {
  const user = await backend.createUser();
  const recipeIds = listDinnerIds(await loadPlan(user));
  await user.call(setCookedEndpoint, { weekId, recipeIds, isCooked: true });
  await user.call(setCookedEndpoint, { weekId, recipeIds: recipeIds.slice(1), isCooked: false });
  expect((await loadWeek(user)).cookedRecipeIds).toEqual(recipeIds.slice(0, 1));
});

test('setCooked fails with not-found for a dish that is not planned', async () => {
  const user = await backend.createUser();
  await loadPlan(user);
  const request = user.call(setCookedEndpoint, { weekId, recipeIds: ['unknown'], isCooked: true });
  await expect(request).rejects.toMatchObject({ code: 'not-found' });
});

test('adjustWeek lowers the total when a day is marked as away', async () => {
  const user = await backend.createUser({ tier: 'pro' });
  const plan = await loadPlan(user);
  const adjustments = { ...NO_ADJUSTMENTS, awayDays: [5, 6] };
  const { week } = await user.call(adjustWeekEndpoint, { weekId, adjustments });
  expect(week.plan?.totalOre).toBeLessThan(plan.totalOre);
});

test('saveHousehold replaces only the stored dishes that have a new allergen', async () => {
  const user = await backend.createUser({ tier: 'pro' });
  const plan = await loadPlan(user);
  const safeDishes = plan.dishes.filter(({ allergens }) => !allergens.includes('gluten'));
  const persons = createAdults({ allergens: ['gluten'] });
  await user.call(saveHouseholdEndpoint, { settings: SAMPLE_SETTINGS, persons });

  const key = { userId: user.userId, weekId, scope: 'full' } as const;
  const storedPlan = requirePlan((await findPlan(backend.services.database, key)) ?? null);
  expect(safeDishes.length).toBeLessThan(plan.dishes.length);
  expect(storedPlan.dishes.flatMap(({ allergens }) => allergens)).not.toContain('gluten');
  expect(listRecipeIds(storedPlan)).toEqual(
    expect.arrayContaining(safeDishes.map(({ recipeId }) => recipeId)),
  );
});

test('getPlans marks the kept plan as outdated when a person is removed', async () => {
  const user = await backend.createUser();
  const plan = await loadPlan(user);
  await user.call(saveHouseholdEndpoint, {
    settings: SAMPLE_SETTINGS,
    persons: SAMPLE_ADULTS.slice(1),
  });
  expect(await loadWeek(user)).toMatchObject({ isOutdated: true, plan });
});

test('getPlans withholds the stored plan when no dish fits the new exclusions', async () => {
  const user = await backend.createUser();
  await loadPlan(user);
  const persons = createAdults({
    allergens: [...ALLERGENS],
    excludedIngredientIds: COMMON_INGREDIENT_IDS,
  });
  await user.call(saveHouseholdEndpoint, { settings: SAMPLE_SETTINGS, persons });
  const week = await loadWeek(user);
  expect(week).toMatchObject({ state: 'no-feasible-plan', plan: null });
  expect(week.blockingRestrictions).not.toHaveLength(0);
});

test('getPlans plans from the other stores and names the one whose flyer is missing', async () => {
  const plan = await loadPlan(
    await backend.createUser({ settings: { storeIds: ['meny', 'netto'] } }),
  );
  expect(plan).toMatchObject({
    storeIds: ['netto'],
    notices: [{ kind: 'stores-missing', storeIds: ['meny'] }],
  });
});

test('getPlans returns no-offers when none of the stores has a flyer', async () => {
  const week = await loadWeek(await backend.createUser({ settings: { storeIds: ['meny'] } }));
  expect(week).toMatchObject({ state: 'no-offers', status: 'generating', plan: null });
});

test('generatePlan fails with no-offers when none of the stores has a flyer', async () => {
  const user = await backend.createUser({ settings: { storeIds: ['meny'] } });
  await expect(user.call(generatePlanEndpoint, { weekId })).rejects.toMatchObject({
    code: 'no-offers',
  });
});

test('getPlans fails with onboarding-required before onboarding', async () => {
  const user = await backend.createUser({ settings: null });
  await expect(user.call(getPlansEndpoint, {})).rejects.toMatchObject({
    code: 'onboarding-required',
  });
});
