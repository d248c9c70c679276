import { getDealsEndpoint } from '@sparegryde/domain/api/deals';
import {
  getAlertSuggestionsEndpoint,
  getPriceAlertsEndpoint,
  removePriceAlertEndpoint,
  savePriceAlertEndpoint,
} from '@sparegryde/domain/api/price-alerts';
import type { PriceAlertStatus } from '@sparegryde/domain/schemas/price-alert';
import { createTestDeal, createTestWeekDeals } from '@sparegryde/domain/testing/deal-builder';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { priceAlertsResource } from '../../stores/price-alert-resources';
import { createFakeServices, type FakeServices } from '../../testing/fake-services';
import { buildAlert, PRO_PROFILE } from '../../testing/me-fixtures';
import { renderScreen } from '../../testing/render-screen';
import { fillField, pressButton } from '../../testing/user-actions';
import { PriceAlertEditorScreen } from './price-alert-editor-screen';

const TARGET_LABEL = 'Target price per kg (optional)';

function createServices(alerts: PriceAlertStatus[] = []): FakeServices {
  const services = createFakeServices();
  services.api.setHandler(getPriceAlertsEndpoint, () => ({ alerts }));
  services.api.setHandler(savePriceAlertEndpoint, (alert) => ({ alerts: [buildAlert(alert)] }));
  services.api.setHandler(removePriceAlertEndpoint, () => ({ alerts: [] }));
  return services;
}

function renderEditor(
  services: FakeServices,
  params: object = { ingredientId: 'carrot' },
): ReturnType<typeof renderScreen> {
  return renderScreen(PriceAlertEditorScreen, { services, profile: PRO_PROFILE, params });
}

async function saveTarget(text: string): Promise<void> {
  await fillField(TARGET_LABEL, text);
  await pressButton('Save alert');
}

test.each([
  ['24,50', 2450],
  ['', null],
])('PriceAlertEditorScreen saves the text %j as targetOre %j', async (text, targetOre) => {
  const { services, onGoBack } = await renderEditor(createServices());

  await saveTarget(text);

  await waitFor(() => expect(onGoBack).toHaveBeenCalled());
  expect(services.api.getRequests(savePriceAlertEndpoint)).toEqual([
    { ingredientId: 'carrot', targetOre },
  ]);
});

test('PriceAlertEditorScreen rejects a target that is not a price', async () => {
  const { services } = await renderEditor(createServices());

  await saveTarget('24,505');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Enter a price such as 24,50/);
  expect(services.api.getRequests(savePriceAlertEndpoint)).toEqual([]);
});

test('PriceAlertEditorScreen stays open with the typed target when saving fails', async () => {
  const services = createServices();
  services.api.setFailure(savePriceAlertEndpoint, 'offline');
  const { onGoBack } = await renderEditor(services);

  await saveTarget('24,50');

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(screen.getByLabelText(TARGET_LABEL)).toHaveDisplayValue('24,50');
  expect(onGoBack).not.toHaveBeenCalled();
});

test('PriceAlertEditorScreen requests an undetermined permission on save', async () => {
  const services = createServices();
  jest
    .mocked(services.notifier.getPermissions)
    .mockResolvedValue({ status: 'undetermined', areExactAlarmsAllowed: true });
  await renderEditor(services);

  await saveTarget('24,50');

  await waitFor(() => expect(services.notifier.requestPermission).toHaveBeenCalledTimes(1));
});

test('PriceAlertEditorScreen starts with the target of an existing alert', async () => {
  await renderEditor(createServices([buildAlert({ targetOre: 1250 })]));

  expect(await screen.findByLabelText(TARGET_LABEL)).toHaveDisplayValue('12,50');
});

test("PriceAlertEditorScreen shows this week's best deal for a new alert", async () => {
  const services = createServices();
  const deal = createTestDeal({ ingredientIds: ['carrot'], priceOre: 444 });
  services.api.setHandler(getDealsEndpoint, () => ({ weekDeals: createTestWeekDeals([deal]) }));
  await renderEditor(services);

  expect(await screen.findByText('8,88 kr./kg')).toBeOnTheScreen();
});

test('PriceAlertEditorScreen removes the alert', async () => {
  const { onGoBack } = await renderEditor(createServices([buildAlert()]));

  await pressButton('Remove alert');

  await waitFor(() => expect(onGoBack).toHaveBeenCalled());
  expect(priceAlertsResource.getData()).toEqual({ alerts: [] });
});

test('PriceAlertEditorScreen restores a removed alert with its target on undo', async () => {
  await renderEditor(createServices([buildAlert({ targetOre: 1250 })]));
  await pressButton('Remove alert');

  await fireEvent.press(await screen.findByText('Undo'));

  await waitFor(() =>
    expect(priceAlertsResource.getData()?.alerts).toMatchObject([{ targetOre: 1250 }]),
  );
});

test('PriceAlertEditorScreen opens the form for a search result', async () => {
  await renderEditor(createServices(), {});

  await fillField('Search for an item', 'carro');
  await pressButton('Carrots');

  expect(await screen.findByRole('heading', { name: 'Carrots' })).toBeOnTheScreen();
});

test('PriceAlertEditorScreen suggests only the past items that have no alert', async () => {
  const services = createServices([buildAlert({ ingredientId: 'carrot' })]);
  services.api.setHandler(getAlertSuggestionsEndpoint, () => ({
    ingredientIds: ['carrot', 'salmon'],
  }));
  await renderEditor(services, {});

  const heading = await screen.findByRole('heading', { name: 'Often on your list' });

  expect(heading.parent).toHaveTextContent(/Salmon/);
  expect(heading.parent).not.toHaveTextContent(/Carrots/);
});
