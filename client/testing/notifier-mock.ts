import { act } from '@testing-library/react-native';
import type { NotificationData, Notifier } from '../services/notifier/notifier';
import type { NotificationKind } from '../stores/preferences-store';

/** Returns a `Notifier` of Jest mock functions that has every permission. */
export function createNotifierMock(overrides: Partial<Notifier> = {}): Notifier {
  return {
    requestPermission: jest.fn(async () => true),
    schedule: jest.fn(async () => undefined),
    cancel: jest.fn(async () => undefined),
    registerDevice: jest.fn(async () => 'test-installation'),
    getPermissions: jest.fn(async () => ({
      status: 'granted' as const,
      areExactAlarmsAllowed: true,
    })),
    requestExactAlarms: jest.fn(async () => undefined),
    cancelAll: jest.fn(async () => undefined),
    playAlarm: jest.fn(async () => undefined),
    subscribeToTaps: jest.fn(() => () => undefined),
    ...overrides,
  };
}

/** Calls the listeners that have subscribed to taps of `kind` on a mock `notifier`. */
export async function tapNotification(
  notifier: Notifier,
  kind: NotificationKind,
  data: NotificationData,
): Promise<void> {
  await act(async () => {
    for (const [subscribedKind, listener] of jest.mocked(notifier.subscribeToTaps).mock.calls) {
      if (subscribedKind === kind) listener(data);
    }
  });
}
