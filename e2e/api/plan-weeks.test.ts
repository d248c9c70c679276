import {
  adjustWeekEndpoint,
  getPlansEndpoint,
  getSwapAlternativesEndpoint,
  setFeedbackEndpoint,
  swapDishEndpoint,
} from '@sparegryde/domain/api/plan';
import { NO_ADJUSTMENTS } from '@sparegryde/domain/schemas/week-plan';
import { getDish, listDinnerIds, requirePlan } from '@sparegryde/domain/testing/plan-queries';
import { addWeeks, getDateInWeek, getTimestamp } from '@sparegryde/domain/week';
import { setFreezerEntries } from '@sparegryde/server/models/freezer-stock';
import intersection from 'lodash/intersection.js';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { createBestSwap, loadPlan, loadWeek } from '../support/plans';
import { startTestBackend, TEST_WEEK_ID as weekId, type TestUser } from '../support/test-backend';

const THURSDAY = 3;
const SUNDAY = 6;
const NEXT_MONDAY = 7;
const nextWeekId = addWeeks(weekId, 1);

const backend = await startTestBackend();
afterAll(() => backend.stop());

function setDay(dayIndex: number): void {
  backend.setTime(getTimestamp(getDateInWeek(weekId, dayIndex), 9));
}

await backend.importFlyers();
setDay(SUNDAY);
await backend.importFlyers();
beforeEach(() => setDay(0));

/** Returns a user who froze `portions` of minestrone last week, and has a plan without it. */
async function createUserWithStock(portions: number): Promise<TestUser> {
  const user = await backend.createUser({ tier: 'pro' });
  const { database } = backend.services;
  const entries = [{ weekId: addWeeks(weekId, -1), recipeId: 'minestrone', portions }];
  await database.runTransaction(async (transaction) => {
    setFreezerEntries(database, user.userId, entries, transaction);
  });
  await user.call(setFeedbackEndpoint, { recipeId: 'minestrone', skipCount: 1 });
  await loadPlan(user);
  return user;
}

test('getPlans returns the active and the ready week on Sunday', async () => {
  const user = await backend.createUser({ tier: 'pro' });
  await loadPlan(user);
  setDay(SUNDAY);
  const { weeks } = await user.call(getPlansEndpoint, {});
  expect(weeks).toMatchObject([
    { weekId, status: 'active' },
    { weekId: nextWeekId, status: 'ready' },
  ]);
});

test('getPlans returns only next week to a user who is new on Sunday', async () => {
  setDay(SUNDAY);
  const { weeks } = await (await backend.createUser()).call(getPlansEndpoint, {});
  expect(weeks).toMatchObject([{ weekId: nextWeekId, state: 'planned' }]);
});

test('getPlans repeats no dinner from the week before', async () => {
  const user = await backend.createUser({ tier: 'pro' });
  const dinnerIds = listDinnerIds(await loadPlan(user));
  setDay(NEXT_MONDAY);
  expect(intersection(dinnerIds, listDinnerIds(await loadPlan(user)))).toEqual([]);
});

test('getPlans asks for a start day when the first plan is made on Thursday', async () => {
  setDay(THURSDAY);
  const week = await loadWeek(await backend.createUser({ tier: 'pro' }));
  expect(week).toMatchObject({
    shouldAskStartDay: true,
    plan: { shoppingDate: getDateInWeek(weekId, THURSDAY) },
  });
});

test('adjustWeek ends the question when it sets a start day', async () => {
  setDay(THURSDAY);
  const user = await backend.createUser({ tier: 'pro' });
  await loadPlan(user);
  const adjustments = { ...NO_ADJUSTMENTS, startDay: THURSDAY };
  const { week } = await user.call(adjustWeekEndpoint, { weekId, adjustments });
  expect(week.shouldAskStartDay).toBe(false);
});

test('swapDish takes a dinner from last week’s freezer portions at no cost', async () => {
  const user = await createUserWithStock(4);
  const { week } = await user.call(swapDishEndpoint, await createBestSwap(user, weekId, 'dinnerD'));
  const expected = { recipeId: 'minestrone', isFromFreezer: true, pricePerPortionOre: 0 };
  expect(getDish(requirePlan(week.plan), 'dinnerD')).toMatchObject(expected);
});

test('getSwapAlternatives omits freezer portions that an earlier week has used', async () => {
  const user = await createUserWithStock(2);
  await user.call(swapDishEndpoint, await createBestSwap(user, weekId, 'packedLunchA'));
  setDay(NEXT_MONDAY);
  await loadPlan(user);
  const request = { weekId: nextWeekId, position: 'packedLunchA' } as const;
  const { alternatives } = await user.call(getSwapAlternativesEndpoint, request);
  expect(alternatives.map(({ recipeId }) => recipeId)).not.toContain('minestrone');
});

test('adjustWeek cooks a dinner from the freezer when guests exceed the stock', async () => {
  const user = await createUserWithStock(4);
  await user.call(swapDishEndpoint, await createBestSwap(user, weekId, 'dinnerD'));
  const adjustments = { ...NO_ADJUSTMENTS, guests: [{ day: SUNDAY, count: 2 }] };
  const { week } = await user.call(adjustWeekEndpoint, { weekId, adjustments });
  expect(getDish(requirePlan(week.plan), 'dinnerD')).toMatchObject({
    recipeId: 'minestrone',
    isFromFreezer: false,
  });
});
