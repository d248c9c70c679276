import { setCookedEndpoint } from '@sparegryde/domain/api/plan';
import { createTestPerson } from '@sparegryde/domain/testing/builders';
import { createSamplePlanWeek } from '@sparegryde/domain/testing/sample-plan';
import { fireEvent, screen } from '@testing-library/react-native';
import { DishView } from '../../components/dish/dish-view';
import { planWeeksResource } from '../../stores/plan-store';
import { buildPlan, PLAN_WEEK_ID } from '../../testing/plan-fixtures';
import { renderScreen, setIsOnline } from '../../testing/render-screen';
import { pressButton } from '../../testing/user-actions';
import { DishDetailScreen } from './dish-detail-screen';

const plan = buildPlan({
  scope: 'free',
  persons: [
    createTestPerson(),
    createTestPerson({ id: 'alma', name: 'Alma', isChild: true, age: 5 }),
  ],
});

function renderDish(recipeId = 'beef-bolognese'): ReturnType<typeof renderScreen> {
  return renderScreen(DishDetailScreen, {
    params: { weekId: PLAN_WEEK_ID, recipeId },
    seedStores: () => planWeeksResource.setData([createSamplePlanWeek(plan)]),
  });
}

async function openTab(name: string): Promise<void> {
  await fireEvent.press(screen.getByRole('radio', { name }));
}

test('Ingredients scales 800 g for 4 portions to 300 g for an adult and a small child', async () => {
  await renderDish();

  expect(screen.getByText('For 1.5 portions')).toBeOnTheScreen();
  expect(screen.getByText('300 g')).toBeOnTheScreen();
});

test('Steps shows the steps and how to reheat while the device is offline', async () => {
  await setIsOnline(false);
  await renderDish();

  await openTab('Steps');

  expect(screen.getByText('Let everything simmer.')).toBeOnTheScreen();
  expect(screen.getByText('Heat until piping hot.')).toBeOnTheScreen();
});

test("Nutrition shows a child's half portion", async () => {
  await renderDish();

  await openTab('Nutrition');

  const portionKcal = plan.dishes[0]?.nutrition.kcal ?? 0;
  expect(screen.getByText(`${Math.round(portionKcal / 2)} kcal`)).toBeOnTheScreen();
});

test('Nutrition lists the allergens with the advice to check the pack', async () => {
  await renderDish();

  await openTab('Nutrition');

  expect(screen.getByText('Gluten')).toBeOnTheScreen();
  expect(screen.getByText('Always check the pack')).toBeOnTheScreen();
});

test("Price names the flyer's product and marks regular prices as estimates", async () => {
  await renderDish();

  await openTab('Price');

  expect(screen.getByText(/Hakket oksekød 8-12%/)).toBeOnTheScreen();
  expect(screen.getAllByText('Estimate')).toHaveLength(4);
});

test('DishDetailScreen shows the not-medical-advice line', async () => {
  await renderDish();

  expect(screen.getByText('Nutrition figures are not medical advice.')).toBeOnTheScreen();
});

test('Dinner club opens for the dish', async () => {
  const { onNavigate } = await renderDish();

  await pressButton('Dinner club');

  expect(onNavigate).toHaveBeenCalledWith('DinnerClub', {
    weekId: PLAN_WEEK_ID,
    recipeId: 'beef-bolognese',
  });
});

test('Mark as cooked saves the mark', async () => {
  const { services } = await renderDish();
  services.api.setHandler(setCookedEndpoint, ({ recipeIds }) => ({ cookedRecipeIds: recipeIds }));

  await pressButton('Mark as cooked');

  await screen.findByText(/Marked as cooked/);
  expect(screen.getByRole('button', { name: 'Cooked' })).toBeOnTheScreen();
});

test('DishDetailScreen says so when the dish has left the plan', async () => {
  await renderDish('cod-pie');

  expect(screen.getByText('This dish is no longer in your plan')).toBeOnTheScreen();
});

test('DishView shows a dish of any plan with Back as its only button', async () => {
  await renderScreen(() => <DishView plan={plan} recipeId="chicken-curry" />);

  expect(screen.getByRole('heading', { name: 'Chicken curry' })).toBeOnTheScreen();
  expect(screen.getByRole('button')).toHaveAccessibleName('Back');
});
