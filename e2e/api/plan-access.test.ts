import {
  adjustWeekEndpoint,
  cheapestWeekEndpoint,
  compareStoreCountsEndpoint,
  generatePlanEndpoint,
  getFeedbackEndpoint,
  getSwapAlternativesEndpoint,
  setCookedEndpoint,
  setFeedbackEndpoint,
  swapDishEndpoint,
  undoPlanChangeEndpoint,
} from '@sparegryde/domain/api/plan';
import { getEndpointPath, type Endpoint } from '@sparegryde/domain/api/endpoint';
import { STORE_IDS } from '@sparegryde/domain/schemas/store';
import { NO_ADJUSTMENTS } from '@sparegryde/domain/schemas/week-plan';
import { getDish, listDinnerIds } from '@sparegryde/domain/testing/plan-queries';
import { addWeeks } from '@sparegryde/domain/week';
import { updateUser } from '@sparegryde/server/models/users';
import { afterAll, expect, test } from 'vitest';
import { loadPlan, loadWeek } from '../support/plans';
import {
  startTestBackend,
  TEST_START_MS,
  TEST_WEEK_ID as weekId,
  type TestUser,
} from '../support/test-backend';

const backend = await startTestBackend();
await backend.importFlyers();
afterAll(() => backend.stop());

const owner = await backend.createUser({ tier: 'family' });
const member = await backend.createUser({ ownerUserId: owner.userId, settings: null });
const freeUser = await backend.createUser({
  settings: { storeIds: [...STORE_IDS], maxStoreCount: 8 },
});

function createCase(endpoint: Endpoint, input: object = {}): [string, Endpoint, object] {
  return [getEndpointPath(endpoint), endpoint, { weekId, ...input }];
}

const paidOwnerCases = [
  createCase(swapDishEndpoint, { position: 'dinnerA', recipeId: 'minestrone' }),
  createCase(getSwapAlternativesEndpoint, { position: 'dinnerA' }),
  createCase(cheapestWeekEndpoint),
  createCase(undoPlanChangeEndpoint, { revision: 1 }),
];

async function setProTier({ userId }: TestUser, isActive: boolean): Promise<void> {
  const { database } = backend.services;
  const tierExpiresAt = isActive ? TEST_START_MS * 2 : TEST_START_MS - 1;
  await database.runTransaction(async (transaction) => {
    updateUser(database, userId, { tier: 'pro', tierExpiresAt }, transaction);
  });
}

test.each([...paidOwnerCases, createCase(compareStoreCountsEndpoint)])(
  '%s fails with paid-tier-required for a free user',
  async (_path, endpoint, input) => {
    await expect(freeUser.call(endpoint, input)).rejects.toMatchObject({
      code: 'paid-tier-required',
    });
  },
);

test.each([
  ...paidOwnerCases,
  createCase(generatePlanEndpoint),
  createCase(adjustWeekEndpoint, { adjustments: NO_ADJUSTMENTS }),
])('%s fails with owner-required for a family member', async (_path, endpoint, input) => {
  await expect(member.call(endpoint, input)).rejects.toMatchObject({ code: 'owner-required' });
});

test('generatePlan fails with invalid-request when the body names another user', async () => {
  const { data } = await freeUser.send(generatePlanEndpoint, { weekId, userId: owner.userId });
  expect(data).toMatchObject({ error: { code: 'invalid-request' } });
});

test('generatePlan fails with not-found for an archived week', async () => {
  const request = owner.call(generatePlanEndpoint, { weekId: addWeeks(weekId, -1) });
  await expect(request).rejects.toMatchObject({ code: 'not-found' });
});

test('getPlans sends no purchase lines to a free user', async () => {
  expect((await loadPlan(freeUser)).items).toEqual([]);
});

test('getPlans sends no loyalty price to a free user', async () => {
  expect(JSON.stringify(await loadPlan(freeUser))).not.toContain('"loyaltyOnly":true');
});

test('getPlans returns the owner’s plan to a family member', async () => {
  expect(await loadPlan(member)).toEqual(await loadPlan(owner));
});

test('setCooked marks a dish only for the member who cooked it', async () => {
  const recipeIds = [getDish(await loadPlan(member), 'dinnerA').recipeId];
  await member.call(setCookedEndpoint, { weekId, recipeIds, isCooked: true });
  expect((await loadWeek(member)).cookedRecipeIds).toEqual(recipeIds);
  expect((await loadWeek(owner)).cookedRecipeIds).toEqual([]);
});

test('setFeedback leaves the owner’s feedback unchanged when a member likes a dish', async () => {
  const { recipeId } = getDish(await loadPlan(member), 'dinnerA');
  await member.call(setFeedbackEndpoint, { recipeId, isLiked: true });
  expect(await owner.call(getFeedbackEndpoint, {})).toEqual({ feedback: [] });
});

test('getPlans returns the full week with the cooked dinner once a tier is bought', async () => {
  const user = await backend.createUser();
  const recipeIds = listDinnerIds(await loadPlan(user)).slice(0, 1);
  await user.call(setCookedEndpoint, { weekId, recipeIds, isCooked: true });
  await setProTier(user, true);
  expect(await loadWeek(user)).toMatchObject({
    plan: { scope: 'full' },
    cookedRecipeIds: recipeIds,
  });
});

test('getPlans returns only 3 slots once the tier has lapsed', async () => {
  const user = await backend.createUser({ tier: 'pro' });
  await loadPlan(user);
  await setProTier(user, false);
  expect((await loadPlan(user)).slots).toHaveLength(3);
});

test('getPlans returns the same full plan after a lapse and a renewal', async () => {
  const user = await backend.createUser({ tier: 'pro' });
  const plan = await loadPlan(user);
  await setProTier(user, false);
  await user.call(generatePlanEndpoint, { weekId });
  await setProTier(user, true);
  expect(await loadPlan(user)).toEqual(plan);
});
