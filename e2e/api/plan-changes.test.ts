import {
  cheapestWeekEndpoint,
  compareStoreCountsEndpoint,
  generatePlanEndpoint,
  getSwapAlternativesEndpoint,
  swapDishEndpoint,
  undoPlanChangeEndpoint,
} from '@sparegryde/domain/api/plan';
import type { WeekPlan } from '@sparegryde/domain/schemas/week-plan';
import { getDish, requirePlan } from '@sparegryde/domain/testing/plan-queries';
import { afterAll, expect, test } from 'vitest';
import { createBestSwap, loadPlan } from '../support/plans';
import { startTestBackend, TEST_WEEK_ID as weekId, type TestUser } from '../support/test-backend';

const backend = await startTestBackend();
await backend.importFlyers();
afterAll(() => backend.stop());

async function createPlannedUser(): Promise<{ user: TestUser; plan: WeekPlan }> {
  const user = await backend.createUser({ tier: 'pro' });
  return { user, plan: await loadPlan(user) };
}

test('swapDish changes the total by the amount that its alternative states', async () => {
  const { user, plan } = await createPlannedUser();
  const request = { weekId, position: 'dinnerB' } as const;
  const [alternative] = (await user.call(getSwapAlternativesEndpoint, request)).alternatives;
  const { week } = await user.call(swapDishEndpoint, {
    ...request,
    recipeId: alternative?.recipeId ?? '',
  });
  expect(requirePlan(week.plan).totalOre - plan.totalOre).toBe(alternative?.totalChangeOre);
});

test('swapDish has no further effect when the request is repeated', async () => {
  const { user } = await createPlannedUser();
  const swap = await createBestSwap(user, weekId, 'dinnerA');
  const response = await user.call(swapDishEndpoint, swap);
  expect(await user.call(swapDishEndpoint, swap)).toEqual(response);
});

test('swapDish fails with conflict for a recipe of another meal type', async () => {
  const { user, plan } = await createPlannedUser();
  const { recipeId } = getDish(plan, 'dessert');
  const request = user.call(swapDishEndpoint, { weekId, position: 'dinnerA', recipeId });
  await expect(request).rejects.toMatchObject({ code: 'conflict' });
});

test('generatePlan keeps a swapped dish', async () => {
  const { user } = await createPlannedUser();
  const swap = await createBestSwap(user, weekId, 'packedLunchA');
  await user.call(swapDishEndpoint, swap);
  const { week } = await user.call(generatePlanEndpoint, { weekId });
  expect(getDish(requirePlan(week.plan), 'packedLunchA')).toMatchObject({
    recipeId: swap.recipeId,
    swapped: true,
  });
});

test('undoPlanChange restores the plan from before a swap', async () => {
  const { user, plan } = await createPlannedUser();
  await user.call(swapDishEndpoint, await createBestSwap(user, weekId, 'dinnerC'));
  const { week } = await user.call(undoPlanChangeEndpoint, { weekId, revision: 2 });
  expect(week.plan).toEqual({ ...plan, revision: 3 });
});

test('undoPlanChange fails with conflict when a later swap has been made', async () => {
  const { user } = await createPlannedUser();
  await user.call(swapDishEndpoint, await createBestSwap(user, weekId, 'dinnerC'));
  await user.call(swapDishEndpoint, await createBestSwap(user, weekId, 'dessert'));
  const request = user.call(undoPlanChangeEndpoint, { weekId, revision: 2 });
  await expect(request).rejects.toMatchObject({ code: 'conflict' });
});

test('cheapestWeek lowers the total by savedOre', async () => {
  const { user, plan } = await createPlannedUser();
  const { week, savedOre } = await user.call(cheapestWeekEndpoint, { weekId });
  expect(savedOre).toBeGreaterThan(0);
  expect(week.plan?.totalOre).toBe(plan.totalOre - savedOre);
});

test('cheapestWeek keeps the plan when it is already the cheapest week', async () => {
  const { user } = await createPlannedUser();
  const { week } = await user.call(cheapestWeekEndpoint, { weekId });
  expect(await user.call(cheapestWeekEndpoint, { weekId })).toEqual({ week, savedOre: 0 });
});

test('undoPlanChange restores the plan from before the cheapest week', async () => {
  const { user, plan } = await createPlannedUser();
  await user.call(cheapestWeekEndpoint, { weekId });
  const { week } = await user.call(undoPlanChangeEndpoint, { weekId, revision: 2 });
  expect(week.plan).toEqual({ ...plan, revision: 3 });
});

test('compareStoreCounts prices one and three stores for a plan in two', async () => {
  const { user } = await createPlannedUser();
  const { oneFewer, oneMore } = await user.call(compareStoreCountsEndpoint, { weekId });
  expect([oneFewer?.storeIds.length, oneMore?.storeIds.length]).toEqual([1, 3]);
});

test('swapDish applies both swaps when two arrive at once', async () => {
  const { user } = await createPlannedUser();
  const swaps = [
    await createBestSwap(user, weekId, 'dinnerA'),
    await createBestSwap(user, weekId, 'dessert'),
  ];
  await Promise.all(swaps.map((swap) => user.call(swapDishEndpoint, swap)));
  const plan = await loadPlan(user);
  expect(swaps.map(({ position }) => getDish(plan, position).recipeId)).toEqual(
    swaps.map(({ recipeId }) => recipeId),
  );
});

test('getPlans writes one plan when two first requests arrive at once', async () => {
  const user = await backend.createUser({ tier: 'pro' });
  const plans = await Promise.all([loadPlan(user), loadPlan(user)]);
  expect(plans.map(({ revision }) => revision)).toEqual([1, 1]);
});
