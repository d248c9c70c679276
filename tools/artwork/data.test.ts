import { ingredients } from '@sparegryde/catalog/ingredients';
import { recipes } from '@sparegryde/catalog/recipes';
import { MEAL_TYPES } from '@sparegryde/domain/schemas/recipe';
import difference from 'lodash/difference.js';
import { expect, test } from 'vitest';
import { loadArtworkData } from './data';
import { PARTS } from './parts/library';
import type { Layer } from './schema';

const data = loadArtworkData();

function listPartNames(layer: Layer): string[] {
  if ('copies' in layer) return layer.layers.flatMap(listPartNames);
  return 'surface' in layer ? [layer.surface] : layer.pieces;
}

test('loadArtworkData returns one dish for each recipe and no other', () => {
  expect(Object.keys(data.dishes).sort()).toEqual(recipes.map((recipe) => recipe.id).sort());
});

test('loadArtworkData returns one fallback for each meal type', () => {
  expect(Object.keys(data.fallbacks).sort()).toEqual([...MEAL_TYPES].sort());
});

test('loadArtworkData returns one icon for each ingredient and no other', () => {
  expect(Object.keys(data.ingredientIcons).sort()).toEqual(
    ingredients.map((ingredient) => ingredient.id).sort(),
  );
});

test('loadArtworkData returns different layers for every dish', () => {
  const layerLists = Object.values(data.dishes).map((dish) => JSON.stringify(dish.layers));

  expect(new Set(layerLists).size).toBe(layerLists.length);
});

test('PARTS has no part that the artwork data leaves unused', () => {
  const dishes = [...Object.values(data.dishes), ...Object.values(data.fallbacks)];
  const layers = [...dishes, ...Object.values(data.ingredientIcons)].flatMap((artwork) =>
    'layers' in artwork ? artwork.layers : [],
  );
  const usedNames = [...layers.flatMap(listPartNames), ...dishes.flatMap((dish) => dish.props)];

  expect(difference([...PARTS.keys()], usedNames)).toEqual([]);
});
