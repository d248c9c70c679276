import type { syncAlertNotificationsEndpoint } from '@sparegryde/domain/api/price-alerts';
import union from 'lodash/union.js';
import { updatePriceAlerts, type StoredAlert } from '../../models/price-alerts';
import type { Controller } from '../../routes/route';
import { fireTriggeredAlerts, loadAlertEvaluator } from './alert-evaluation';

const MAX_INSTALLATION_COUNT = 10;

export const syncAlertNotifications: Controller<typeof syncAlertNotificationsEndpoint> = async (
  { services: { database }, user, nowMs },
  { installationId, shownAlerts },
) => {
  const recordIfShown = (alert: StoredAlert): StoredAlert => {
    const isShown = shownAlerts.some(
      ({ ingredientId, weekId }) =>
        ingredientId === alert.ingredientId && weekId === alert.lastNotifiedWeek,
    );
    if (!isShown) return alert;
    const installationIds = union(alert.installationIds, [installationId]);
    return { ...alert, installationIds: installationIds.slice(-MAX_INSTALLATION_COUNT) };
  };

  // Firing here as well covers a weekly run that was missed, and an alert added since.
  const evaluator = await loadAlertEvaluator(database, user, nowMs);
  const alerts = await updatePriceAlerts(database, user.id, (storedAlerts) =>
    fireTriggeredAlerts(storedAlerts, evaluator).map(recordIfShown),
  );
  const pendingAlerts = alerts
    .filter((alert) => !alert.installationIds.includes(installationId))
    .map(evaluator.evaluate)
    .filter((status) => status.isTriggered);
  return { weekId: evaluator.weekId, pendingAlerts };
};
