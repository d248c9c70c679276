import { expect, test } from 'vitest';
import { getDinnerCard, readDishName } from '../support/plan-page';
import { openScopedApp } from '../support/scoped-app';
import { startScopedBackend } from '../support/scoped-backend';

test('acceptance check 10: a dish that is skipped twice is absent after regenerating', async () => {
  const backend = await startScopedBackend();
  await backend.importFlyers();
  const user = await backend.createUser({ tier: 'pro' });
  const page = await openScopedApp({ backend, email: user.email });
  const card = getDinnerCard(page, 0);
  const skippedDishName = await readDishName(card);

  await card.getByRole('button', { name: 'Skip:' }).click();
  await page.getByText('Skip it again to hide it').waitFor();
  await card.getByRole('button', { name: 'Skip:' }).click();
  await page.getByText('Hidden from new plans').waitFor();
  await page.getByRole('button', { name: 'New plan' }).click();
  await page.getByRole('button', { name: 'Make a new plan' }).click();
  await page.getByText('Your new plan is ready').waitFor();

  const dishNames = await page.getByTestId('dish-name').allInnerTexts();
  expect(dishNames.length).toBeGreaterThan(0);
  expect(dishNames).not.toContain(skippedDishName);
});
