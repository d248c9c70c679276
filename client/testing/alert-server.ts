import { syncAlertNotificationsEndpoint } from '@sparegryde/domain/api/price-alerts';
import type { PriceAlertStatus } from '@sparegryde/domain/schemas/price-alert';
import type { FakeApi } from './fake-api';

/** Reports each of `alerts` as pending in `weekId` until it is acknowledged. */
export function servePendingAlerts(
  api: FakeApi,
  alerts: PriceAlertStatus[],
  weekId = '2027-W02',
): void {
  const shownIds = new Set<string>();
  api.setHandler(syncAlertNotificationsEndpoint, ({ shownAlerts }) => {
    shownAlerts.forEach(({ ingredientId }) => shownIds.add(ingredientId));
    const pendingAlerts = alerts.filter(({ ingredientId }) => !shownIds.has(ingredientId));
    return { weekId, pendingAlerts };
  });
}
