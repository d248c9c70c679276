import { findPlanMeal, type PlanMeal } from '@sparegryde/domain/plan-days';
import { screen } from '@testing-library/react-native';
import { buildPlan } from '../../testing/plan-fixtures';
import { renderScreen } from '../../testing/render-screen';
import { MealCard } from './meal-card';
import type { PreparedStorage } from './role-badge';

function getDinner(): PlanMeal {
  const meal = findPlanMeal(buildPlan(), 'chicken-curry');
  if (meal === null) throw new Error('The sample plan has no recipeId=chicken-curry');
  return meal;
}

async function renderCard(meal: PlanMeal, preparedStorage: PreparedStorage = null): Promise<void> {
  await renderScreen(() => (
    <MealCard meal={meal} preparedStorage={preparedStorage} onPress={jest.fn()} />
  ));
}

test.each<[PreparedStorage, string]>([
  [null, 'Cook day'],
  ['fridge', 'Reheat · in the fridge'],
  ['freezer', 'Reheat · in the freezer'],
])(
  'MealCard with preparedStorage %s shows the badge "%s"',
  async (preparedStorage, expectedLabel) => {
    await renderCard(getDinner(), preparedStorage);

    expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
  },
);

test("MealCard shows a cook day's freezer portions", async () => {
  const meal = getDinner();
  await renderCard({ ...meal, dish: { ...meal.dish, freezerPortions: 2 } });

  expect(screen.getByText(/\+2 for the freezer/)).toBeOnTheScreen();
});

test('MealCard marks a dish that comes from freezer stock', async () => {
  const meal = getDinner();
  await renderCard({
    ...meal,
    slot: { ...meal.slot, role: 'leftover', isFromFreezer: true },
    session: null,
  });

  expect(screen.getByText('From the freezer')).toBeOnTheScreen();
});
