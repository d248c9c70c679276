import { renderScreen } from '../../testing/render-screen';
import { pressButton } from '../../testing/user-actions';
import { LockedState } from './locked-state';

test('LockedState navigates to Paywall when its button is pressed', async () => {
  const { onNavigate } = await renderScreen(() => (
    <LockedState icon="shopping-outline" title="Shopping list" benefits={['Whole packs']} />
  ));

  await pressButton('See subscriptions');

  expect(onNavigate).toHaveBeenCalledWith('Paywall', undefined);
});
