import { getStreakEndpoint } from '@sparegryde/domain/api/history';
import { getPlansEndpoint, type PlanWeek } from '@sparegryde/domain/api/plan';
import { formatPrice, formatWholePrice } from '@sparegryde/domain/money';
import { calculateAveragePortionPriceOre } from '@sparegryde/domain/plan-overview';
import { createTestSettings } from '@sparegryde/domain/testing/builders';
import { createSamplePlanWeek } from '@sparegryde/domain/testing/sample-plan';
import { fireEvent, screen } from '@testing-library/react-native';
import { planWeeksResource } from '../../stores/plan-store';
import { createFakeServices } from '../../testing/fake-services';
import { buildPlan, createPlanServices, findDay } from '../../testing/plan-fixtures';
import { buildProfile } from '../../testing/profile-builder';
import { renderScreen, setIsOnline } from '../../testing/render-screen';
import { pressButton } from '../../testing/user-actions';
import { PlanScreen } from './plan-screen';

const PRO_PROFILE = buildProfile({ tier: 'pro' });
const fullPlan = buildPlan();
const fullWeek = createSamplePlanWeek(fullPlan);
const freeWeek = createSamplePlanWeek(buildPlan({ scope: 'free' }));

function renderPaidWeek(week: PlanWeek): ReturnType<typeof renderScreen> {
  return renderScreen(PlanScreen, { services: createPlanServices([week]), profile: PRO_PROFILE });
}

describe('PlanScreen with a full plan', () => {
  test('shows the total and the estimated savings', async () => {
    await renderPaidWeek(fullWeek);

    const savings = formatWholePrice(fullPlan.baselineOre - fullPlan.totalOre);
    expect(await screen.findByText(formatWholePrice(fullPlan.totalOre))).toBeOnTheScreen();
    expect(screen.getByText(`About ${savings} saved`)).toBeOnTheScreen();
  });

  test("shows Monday's dinner as Tuesday's leftover and packed lunch", async () => {
    await renderPaidWeek(fullWeek);

    const tuesday = await findDay(1);
    expect(tuesday.getAllByText('Spaghetti bolognese')).toHaveLength(2);
    expect(tuesday.getByText('Leftover')).toBeOnTheScreen();
    expect(tuesday.getByText('Packed lunch')).toBeOnTheScreen();
  });

  test('opens Dish detail for the day of the pressed card', async () => {
    const { onNavigate } = await renderPaidWeek(fullWeek);

    await fireEvent.press((await findDay(2)).getByText('Chicken curry'));

    expect(onNavigate).toHaveBeenCalledWith('DishDetail', {
      weekId: '2027-W02',
      recipeId: 'chicken-curry',
      day: 2,
    });
  });

  test('shows the price per portion first and the excess over the cap in student mode', async () => {
    const plan = buildPlan({
      settings: createTestSettings({ isStudent: true, weeklyBudgetOre: 10_000 }),
    });
    await renderPaidWeek(createSamplePlanWeek(plan));

    expect(await screen.findByTestId('plan-headline-price')).toHaveTextContent(
      `${formatPrice(calculateAveragePortionPriceOre(plan))}/portion`,
    );
    expect(
      screen.getByText(`${formatPrice(plan.overBudgetOre)} over your 100 kr. cap`, {
        exact: false,
      }),
    ).toBeOnTheScreen();
  });

  test('names a store whose flyer is missing', async () => {
    await renderPaidWeek(
      createSamplePlanWeek({
        ...fullPlan,
        notices: [{ kind: 'stores-missing', storeIds: ['lidl'] }],
      }),
    );

    expect(await screen.findByText(/The flyer from Lidl is missing/)).toBeOnTheScreen();
  });

  test("switches to next week's plan when there are two weeks", async () => {
    const nextPlan = buildPlan({ weekId: '2027-W03', recipeIds: { dinnerA: 'cod-pie' } });
    const services = createPlanServices([fullWeek, createSamplePlanWeek(nextPlan)]);
    await renderScreen(PlanScreen, { services, profile: PRO_PROFILE });

    await fireEvent.press(await screen.findByRole('radio', { name: 'Next week' }));

    expect((await findDay(0)).getByText('Cod pie')).toBeOnTheScreen();
  });
});

