import { roundOre } from '@sparegryde/domain/money';
import type { Locator } from 'playwright-core';
import { expect, test } from 'vitest';
import { getDinnerCards, openDish } from '../support/plan-page';
import { openScopedApp } from '../support/scoped-app';
import { startScopedBackend } from '../support/scoped-backend';

async function readOre(price: Locator): Promise<number> {
  return Number((await price.innerText()).replace(/\D/g, ''));
}

test('acceptance check 7: dinner club stays within 4–40 people and divides the total by 40', async () => {
  const backend = await startScopedBackend();
  await backend.importFlyers();
  const user = await backend.createUser({ tier: 'free' });
  const page = await openScopedApp({ backend, email: user.email });
  await openDish(getDinnerCards(page).first());
  await page.getByRole('button', { name: 'Dinner club' }).click();
  const peopleField = page.getByRole('textbox', { name: 'People' });

  await page.getByRole('button', { name: 'Decrease number of people' }).click({ force: true });
  expect(await peopleField.inputValue()).toBe('4');

  await peopleField.fill('50');
  expect(await peopleField.inputValue()).toBe('40');
  const totalOre = await readOre(page.getByText(/in whole packs$/));
  expect(totalOre).toBeGreaterThan(0);
  expect(await readOre(page.getByTestId('price-per-person'))).toBe(roundOre(totalOre / 40));
});
