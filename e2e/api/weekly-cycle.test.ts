import {
  getArchivedPlanEndpoint,
  getHistoryEndpoint,
  getStreakEndpoint,
} from '@sparegryde/domain/api/history';
import {
  getFeedbackEndpoint,
  getPlansEndpoint,
  setCookedEndpoint,
  setFeedbackEndpoint,
} from '@sparegryde/domain/api/plan';
import type { WeekPlan } from '@sparegryde/domain/schemas/week-plan';
import { addWeeks, getDateInWeek, getTimestamp } from '@sparegryde/domain/week';
import { planCollection } from '@sparegryde/server/models/plans';
import sumBy from 'lodash/sumBy.js';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { loadNewestPlan } from '../support/plans';
import { startScopedBackend } from '../support/scoped-backend';
import { startTestBackend, TEST_WEEK_ID, type TestBackend } from '../support/test-backend';

const FIRST_WEEK_ID = '2026-W47';
const WEEK_COUNT = 14;
const SUNDAY_BEFORE = -1;
const SIMULATION_TIMEOUT_MS = 180_000;

function moveClock(backend: TestBackend, weekId: string, dayIndex: number): void {
  backend.setTime(getTimestamp(getDateInWeek(weekId, dayIndex), 9));
}

describe('after 14 weeks across 2026-W53', async () => {
  const backend = await startTestBackend();
  const user = await backend.createUser({ tier: 'pro' });
  const plans: WeekPlan[] = [];
  const hiddenWeekIds: string[] = [];
  let skippedRecipeId = '';
  afterAll(() => backend.stop());

  // Each week the flyers arrive on Sunday and the user cooks on Monday. In the first week the user
  // skips a dinner twice; once it is back, the user likes it.
  beforeAll(async () => {
    for (let weekIndex = 0; weekIndex < WEEK_COUNT; weekIndex += 1) {
      const weekId = addWeeks(FIRST_WEEK_ID, weekIndex);
      moveClock(backend, weekId, SUNDAY_BEFORE);
      await backend.importFlyers();
      const { feedback } = await user.call(getFeedbackEndpoint, {});
      if (feedback.some(({ hiddenUntil }) => hiddenUntil !== null)) {
        hiddenWeekIds.push(weekId);
      } else if (skippedRecipeId) {
        await user.call(setFeedbackEndpoint, { recipeId: skippedRecipeId, isLiked: true });
      }
      const plan = await loadNewestPlan(user);
      plans.push(plan);

      moveClock(backend, weekId, 0);
      const recipeId = plan.dishes.find(({ position }) => position === 'dinnerA')?.recipeId ?? '';
      await user.call(setCookedEndpoint, { weekId, recipeIds: [recipeId], isCooked: true });
      if (weekIndex === 0) {
        skippedRecipeId = recipeId;
        await user.call(setFeedbackEndpoint, { recipeId, skipCount: 2 });
      }
    }
  }, SIMULATION_TIMEOUT_MS);

  function listWeeksWithSkippedDish(): string[] {
    return plans
      .filter(({ dishes }) => dishes.some(({ recipeId }) => recipeId === skippedRecipeId))
      .map(({ weekId }) => weekId);
  }

  test('the streak is 14', async () => {
    expect(await user.call(getStreakEndpoint, {})).toMatchObject({ current: 14, best: 14 });
  });

  test('history lists the 12 newest archived weeks', async () => {
    const { weeks } = await user.call(getHistoryEndpoint, {});
    const expectedWeekIds = plans
      .slice(1, -1)
      .map(({ weekId }) => weekId)
      .reverse();
    expect(weeks.map(({ weekId }) => weekId)).toEqual(expectedWeekIds);
  });

  test('an archived plan opens with the dishes and prices of its week', async () => {
    const { plan } = await user.call(getArchivedPlanEndpoint, { weekId: '2026-W53' });
    expect(plan).toEqual(plans.find(({ weekId }) => weekId === '2026-W53'));
  });

  test('the hidden dish stays out of the plans for 8 weeks', () => {
    expect(hiddenWeekIds).toHaveLength(8);
    expect(listWeeksWithSkippedDish().filter((weekId) => hiddenWeekIds.includes(weekId))).toEqual(
      [],
    );
  });

  test('the hidden dish returns afterwards', () => {
    expect(listWeeksWithSkippedDish().length).toBeGreaterThan(1);
  });

  describe('and the next Sunday’s import', () => {
    beforeAll(async () => {
      moveClock(backend, addWeeks(FIRST_WEEK_ID, WEEK_COUNT), SUNDAY_BEFORE);
      await backend.importFlyers();
    });

    test('the plan beyond the 12 newest archived ones is deleted', async () => {
      const documents = await planCollection.findAllBy(
        backend.services.database,
        'userId',
        user.userId,
      );
      expect(documents.map(({ weekId }) => weekId).sort()).toEqual(
        plans.slice(1).map(({ weekId }) => weekId),
      );
    });

    test('savings by month still cover all 14 weeks', async () => {
      const { months } = await user.call(getHistoryEndpoint, {});
      expect(months.map(({ month }) => month)).toEqual([
        '2026-11',
        '2026-12',
        '2027-01',
        '2027-02',
      ]);
      expect(sumBy(months, 'savedOre')).toBe(
        sumBy(plans, 'baselineOre') - sumBy(plans, 'totalOre'),
      );
    });
  });
});

test('on Sunday the next week is ready beside the active one', async () => {
  const backend = await startScopedBackend();
  const user = await backend.createUser();
  await backend.importFlyers();
  await loadNewestPlan(user);
  moveClock(backend, TEST_WEEK_ID, 6);
  await backend.importFlyers();
  const { weeks } = await user.call(getPlansEndpoint, {});
  expect(weeks.map(({ status }) => status)).toEqual(['active', 'ready']);
});

test('a plan is archived after an absence with no scheduled run', async () => {
  const backend = await startScopedBackend();
  const user = await backend.createUser({ tier: 'pro' });
  await backend.importFlyers();
  await loadNewestPlan(user);
  moveClock(backend, addWeeks(TEST_WEEK_ID, 5), 2);
  expect((await user.call(getPlansEndpoint, {})).weeks).toMatchObject([{ state: 'no-offers' }]);
  expect((await user.call(getHistoryEndpoint, {})).weeks).toMatchObject([{ weekId: TEST_WEEK_ID }]);
});

test('a lapsed user’s history is locked but kept through the weekly cycle', async () => {
  const backend = await startScopedBackend();
  const tierExpiresAt = getTimestamp(getDateInWeek(TEST_WEEK_ID, 5), 0);
  const user = await backend.createUser({ tier: 'pro', tierExpiresAt });
  await backend.importFlyers();
  await loadNewestPlan(user);
  moveClock(backend, addWeeks(TEST_WEEK_ID, 20), SUNDAY_BEFORE);
  await backend.importFlyers();
  await expect(user.call(getHistoryEndpoint, {})).rejects.toMatchObject({
    code: 'paid-tier-required',
  });
  expect(
    await planCollection.findAllBy(backend.services.database, 'userId', user.userId),
  ).toHaveLength(1);
});
