import { getArchivedPlanEndpoint, getHistoryEndpoint } from '@sparegryde/domain/api/history';
import { summarizePlan, type WeekSummary } from '@sparegryde/domain/history';
import { createSamplePlan } from '@sparegryde/domain/testing/sample-plan';
import { fireEvent, screen } from '@testing-library/react-native';
import { archivedPlanResource } from '../../stores/history-resources';
import { createFakeServices, type FakeServices } from '../../testing/fake-services';
import { LAPSED_PROFILE, PRO_PROFILE } from '../../testing/me-fixtures';
import { renderScreen } from '../../testing/render-screen';
import { ArchivedDishScreen } from './archived-dish-screen';
import { ArchivedWeekScreen } from './archived-week-screen';
import { PlanHistoryScreen } from './plan-history-screen';

const plan = { ...createSamplePlan(), totalOre: 84_200, baselineOre: 102_900 };
const summary = summarizePlan(plan);
const { weekId } = plan;
const [dinner] = summary.dinners;
if (!dinner) throw new Error('the sample plan has no dinner');

function createServices(weeks: WeekSummary[] = [summary]): FakeServices {
  const services = createFakeServices();
  services.api.setHandler(getHistoryEndpoint, () => ({ months: [], weeks }));
  services.api.setHandler(getArchivedPlanEndpoint, () => ({ plan }));
  return services;
}

test("PlanHistoryScreen shows a week's total and savings", async () => {
  await renderScreen(PlanHistoryScreen, { services: createServices(), profile: PRO_PROFILE });

  expect(await screen.findByText('842 kr.')).toBeOnTheScreen();
  expect(screen.getByText('Saved about 187 kr.')).toBeOnTheScreen();
});

test('PlanHistoryScreen opens the week that is pressed', async () => {
  const { onNavigate } = await renderScreen(PlanHistoryScreen, {
    services: createServices(),
    profile: PRO_PROFILE,
  });

  await fireEvent.press(await screen.findByText('Week 47'));

  expect(onNavigate).toHaveBeenCalledWith('ArchivedWeek', { weekId });
});

test('PlanHistoryScreen shows the empty state when no week has ended', async () => {
  await renderScreen(PlanHistoryScreen, { services: createServices([]), profile: PRO_PROFILE });

  expect(await screen.findByText('No finished weeks yet')).toBeOnTheScreen();
});

test('PlanHistoryScreen offers a retry when the server is unreachable', async () => {
  await renderScreen(PlanHistoryScreen, { profile: PRO_PROFILE });

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

test('PlanHistoryScreen tells a lapsed user that the history is kept', async () => {
  await renderScreen(PlanHistoryScreen, { profile: LAPSED_PROFILE });

  expect(screen.getByText(/Your history is kept/)).toBeOnTheScreen();
});

test('ArchivedWeekScreen opens a dish of that week', async () => {
  const { onNavigate } = await renderScreen(ArchivedWeekScreen, {
    services: createServices(),
    profile: PRO_PROFILE,
    params: { weekId },
  });
  const [dishName] = await screen.findAllByText(dinner.name.en);

  if (dishName) await fireEvent.press(dishName);

  expect(onNavigate).toHaveBeenCalledWith('ArchivedDish', { weekId, recipeId: dinner.recipeId });
});

test('ArchivedWeekScreen locks a cached week for a lapsed user', async () => {
  await renderScreen(ArchivedWeekScreen, {
    profile: LAPSED_PROFILE,
    params: { weekId },
    seedStores: () => archivedPlanResource.setData({ plan }, weekId),
  });

  expect(screen.getByRole('button', { name: 'See subscriptions' })).toBeOnTheScreen();
  expect(screen.queryByText('842 kr.')).not.toBeOnTheScreen();
});

test('ArchivedDishScreen shows the dish from the archived plan', async () => {
  await renderScreen(ArchivedDishScreen, {
    profile: PRO_PROFILE,
    params: { weekId, recipeId: dinner.recipeId },
    seedStores: () => archivedPlanResource.setData({ plan }, weekId),
  });

  expect(screen.getByRole('heading', { name: dinner.name.en })).toBeOnTheScreen();
});
