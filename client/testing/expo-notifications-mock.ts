/** Replaces expo-notifications, which cannot load under the Android preset. Permission is granted. */
export function createExpoNotificationsMock(): object {
  const permission = { granted: true, status: 'granted' };
  return {
    SchedulableTriggerInputTypes: { DATE: 'date' },
    AndroidImportance: { DEFAULT: 5, MAX: 7 },
    AndroidAudioUsage: { ALARM: 4 },
    AndroidNotificationVisibility: { PUBLIC: 1 },
    setNotificationHandler: jest.fn(),
    setNotificationChannelAsync: jest.fn(async () => null),
    requestPermissionsAsync: jest.fn(async () => permission),
    getPermissionsAsync: jest.fn(async () => permission),
    getExactAlarmPermissionsAsync: jest.fn(async () => permission),
    scheduleNotificationAsync: jest.fn(async () => ''),
    cancelScheduledNotificationAsync: jest.fn(async () => undefined),
    dismissNotificationAsync: jest.fn(async () => undefined),
    getLastNotificationResponse: jest.fn(() => null),
    clearLastNotificationResponse: jest.fn(),
    addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  };
}
