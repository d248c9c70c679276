import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { openScopedApp } from '../support/scoped-app';
import { startScopedBackend } from '../support/scoped-backend';
import { getListRow, openShop } from '../support/shop-page';
import { createFamily } from '../support/shopping';

/** The check's own limit. The benchmark measures the latency. */
const SYNC_TIMEOUT_MS = 5000;

async function expectSharedTick(
  tickingPage: Page,
  otherPage: Page,
  rowIndex: number,
  name: string,
): Promise<void> {
  const otherRow = getListRow(otherPage, rowIndex);
  expect(await otherRow.isChecked()).toBe(false);
  await getListRow(tickingPage, rowIndex).click();
  await expect.poll(() => otherRow.isChecked(), { timeout: SYNC_TIMEOUT_MS }).toBe(true);
  expect(await otherRow.innerText()).toContain(`ticked by ${name}`);
}

test('acceptance check 9: a tick on either phone shows on the other within 5 s', async () => {
  const backend = await startScopedBackend();
  await backend.importFlyers();
  const { owner, member } = await createFamily(backend);
  const ownerPage = await openScopedApp({ backend, email: owner.email });
  const memberPage = await openScopedApp({ backend, email: member.email });
  for (const page of [ownerPage, memberPage]) {
    await openShop(page);
    await getListRow(page, 1).waitFor();
  }

  await expectSharedTick(ownerPage, memberPage, 0, 'Ida');
  await expectSharedTick(memberPage, ownerPage, 1, 'Jonas');
});
