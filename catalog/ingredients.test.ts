import { findGramsPerUnit } from '@sparegryde/domain/quantity';
import type { Ingredient } from '@sparegryde/domain/schemas/ingredient';
import { expect, test } from 'vitest';
import { loadIngredients } from './build/load-data';
import { findDuplicates } from './checks/find-duplicates';
import { ingredients } from './ingredients';

function findIds(predicate: (ingredient: Ingredient) => boolean): string[] {
  return ingredients.filter(predicate).map(({ id }) => id);
}

test('ingredients equals the YAML files (if not, run npm run catalog:build)', () => {
  expect(ingredients).toEqual(loadIngredients());
});

test('ingredient ids are unique across aisles', () => {
  expect(findDuplicates(ingredients.map(({ id }) => id))).toEqual([]);
});

test('every regularPack has a unit that converts to grams', () => {
  const ids = findIds(
    (ingredient) => findGramsPerUnit(ingredient, ingredient.regularPack.unit) === undefined,
  );
  expect(ids).toEqual([]);
});

test('only water has a regular price of 0', () => {
  expect(findIds(({ regularPack }) => regularPack.priceOre === 0)).toEqual(['water']);
});

test('every ingredient of origin fish declares the fish allergen', () => {
  const ids = findIds(({ origin, allergens }) => origin === 'fish' && !allergens.includes('fish'));
  expect(ids).toEqual([]);
});

test('every ingredient of origin shellfish declares crustaceans or molluscs', () => {
  const ids = findIds(
    ({ origin, allergens }) =>
      origin === 'shellfish' &&
      !allergens.includes('crustaceans') &&
      !allergens.includes('molluscs'),
  );
  expect(ids).toEqual([]);
});

test('every ingredient in the meat-fish aisle has a rawCategory', () => {
  expect(findIds(({ aisle, rawCategory }) => aisle === 'meat-fish' && !rawCategory)).toEqual([]);
});

test('every unprocessed ingredient with over 50 g of added sugar is a sweetener', () => {
  const ids = findIds(
    ({ per100g, processed, isSweetener }) => per100g.addedSugar > 50 && !processed && !isSweetener,
  );
  expect(ids).toEqual([]);
});
