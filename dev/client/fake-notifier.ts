import { createLocalNotifier } from '@sparegryde/client/services/notifier/local-notifier';
import type { Notifier } from '@sparegryde/client/services/notifier/notifier';
import { createDeviceStore } from '@sparegryde/client/stores/device-store';
import { refreshNotificationPermissions } from '@sparegryde/client/stores/notification-permission-store';
import once from 'lodash/once';
import { z } from 'zod';
import { create } from 'zustand';
import { useClockOffsetStore } from './adjustable-clock';

const MAX_RECORDED_CALL_COUNT = 50;

const notifierSettingsSchema = z.object({
  isPermissionDenied: z.boolean(),
  areExactAlarmsDenied: z.boolean(),
  isRealNotifierSelected: z.boolean(),
});
type NotifierSettings = z.infer<typeof notifierSettingsSchema>;

export const useNotifierSettingsStore = createDeviceStore({
  name: 'dev-notifier',
  schemaVersion: 1,
  schema: notifierSettingsSchema,
  initialState: {
    isPermissionDenied: false,
    areExactAlarmsDenied: false,
    isRealNotifierSelected: false,
  },
});

/** The calls to the fake, newest first. */
export const useNotifierCallStore = create<{ calls: { id: number; description: string }[] }>(
  () => ({ calls: [] }),
);

async function recordCall(description: string): Promise<void> {
  useNotifierCallStore.setState(({ calls }) => {
    const call = { id: (calls[0]?.id ?? 0) + 1, description };
    return { calls: [call, ...calls].slice(0, MAX_RECORDED_CALL_COUNT) };
  });
}

const recordingNotifier: Notifier = {
  async requestPermission() {
    await recordCall('requestPermission()');
    return !useNotifierSettingsStore.getState().isPermissionDenied;
  },
  schedule: (id, atMs, { title }) =>
    recordCall(`schedule(${id}, ${new Date(atMs).toISOString()}, ${title})`),
  cancel: (id) => recordCall(`cancel(${id})`),
  registerDevice: async () => 'dev-installation',
  async getPermissions() {
    const { isPermissionDenied, areExactAlarmsDenied } = useNotifierSettingsStore.getState();
    return {
      status: isPermissionDenied ? 'denied' : 'granted',
      areExactAlarmsAllowed: !areExactAlarmsDenied,
    };
  },
  async requestExactAlarms() {
    await recordCall('requestExactAlarms()');
    useNotifierSettingsStore.setState({ areExactAlarmsDenied: false });
  },
  cancelAll: () => recordCall('cancelAll()'),
  playAlarm: () => recordCall('playAlarm()'),
  subscribeToTaps: () => () => undefined,
};

const getRealNotifier = once((): Notifier => {
  const notifier = createLocalNotifier();
  return {
    ...notifier,
    // The operating system schedules by its own clock, not by the adjustable one.
    schedule: (id, atMs, ...rest) =>
      notifier.schedule(id, atMs - useClockOffsetStore.getState().offsetMs, ...rest),
  };
});

function getSelectedNotifier(): Notifier {
  const { isRealNotifierSelected } = useNotifierSettingsStore.getState();
  return isRealNotifierSelected ? getRealNotifier() : recordingNotifier;
}

export function setNotifierSettings(changes: Partial<NotifierSettings>): void {
  useNotifierSettingsStore.setState(changes);
  void refreshNotificationPermissions(getSelectedNotifier());
}

/** Returns a `Notifier` that records its calls, or forwards them while the real one is selected. */
export function createFakeNotifier(): Notifier {
  return {
    requestPermission: () => getSelectedNotifier().requestPermission(),
    schedule: (...args) => getSelectedNotifier().schedule(...args),
    cancel: (id) => getSelectedNotifier().cancel(id),
    registerDevice: () => getSelectedNotifier().registerDevice(),
    getPermissions: () => getSelectedNotifier().getPermissions(),
    requestExactAlarms: () => getSelectedNotifier().requestExactAlarms(),
    cancelAll: () => getSelectedNotifier().cancelAll(),
    playAlarm: () => getSelectedNotifier().playAlarm(),
    subscribeToTaps(kind, listener) {
      let unsubscribeFromTaps = getSelectedNotifier().subscribeToTaps(kind, listener);
      const unsubscribeFromSettings = useNotifierSettingsStore.subscribe(() => {
        unsubscribeFromTaps();
        unsubscribeFromTaps = getSelectedNotifier().subscribeToTaps(kind, listener);
      });
      return () => {
        unsubscribeFromSettings();
        unsubscribeFromTaps();
      };
    },
  };
}
