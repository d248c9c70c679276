import { getProfileEndpoint, saveHouseholdEndpoint } from '@sparegryde/domain/api/profile';
import { act, fireEvent, screen } from '@testing-library/react-native';
import noop from 'lodash/noop';
import { useOnboardingStore } from '../stores/onboarding-store';
import { createFakeAuth, createFakeServices } from '../testing/fake-services';
import { buildProfile, buildSettings } from '../testing/profile-builder';
import { renderApp } from '../testing/render-app';
import { seedSession } from '../testing/render-screen';
import { fillField, pressButton } from '../testing/user-actions';
import { navigationRef } from './navigation/root-stack';

const NEW_PROFILE = buildProfile({ settings: null, persons: [] });

test('App opens onboarding after a new user signs up', async () => {
  const services = createFakeServices({ auth: createFakeAuth(null) });
  services.api.setHandler(getProfileEndpoint, () => NEW_PROFILE);
  await renderApp(services);

  await pressButton('Create a free account');
  await fillField('E-mail', 'ida@example.com');
  await fillField('Password', 'long-enough');
  await pressButton('Create account');

  expect(await screen.findByText('Where do you shop?')).toBeOnTheScreen();
});

test('App opens the tabs when onboarding is saved', async () => {
  const services = createFakeServices();
  services.api.setHandler(saveHouseholdEndpoint, (household) => buildProfile(household));
  await seedSession(NEW_PROFILE);
  const { persons } = buildProfile();
  useOnboardingStore.setState({ step: 'budget', settings: buildSettings(), persons });
  await renderApp(services);

  await pressButton('Make my plan');

  expect(await screen.findByLabelText('Deals')).toBeOnTheScreen();
});

test('App opens the tabs from the cache before authentication reports a user', async () => {
  const auth = { ...createFakeAuth(null), subscribeToUser: () => noop };
  await seedSession(buildProfile());

  await renderApp(createFakeServices({ auth }));

  expect(await screen.findByLabelText('Deals')).toBeOnTheScreen();
});

test('App offers a retry when no profile is cached and the server is unreachable', async () => {
  const services = createFakeServices();
  await renderApp(services);
  const retryButton = await screen.findByRole('button', { name: 'Try again' });

  services.api.setHandler(getProfileEndpoint, () => NEW_PROFILE);
  await fireEvent.press(retryButton);

  expect(await screen.findByText('Where do you shop?')).toBeOnTheScreen();
});

test('App returns to sign-in after sign-out', async () => {
  const services = createFakeServices();
  await seedSession(buildProfile());
  await renderApp(services);
  await screen.findByLabelText('Deals');

  await act(services.auth.signOut);

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

async function leaveEditedStoreSettings(): Promise<void> {
  await seedSession(buildProfile());
  await renderApp(createFakeServices());
  await screen.findByLabelText('Deals');
  await act(async () => navigationRef.navigate('StoreSettings'));
  await fireEvent.press(screen.getByRole('checkbox', { name: 'Lidl' }));
  await pressButton('Back');
}

test('App keeps unsaved settings when the user chooses to keep editing', async () => {
  await leaveEditedStoreSettings();

  await pressButton('Keep editing');

  expect(screen.getByRole('checkbox', { name: 'Lidl' })).toBeChecked();
});

test('App closes an editor with unsaved settings when the user discards them', async () => {
  await leaveEditedStoreSettings();

  await pressButton('Discard changes');

  expect(navigationRef.getCurrentRoute()?.name).toBe('Plan');
});
