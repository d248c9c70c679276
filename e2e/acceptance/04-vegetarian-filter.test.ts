import { ingredientMap } from '@sparegryde/catalog/ingredients';
import { recipes } from '@sparegryde/catalog/recipes';
import { createPerson } from '@sparegryde/domain/portions';
import { getIngredient } from '@sparegryde/domain/quantity';
import { expect, test } from 'vitest';
import { waitForPlan } from '../support/plan-page';
import { openScopedApp } from '../support/scoped-app';
import { startScopedBackend } from '../support/scoped-backend';

const WEEK_MEAL_COUNT = 30;

test('acceptance check 4: no slot of a vegetarian plan contains meat or fish', async () => {
  const backend = await startScopedBackend();
  await backend.importFlyers();
  const person = createPerson({ id: 'adult-1', name: 'Ida', isChild: false, age: 34 });
  const user = await backend.createUser({
    tier: 'pro',
    persons: [{ ...person, goals: ['vegetarian'] }],
  });
  const page = await openScopedApp({ backend, email: user.email });
  await waitForPlan(page);

  const dishNames = await page.getByTestId('dish-name').allInnerTexts();
  const shownRecipes = dishNames.flatMap((dishName) =>
    recipes.filter(({ name }) => name.en === dishName),
  );
  const origins = shownRecipes.flatMap(({ ingredients }) =>
    ingredients.map(({ ingredientId }) => getIngredient(ingredientMap, ingredientId).origin),
  );

  expect(shownRecipes).toHaveLength(WEEK_MEAL_COUNT);
  expect(origins.filter((origin) => ['meat', 'fish', 'shellfish'].includes(origin))).toEqual([]);
});
