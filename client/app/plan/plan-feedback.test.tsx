import { setCookedEndpoint, setFeedbackEndpoint } from '@sparegryde/domain/api/plan';
import type { NamedDishFeedback } from '@sparegryde/domain/schemas/feedback';
import { createSamplePlanWeek } from '@sparegryde/domain/testing/sample-plan';
import { fireEvent, screen } from '@testing-library/react-native';
import type { FakeApi } from '../../testing/fake-api';
import { buildFeedback, buildPlan, createPlanServices, findDay } from '../../testing/plan-fixtures';
import { renderScreen } from '../../testing/render-screen';
import { PlanScreen } from './plan-screen';

async function renderFreePlan(feedback: NamedDishFeedback[] = []): Promise<FakeApi> {
  const services = createPlanServices(
    [createSamplePlanWeek(buildPlan({ scope: 'free' }))],
    feedback,
  );
  await renderScreen(PlanScreen, { services });
  await findDay(0);
  return services.api;
}

test('Like marks the dish as liked', async () => {
  await renderFreePlan();

  await fireEvent.press(screen.getByLabelText('Like: Chicken curry'));

  expect(await screen.findByLabelText('Liked: Chicken curry')).toBeSelected();
});

test('Like reverts and reports the error when the request fails', async () => {
  const api = await renderFreePlan();
  api.setFailure(setFeedbackEndpoint, 'timeout');

  await fireEvent.press(screen.getByLabelText('Like: Chicken curry'));

  expect(await screen.findByText('That took too long. Try again.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Like: Chicken curry')).not.toBeSelected();
});

test('the second Skip hides the dish', async () => {
  await renderFreePlan([buildFeedback('chicken-curry', { skipCount: 1 })]);

  await fireEvent.press(screen.getByLabelText('Skip: Chicken curry'));

  expect(await screen.findByLabelText('Hidden: Chicken curry')).toBeOnTheScreen();
});

test('Undo after a skip sends the earlier skipCount', async () => {
  const api = await renderFreePlan();

  await fireEvent.press(screen.getByLabelText('Skip: Chicken curry'));
  await fireEvent.press(await screen.findByText('Undo'));

  expect(api.getRequests(setFeedbackEndpoint).map(({ skipCount }) => skipCount)).toEqual([1, 0]);
});

test('Cooked marks the dish as cooked', async () => {
  const api = await renderFreePlan();
  api.setHandler(setCookedEndpoint, ({ recipeIds }) => ({ cookedRecipeIds: recipeIds }));

  await fireEvent.press(screen.getByLabelText('Cooked: Chicken curry'));

  await screen.findByText(/Marked as cooked/);
  expect(screen.getByLabelText('Cooked: Chicken curry')).toBeSelected();
});
