import { render } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { DISH_IMAGES, FALLBACK_DISH_IMAGES } from '../../assets/dishes/dish-images';
import { DishImage } from './dish-image';

// The Jest preset resolves every image file to the same value, so the index needs distinct ones.
jest.mock('../../assets/dishes/dish-images', () => ({
  DISH_IMAGES: new Map([['shakshuka', 1]]),
  FALLBACK_DISH_IMAGES: { dinner: 2, dessert: 3 },
}));
jest.mock('expo-image', () => ({ Image: jest.fn(() => null) }));

function getRenderedSource(): unknown {
  return jest.mocked(Image).mock.lastCall?.[0].source;
}

test('DishImage shows the bundled image when recipeId has artwork', async () => {
  await render(<DishImage recipeId="shakshuka" mealType="dinner" />);

  expect(getRenderedSource()).toBe(DISH_IMAGES.get('shakshuka'));
});

test('DishImage shows the fallback of mealType when recipeId has no artwork', async () => {
  await render(<DishImage recipeId="from-a-newer-server" mealType="dessert" />);

  expect(getRenderedSource()).toBe(FALLBACK_DISH_IMAGES.dessert);
});