describe('PlanScreen for a free user', () => {
  test('shows three dinner cards, a locked row on each day and one teaser', async () => {
    await renderScreen(PlanScreen, { services: createPlanServices([freeWeek]) });

    expect(await screen.findAllByTestId('dinner-card')).toHaveLength(3);
    expect(screen.getAllByTestId('dish-name')).toHaveLength(3);
    expect(screen.getAllByLabelText(/, with a subscription$/)).toHaveLength(7);
    expect(screen.getAllByText('Get the whole week planned')).toHaveLength(1);
  });

  test.each([
    'Swap: Spaghetti bolognese',
    'Cheapest week',
    'Breakfast, lunch, snack and dessert, with a subscription',
  ])('%s opens the paywall', async (label) => {
    const { onNavigate } = await renderScreen(PlanScreen, {
      services: createPlanServices([freeWeek]),
    });

    await fireEvent.press(await screen.findByLabelText(label));

    expect(onNavigate).toHaveBeenCalledWith('Paywall', undefined);
  });

  test('hides a full plan that was cached before the subscription lapsed', async () => {
    await renderScreen(PlanScreen, { seedStores: () => planWeeksResource.setData([fullWeek]) });

    expect(await screen.findByText("We couldn't load this")).toBeOnTheScreen();
    expect(screen.queryByTestId('dinner-card')).toBeNull();
  });

  test('shows the streak', async () => {
    const services = createPlanServices([freeWeek]);
    services.api.setHandler(getStreakEndpoint, () => ({
      current: 4,
      best: 9,
      lastWeekId: '2027-W01',
      isCurrentWeekCounted: false,
    }));
    await renderScreen(PlanScreen, { services });

    expect(await screen.findByLabelText('Streak: 4 weeks')).toBeOnTheScreen();
  });
});

describe('PlanScreen without a current plan', () => {
  test('shows a skeleton while the first request is pending', async () => {
    const services = createFakeServices();
    services.api.setHandler(getPlansEndpoint, () => new Promise(() => undefined));
    await renderScreen(PlanScreen, { services });

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test('shows the empty text when the week has no offers', async () => {
    await renderPaidWeek({ ...fullWeek, state: 'no-offers', plan: null });

    expect(
      await screen.findByText("This week's deals are loading; check back after the weekly update"),
    ).toBeOnTheScreen();
  });

  test('links the goal to loosen to the household when no plan is feasible', async () => {
    const { onNavigate } = await renderPaidWeek({
      ...fullWeek,
      state: 'no-feasible-plan',
      plan: null,
      blockingRestrictions: [{ kind: 'goal', goal: 'noAddedSugar' }],
    });

    await pressButton('No added sugar');

    expect(onNavigate).toHaveBeenCalledWith('HouseholdSettings', undefined);
  });

  test('loads the plan on retry after a failed request', async () => {
    const { services } = await renderScreen(PlanScreen);
    const retryButton = await screen.findByRole('button', { name: 'Try again' });
    services.api.setHandler(getPlansEndpoint, () => ({ weeks: [freeWeek], feedback: [] }));

    await fireEvent.press(retryButton);

    expect(await screen.findAllByTestId('dinner-card')).toHaveLength(3);
  });

  test('shows the cached plan when the server is unreachable', async () => {
    await renderScreen(PlanScreen, { seedStores: () => planWeeksResource.setData([freeWeek]) });

    expect(await screen.findByText(/so this is the saved one/)).toBeOnTheScreen();
    expect(screen.getAllByTestId('dinner-card')).toHaveLength(3);
  });

  test('says that the new plan is loading while the cached week has ended', async () => {
    const services = createPlanServices([]);
    services.api.setHandler(getPlansEndpoint, () => new Promise(() => undefined));
    const lastWeek = createSamplePlanWeek(buildPlan({ scope: 'free', weekId: '2027-W01' }));
    await renderScreen(PlanScreen, {
      services,
      seedStores: () => planWeeksResource.setData([lastWeek]),
    });

    expect(await screen.findByText("Getting this week's plan…")).toBeOnTheScreen();
  });

  test('shows the cached plan when the device is offline', async () => {
    await setIsOnline(false);
    await renderScreen(PlanScreen, { seedStores: () => planWeeksResource.setData([freeWeek]) });

    expect(await screen.findByText("You're offline")).toBeOnTheScreen();
    expect(screen.getAllByTestId('dinner-card')).toHaveLength(3);
  });
});
