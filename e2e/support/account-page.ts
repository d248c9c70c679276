import type { Page } from 'playwright-core';
import { pressButton } from './browser';

export async function openMeRow(page: Page, rowName: string | RegExp): Promise<void> {
  await page.getByRole('tab', { name: /^(Me|Mig)$/ }).click();
  await pressButton(page, rowName);
}

export async function enterMailedCode(page: Page, code: string): Promise<void> {
  await page.locator('input[autocomplete="one-time-code"]').fill(code);
}

/** The dev menu is hidden from automated browsers, so this reloads the app as a manual one. */
export async function showDevMenu(page: Page): Promise<void> {
  await page.addInitScript("Object.defineProperty(navigator, 'webdriver', { value: false })");
  await page.reload();
}
