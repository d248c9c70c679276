import { generatePlanEndpoint } from '@sparegryde/domain/api/plan';
import { saveHouseholdEndpoint } from '@sparegryde/domain/api/profile';
import { createSamplePlan, createSamplePlanWeek } from '@sparegryde/domain/testing/sample-plan';
import { fireEvent, screen } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';
import { planWeeksResource } from '../../stores/plan-store';
import { usePreferencesStore } from '../../stores/preferences-store';
import { profileResource } from '../../stores/profile-store';
import { createFakeServices } from '../../testing/fake-services';
import { buildProfile } from '../../testing/profile-builder';
import { renderScreen, setIsOnline } from '../../testing/render-screen';
import { pressButton } from '../../testing/user-actions';
import { AboutScreen } from './about-screen';
import { HouseholdSettingsScreen } from './household-settings-screen';
import { NotificationSettingsScreen } from './notification-settings-screen';
import { StoreSettingsScreen } from './planning-settings-screens';
import { SettingsScreen } from './settings-screen';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => undefined) }));

const MEMBER_PROFILE = buildProfile({
  isHouseholdOwner: false,
  members: [{ userId: 'owner', displayName: 'Jonas', isOwner: true }],
});

test('StoreSettingsScreen updates the profile and closes after a save', async () => {
  const services = createFakeServices();
  services.api.setHandler(saveHouseholdEndpoint, (household) => buildProfile(household));
  const { onGoBack } = await renderScreen(StoreSettingsScreen, { services });

  await fireEvent.press(screen.getByRole('checkbox', { name: 'Lidl' }));
  await pressButton('Save');

  expect(profileResource.getData()?.settings?.storeIds).toEqual(['netto', 'rema-1000', 'lidl']);
  expect(onGoBack).toHaveBeenCalledTimes(1);
});

test('StoreSettingsScreen keeps the edits when the device is offline', async () => {
  const { onGoBack } = await renderScreen(StoreSettingsScreen);
  await setIsOnline(false);

  await fireEvent.press(screen.getByRole('checkbox', { name: 'Lidl' }));
  await pressButton('Save');

  expect(screen.getByRole('checkbox', { name: 'Lidl' })).toBeChecked();
  expect(onGoBack).not.toHaveBeenCalled();
});

test('StoreSettingsScreen disables Save when no store is selected', async () => {
  await renderScreen(StoreSettingsScreen);

  await fireEvent.press(screen.getByRole('checkbox', { name: 'Netto' }));
  await fireEvent.press(screen.getByRole('checkbox', { name: 'REMA 1000' }));

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('StoreSettingsScreen is read-only for a family member', async () => {
  await renderScreen(StoreSettingsScreen, { profile: MEMBER_PROFILE });

  expect(screen.getByRole('checkbox', { name: 'Lidl' })).toBeDisabled();
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});

test('HouseholdSettingsScreen tells a family member who can edit', async () => {
  await renderScreen(HouseholdSettingsScreen, { profile: MEMBER_PROFILE });

  expect(screen.getByText(/Jonas owns the household/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add a person' })).toBeNull();
});

test('HouseholdSettingsScreen regenerates an outdated plan on request', async () => {
  const week = createSamplePlanWeek(createSamplePlan());
  const services = createFakeServices();
  services.api.setHandler(generatePlanEndpoint, () => ({ week, isChanged: true }));
  const { onNavigate } = await renderScreen(HouseholdSettingsScreen, {
    services,
    profile: buildProfile({ tier: 'pro' }),
    seedStores: () => planWeeksResource.setData([{ ...week, isOutdated: true }]),
  });

  await pressButton('Make a new plan');

  expect(planWeeksResource.getData()).toEqual([week]);
  expect(onNavigate).toHaveBeenCalledWith('Tabs', { screen: 'Plan' });
});

test('SettingsScreen switches to Danish when Dansk is selected', async () => {
  await renderScreen(SettingsScreen);

  await fireEvent.press(screen.getByRole('radio', { name: 'Dansk' }));

  expect(screen.getByText('Indstillinger')).toBeOnTheScreen();
});

test('NotificationSettingsScreen switches off only the selected kind', async () => {
  await renderScreen(NotificationSettingsScreen);

  await fireEvent(screen.getByLabelText('Price alerts'), 'valueChange', false);

  expect(usePreferencesStore.getState().notifications).toEqual({
    timers: true,
    thawReminders: true,
    priceAlerts: false,
  });
});

test('NotificationSettingsScreen shows a notice when permission is denied', async () => {
  const services = createFakeServices();
  jest
    .mocked(services.notifier.getPermissions)
    .mockResolvedValue({ status: 'denied', areExactAlarmsAllowed: true });

  await renderScreen(NotificationSettingsScreen, { services });

  expect(await screen.findByText(/Your phone blocks notifications/)).toBeOnTheScreen();
});

test('NotificationSettingsScreen offers a permission that is undetermined', async () => {
  const services = createFakeServices();
  jest
    .mocked(services.notifier.getPermissions)
    .mockResolvedValue({ status: 'undetermined', areExactAlarmsAllowed: true });
  await renderScreen(NotificationSettingsScreen, { services });

  await pressButton('Allow notifications');

  expect(services.notifier.requestPermission).toHaveBeenCalledTimes(1);
});

test('AboutScreen shows the exact Frida credit', async () => {
  await renderScreen(AboutScreen);

  expect(
    screen.getByText('© Fødevaredata (http://frida.fooddata.dk), version 5.4, Maj 2025.'),
  ).toBeOnTheScreen();
});

test('AboutScreen opens the configured privacy address in the browser', async () => {
  const { services } = await renderScreen(AboutScreen);

  await pressButton('Privacy policy');

  expect(openBrowserAsync).toHaveBeenCalledWith(services.legalUrls.privacy);
});
