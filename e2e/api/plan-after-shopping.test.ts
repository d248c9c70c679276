import {
  cheapestWeekEndpoint,
  generatePlanEndpoint,
  getSwapAlternativesEndpoint,
  swapDishEndpoint,
} from '@sparegryde/domain/api/plan';
import type { WeekPlan } from '@sparegryde/domain/schemas/week-plan';
import { getDish, requirePlan } from '@sparegryde/domain/testing/plan-queries';
import { createTickEdit } from '@sparegryde/domain/testing/sample-list';
import { getTimestamp } from '@sparegryde/domain/week';
import sumBy from 'lodash/sumBy.js';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { createBestSwap, loadPlan } from '../support/plans';
import { getLines, sendEdits } from '../support/shopping';
import {
  startTestBackend,
  TEST_START_MS,
  TEST_WEEK_ID as weekId,
  type TestUser,
} from '../support/test-backend';

const backend = await startTestBackend();
await backend.importFlyers();
beforeEach(() => backend.setTime(TEST_START_MS));
afterAll(() => backend.stop());

/** Returns a paid user who has ticked the first `lineCount` lines. */
async function createShopper(lineCount?: number): Promise<TestUser> {
  const user = await backend.createUser({ tier: 'pro' });
  const lines = (await getLines(user)).slice(0, lineCount);
  await sendEdits(
    user,
    lines.map((line) => createTickEdit(line)),
  );
  return user;
}

async function getListTotalOre(user: TestUser): Promise<number> {
  return sumBy(await getLines(user), ({ product }) => product.lineOre);
}

async function rejectPlan(user: TestUser, { revision }: WeekPlan): Promise<WeekPlan> {
  const { week } = await user.call(generatePlanEndpoint, { weekId, rejectedRevision: revision });
  return requirePlan(week.plan);
}

test('cheapestWeek keeps the plan when every line is ticked', async () => {
  const user = await createShopper();
  const plan = await loadPlan(user);
  const { week, savedOre } = await user.call(cheapestWeekEndpoint, { weekId });
  expect([savedOre, week.plan]).toEqual([0, plan]);
});

test('cheapestWeek reports the change to the list total when some lines are ticked', async () => {
  const user = await createShopper(5);
  const previousTotalOre = await getListTotalOre(user);
  const { savedOre } = await user.call(cheapestWeekEndpoint, { weekId });
  expect(savedOre).toBeGreaterThan(0);
  expect(previousTotalOre - (await getListTotalOre(user))).toBe(savedOre);
});

test('getSwapAlternatives reports the change to the list total when every line is ticked', async () => {
  const user = await createShopper();
  const previousTotalOre = await getListTotalOre(user);
  const position = 'dinnerB';
  const { alternatives } = await user.call(getSwapAlternativesEndpoint, { weekId, position });
  await user.call(swapDishEndpoint, await createBestSwap(user, weekId, position));
  expect((await getListTotalOre(user)) - previousTotalOre).toBe(alternatives[0]?.totalChangeOre);
});

test('generatePlan keeps Monday’s dinner on Tuesday when the household has shopped', async () => {
  const user = await createShopper();
  const plan = await loadPlan(user);
  backend.setTime(getTimestamp('2027-01-12', 9));
  const newPlan = await rejectPlan(user, plan);
  expect(getDish(newPlan, 'dinnerA').recipeId).toBe(getDish(plan, 'dinnerA').recipeId);
});

test('generatePlan replaces Monday’s dinner on Tuesday when nothing is ticked', async () => {
  const user = await backend.createUser({ tier: 'pro' });
  const plan = await loadPlan(user);
  backend.setTime(getTimestamp('2027-01-12', 9));
  const newPlan = await rejectPlan(user, plan);
  expect(getDish(newPlan, 'dinnerA').recipeId).not.toBe(getDish(plan, 'dinnerA').recipeId);
});
