import { expect, test } from 'vitest';
import { formatKitchenAmount, formatPackSize, scaleRecipeIngredients } from './kitchen-amount';
import { createTestRecipe } from './testing/builders';

test.each([
  [2, 'pcs', 'da', '2 stk.'],
  [1.5, 'tbsp', 'da', '1½ spsk.'],
  [1.5, 'tbsp', 'en', '1½ tbsp'],
  [0.33, 'tbsp', 'da', '1 tsk.'],
  [0.2 * 3 * 1000, 'ml', 'da', '0,6 l'],
  [600, 'ml', 'en', '0.6 l'],
  [250, 'ml', 'da', '2½ dl'],
  [250, 'ml', 'en', '250 ml'],
  [1219, 'g', 'da', '1,2 kg'],
  [998, 'g', 'da', '1 kg'],
  [1, 'slice', 'da', '1 skive'],
  [3, 'clove', 'en', '3 cloves'],
] as const)('formatKitchenAmount formats %d %s in %s as %s', (qty, unit, language, expected) => {
  expect(formatKitchenAmount(qty, unit, language)).toBe(expected);
});

test.each([
  [0.25, 'g', '0,3 g'],
  [0.001, 'ml', '0,1 ml'],
  [0.01, 'pcs', '¼ stk.'],
  [0.01, 'tbsp', '¼ tsk.'],
] as const)('formatKitchenAmount shows a visible amount for %d %s', (qty, unit, expected) => {
  expect(formatKitchenAmount(qty, unit, 'da')).toBe(expected);
});

test.each([
  [454, 'g', '454 g'],
  [1250, 'g', '1,25 kg'],
  [330, 'ml', '330 ml'],
  [10, 'pcs', '10 stk.'],
] as const)('formatPackSize formats %d %s exactly as %s', (packSize, unit, expected) => {
  expect(formatPackSize(packSize, unit, 'da')).toBe(expected);
});

test('scaleRecipeIngredients returns 5 eggs for 3 portions of a recipe with 5 eggs per 3', () => {
  const ingredients = [{ ingredientId: 'egg', qty: 5, unit: 'pcs' } as const];
  expect(scaleRecipeIngredients(createTestRecipe({ servingsBase: 3, ingredients }), 3)).toEqual(
    ingredients,
  );
});
