import type { NotificationKind } from '../../stores/preferences-store';

export interface NotificationText {
  title: string;
  body: string;
}

/** Handed to the tap listeners of the notification's kind. */
export type NotificationData = Record<string, string>;

export interface NotificationOptions {
  /** Selects the Android channel and the urgency. The default is `timers`. */
  kind?: NotificationKind;
  data?: NotificationData;
}

export interface NotificationPermissions {
  status: 'granted' | 'denied' | 'undetermined';
  /** When false, Android may deliver a notification minutes late. Always true on iOS. */
  areExactAlarmsAllowed: boolean;
}

export interface Notifier {
  /** Resolves with true when notifications are allowed. */
  requestPermission(): Promise<boolean>;
  /** Replaces the pending notification that has the same `id`. A past `atMs` shows it at once. */
  schedule(
    id: string,
    atMs: number,
    text: NotificationText,
    options?: NotificationOptions,
  ): Promise<void>;
  /** Removes the notification, whether it is pending or already shown. */
  cancel(id: string): Promise<void>;
  /** Resolves with an id that stays the same for this installation. */
  registerDevice(): Promise<string>;
  /** Reads the permissions without a prompt. */
  getPermissions(): Promise<NotificationPermissions>;
  /** Opens Android's "Alarms & reminders" setting, and resolves when the user returns. */
  requestExactAlarms(): Promise<void>;
  cancelAll(): Promise<void>;
  /** Sounds and vibrates from within the open app, which needs no permission. */
  playAlarm(): Promise<void>;
  /** Also reports the tap that launched the app. Returns a function that unsubscribes. */
  subscribeToTaps(kind: NotificationKind, listener: (data: NotificationData) => void): () => void;
}
