import { expect, test } from 'vitest';
import type { ShoppingList } from '../schemas/shopping-list';
import { AISLES, type Store } from '../schemas/store';
import { applyEdits, createSampleList, getLine, tickIngredient } from '../testing/sample-list';
import { buildListView } from './list-view';

const STORE_FIELDS = {
  chain: 'Chain',
  name: 'Store',
  loyaltyAppName: null,
  websiteUrl: 'https://example.com',
};
const STORES: Store[] = [
  { ...STORE_FIELDS, id: 'lidl', aisleOrder: [...AISLES] },
  { ...STORE_FIELDS, id: 'netto', aisleOrder: [...AISLES].reverse() },
];
const LIST = createSampleList();
const LIST_WITH_LEFTOVERS = {
  ...LIST,
  carryOver: {
    untickedItems: [],
    leftovers: [
      { ingredientId: 'rice', grams: 400 },
      { ingredientId: 'quinoa', grams: 300 },
    ],
  },
};

function listLineIds(list: ShoppingList): string[] {
  return buildListView(list, STORES).storeGroups.flatMap(({ aisles }) =>
    aisles.flatMap(({ lines }) => lines.map(({ id }) => id)),
  );
}

test('buildListView orders the stores as the plan does', () => {
  expect(buildListView(LIST, STORES).storeGroups.map(({ store }) => store.id)).toEqual([
    'netto',
    'lidl',
  ]);
});

test('buildListView orders the aisles as the store does', () => {
  expect(buildListView(LIST, STORES).storeGroups[0]?.aisles.at(-1)?.aisle).toBe('produce');
});

test('buildListView keeps the order of the lines when one is ticked', () => {
  expect(listLineIds(tickIngredient(LIST, 'onion'))).toEqual(listLineIds(LIST));
});

test('buildListView adds a ticked line to the running total', () => {
  expect(buildListView(tickIngredient(LIST, 'salmon'), STORES).totals).toMatchObject({
    tickedCount: 1,
    tickedOre: getLine(LIST, 'salmon').product.lineOre,
  });
});

test('buildListView suggests only the leftovers that the week needs', () => {
  expect(buildListView(LIST_WITH_LEFTOVERS, STORES).suggestedLeftovers).toMatchObject([
    { ingredient: { id: 'rice' }, grams: 400 },
  ]);
});

test('buildListView does not suggest a leftover that was declined', () => {
  const list = applyEdits(LIST_WITH_LEFTOVERS, { kind: 'at-home', key: 'rice', value: null });
  expect(buildListView(list, STORES).suggestedLeftovers).toEqual([]);
});
