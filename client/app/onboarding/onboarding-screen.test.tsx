import { getFlyerStatusEndpoint } from '@sparegryde/domain/api/flyers';
import { saveHouseholdEndpoint } from '@sparegryde/domain/api/profile';
import { STORE_IDS } from '@sparegryde/domain/schemas/store';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import without from 'lodash/without';
import { BackHandler, Platform } from 'react-native';
import { useOnboardingStore, type OnboardingStep } from '../../stores/onboarding-store';
import { unloadUserStores } from '../../stores/user-store';
import { createFakeServices } from '../../testing/fake-services';
import { buildProfile, buildSettings } from '../../testing/profile-builder';
import { renderScreen } from '../../testing/render-screen';
import { fillField, pressButton } from '../../testing/user-actions';
import { OnboardingScreen } from './onboarding-screen';

const profile = buildProfile({ settings: null, persons: [] });
const { persons } = buildProfile();

function seedCompleteDraft(step: OnboardingStep): () => void {
  return () => useOnboardingStore.setState({ step, settings: buildSettings(), persons });
}

test('OnboardingScreen disables Next while no store is selected', async () => {
  await renderScreen(OnboardingScreen, { profile });

  await pressButton('Next');

  expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
  expect(screen.getByText('Where do you shop?')).toBeOnTheScreen();
});

test('OnboardingScreen continues to the postcode after one store is selected', async () => {
  await renderScreen(OnboardingScreen, { profile });

  await fireEvent.press(screen.getByRole('checkbox', { name: 'Netto' }));
  await pressButton('Next');

  expect(screen.getByLabelText('Postcode')).toBeOnTheScreen();
});

test('OnboardingScreen opens Account, where the user can sign out or delete it', async () => {
  const { onNavigate } = await renderScreen(OnboardingScreen, { profile });

  await pressButton('Account');

  expect(onNavigate).toHaveBeenCalledWith('Account', undefined);
});

test('OnboardingScreen marks a chain that has no flyer this week', async () => {
  const services = createFakeServices();
  services.api.setHandler(getFlyerStatusEndpoint, () => ({
    weekId: '2027-W02',
    availableStoreIds: without(STORE_IDS, 'meny'),
    missingStoreIds: ['meny' as const],
  }));

  await renderScreen(OnboardingScreen, { services, profile });

  const row = screen.getByRole('checkbox', { name: 'MENY' });
  expect(await within(row).findByText('No flyer this week')).toBeOnTheScreen();
});

test('OnboardingScreen disables Next when the postcode is 0123', async () => {
  await renderScreen(OnboardingScreen, { profile, seedStores: seedCompleteDraft('shopping') });

  await fillField('Postcode', '0123');

  expect(screen.getByRole('alert')).toHaveTextContent(/Enter a Danish postcode/);
  expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
});

test('OnboardingScreen restores the step and the draft after a restart', async () => {
  await renderScreen(OnboardingScreen, { profile, seedStores: seedCompleteDraft('shopping') });
  await fillField('Postcode', '21');
  await screen.unmount();
  unloadUserStores();

  await renderScreen(OnboardingScreen, { profile });

  expect(screen.getByLabelText('Postcode')).toHaveDisplayValue('21');
});

test('OnboardingScreen suggests a budget of 450 kr. for one adult', async () => {
  const seedStores = (): void => {
    useOnboardingStore.setState({ step: 'persons', persons: persons.slice(0, 1) });
  };
  await renderScreen(OnboardingScreen, { profile, seedStores });

  await pressButton('Next');

  expect(screen.getByText('450 kr.')).toBeOnTheScreen();
});

test('OnboardingScreen saves a budget of 450 kr. when student mode is switched on', async () => {
  const services = createFakeServices();
  services.api.setHandler(saveHouseholdEndpoint, (household) => buildProfile(household));
  await renderScreen(OnboardingScreen, {
    services,
    profile,
    seedStores: seedCompleteDraft('budget'),
  });

  await fireEvent(screen.getByLabelText('Student mode'), 'valueChange', true);
  await pressButton('Make my plan');

  expect(services.api.getRequests(saveHouseholdEndpoint)).toEqual([
    { settings: buildSettings({ isStudent: true, weeklyBudgetOre: 45_000 }), persons },
  ]);
});

test('OnboardingScreen keeps the draft when saving fails', async () => {
  await renderScreen(OnboardingScreen, { profile, seedStores: seedCompleteDraft('budget') });

  await pressButton('Make my plan');

  expect(await screen.findByText(/We can't reach Sparegryde/)).toBeOnTheScreen();
  expect(useOnboardingStore.getState().persons).toEqual(persons);
});

if (Platform.OS === 'android') {
  test('OnboardingScreen returns to the previous step on hardwareBackPress', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderScreen(OnboardingScreen, { profile, seedStores: seedCompleteDraft('shopping') });

    await act(async () => {
      addListener.mock.calls.forEach(([, listener]) => Reflect.apply(listener, undefined, []));
    });

    expect(screen.getByText('Where do you shop?')).toBeOnTheScreen();
  });
}
