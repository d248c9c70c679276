import { formatPrice } from '@sparegryde/domain/money';
import type { StoredShoppingList } from '@sparegryde/domain/schemas/shopping-list';
import { applyEdits, getLine, tickIngredient } from '@sparegryde/domain/testing/sample-list';
import { screen } from '@testing-library/react-native';
import { buildProfile } from '../../testing/profile-builder';
import { renderScreen } from '../../testing/render-screen';
import { seedListCache, SHOP_LIST, SHOP_PLAN } from '../../testing/render-shop';
import { ListTotalNote } from './list-total-note';

function renderNote(cachedList?: StoredShoppingList): ReturnType<typeof renderScreen> {
  return renderScreen(() => <ListTotalNote plan={SHOP_PLAN} />, {
    profile: buildProfile({ tier: 'pro' }),
    seedStores: () => cachedList && seedListCache(cachedList),
  });
}

test('ListTotalNote shows the list total when an ingredient is at home', async () => {
  const { lineOre, purchasedGrams } = getLine(SHOP_LIST, 'rice').product;
  await renderNote(applyEdits(SHOP_LIST, { kind: 'at-home', key: 'rice', value: purchasedGrams }));

  const expectedText = `Your shopping list comes to ${formatPrice(SHOP_PLAN.totalOre - lineOre)}`;
  expect(screen.getByText(expectedText, { exact: false })).toBeOnTheScreen();
});

test('ListTotalNote shows nothing when a tick leaves the totals equal', async () => {
  await renderNote(tickIngredient(SHOP_LIST, 'rice'));

  expect(screen.queryByText(/Your shopping list/)).toBeNull();
});

test('ListTotalNote shows nothing when the list is not cached', async () => {
  await renderNote();

  expect(screen.queryByText(/Your shopping list/)).toBeNull();
});
