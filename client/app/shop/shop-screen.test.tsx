import { getPlansEndpoint } from '@sparegryde/domain/api/plan';
import { formatPrice } from '@sparegryde/domain/money';
import { listOwnItems, listTickedIngredientIds } from '@sparegryde/domain/shopping/entries';
import { createEmptyList, mergeChanges } from '@sparegryde/domain/shopping/merge';
import {
  applyEdits,
  createChange,
  createTickEdit,
  getLine,
  listLines,
} from '@sparegryde/domain/testing/sample-list';
import { createSamplePlanWeek } from '@sparegryde/domain/testing/sample-plan';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';
import { buildProfile } from '../../testing/profile-builder';
import { renderShop, SHOP_LIST, SHOP_PLAN } from '../../testing/render-shop';
import { fillField, pressButton } from '../../testing/user-actions';

const LIST_WITH_ITEM = applyEdits(SHOP_LIST, { kind: 'own-item', key: 'item', value: 'bleer' });

async function pressCheckbox(name: string): Promise<void> {
  await fireEvent.press(await screen.findByRole('checkbox', { name }));
}

test('a deal’s row shows its packs, expiry, flyer name and dish', async () => {
  await renderShop();
  const { packs } = getLine(SHOP_LIST, 'minced-beef').product;
  expect(await screen.findByRole('checkbox', { name: 'Minced beef' })).toHaveTextContent(
    new RegExp(`${packs} × 400 g.*deal until Sunday.*Hakket oksekød 8-12%.* · .+`),
  );
});

test('the footer shows the plan’s total', async () => {
  await renderShop();
  expect(
    await screen.findByLabelText(`Total ${formatPrice(SHOP_PLAN.totalOre)}`),
  ).toBeOnTheScreen();
});

test('a tick adds the line to the running total and is sent at once', async () => {
  const { server } = await renderShop();
  await pressCheckbox('Rice');
  expect(screen.getByText('In the basket 16,00 kr.')).toBeOnTheScreen();
  expect(listTickedIngredientIds(server.list)).toEqual(['rice']);
});

test('a row names the member who ticked it', async () => {
  const change = createChange(createTickEdit(getLine(SHOP_LIST, 'rice')));
  const members = [
    ...buildProfile().members,
    { userId: 'user-2', displayName: 'Jonas', isOwner: false },
  ];
  await renderShop({
    list: mergeChanges(SHOP_LIST, [change], 'user-2', 0).list,
    profile: buildProfile({ tier: 'family', members }),
  });
  expect(await screen.findByRole('checkbox', { name: 'Rice' })).toHaveTextContent(
    /ticked by Jonas/,
  );
});

test('the footer says so when every line is ticked', async () => {
  await renderShop({ list: applyEdits(SHOP_LIST, ...listLines(SHOP_LIST).map(createTickEdit)) });
  expect(await screen.findByText('You have everything')).toBeOnTheScreen();
});

test('an own item is added with its name trimmed', async () => {
  const { server } = await renderShop();
  await pressButton('Add an item');
  await fillField('Item', ' bleer ');
  await pressButton('Add');
  await waitFor(() => expect(listOwnItems(server.list)).toMatchObject([{ name: 'bleer' }]));
});

test('an own item with no name shows an error', async () => {
  await renderShop();
  await pressButton('Add an item');
  await pressButton('Add');
  expect(await screen.findByText(/Write what you need/)).toBeOnTheScreen();
});

test('typed text is kept when the add sheet is closed and opened again', async () => {
  await renderShop();
  await pressButton('Add an item');
  await fillField('Item', 'tandpas');
  await pressButton('Close');
  await pressButton('Add an item');
  expect(screen.getByLabelText('Item')).toHaveDisplayValue('tandpas');
});

test('an own item can be renamed', async () => {
  await renderShop({ list: LIST_WITH_ITEM });
  await pressButton('Edit bleer');
  await fillField('Item', 'bleer str. 4');
  await pressButton('Save');
  expect(await screen.findByRole('checkbox', { name: 'bleer str. 4' })).toBeOnTheScreen();
});

test('an own item can be deleted', async () => {
  const { server } = await renderShop({ list: LIST_WITH_ITEM });
  await pressButton('Edit bleer');
  await pressButton('Delete');
  expect(listOwnItems(server.list)).toEqual([]);
});

test('“I already have it all” takes the line off the list', async () => {
  await renderShop();
  await pressButton('More about Rice');
  await pressButton('I already have it all');
  expect(screen.queryByRole('checkbox', { name: 'Rice' })).toBeNull();
});

test('an amount at home reduces the packs', async () => {
  const { server } = await renderShop();
  await pressButton('More about Minced beef');
  await fillField('Or how much do you have?', '400');
  await pressButton('Save');
  const expectedPackCount = getLine(SHOP_LIST, 'minced-beef').product.packs - 1;
  await waitFor(() =>
    expect(getLine(server.list, 'minced-beef').product.packs).toBe(expectedPackCount),
  );
});

test('an amount at home that is not a number shows an error', async () => {
  await renderShop();
  await pressButton('More about Rice');
  await fillField('Or how much do you have?', 'a bit');
  await pressButton('Save');
  expect(await screen.findByText(/Enter a number above 0/)).toBeOnTheScreen();
});

test('one tap takes last week’s leftovers as already at home', async () => {
  const carryOver = { untickedItems: [], leftovers: [{ ingredientId: 'rice', grams: 900 }] };
  await renderShop({ list: { ...SHOP_LIST, carryOver } });
  await pressButton('I still have it');
  expect(screen.queryByRole('checkbox', { name: 'Rice' })).toBeNull();
});

test('one tap adds a staple to the list', async () => {
  await renderShop();
  await pressButton('Check that you have');
  await pressCheckbox('Buy Rapeseed oil');
  await pressButton('Done');
  expect(await screen.findByRole('button', { name: 'More about Rapeseed oil' })).toBeOnTheScreen();
});

test('sharing hands the list to the system as text', async () => {
  const share = jest
    .spyOn(Share, 'share')
    .mockResolvedValue({ action: 'sharedAction', activityType: undefined });
  await renderShop({ list: LIST_WITH_ITEM });
  await pressButton('Share the list');
  expect(share).toHaveBeenCalledWith({
    message: expect.stringMatching(/☐ bleer\n\nNetto\n[^]*☐ Rice, 1 × 1 kg, 16,00 kr\./),
  });
});

test('a list that is opened before Plan makes the plan and then fills in', async () => {
  let resolvePlan = (): void => undefined;
  const planMade = new Promise<void>((resolve) => (resolvePlan = resolve));
  const { server } = await renderShop({
    list: { ...createEmptyList(SHOP_LIST), revision: 1 },
    configureServices: ({ api }) =>
      api.setHandler(getPlansEndpoint, async () => {
        await planMade;
        return { weeks: [createSamplePlanWeek(SHOP_PLAN)], feedback: [] };
      }),
  });
  server.list = { ...SHOP_LIST, revision: 2 };
  resolvePlan();
  expect(await screen.findByRole('checkbox', { name: 'Rice' })).toBeOnTheScreen();
});
