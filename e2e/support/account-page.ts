import type { Page } from 'playwright-core';

/** Presses the last button named `name`, which is the one in the topmost screen or sheet. */
export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).last().click();
}

export async function openMeRow(page: Page, rowName: string | RegExp): Promise<void> {
  await page.getByRole('tab', { name: /^(Me|Mig)$/ }).click();
  await pressButton(page, rowName);
}

export async function enterMailedCode(page: Page, code: string): Promise<void> {
  await page.locator('input[autocomplete="one-time-code"]').fill(code);
}

/** The dev menu is hidden from automated browsers, so this reloads the app as a manual one. */
export async function revealDevMenu(page: Page): Promise<void> {
  await page.addInitScript("Object.defineProperty(navigator, 'webdriver', { value: false })");
  await page.reload();
}
