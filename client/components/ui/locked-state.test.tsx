import { fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '../../testing/render-screen';
import { LockedState } from './locked-state';

test('LockedState navigates to Paywall when its button is pressed', async () => {
  const { onNavigate } = await renderScreen(() => (
    <LockedState icon="shopping-outline" title="Shopping list" benefits={['Whole packs']} />
  ));

  await fireEvent.press(screen.getByRole('button', { name: 'See subscriptions' }));

  expect(onNavigate).toHaveBeenCalledWith('Paywall', undefined);
});
