import { expect, test } from 'vitest';
import { getDinnerCard, getDinnerCards, readDishName, waitForPlan } from '../support/plan-page';
import { openScopedApp } from '../support/scoped-app';
import { startScopedBackend } from '../support/scoped-backend';

const COOK_DAYS = [0, 2, 4, 5];

test('acceptance check 5: each of 4 cook slots is followed by its leftover the next day', async () => {
  const backend = await startScopedBackend();
  await backend.importFlyers();
  const user = await backend.createUser({ tier: 'pro' });
  const page = await openScopedApp({ backend, email: user.email });
  await waitForPlan(page);

  expect(await getDinnerCards(page).filter({ hasText: 'Cook day' }).count()).toBe(4);
  for (const day of COOK_DAYS) {
    const cookCard = getDinnerCard(page, day);
    const leftoverCard = page
      .getByTestId(`day-${day + 1}`)
      .getByTestId(/^(dinner|lunch)-card$/)
      .filter({ has: page.getByText('Leftover', { exact: true }) });

    expect(await cookCard.innerText()).toContain('Cook day');
    expect(await readDishName(leftoverCard)).toBe(await readDishName(cookCard));
  }
});
