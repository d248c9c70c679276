import type { NamedDishFeedback } from '@sparegryde/domain/schemas/feedback';
import { fireEvent, screen } from '@testing-library/react-native';
import { buildFeedback, createPlanServices } from '../../testing/plan-fixtures';
import { renderScreen } from '../../testing/render-screen';
import { pressButton } from '../../testing/user-actions';
import { DishPreferencesScreen } from './dish-preferences-screen';

async function renderPreferences(feedback: NamedDishFeedback[]): Promise<void> {
  await renderScreen(DishPreferencesScreen, { services: createPlanServices([], feedback) });
}

test('DishPreferencesScreen shows until when a dish is hidden', async () => {
  await renderPreferences([buildFeedback('cod-pie', { skipCount: 2 })]);

  expect(await screen.findByText('Until 8 March')).toBeOnTheScreen();
});

test('Bring back removes a hidden dish from the list', async () => {
  await renderPreferences([buildFeedback('cod-pie', { skipCount: 2 })]);

  await pressButton('Bring back: Cod pie');

  expect(await screen.findByText('No liked or hidden dishes yet')).toBeOnTheScreen();
});

test('Undo restores a like that was removed', async () => {
  await renderPreferences([buildFeedback('cod-pie', { isLiked: true })]);
  await pressButton('Remove like: Cod pie');
  await screen.findByText('No liked or hidden dishes yet');

  await fireEvent.press(await screen.findByText('Undo'));

  expect(await screen.findByText('Cod pie')).toBeOnTheScreen();
});

test('DishPreferencesScreen offers a retry when the request fails', async () => {
  await renderScreen(DishPreferencesScreen);

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});
