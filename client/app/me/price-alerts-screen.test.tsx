import { getPriceAlertsEndpoint } from '@sparegryde/domain/api/price-alerts';
import type { PriceAlertStatus } from '@sparegryde/domain/schemas/price-alert';
import { fireEvent, screen } from '@testing-library/react-native';
import { setNotificationEnabled, usePreferencesStore } from '../../stores/preferences-store';
import { createFakeServices } from '../../testing/fake-services';
import { buildAlert, LAPSED_PROFILE, PRO_PROFILE } from '../../testing/me-fixtures';
import { renderScreen } from '../../testing/render-screen';
import { pressButton } from '../../testing/user-actions';
import { PriceAlertsScreen } from './price-alerts-screen';

function renderAlerts(alerts: PriceAlertStatus[]): ReturnType<typeof renderScreen> {
  const services = createFakeServices();
  services.api.setHandler(getPriceAlertsEndpoint, () => ({ alerts }));
  return renderScreen(PriceAlertsScreen, { services, profile: PRO_PROFILE });
}

test("PriceAlertsScreen shows an alert's best offer", async () => {
  await renderAlerts([buildAlert()]);

  expect(await screen.findByText('500 g for 5,00 kr.\nNetto · until 15 Jan')).toBeOnTheScreen();
});

test.each<[Partial<PriceAlertStatus>, string]>([
  [{ isTriggered: true }, 'Target met'],
  [{ targetOre: null }, 'No target price'],
  [{ isTriggered: false, targetOre: 800 }, 'Above your 8,00 kr./kg'],
  [{ isTriggered: false, bestOffer: null }, 'Target 12,00 kr./kg'],
])('PriceAlertsScreen labels the alert %j as "%s"', async (alert, expectedText) => {
  await renderAlerts([buildAlert(alert)]);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('PriceAlertsScreen opens the editor for the alert that is pressed', async () => {
  const { onNavigate } = await renderAlerts([buildAlert()]);

  await fireEvent.press(await screen.findByText('Carrots'));

  expect(onNavigate).toHaveBeenCalledWith('PriceAlertEditor', { ingredientId: 'carrot' });
});

test('PriceAlertsScreen opens the search from the empty state', async () => {
  const { onNavigate } = await renderAlerts([]);

  await pressButton('Add an item');

  expect(onNavigate).toHaveBeenCalledWith('PriceAlertEditor', {});
});

test('PriceAlertsScreen turns the priceAlerts preference on from its notice', async () => {
  setNotificationEnabled('priceAlerts', false);
  await renderAlerts([buildAlert()]);

  await pressButton('Turn on notifications');

  expect(usePreferencesStore.getState().notifications.priceAlerts).toBe(true);
});

test('PriceAlertsScreen offers a retry when the server is unreachable', async () => {
  await renderScreen(PriceAlertsScreen, { profile: PRO_PROFILE });

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

test('PriceAlertsScreen tells a lapsed user that the alerts are kept', async () => {
  await renderScreen(PriceAlertsScreen, { profile: LAPSED_PROFILE });

  expect(screen.getByText(/Your alerts are kept/)).toBeOnTheScreen();
});
