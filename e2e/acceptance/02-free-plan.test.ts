import { expect, test } from 'vitest';
import { getDinnerCards, openDish, waitForPlan } from '../support/plan-page';
import { openScopedApp } from '../support/scoped-app';
import { startScopedBackend } from '../support/scoped-backend';

test('acceptance check 2: a free plan has 3 priced dinners with recipes, and other slots are locked', async () => {
  const backend = await startScopedBackend();
  await backend.importFlyers();
  const user = await backend.createUser({ tier: 'free' });
  const page = await openScopedApp({ backend, email: user.email });
  await waitForPlan(page);

  expect(await getDinnerCards(page).count()).toBe(3);
  expect(await page.getByTestId('dish-name').count()).toBe(3);
  expect(await page.getByRole('button', { name: /, with a subscription$/ }).count()).toBe(7);
  for (const card of await getDinnerCards(page).all()) {
    expect(await card.innerText()).toMatch(/\d+,\d{2}\s+kr\.\/portion/);
    await openDish(card);
    await page.getByRole('radio', { name: 'Steps' }).click();
    expect(await page.getByText(/min hands-on/).count()).toBeGreaterThan(0);
    await page.getByRole('button', { name: 'Back', exact: true }).click();
  }
});
