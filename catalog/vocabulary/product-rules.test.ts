import { expect, test } from 'vitest';
import { ingredientMap, ingredients } from '../ingredients';
import { INGREDIENT_BRANDS } from './brands';
import { PRODUCT_RULES } from './product-rules';

const matchableIds = [
  ...PRODUCT_RULES.flatMap(({ ingredientId }) => ingredientId ?? []),
  ...Object.keys(INGREDIENT_BRANDS),
];

test('the vocabulary names only ingredients of the catalog', () => {
  expect(matchableIds.filter((ingredientId) => !ingredientMap.has(ingredientId))).toEqual([]);
});

test('the vocabulary has a rule for every ingredient that is not a staple', () => {
  const missingIngredients = ingredients.filter(
    ({ id, isStaple }) => !isStaple && !matchableIds.includes(id),
  );
  expect(missingIngredients.map(({ id }) => id)).toEqual([]);
});
