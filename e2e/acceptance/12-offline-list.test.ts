import { listTickedIngredientIds } from '@sparegryde/domain/shopping/entries';
import { expect, test } from 'vitest';
import { setOffline } from '../support/browser';
import { openScopedApp } from '../support/scoped-app';
import { startScopedBackend } from '../support/scoped-backend';
import { getListRow, openShop } from '../support/shop-page';
import { getList } from '../support/shopping';

const HAS_STORED_LIST = `Object.keys(localStorage).some(
  (key) => key.endsWith('/shopping-lists') && localStorage[key].includes('shoppingDate'),
)`;

test('acceptance check 12: Shop opens offline from the cache, and a tick syncs after reconnecting', async () => {
  const backend = await startScopedBackend();
  await backend.importFlyers();
  const user = await backend.createUser({ tier: 'pro' });
  const countServerTicks = async (): Promise<number> =>
    listTickedIngredientIds(await getList(user)).length;
  const page = await openScopedApp({ backend, email: user.email });
  // The app stores the list by itself: Shop has not been opened yet.
  await page.waitForFunction(HAS_STORED_LIST);

  await setOffline(page, true);
  await openShop(page);
  await getListRow(page, 0).click();
  await page.getByText("You're offline · 1 change waiting").waitFor();
  expect(await getListRow(page, 0).isChecked()).toBe(true);
  expect(await countServerTicks()).toBe(0);

  await setOffline(page, false);
  await expect.poll(countServerTicks).toBe(1);
  expect(await getListRow(page, 0).isChecked()).toBe(true);
});
