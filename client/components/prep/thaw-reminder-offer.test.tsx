import { fireEvent, screen } from '@testing-library/react-native';
import type { NotificationPermissions, Notifier } from '../../services/notifier/notifier';
import { setNotificationEnabled } from '../../stores/preferences-store';
import { createFakeServices } from '../../testing/fake-services';
import { renderScreen } from '../../testing/render-screen';
import { ThawReminderOffer } from './thaw-reminder-offer';

const OFFER_BUTTON = { name: 'Remind me to thaw' };

async function renderOffer(status: NotificationPermissions['status']): Promise<Notifier> {
  const services = createFakeServices();
  jest
    .mocked(services.notifier.getPermissions)
    .mockResolvedValue({ status, areExactAlarmsAllowed: true });
  await renderScreen(ThawReminderOffer, { services });
  return services.notifier;
}

test('ThawReminderOffer requests an undetermined permission when it is pressed', async () => {
  const notifier = await renderOffer('undetermined');

  await fireEvent.press(await screen.findByRole('button', OFFER_BUTTON));

  expect(notifier.requestPermission).toHaveBeenCalledTimes(1);
});

test.each(['granted', 'denied'] as const)(
  'ThawReminderOffer renders nothing when the permission is %s',
  async (status) => {
    await renderOffer(status);

    expect(screen.queryByRole('button', OFFER_BUTTON)).not.toBeOnTheScreen();
  },
);

test('ThawReminderOffer renders nothing when thaw reminders are turned off', async () => {
  setNotificationEnabled('thawReminders', false);

  await renderOffer('undetermined');

  expect(screen.queryByRole('button', OFFER_BUTTON)).not.toBeOnTheScreen();
});
