import { getStreakEndpoint } from '@sparegryde/domain/api/history';
import { setCookedEndpoint } from '@sparegryde/domain/api/plan';
import { addWeeks, getDateInWeek, getTimestamp } from '@sparegryde/domain/week';
import { expect, test } from 'vitest';
import { loadPlan } from '../support/plans';
import { openScopedApp } from '../support/scoped-app';
import { startScopedBackend } from '../support/scoped-backend';
import { TEST_WEEK_ID } from '../support/test-backend';

function getMondayMs(weeksAgo: number): number {
  return getTimestamp(getDateInWeek(addWeeks(TEST_WEEK_ID, -weeksAgo), 0), 9);
}

test('acceptance check 11: a streak of 3 shows 0 and best 3 after a full week with no activity', async () => {
  const backend = await startScopedBackend();
  const user = await backend.createUser();
  for (const weeksAgo of [4, 3, 2]) {
    backend.setTime(getMondayMs(weeksAgo));
    await backend.importFlyers();
    const { weekId, dishes } = await loadPlan(user);
    const recipeIds = dishes.map(({ recipeId }) => recipeId);
    await user.call(setCookedEndpoint, { weekId, recipeIds, isCooked: true });
  }
  expect(await user.call(getStreakEndpoint, {})).toMatchObject({ current: 3 });

  backend.setTime(getMondayMs(0));
  const page = await openScopedApp({ backend, email: user.email });
  await page.getByRole('tab', { name: 'Me' }).click();

  const streak = page.getByLabel(/^Streak: .*, best/);
  expect(await streak.innerText()).toMatch(/\b0\s+best 3 weeks$/);
});
