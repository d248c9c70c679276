import { getDealDishesEndpoint, type DishSummary } from '@sparegryde/domain/api/deals';
import type { Deal } from '@sparegryde/domain/schemas/deal';
import type { Tier } from '@sparegryde/domain/schemas/user';
import { createTestDeal, createTestWeekDeals } from '@sparegryde/domain/testing/deal-builder';
import { createSamplePlan, createSamplePlanWeek } from '@sparegryde/domain/testing/sample-plan';
import { fireEvent, screen } from '@testing-library/react-native';
import { dealsResource } from '../../stores/deals-store';
import { planWeeksResource } from '../../stores/plan-store';
import { createFakeServices } from '../../testing/fake-services';
import { buildProfile } from '../../testing/profile-builder';
import { renderScreen } from '../../testing/render-screen';
import { pressButton } from '../../testing/user-actions';
import { DealDetailScreen } from './deal-detail-screen';

const PLAN = createSamplePlan({ weekId: '2027-W02' });
const CARROTS = createTestDeal({ productName: 'Gulerødder', ingredientIds: ['carrot'] });
const SOUP: DishSummary = {
  id: 'carrot-soup',
  name: { da: 'Gulerodssuppe', en: 'Carrot soup' },
  mealType: 'dinner',
  kcalPerPortion: 450,
};

interface DetailOptions {
  deal?: Deal;
  tier?: Tier;
  /** Null leaves the server unreachable. */
  dishes?: DishSummary[] | null;
}

function renderDetail(options: DetailOptions = {}): ReturnType<typeof renderScreen> {
  const { deal = CARROTS, tier = 'pro', dishes = [SOUP] } = options;
  const services = createFakeServices();
  if (dishes) services.api.setHandler(getDealDishesEndpoint, () => ({ dishes }));
  return renderScreen(DealDetailScreen, {
    services,
    profile: buildProfile({ tier }),
    params: { dealId: CARROTS.id },
    seedStores: () => {
      dealsResource.setData(createTestWeekDeals([deal]));
      planWeeksResource.setData([createSamplePlanWeek(PLAN)]);
    },
  });
}

test('DealDetailScreen opens DealRecipe for a dish outside the plan', async () => {
  const { onNavigate } = await renderDetail();
  await fireEvent.press(await screen.findByText('Carrot soup'));
  expect(onNavigate).toHaveBeenCalledWith('DealRecipe', { recipeId: SOUP.id });
});

test('DealDetailScreen opens DishDetail for a planned dish while the server is unreachable', async () => {
  const recipe = PLAN.recipes.find(({ ingredients }) =>
    ingredients.some(({ ingredientId }) => ingredientId === 'carrot'),
  );
  const { onNavigate } = await renderDetail({ dishes: null });
  await fireEvent.press(screen.getByText(recipe?.name.en ?? ''));
  expect(onNavigate).toHaveBeenCalledWith('DishDetail', {
    weekId: PLAN.weekId,
    recipeId: recipe?.id,
  });
});

test('DealDetailScreen says so when no dish suits the household', async () => {
  await renderDetail({ tier: 'free', dishes: [] });
  expect(await screen.findByText(/No dish that suits your household/)).toBeOnTheScreen();
});

test("DealDetailScreen opens PriceAlertEditor for the deal's ingredient", async () => {
  const { onNavigate } = await renderDetail();
  await pressButton(/^Price alert/);
  expect(onNavigate).toHaveBeenCalledWith('PriceAlertEditor', { ingredientId: 'carrot' });
});

test("DealDetailScreen opens the paywall for a free user's price alert", async () => {
  const { onNavigate } = await renderDetail({ tier: 'free' });
  await pressButton(/^Price alert/);
  expect(onNavigate).toHaveBeenCalledWith('Paywall', undefined);
});

test('DealDetailScreen names the app and the ordinary price of a loyalty deal', async () => {
  await renderDetail({ deal: { ...CARROTS, loyaltyOnly: true, ordinaryPriceOre: 2500 } });
  expect(screen.getByText('This price needs the Netto+ app.')).toBeOnTheScreen();
  expect(screen.getByText('25,00 kr.')).toBeOnTheScreen();
});

test('DealDetailScreen leads back when the deal is no longer listed', async () => {
  const { onGoBack } = await renderDetail({ deal: createTestDeal({ id: 'other' }) });
  await pressButton('Back to deals');
  expect(onGoBack).toHaveBeenCalled();
});
