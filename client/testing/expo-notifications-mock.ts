/** Replaces the functions of expo-notifications that reach native code. Permission is granted. */
export function createExpoNotificationsMock(): object {
  const permission = { granted: true, status: 'granted' };
  return {
    ...jest.requireActual('expo-notifications'),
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
