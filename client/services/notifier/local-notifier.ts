import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import * as Notifications from 'expo-notifications';
import type { Notifier } from './notifier';

const INSTALLATION_ID_KEY = 'device/installation-id';

export function createLocalNotifier(): Notifier {
  return {
    requestPermission: async () => (await Notifications.requestPermissionsAsync()).granted,
    async schedule(id, atMs, text) {
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { ...text, sound: true },
        trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: atMs },
      });
    },
    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
    async registerDevice() {
      const installationId = (await AsyncStorage.getItem(INSTALLATION_ID_KEY)) ?? randomUUID();
      await AsyncStorage.setItem(INSTALLATION_ID_KEY, installationId);
      return installationId;
    },
  };
}
