import { isPaidTier } from '@sparegryde/domain/access';
import { syncAlertNotificationsEndpoint } from '@sparegryde/domain/api/price-alerts';
import { catalogIdSchema, weekIdSchema } from '@sparegryde/domain/schemas/common';
import type { PriceAlertStatus } from '@sparegryde/domain/schemas/price-alert';
import { getLocalDate } from '@sparegryde/domain/week';
import { z } from 'zod';
import { i18n } from '../../locales/i18n';
import { formatList } from '../../locales/list-format';
import { usePreferencesStore } from '../../stores/preferences-store';
import { profileResource } from '../../stores/profile-store';
import { createUserStore } from '../../stores/user-store';
import type { NotificationData, NotificationText } from '../notifier/notifier';
import type { Services } from '../services';
import { formatOffer, getAlertName } from './alert-texts';

/** More alerts than this are shown as one notification. */
const MAX_SEPARATE_NOTIFICATION_COUNT = 3;

interface AlertNotification {
  id: string;
  text: NotificationText;
  data: NotificationData;
}

/** Keeps an alert from being shown again when its acknowledgement did not reach the server. */
const useShownAlertStore = createUserStore({
  name: 'shown-alerts',
  schemaVersion: 1,
  schema: z.object({ weekByIngredientId: z.record(catalogIdSchema, weekIdSchema) }),
  initialState: { weekByIngredientId: {} },
});

function createNotifications(alerts: PriceAlertStatus[], today: string): AlertNotification[] {
  const t = i18n.getFixedT(null, 'me');
  if (alerts.length > MAX_SEPARATE_NOTIFICATION_COUNT) {
    const title = t('alerts.triggeredCount', { count: alerts.length });
    const body = formatList(alerts.map(getAlertName));
    return [{ id: 'price-alerts', text: { title, body }, data: {} }];
  }
  return alerts.map((alert) => ({
    id: `price-alert/${alert.ingredientId}`,
    text: {
      title: t('alerts.notificationTitle', { name: getAlertName(alert) }),
      body: alert.bestOffer ? formatOffer(alert.bestOffer, today) : '',
    },
    data: { ingredientId: alert.ingredientId },
  }));
}

async function canShowAlerts({ notifier }: Services): Promise<boolean> {
  const tier = profileResource.getData()?.tier ?? 'free';
  return (
    isPaidTier(tier) &&
    usePreferencesStore.getState().notifications.priceAlerts &&
    (await notifier.getPermissions()).status === 'granted'
  );
}

async function showPendingAlerts(services: Services, atMs: number): Promise<void> {
  if (!(await canShowAlerts(services))) return;
  const { api, notifier } = services;
  const installationId = await notifier.registerDevice();
  const { weekId, pendingAlerts } = await api.call(syncAlertNotificationsEndpoint, {
    installationId,
    shownAlerts: [],
  });
  if (pendingAlerts.length === 0) return;

  const { weekByIngredientId } = useShownAlertStore.getState();
  const newAlerts = pendingAlerts.filter(
    ({ ingredientId }) => weekByIngredientId[ingredientId] !== weekId,
  );
  for (const { id, text, data } of createNotifications(newAlerts, getLocalDate(atMs))) {
    await notifier.schedule(id, atMs, text, { kind: 'priceAlerts', data });
  }

  const shownWeeks = Object.fromEntries(
    newAlerts.map(({ ingredientId }) => [ingredientId, weekId]),
  );
  useShownAlertStore.setState({ weekByIngredientId: { ...weekByIngredientId, ...shownWeeks } });
  await api.call(syncAlertNotificationsEndpoint, {
    installationId,
    shownAlerts: pendingAlerts.map(({ ingredientId }) => ({ ingredientId, weekId })),
  });
}

let pendingDelivery: Promise<void> | null = null;

/**
 * Schedules for `atMs` each triggered alert that this phone has not shown this week. An alert that
 * cannot be shown, for lack of permission or of a connection, stays pending on the server.
 * Concurrent calls share one delivery.
 */
export function deliverPriceAlerts(services: Services, atMs = services.clock.now()): Promise<void> {
  pendingDelivery ??= showPendingAlerts(services, atMs).finally(() => {
    pendingDelivery = null;
  });
  return pendingDelivery;
}
