import { expect, test } from 'vitest';
import { getDinnerCard, readDishName, swipeLeft } from '../support/plan-page';
import { openScopedApp } from '../support/scoped-app';
import { startScopedBackend } from '../support/scoped-backend';

test('a subscriber swipes a dinner, swaps it and undoes the swap', async () => {
  const backend = await startScopedBackend();
  await backend.importFlyers();
  const user = await backend.createUser({ tier: 'pro' });
  const page = await openScopedApp({ backend, email: user.email });
  const card = getDinnerCard(page, 0);
  const originalDishName = await readDishName(card);

  await swipeLeft(page, card);
  await page.getByTestId('swipe-action-Swap').first().click();
  await page.getByTestId('swap-alternative').first().click();
  await expect.poll(() => readDishName(card)).not.toBe(originalDishName);

  await page.getByRole('button', { name: 'Undo the last change' }).click();
  await expect.poll(() => readDishName(card)).toBe(originalDishName);
});
