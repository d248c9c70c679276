import { createLocalNotifier } from '@sparegryde/client/services/notifier/local-notifier';
import { createPrepServices, installFakeClock } from '@sparegryde/client/testing/prep-fixtures';
import { renderApp } from '@sparegryde/client/testing/render-app';
import { MINUTE_MS } from '@sparegryde/domain/clock';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { startTestPrepNight } from '@sparegryde/dev/client/test-prep-night';

// This check runs under Jest's iOS and Android presets, since a browser has no local notifications.
jest.mock('expo-notifications', () =>
  jest
    .requireActual('@sparegryde/client/testing/expo-notifications-mock')
    .createExpoNotificationsMock(),
);
jest.mock('expo-audio', () => ({}));

installFakeClock();

test('acceptance check 8: a 1-minute step schedules an alarm with sound 60 s ahead', async () => {
  const services = createPrepServices(createLocalNotifier());
  await renderApp(services);
  await screen.findByLabelText('Prep');
  await act(async () => startTestPrepNight(services));
  const startButton = await screen.findByRole('button', { name: 'Done, start timer' });

  const tapMs = services.clock.now();
  await fireEvent.press(startButton);

  await waitFor(() =>
    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'prep-timer/timer-test/start-timer',
      content: expect.objectContaining({ sound: true, interruptionLevel: 'timeSensitive' }),
      trigger: {
        type: 'date',
        date: tapMs + MINUTE_MS,
        delivery: 'alarmClock',
        channelId: 'timers',
      },
    }),
  );
});
