import type { Locator, Page } from 'playwright-core';

export async function openShop(page: Page): Promise<void> {
  await page.getByRole('tab', { name: /Shop|Indkøb/ }).click();
}

export function getListRow(page: Page, rowIndex: number): Locator {
  return page.getByRole('checkbox').nth(rowIndex);
}
