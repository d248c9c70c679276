import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { i18n } from '../../locales/i18n';
import { NOTIFICATION_KINDS, type NotificationKind } from '../../stores/preferences-store';

export const ALARM_VIBRATION_PATTERN_MS = [0, 500, 250, 500, 250, 500];

function getChannel(kind: NotificationKind): Notifications.NotificationChannelInput {
  const name = i18n.t(`channels.${kind}`, { ns: 'prep' });
  if (kind !== 'timers') return { name, importance: Notifications.AndroidImportance.DEFAULT };
  return {
    name,
    importance: Notifications.AndroidImportance.MAX,
    audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
    vibrationPattern: ALARM_VIBRATION_PATTERN_MS,
    lockscreenVisibility: Notifications.AndroidNotificationVisibility.PUBLIC,
  };
}

/** Creates one Android channel per kind, with the kind as its id. A repeated call only renames. */
export async function createNotificationChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Promise.all(
    NOTIFICATION_KINDS.map((kind) =>
      Notifications.setNotificationChannelAsync(kind, getChannel(kind)),
    ),
  );
}
