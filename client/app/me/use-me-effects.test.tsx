import { waitFor } from '@testing-library/react-native';
import { useNetworkStore } from '../../stores/network-store';
import { servePendingAlerts } from '../../testing/alert-server';
import { createFakeServices } from '../../testing/fake-services';
import { buildAlert, PRO_PROFILE } from '../../testing/me-fixtures';
import { tapNotification } from '../../testing/notifier-mock';
import { renderScreen, setIsOnline } from '../../testing/render-screen';
import { useMeEffects } from './use-me-effects';

function MeEffects(): null {
  useMeEffects();
  return null;
}

function renderEffects(): ReturnType<typeof renderScreen> {
  const services = createFakeServices();
  servePendingAlerts(services.api, [buildAlert()]);
  return renderScreen(MeEffects, { services, profile: PRO_PROFILE });
}

test('useMeEffects delivers pending alerts when the app opens', async () => {
  const { services } = await renderEffects();

  await waitFor(() => expect(services.notifier.schedule).toHaveBeenCalledTimes(1));
});

test('useMeEffects delivers pending alerts when the connection returns', async () => {
  useNetworkStore.setState({ isOnline: false });
  const { services } = await renderEffects();

  await setIsOnline(true);

  await waitFor(() => expect(services.notifier.schedule).toHaveBeenCalledTimes(1));
});

test('useMeEffects opens the alert whose notification is tapped', async () => {
  const { services, onNavigate } = await renderEffects();

  await tapNotification(services.notifier, 'priceAlerts', { ingredientId: 'carrot' });

  expect(onNavigate).toHaveBeenCalledWith('PriceAlertEditor', { ingredientId: 'carrot' });
});

test('useMeEffects opens the list when a combined notification is tapped', async () => {
  const { services, onNavigate } = await renderEffects();

  await tapNotification(services.notifier, 'priceAlerts', {});

  expect(onNavigate).toHaveBeenCalledWith('PriceAlerts', undefined);
});
