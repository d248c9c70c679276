import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderShop } from '../../testing/render-shop';
import { flushPromises } from '../../testing/sync-device';
import * as shoppingListModule from './shopping-list';
import * as tickRowModule from './tick-row';
import * as totalsFooterModule from './totals-footer';

test('a tick re-renders its row and the totals, not the list', async () => {
  const renderList = jest.spyOn(shoppingListModule, 'ShoppingList');
  const renderRow = jest.spyOn(tickRowModule, 'TickRow');
  const renderTotals = jest.spyOn(totalsFooterModule, 'TotalsFooter');
  await renderShop();
  const riceRow = await screen.findByRole('checkbox', { name: 'Rice' });
  await act(flushPromises);
  expect(renderList).toHaveBeenCalled();
  jest.clearAllMocks();

  // The tick is shown, sent, and confirmed by a response that holds the whole list.
  await fireEvent.press(riceRow);
  await act(flushPromises);

  expect(renderRow.mock.calls.map(([{ name }]) => name)).toEqual(['Rice']);
  expect(renderTotals).toHaveBeenCalledTimes(1);
  expect(renderList).not.toHaveBeenCalled();
});
