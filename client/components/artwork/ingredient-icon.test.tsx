import { render } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { CATEGORY_ICONS, INGREDIENT_ICONS } from '../../assets/ingredients/ingredient-icons';
import { IngredientIcon } from './ingredient-icon';

// The Jest preset resolves every image file to the same value, so the index needs distinct ones.
jest.mock('../../assets/ingredients/ingredient-icons', () => ({
  INGREDIENT_ICONS: new Map([['carrot', 1]]),
  CATEGORY_ICONS: { produce: 2, other: 3 },
}));
jest.mock('expo-image', () => ({ Image: jest.fn(() => null) }));

test.each([
  ['its own icon', 'carrot', INGREDIENT_ICONS.get('carrot')],
  ['the category icon', 'from-a-newer-server', CATEGORY_ICONS.produce],
  ['the category icon', null, CATEGORY_ICONS.produce],
])('IngredientIcon shows %s when ingredientId is %s', async (_, ingredientId, expectedSource) => {
  await render(<IngredientIcon ingredientId={ingredientId} category="produce" size={32} />);

  expect(jest.mocked(Image).mock.lastCall?.[0].source).toBe(expectedSource);
});
