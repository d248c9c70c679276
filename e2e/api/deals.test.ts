import { recipeMap } from '@sparegryde/catalog/recipes';
import { getSampleRows } from '@sparegryde/dev/flyers/sample-rows';
import { SAMPLE_ADULTS, type AccountOptions } from '@sparegryde/dev/server/create-account';
import {
  getDealDishesEndpoint,
  getDealRecipeEndpoint,
  getDealsEndpoint,
  type WeekDeals,
} from '@sparegryde/domain/api/deals';
import { setFeedbackEndpoint } from '@sparegryde/domain/api/plan';
import { DAY_MS } from '@sparegryde/domain/clock';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { startScopedBackend } from '../support/scoped-backend';
import {
  startTestBackend,
  TEST_START_MS,
  TEST_WEEK_ID,
  type TestUser,
} from '../support/test-backend';

const backend = await startTestBackend();
await backend.importFlyers();
afterAll(() => backend.stop());

async function loadDeals(user: TestUser, revision?: string): Promise<WeekDeals> {
  const { weekDeals } = await user.call(getDealsEndpoint, { revision });
  if (!weekDeals) {
    throw new Error(`weekDeals must not be null (revision=${revision})`);
  }
  return weekDeals;
}

async function loadDealsAs(options: Partial<AccountOptions>): Promise<WeekDeals> {
  return loadDeals(await backend.createUser(options));
}

async function listDishIds(user: TestUser, ingredientIds: string): Promise<string[]> {
  const { dishes } = await user.call(getDealDishesEndpoint, { ingredientIds });
  return dishes.map(({ id }) => id);
}

test('getDeals gives a paid user one deal for every flyer row', async () => {
  const { deals } = await loadDealsAs({ tier: 'pro' });
  expect(deals).toHaveLength(getSampleRows(TEST_WEEK_ID).length);
});

test('getDeals sends a free user no loyalty price, also not in a description', async () => {
  const { deals } = await loadDealsAs({ tier: 'free' });
  expect(
    deals.filter((deal) => deal.loyaltyOnly || /app-pris|lidl plus/i.test(deal.description)),
  ).toEqual([]);
});

test('getDeals tells a free user how many loyalty prices a paid user gets', async () => {
  const paidDeals = await loadDealsAs({ tier: 'pro' });
  const { lockedPriceCounts } = await loadDealsAs({ tier: 'free' });
  expect(lockedPriceCounts.netto).toBe(
    paidDeals.deals.filter((deal) => deal.loyaltyOnly && deal.storeId === 'netto').length,
  );
});

test('getDeals returns no deals for the current revision', async () => {
  const user = await backend.createUser();
  const { revision } = await loadDeals(user);
  expect(await user.call(getDealsEndpoint, { revision })).toEqual({ weekDeals: null });
});

test("getDeals replaces a paid user's revision after the tier has lapsed", async () => {
  const user = await backend.createUser({ tier: 'pro', tierExpiresAt: TEST_START_MS + DAY_MS });
  const { revision } = await loadDeals(user);
  backend.setTime(TEST_START_MS + 2 * DAY_MS);
  onTestFinished(() => backend.setTime(TEST_START_MS));
  const { deals } = await loadDeals(user, revision);
  expect(deals.some((deal) => deal.loyaltyOnly)).toBe(false);
});

test('getDeals returns an empty week before the first import', async () => {
  const emptyBackend = await startScopedBackend();
  const weekDeals = await loadDeals(await emptyBackend.createUser());
  expect(weekDeals).toMatchObject({ deals: [], availableStoreIds: [] });
});

test('getDealDishes returns only dishes with the ingredient', async () => {
  const dishIds = await listDishIds(await backend.createUser(), 'carrot');
  expect(dishIds.length).toBeGreaterThan(0);
  for (const dishId of dishIds) {
    expect(recipeMap.get(dishId)?.ingredients).toContainEqual(
      expect.objectContaining({ ingredientId: 'carrot' }),
    );
  }
});

test('getDealDishes returns no egg dish to a household with an egg allergy', async () => {
  const persons = SAMPLE_ADULTS.map((person) => ({ ...person, allergens: ['eggs' as const] }));
  expect(await listDishIds(await backend.createUser({ persons }), 'egg')).toEqual([]);
});

test('getDealDishes leaves out a dish that the user has hidden', async () => {
  const user = await backend.createUser();
  const [recipeId = ''] = await listDishIds(user, 'carrot');
  await user.call(setFeedbackEndpoint, { recipeId, isLiked: false, skipCount: 2 });
  expect(await listDishIds(user, 'carrot')).not.toContain(recipeId);
});

test('getDealRecipe returns the recipe of a listed dish', async () => {
  const user = await backend.createUser();
  const [recipeId = ''] = await listDishIds(user, 'carrot');
  const { recipe } = await user.call(getDealRecipeEndpoint, { recipeId });
  expect(recipe).toEqual(recipeMap.get(recipeId));
});

test('getDealRecipe refuses an unknown recipe', async () => {
  const user = await backend.createUser();
  await expect(user.call(getDealRecipeEndpoint, { recipeId: 'unknown' })).rejects.toMatchObject({
    code: 'not-found',
  });
});
