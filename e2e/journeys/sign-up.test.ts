import { getFunctionsUrl, LOOPBACK_HOST } from '@sparegryde/dev/addresses';
import { triggerFlyerImport } from '@sparegryde/dev/stack/backend';
import { TEST_PASSWORD } from '@sparegryde/dev/test-users';
import axios from 'axios';
import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { createUniqueEmail } from '../support/auth-emulator';
import { pressButton } from '../support/browser';
import { getDinnerCards, openDish, readDishName, waitForPlan } from '../support/plan-page';
import { openScopedApp } from '../support/scoped-app';
import { TEST_START_MS } from '../support/test-backend';

/** This journey has no in-process backend: the app calls the bundled functions in the emulator. */
async function prepareFunctionsEmulator(): Promise<void> {
  const offsetMs = TEST_START_MS - Date.now();
  await axios.put(`${getFunctionsUrl(LOOPBACK_HOST)}/devControl/clock`, { offsetMs });
  await triggerFlyerImport();
}

async function signUp(page: Page): Promise<void> {
  await pressButton(page, 'Create a free account');
  await page.getByRole('textbox', { name: 'E-mail' }).fill(createUniqueEmail());
  await page.locator('input[autocomplete="new-password"]').fill(TEST_PASSWORD);
  await pressButton(page, 'Create account');
}

async function completeOnboarding(page: Page): Promise<void> {
  await page.getByRole('checkbox', { name: 'Netto' }).click();
  await pressButton(page, 'Next');
  await page.getByRole('textbox', { name: 'Postcode' }).fill('8000');
  await pressButton(page, 'Next');
  await pressButton(page, 'Add yourself');
  await page.getByRole('textbox', { name: 'Name' }).fill('Ida');
  await page.getByRole('textbox', { name: 'Age' }).fill('34');
  await pressButton(page, 'Save');
  await pressButton(page, 'Next');
  await pressButton(page, 'Make my plan');
}

test('a new user signs up, completes onboarding and opens a priced dish of the plan', async () => {
  await prepareFunctionsEmulator();
  const page = await openScopedApp({});

  await signUp(page);
  await completeOnboarding(page);
  await waitForPlan(page);
  expect(await getDinnerCards(page).count()).toBe(3);

  const card = getDinnerCards(page).first();
  const dishName = await readDishName(card);
  await openDish(card);
  await page.getByRole('heading', { name: dishName }).waitFor();
  expect(await page.getByRole('heading', { name: 'For 1 portion' }).isVisible()).toBe(true);

  await page.getByRole('radio', { name: 'Price' }).click();
  await page.getByRole('heading', { name: 'On offer, per portion' }).waitFor();
  expect(await page.getByText(/^Netto −\d+%$/).count()).toBeGreaterThan(0);
});
