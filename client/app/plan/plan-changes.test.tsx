import {
  adjustWeekEndpoint,
  cheapestWeekEndpoint,
  generatePlanEndpoint,
  getSwapAlternativesEndpoint,
  swapDishEndpoint,
  undoPlanChangeEndpoint,
  type PlanWeek,
  type SwapAlternative,
} from '@sparegryde/domain/api/plan';
import { getPlanSelection } from '@sparegryde/domain/planner/build-plan';
import { NO_ADJUSTMENTS } from '@sparegryde/domain/schemas/week-plan';
import { tickIngredient } from '@sparegryde/domain/testing/sample-list';
import { createSamplePlanWeek } from '@sparegryde/domain/testing/sample-plan';
import { getTimestamp } from '@sparegryde/domain/week';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import type { FakeApi } from '../../testing/fake-api';
import { buildPlan, createPlanServices, findDay, PLAN_WEEK_ID } from '../../testing/plan-fixtures';
import { buildProfile } from '../../testing/profile-builder';
import { renderScreen, setIsOnline } from '../../testing/render-screen';
import { seedListCache, SHOP_LIST } from '../../testing/render-shop';
import { PlanScreen } from './plan-screen';

const PRO_PROFILE = buildProfile({ tier: 'pro' });
const COD_PIE: SwapAlternative = {
  recipeId: 'cod-pie',
  name: { da: 'Torskefad', en: 'Cod pie' },
  isFromFreezer: false,
  totalChangeOre: -1200,
  pricePerPortionOre: 1850,
  kcalPerPortion: 580,
  dealCount: 2,
  isLiked: false,
  missedGoals: [],
};
const NO_SWAP_LIMITS = { isFishRequired: false, insufficientStock: [] };
const originalPlan = buildPlan();
const originalWeek = createSamplePlanWeek(originalPlan);
const changedWeek = createSamplePlanWeek({
  ...buildPlan({ recipeIds: { dinnerA: 'cod-pie' } }),
  revision: 2,
  undoState: getPlanSelection(originalPlan),
});

async function renderPlan(week: PlanWeek = originalWeek, profile = PRO_PROFILE): Promise<FakeApi> {
  const services = createPlanServices([week]);
  await renderScreen(PlanScreen, { services, profile });
  await findDay(0);
  return services.api;
}

async function pressLabel(label: string): Promise<void> {
  await fireEvent.press(await screen.findByLabelText(label));
}

async function pressMondaySwap(): Promise<void> {
  await fireEvent.press((await findDay(0)).getByLabelText('Swap: Spaghetti bolognese'));
}

describe('swapping', () => {
  test('lists each alternative with its change to the total', async () => {
    const api = await renderPlan();
    api.setHandler(getSwapAlternativesEndpoint, () => ({
      ...NO_SWAP_LIMITS,
      alternatives: [COD_PIE],
    }));

    await pressMondaySwap();

    expect(await screen.findByTestId('swap-alternative')).toHaveTextContent(/Cod pie.*−12 kr\./);
  });

  test('replaces the dish with the chosen freezer dish', async () => {
    const api = await renderPlan();
    api.setHandler(getSwapAlternativesEndpoint, () => ({
      ...NO_SWAP_LIMITS,
      alternatives: [{ ...COD_PIE, isFromFreezer: true }],
    }));
    api.setHandler(swapDishEndpoint, () => ({ week: changedWeek }));

    await pressMondaySwap();
    await fireEvent.press(await screen.findByTestId('swap-alternative'));

    expect(await (await findDay(0)).findByText('Cod pie')).toBeOnTheScreen();
    expect(api.getRequests(swapDishEndpoint)).toEqual([
      { weekId: PLAN_WEEK_ID, position: 'dinnerA', recipeId: 'cod-pie', isFromFreezer: true },
    ]);
  });

  test('says why only fish dishes are listed', async () => {
    const api = await renderPlan();
    api.setHandler(getSwapAlternativesEndpoint, () => ({
      ...NO_SWAP_LIMITS,
      alternatives: [COD_PIE],
      isFishRequired: true,
    }));

    await pressMondaySwap();

    expect(await screen.findByText(/Only fish dishes/)).toBeOnTheScreen();
  });

  test('names the frozen dishes that have too few portions', async () => {
    const api = await renderPlan();
    api.setHandler(getSwapAlternativesEndpoint, () => ({
      ...NO_SWAP_LIMITS,
      alternatives: [],
      insufficientStock: [{ name: COD_PIE.name, portions: 2 }],
    }));

    await pressMondaySwap();

    expect(await screen.findByText(/too little.*Cod pie \(2 portions\)/)).toBeOnTheScreen();
  });

  test('asks for lunch alternatives when the card is a packed lunch', async () => {
    const api = await renderPlan();
    api.setHandler(getSwapAlternativesEndpoint, () => ({ ...NO_SWAP_LIMITS, alternatives: [] }));
    const lunchCard = within((await findDay(1)).getByTestId('lunch-card'));

    await fireEvent.press(lunchCard.getByLabelText('Actions for Spaghetti bolognese'));
    await fireEvent.press(lunchCard.getByLabelText('Swap: Spaghetti bolognese'));

    await screen.findByText('No other dish fits here');
    expect(api.getRequests(getSwapAlternativesEndpoint)).toEqual([
      { weekId: PLAN_WEEK_ID, position: 'packedLunchA' },
    ]);
  });

  test('keeps the sheet open with the error when the swap fails', async () => {
    const api = await renderPlan();
    api.setHandler(getSwapAlternativesEndpoint, () => ({
      ...NO_SWAP_LIMITS,
      alternatives: [COD_PIE],
    }));
    api.setFailure(swapDishEndpoint, 'timeout');

    await pressMondaySwap();
    await fireEvent.press(await screen.findByTestId('swap-alternative'));

    expect(await screen.findByText('That took too long. Try again.')).toBeOnTheScreen();
    expect(screen.getByText('Swap dish')).toBeOnTheScreen();
  });

  test('tells a family member that the owner changes the plan', async () => {
    const members = [{ userId: 'owner-1', displayName: 'Bo', isOwner: true }];
    await renderPlan(
      originalWeek,
      buildProfile({ tier: 'family', isHouseholdOwner: false, members }),
    );

    await pressMondaySwap();

    expect(await screen.findByText('Bo owns the household and changes the plan')).toBeOnTheScreen();
  });
});

