import { expect, test } from 'vitest';
import { createIngredientMap } from '../quantity';
import { createTestIngredient } from '../testing/builders';
import { createTestDeal } from '../testing/deal-builder';
import { createDealSearch } from './search-deals';

const searchDeals = createDealSearch(
  createIngredientMap([createTestIngredient({ id: 'egg', name: { da: 'Æg', en: 'Eggs' } })]),
);

const DEALS = [
  createTestDeal({ productName: 'Pålægssalat' }),
  createTestDeal({ productName: 'Frilandsæg', ingredientIds: ['egg'] }),
  createTestDeal({ productName: 'Danske blåbær' }),
  createTestDeal({ productName: 'Rødløg' }),
  createTestDeal({ productName: 'Logbog' }),
  createTestDeal({ productName: 'Frugtmarked', description: 'Pære eller banan' }),
];

function findNames(query: string): string[] {
  return searchDeals(DEALS, query).map(({ productName }) => productName);
}

test.each(['blåbær', 'BLÅBÆR', 'blaabaer', 'blabaer', 'blåbær'.normalize('NFD'), ' blå  danske '])(
  'searchDeals finds "Danske blåbær" for "%s"',
  (query) => {
    expect(findNames(query)).toEqual(['Danske blåbær']);
  },
);

test('searchDeals does not match o for a typed ø', () => {
  expect(findNames('løg')).toEqual(['Rødløg']);
});

test('searchDeals ranks a whole word above a part of a word', () => {
  expect(findNames('æg')).toEqual(['Frilandsæg', 'Pålægssalat']);
});

test("searchDeals matches an ingredient's English name", () => {
  expect(findNames('eggs')).toEqual(['Frilandsæg']);
});

test('searchDeals matches a word of the description', () => {
  expect(findNames('banan')).toEqual(['Frugtmarked']);
});

test('searchDeals returns every deal for a blank query', () => {
  expect(searchDeals(DEALS, ' ')).toEqual(DEALS);
});
