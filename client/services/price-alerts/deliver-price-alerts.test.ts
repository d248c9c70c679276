import { syncAlertNotificationsEndpoint } from '@sparegryde/domain/api/price-alerts';
import { setNotificationEnabled } from '../../stores/preferences-store';
import { profileResource } from '../../stores/profile-store';
import { servePendingAlerts } from '../../testing/alert-server';
import { createFakeServices, TEST_NOW_MS, type FakeServices } from '../../testing/fake-services';
import { buildAlert, LAPSED_PROFILE, PRO_PROFILE } from '../../testing/me-fixtures';
import { seedSession } from '../../testing/render-screen';
import { deliverPriceAlerts } from './deliver-price-alerts';

let services: FakeServices;

beforeEach(async () => {
  await seedSession(PRO_PROFILE);
  services = createFakeServices();
  servePendingAlerts(services.api, [buildAlert()]);
});

test('deliverPriceAlerts shows a pending alert with its offer', async () => {
  await deliverPriceAlerts(services);

  expect(services.notifier.schedule).toHaveBeenCalledWith(
    'price-alert/carrot',
    TEST_NOW_MS,
    { title: 'On offer: Carrots', body: '500 g for 5,00 kr.\nNetto · until 15 Jan' },
    { kind: 'priceAlerts', data: { ingredientId: 'carrot' } },
  );
});

test('deliverPriceAlerts acknowledges a shown alert for this installation', async () => {
  await deliverPriceAlerts(services);

  expect(services.api.getRequests(syncAlertNotificationsEndpoint).at(-1)).toEqual({
    installationId: 'test-installation',
    shownAlerts: [{ ingredientId: 'carrot', weekId: '2027-W02' }],
  });
});

test('deliverPriceAlerts shows an alert once when two calls overlap', async () => {
  await Promise.all([deliverPriceAlerts(services), deliverPriceAlerts(services)]);

  expect(services.notifier.schedule).toHaveBeenCalledTimes(1);
});

test('deliverPriceAlerts shows an alert once when the acknowledgement was lost', async () => {
  await deliverPriceAlerts(services);
  servePendingAlerts(services.api, [buildAlert()]);

  await deliverPriceAlerts(services);

  expect(services.notifier.schedule).toHaveBeenCalledTimes(1);
});

test('deliverPriceAlerts shows the same item again in the next week', async () => {
  await deliverPriceAlerts(services);
  servePendingAlerts(services.api, [buildAlert()], '2027-W03');

  await deliverPriceAlerts(services);

  expect(services.notifier.schedule).toHaveBeenCalledTimes(2);
});

test('deliverPriceAlerts retries an alert whose notification failed', async () => {
  jest.mocked(services.notifier.schedule).mockRejectedValueOnce(new Error('schedule failed'));
  await expect(deliverPriceAlerts(services)).rejects.toThrow('schedule failed');

  await deliverPriceAlerts(services);

  expect(services.notifier.schedule).toHaveBeenCalledTimes(2);
});

test('deliverPriceAlerts combines four alerts into one notification', async () => {
  const alerts = ['carrot', 'salmon', 'butter', 'egg'].map((ingredientId) =>
    buildAlert({ ingredientId }),
  );
  servePendingAlerts(services.api, alerts);

  await deliverPriceAlerts(services);

  const titles = jest.mocked(services.notifier.schedule).mock.calls.map(([, , text]) => text.title);
  expect(titles).toEqual(['4 of your items are on offer']);
});

test.each<[string, () => void]>([
  ['the subscription has lapsed', () => profileResource.setData(LAPSED_PROFILE)],
  ['the priceAlerts preference is off', () => setNotificationEnabled('priceAlerts', false)],
  [
    'permission is denied',
    () =>
      jest
        .mocked(services.notifier.getPermissions)
        .mockResolvedValue({ status: 'denied', areExactAlarmsAllowed: true }),
  ],
])('deliverPriceAlerts sends no request when %s', async (_condition, arrangeCondition) => {
  arrangeCondition();

  await deliverPriceAlerts(services);

  expect(services.api.getRequests(syncAlertNotificationsEndpoint)).toEqual([]);
});
