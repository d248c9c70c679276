import { createAudioPlayer } from 'expo-audio';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createLocalNotifier } from './local-notifier';

jest.mock('expo-notifications', () =>
  jest.requireActual('../../testing/expo-notifications-mock').createExpoNotificationsMock(),
);
jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

const NOW_MS = 1_000_000;
const TEXT = { title: 'Title', body: 'Body' };
const CLOCK = { now: () => NOW_MS };
const NotificationsMock = jest.mocked(Notifications);

beforeEach(() => jest.clearAllMocks());
afterEach(() => jest.useRealTimers());

function createResponse(kind: string): Notifications.NotificationResponse {
  const content = { data: { kind, data: { stepId: 'pasta/boil' } } };
  return {
    notification: { request: { content } },
  } as unknown as Notifications.NotificationResponse;
}

test('createLocalNotifier makes a notification sound in the foreground', async () => {
  createLocalNotifier(CLOCK);
  const handler = NotificationsMock.setNotificationHandler.mock.lastCall?.[0];
  const behavior = await handler?.handleNotification(createResponse('timers').notification);
  expect(behavior).toMatchObject({ shouldPlaySound: true, shouldShowBanner: true });
});

test('requestPermission creates the alarm channel before it asks, on Android only', async () => {
  let channelsAtRequest: unknown[] = [];
  NotificationsMock.requestPermissionsAsync.mockImplementationOnce(() => {
    channelsAtRequest = NotificationsMock.setNotificationChannelAsync.mock.calls.filter(
      ([id]) => id === 'timers',
    );
    return Notifications.getPermissionsAsync();
  });
  await createLocalNotifier(CLOCK).requestPermission();
  const alarmChannel = {
    importance: Notifications.AndroidImportance.MAX,
    audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
  };
  expect(channelsAtRequest).toMatchObject(
    Platform.OS === 'android' ? [['timers', alarmChannel]] : [],
  );
});

test('schedule uses no alarm clock for a thaw reminder', async () => {
  await createLocalNotifier(CLOCK).schedule('thaw', NOW_MS + 1000, TEXT, { kind: 'thawReminders' });
  expect(NotificationsMock.scheduleNotificationAsync.mock.lastCall?.[0].trigger).toMatchObject({
    channelId: 'thawReminders',
    delivery: 'bestEffort',
  });
});

test('schedule shows a notification at once when atMs is not in the future', async () => {
  await createLocalNotifier(CLOCK).schedule('alert', NOW_MS, TEXT, { kind: 'priceAlerts' });
  expect(NotificationsMock.scheduleNotificationAsync.mock.lastCall?.[0].trigger).toEqual({
    channelId: 'priceAlerts',
  });
});

test('cancel removes both the pending and the shown notification', async () => {
  await createLocalNotifier(CLOCK).cancel('timer');
  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('timer');
  expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith('timer');
});

test('registerDevice returns the same id from a new notifier', async () => {
  const installationId = await createLocalNotifier(CLOCK).registerDevice();
  expect(await createLocalNotifier(CLOCK).registerDevice()).toBe(installationId);
});

test('playAlarm plays the bundled sound', async () => {
  const player = { seekTo: jest.fn(), play: jest.fn() };
  jest.mocked(createAudioPlayer).mockReturnValue(player as never);
  await createLocalNotifier(CLOCK).playAlarm();
  expect(player.play).toHaveBeenCalledTimes(1);
});

test('subscribeToTaps reports the tap that launched the app', () => {
  jest.useFakeTimers();
  NotificationsMock.getLastNotificationResponse.mockReturnValueOnce(createResponse('timers'));
  const listener = jest.fn();
  createLocalNotifier(CLOCK).subscribeToTaps('timers', listener);
  jest.runOnlyPendingTimers();
  expect(listener).toHaveBeenCalledWith({ stepId: 'pasta/boil' });
});

test('subscribeToTaps ignores a tap of another kind', () => {
  const listener = jest.fn();
  const unsubscribe = createLocalNotifier(CLOCK).subscribeToTaps('priceAlerts', listener);
  NotificationsMock.addNotificationResponseReceivedListener.mock.lastCall?.[0](
    createResponse('timers'),
  );
  unsubscribe();
  expect(listener).not.toHaveBeenCalled();
});
