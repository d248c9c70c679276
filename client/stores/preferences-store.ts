import { LANGUAGES } from '@sparegryde/domain/schemas/common';
import { z } from 'zod';
import { createDeviceStore } from './device-store';

export const LANGUAGE_PREFERENCES = ['system', ...LANGUAGES] as const;
export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export const NOTIFICATION_KINDS = ['timers', 'thawReminders', 'priceAlerts'] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

export const usePreferencesStore = createDeviceStore({
  name: 'preferences',
  schemaVersion: 1,
  schema: z.object({
    language: z.enum(LANGUAGE_PREFERENCES),
    theme: z.enum(THEME_PREFERENCES),
    notifications: z.record(z.enum(NOTIFICATION_KINDS), z.boolean()),
  }),
  initialState: {
    language: 'system',
    theme: 'system',
    notifications: { timers: true, thawReminders: true, priceAlerts: true },
  },
});

export function setNotificationEnabled(kind: NotificationKind, isEnabled: boolean): void {
  usePreferencesStore.setState(({ notifications }) => ({
    notifications: { ...notifications, [kind]: isEnabled },
  }));
}
