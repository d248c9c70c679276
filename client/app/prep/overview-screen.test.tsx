import { getPlansEndpoint } from '@sparegryde/domain/api/plan';
import { createSamplePlanWeek } from '@sparegryde/domain/testing/sample-plan';
import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { useNetworkStore } from '../../stores/network-store';
import { planWeeksResource } from '../../stores/plan-store';
import { setNotificationEnabled } from '../../stores/preferences-store';
import { buildPlan, createPlanServices } from '../../testing/plan-fixtures';
import { createPrepServices, installFakeClock, PAID_PROFILE } from '../../testing/prep-fixtures';
import { renderScreen } from '../../testing/render-screen';
import { pressButton } from '../../testing/user-actions';
import { PrepScreen } from './prep-screen';

const WEEK = createSamplePlanWeek(buildPlan());
const DENIED_BANNER = 'Timers only ring while the app is open';

installFakeClock();

function renderPrep(
  services = createPrepServices(),
  seedStores?: () => void,
): ReturnType<typeof renderScreen> {
  return renderScreen(PrepScreen, { services, profile: PAID_PROFILE, seedStores });
}

test('PrepScreen leads a free user to the paywall', async () => {
  const { onNavigate } = await renderScreen(PrepScreen);
  await pressButton('See subscriptions');
  expect(onNavigate).toHaveBeenCalledWith('Paywall', undefined);
});

test('PrepScreen shows a skeleton while the plan loads', async () => {
  const services = createPrepServices();
  services.api.setHandler(getPlansEndpoint, () => new Promise(() => undefined));
  await renderPrep(services);
  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('PrepScreen loads the plan on retry after a failure', async () => {
  const services = createPrepServices();
  services.api.setFailure(getPlansEndpoint, 'internal');
  await renderPrep(services);
  await screen.findByText("We couldn't load this");
  services.api.setHandler(getPlansEndpoint, () => ({ weeks: [WEEK], feedback: [] }));
  await pressButton('Try again');
  expect(await screen.findByRole('button', { name: 'Start prep night 1' })).toBeOnTheScreen();
});

test('PrepScreen says so when the week has no plan', async () => {
  await renderPrep(createPlanServices([{ ...WEEK, state: 'no-offers', plan: null }]));
  expect(await screen.findByText('No plan to cook yet')).toBeOnTheScreen();
});

test('PrepScreen says so when every dish of the night is cooked', async () => {
  const cookedRecipeIds = buildPlan().dishes.map(({ recipeId }) => recipeId);
  await renderPrep(createPlanServices([{ ...WEEK, cookedRecipeIds }]));
  expect(await screen.findByText('Nothing to cook that night')).toBeOnTheScreen();
});

test("PrepScreen shows night 2's dishes when it is chosen", async () => {
  await renderPrep();
  await fireEvent.press(await screen.findByRole('radio', { name: 'Night 2 · Fri' }));
  expect(screen.getByRole('button', { name: 'Baked salmon' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Chicken curry' })).toBeNull();
});

test("PrepScreen warns on Monday that Friday's fish would not keep", async () => {
  await renderPrep();
  await fireEvent.press(await screen.findByRole('radio', { name: 'Night 2 · Fri' }));
  expect(screen.getByText(/^Baked salmon can't be frozen/)).toBeOnTheScreen();
});

test('PrepScreen starts a night offline from the cached plan', async () => {
  await renderPrep(createPrepServices(), () => {
    planWeeksResource.setData([WEEK]);
    useNetworkStore.setState({ isOnline: false });
  });
  await pressButton('Start prep night 1');
  expect(await screen.findByText(/^Step 1 of 10/)).toBeOnTheScreen();
});

test('PrepScreen asks for permission when a night starts', async () => {
  const { services } = await renderPrep();
  await pressButton('Start prep night 1');
  expect(services.notifier.requestPermission).toHaveBeenCalledTimes(1);
});

test('PrepScreen leads to the system settings when permission is denied', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await renderPrep(
    createPrepServices({
      getPermissions: async () => ({ status: 'denied', areExactAlarmsAllowed: true }),
    }),
  );
  await screen.findByText(DENIED_BANNER);
  await pressButton('Open settings');
  expect(openSettings).toHaveBeenCalled();
});

test("PrepScreen leads to the app's settings when timer notifications are turned off", async () => {
  const { onNavigate } = await renderPrep(createPrepServices(), () =>
    setNotificationEnabled('timers', false),
  );
  await screen.findByText(DENIED_BANNER);
  await pressButton('Open settings');
  expect(onNavigate).toHaveBeenCalledWith('NotificationSettings', undefined);
});

test('PrepScreen explains and requests exact alarms when they are denied', async () => {
  const { services } = await renderPrep(
    createPrepServices({
      getPermissions: async () => ({ status: 'granted', areExactAlarmsAllowed: false }),
    }),
  );
  await screen.findByText('Timers may ring late');
  await pressButton('Allow alarms');
  expect(services.notifier.requestExactAlarms).toHaveBeenCalledTimes(1);
});
