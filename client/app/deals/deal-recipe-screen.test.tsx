import { getDealRecipeEndpoint } from '@sparegryde/domain/api/deals';
import { createTestRecipe } from '@sparegryde/domain/testing/builders';
import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../testing/fake-services';
import { renderScreen } from '../../testing/render-screen';
import { pressButton } from '../../testing/user-actions';
import { DealRecipeScreen } from './deal-recipe-screen';

const RECIPE = createTestRecipe({
  servingsBase: 4,
  ingredients: [{ ingredientId: 'carrot', qty: 600, unit: 'g' }],
});
const NUTRITION = { kcal: 450, protein: 20, carb: 50, fibre: 9, addedSugar: 0, fat: 15 };

async function renderRecipe(): Promise<void> {
  const services = createFakeServices();
  services.api.setHandler(getDealRecipeEndpoint, () => ({
    recipe: RECIPE,
    nutrition: NUTRITION,
    allergens: ['milk' as const],
  }));
  await renderScreen(DealRecipeScreen, { services, params: { recipeId: RECIPE.id } });
}

test('DealRecipeScreen scales the ingredients to the household', async () => {
  await renderRecipe();
  expect(await screen.findByText('150 g')).toBeOnTheScreen();
});

test('DealRecipeScreen scales the ingredients to the chosen portions', async () => {
  await renderRecipe();
  await pressButton('Increase Portions');
  expect(screen.getByText('300 g')).toBeOnTheScreen();
});

test('DealRecipeScreen lists the allergens with the advice to check the pack', async () => {
  await renderRecipe();
  expect(await screen.findByText('Allergens: Milk. Always check the pack.')).toBeOnTheScreen();
});

test('DealRecipeScreen offers a retry when the recipe fails to load', async () => {
  await renderScreen(DealRecipeScreen, { params: { recipeId: RECIPE.id } });
  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});
