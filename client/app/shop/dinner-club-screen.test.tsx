import { calculateDinnerClub } from '@sparegryde/domain/dinner-club';
import { formatPrice } from '@sparegryde/domain/money';
import { getRecipe } from '@sparegryde/domain/pricing/needs';
import type { Tier } from '@sparegryde/domain/schemas/user';
import { listDinnerClubs } from '@sparegryde/domain/shopping/needs';
import { createSamplePlan, createSamplePlanWeek } from '@sparegryde/domain/testing/sample-plan';
import { fireEvent, screen } from '@testing-library/react-native';
import { planWeeksResource } from '../../stores/plan-store';
import { createFakeServices } from '../../testing/fake-services';
import { createListServer } from '../../testing/list-server';
import { buildProfile, TEST_USER } from '../../testing/profile-builder';
import { renderScreen } from '../../testing/render-screen';
import { SHOP_LIST, SHOP_PLAN, type RenderedShop } from '../../testing/render-shop';
import { pressButton } from '../../testing/user-actions';
import { DinnerClubScreen } from './dinner-club-screen';

const RECIPE_ID = 'chicken-curry';

async function renderDinnerClub(tier: Tier = 'pro', recipeId = RECIPE_ID): Promise<RenderedShop> {
  const { weekId } = SHOP_PLAN;
  const plan = tier === 'free' ? createSamplePlan({ weekId, scope: 'free' }) : SHOP_PLAN;
  const services = createFakeServices();
  const server = createListServer(SHOP_LIST, services.clock);
  server.connect(services.api, TEST_USER.id);
  const renderedScreen = await renderScreen(DinnerClubScreen, {
    services,
    profile: buildProfile({ tier }),
    params: { weekId, recipeId },
    seedStores: () => planWeeksResource.setData([createSamplePlanWeek(plan)]),
  });
  return { ...renderedScreen, server };
}

function getPeopleField(): ReturnType<typeof screen.getByLabelText> {
  return screen.getByLabelText('People');
}

test('minus leaves the count at 4', async () => {
  await renderDinnerClub();
  await pressButton('Decrease number of people');
  expect(getPeopleField()).toHaveDisplayValue('4');
});

test('entering 50 gives 40 people and their price per person', async () => {
  await renderDinnerClub();
  await fireEvent.changeText(getPeopleField(), '50');
  const quote = calculateDinnerClub(SHOP_PLAN, getRecipe(SHOP_PLAN.recipes, RECIPE_ID), 40);
  expect(getPeopleField()).toHaveDisplayValue('40');
  expect(screen.getByText(formatPrice(quote.pricePerPersonOre))).toBeOnTheScreen();
});

test('a first digit below 4 stays while typing and becomes 4 on blur', async () => {
  await renderDinnerClub();
  await fireEvent.changeText(getPeopleField(), '1');
  expect(getPeopleField()).toHaveDisplayValue('1');
  await fireEvent(getPeopleField(), 'blur');
  expect(getPeopleField()).toHaveDisplayValue('4');
});

test('a free user can calculate, and adding opens the paywall', async () => {
  const { onNavigate } = await renderDinnerClub('free');
  await pressButton('Increase number of people');
  expect(screen.getByText('Ingredients for 5')).toBeOnTheScreen();
  await pressButton('Add to shopping list');
  expect(onNavigate).toHaveBeenCalledWith('Paywall', undefined);
});

test('adding puts the dinner club on the list', async () => {
  const { server } = await renderDinnerClub();
  await fireEvent.changeText(getPeopleField(), '12');
  await pressButton('Add to shopping list');
  expect(listDinnerClubs(server.list)).toMatchObject([{ recipeId: RECIPE_ID, personCount: 12 }]);
});

test('a new count replaces the dinner club on the list', async () => {
  const { server } = await renderDinnerClub();
  await pressButton('Add to shopping list');
  await pressButton('Increase number of people');
  await pressButton('Change the list to 5 people');
  expect(listDinnerClubs(server.list)).toMatchObject([{ personCount: 5 }]);
});

test('an added dinner club can be removed', async () => {
  const { server } = await renderDinnerClub();
  await pressButton('Add to shopping list');
  await pressButton('Remove from shopping list');
  expect(listDinnerClubs(server.list)).toEqual([]);
});

test('a dish that has left the plan is explained', async () => {
  await renderDinnerClub('pro', 'swapped-dish');
  expect(screen.getByText('This dish is no longer in the plan')).toBeOnTheScreen();
});
