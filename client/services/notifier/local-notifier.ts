import AsyncStorage from '@react-native-async-storage/async-storage';
import { systemClock, type Clock } from '@sparegryde/domain/clock';
import { randomUUID } from 'expo-crypto';
import * as Notifications from 'expo-notifications';
import { z } from 'zod';
import type { NotificationKind } from '../../stores/preferences-store';
import { createNotificationChannels } from './notification-channels';
import type { Notifier } from './notifier';
import { playAlarm } from './play-alarm';

const INSTALLATION_ID_KEY = 'device/installation-id';

const payloadSchema = z.object({ kind: z.string(), data: z.record(z.string(), z.string()) });

function createTrigger(
  kind: NotificationKind,
  atMs: number,
  nowMs: number,
): Notifications.NotificationTriggerInput {
  if (atMs <= nowMs) return { channelId: kind };
  return {
    type: Notifications.SchedulableTriggerInputTypes.DATE,
    date: atMs,
    channelId: kind,
    delivery: kind === 'timers' ? 'alarmClock' : 'bestEffort',
  };
}

const subscribeToTaps: Notifier['subscribeToTaps'] = (kind, listener) => {
  function handleResponse(response: Notifications.NotificationResponse | null): void {
    const payload = payloadSchema.safeParse(response?.notification.request.content.data).data;
    if (payload?.kind !== kind) return;
    // The next subscription would otherwise report this tap again.
    Notifications.clearLastNotificationResponse();
    listener(payload.data);
  }

  // Deferred, because a navigator that mounts together with the subscriber handles no action yet.
  const timeoutId = setTimeout(() => handleResponse(Notifications.getLastNotificationResponse()));
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => {
    clearTimeout(timeoutId);
    subscription.remove();
  };
};

/** Returns the `Notifier` of the phone. It uses local notifications only, and no push service. */
export function createLocalNotifier(clock: Clock = systemClock): Notifier {
  // Without a handler, a notification that is due in the foreground is discarded.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async requestPermission() {
      // Android shows no prompt until a channel exists.
      await createNotificationChannels();
      return (await Notifications.requestPermissionsAsync()).granted;
    },
    async schedule(id, atMs, text, { kind = 'timers', data = {} } = {}) {
      await createNotificationChannels();
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: {
          ...text,
          data: { kind, data },
          sound: true,
          interruptionLevel: kind === 'timers' ? 'timeSensitive' : 'active',
        },
        trigger: createTrigger(kind, atMs, clock.now()),
      });
    },
    async cancel(id) {
      await Notifications.cancelScheduledNotificationAsync(id);
      await Notifications.dismissNotificationAsync(id);
    },
    async registerDevice() {
      const storedId = await AsyncStorage.getItem(INSTALLATION_ID_KEY);
      if (storedId !== null) return storedId;
      const installationId = randomUUID();
      await AsyncStorage.setItem(INSTALLATION_ID_KEY, installationId);
      return installationId;
    },
    async getPermissions() {
      const { status } = await Notifications.getPermissionsAsync();
      const exactAlarms = await Notifications.getExactAlarmPermissionsAsync();
      return { status, areExactAlarmsAllowed: exactAlarms.granted };
    },
    async requestExactAlarms() {
      await Notifications.requestExactAlarmPermissionsAsync();
    },
    async cancelAll() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },
    playAlarm,
    subscribeToTaps,
  };
}