describe('cheapest week', () => {
  test('shows what was saved', async () => {
    const api = await renderPlan();
    api.setHandler(cheapestWeekEndpoint, () => ({ week: changedWeek, savedOre: 8450 }));

    await pressLabel('Cheapest week');

    expect(await screen.findByText('Cheapest week saves you 84,50 kr.')).toBeOnTheScreen();
  });

  test('says that no cheaper plan fits when savedOre is 0', async () => {
    const api = await renderPlan();
    api.setHandler(cheapestWeekEndpoint, () => ({ week: originalWeek, savedOre: 0 }));

    await pressLabel('Cheapest week');

    expect(await screen.findByText('No cheaper plan fits your goals')).toBeOnTheScreen();
  });

  test('undo sends the revision and restores the earlier dish', async () => {
    const api = await renderPlan(changedWeek);
    api.setHandler(undoPlanChangeEndpoint, () => ({ week: originalWeek }));

    await pressLabel('Undo the last change to the plan');

    expect(await (await findDay(0)).findByText('Spaghetti bolognese')).toBeOnTheScreen();
    expect(api.getRequests(undoPlanChangeEndpoint)).toEqual([
      { weekId: PLAN_WEEK_ID, revision: 2 },
    ]);
  });
});

describe('new plan', () => {
  test('rejects the revision that is shown', async () => {
    const api = await renderPlan();
    api.setHandler(generatePlanEndpoint, () => ({ week: changedWeek, isChanged: true }));

    await pressLabel('New plan');
    await pressLabel('Make a new plan');

    expect(api.getRequests(generatePlanEndpoint)).toEqual([
      { weekId: PLAN_WEEK_ID, rejectedRevision: originalPlan.revision },
    ]);
  });

  test('warns that more may have to be bought when the list has a tick', async () => {
    await renderPlan();
    await act(() => seedListCache(tickIngredient(SHOP_LIST, 'rice')));

    await pressLabel('New plan');

    expect(await screen.findByText(/You have already shopped/)).toBeOnTheScreen();
  });
});

describe('offline', () => {
  test.each([
    ['swap', pressMondaySwap],
    ['regenerate', () => pressLabel('New plan')],
  ])("%s shows a You're offline toast beside the banner", async (_name, pressButton) => {
    await renderPlan();
    await setIsOnline(false);

    await pressButton();

    expect(await screen.findAllByText("You're offline")).toHaveLength(2);
  });
});

describe('adjusting the week', () => {
  test('offers a new plan when the household has changed', async () => {
    const api = await renderPlan({ ...originalWeek, isOutdated: true });
    api.setHandler(generatePlanEndpoint, () => ({ week: changedWeek, isChanged: true }));

    await pressLabel('Make a new plan');

    expect(await (await findDay(0)).findByText('Cod pie')).toBeOnTheScreen();
    expect(screen.queryByText('Your household has changed')).toBeNull();
  });

  test("Start from today sends today's index", async () => {
    const services = createPlanServices([{ ...originalWeek, shouldAskStartDay: true }]);
    services.clock = { now: () => getTimestamp('2027-01-13', 9) };
    services.api.setHandler(adjustWeekEndpoint, () => ({ week: originalWeek }));
    await renderScreen(PlanScreen, { services, profile: PRO_PROFILE });

    await pressLabel('Start from today');

    expect(services.api.getRequests(adjustWeekEndpoint)).toEqual([
      { weekId: PLAN_WEEK_ID, adjustments: { ...NO_ADJUSTMENTS, startDay: 2 } },
    ]);
  });

  test('shows the saved guests on their day', async () => {
    const api = await renderPlan();
    api.setHandler(adjustWeekEndpoint, ({ adjustments }) => ({
      week: createSamplePlanWeek(buildPlan({ adjustments })),
    }));

    await pressLabel('Options for Friday');
    await pressLabel('Increase Dinner guests');
    await pressLabel('Save');

    expect(await (await findDay(4)).findByText('1 guest')).toBeOnTheScreen();
  });

  test('shows no meals on a day that is saved as away', async () => {
    const api = await renderPlan();
    api.setHandler(adjustWeekEndpoint, ({ adjustments }) => ({
      week: createSamplePlanWeek(buildPlan({ adjustments })),
    }));

    await pressLabel('Options for Thursday');
    await fireEvent(screen.getByLabelText('Away this day'), 'valueChange', true);
    await pressLabel('Save');

    const thursday = await findDay(3);
    expect(await thursday.findByText(/You are away/)).toBeOnTheScreen();
    expect(thursday.queryByTestId('dish-name')).toBeNull();
  });
});
