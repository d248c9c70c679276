import { getPrepSessionsEndpoint, savePrepSessionEndpoint } from '@sparegryde/domain/api/prep';
import { MINUTE_MS } from '@sparegryde/domain/clock';
import { createPlanSession, finishTestSession } from '@sparegryde/domain/testing/prep-builders';
import { getTimestamp } from '@sparegryde/domain/week';
import { act, cleanup, fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { NotificationText, Notifier } from '../../services/notifier/notifier';
import { setNotificationEnabled } from '../../stores/preferences-store';
import { TEST_NOW_MS, type FakeServices } from '../../testing/fake-services';
import { tapNotification } from '../../testing/notifier-mock';
import { buildPlan, findDay, PLAN_WEEK_ID } from '../../testing/plan-fixtures';
import {
  advanceMinutes,
  createPrepServices,
  installFakeClock,
  PAID_PROFILE,
  startPastaNight,
} from '../../testing/prep-fixtures';
import { renderApp } from '../../testing/render-app';
import { seedSession, setIsOnline } from '../../testing/render-screen';
import { pressButton } from '../../testing/user-actions';
import { navigationRef } from '../navigation/root-stack';

const TIMER_ID = 'prep-timer/pasta/boil';
const THAW_ID = `thaw/${PLAN_WEEK_ID}/2`;

/** What the operating system holds, by id. It outlasts a restart of the app. */
const pendingNotifications = new Map<string, { atMs: number; text: NotificationText }>();

installFakeClock();
beforeEach(() => pendingNotifications.clear());

function createServices(overrides: Partial<Notifier> = {}): FakeServices {
  return createPrepServices({
    schedule: async (id, atMs, text) => void pendingNotifications.set(id, { atMs, text }),
    cancel: async (id) => void pendingNotifications.delete(id),
    cancelAll: async () => pendingNotifications.clear(),
    ...overrides,
  });
}

async function openPrepTab(services: FakeServices): Promise<void> {
  await renderApp(services);
  await fireEvent.press(await screen.findByLabelText('Prep'));
}

/** Opens the app on a night whose 10-minute timer has just started. */
async function startTimer(services = createServices()): Promise<FakeServices> {
  await seedSession(PAID_PROFILE);
  startPastaNight();
  await openPrepTab(services);
  await screen.findByRole('button', { name: 'Done, start timer' });
  jest.setSystemTime(TEST_NOW_MS);
  await pressButton('Done, start timer');
  return services;
}

function listTimerOffsetsMin(): number[] {
  return [...pendingNotifications]
    .filter(([id]) => id.includes('timer/'))
    .map(([, { atMs }]) => (atMs - TEST_NOW_MS) / MINUTE_MS);
}

test('a timer is scheduled for its end, with what to do then', async () => {
  await startTimer();
  expect(pendingNotifications.get(TIMER_ID)).toEqual({
    atMs: TEST_NOW_MS + 10 * MINUTE_MS,
    text: {
      title: "Time's up: Carrots",
      body: 'Take it off the heat until its next step. Next: drain',
    },
  });
});

test('a 10-minute timer has 6:00 left and one notification after a restart at 4 minutes', async () => {
  const services = await startTimer();
  await cleanup();
  await openPrepTab(services);
  jest.setSystemTime(TEST_NOW_MS + 3 * MINUTE_MS);
  await advanceMinutes(1);
  expect(screen.getByText('06:00')).toBeOnTheScreen();
  expect(listTimerOffsetsMin()).toEqual([10]);
});

test('adding a minute reschedules the notification', async () => {
  await startTimer();
  await pressButton(/^Timer for/);
  await pressButton('Add a minute');
  expect(listTimerOffsetsMin()).toEqual([11]);
});

test('pausing cancels the notification', async () => {
  await startTimer();
  await pressButton('Pause');
  expect(listTimerOffsetsMin()).toEqual([]);
});

test('ending a timer after a restart cancels its notification', async () => {
  const services = await startTimer();
  await cleanup();
  await openPrepTab(services);
  await pressButton(/^Timer for/);
  await pressButton('End timer');
  expect(listTimerOffsetsMin()).toEqual([]);
});

test('turning timer notifications off cancels them and keeps the thaw reminders', async () => {
  await startTimer();
  await act(async () => setNotificationEnabled('timers', false));
  expect(pendingNotifications.has(TIMER_ID)).toBe(false);
  expect(pendingNotifications.has(THAW_ID)).toBe(true);
});

test('turning thaw reminders off cancels them', async () => {
  await startTimer();
  await act(async () => setNotificationEnabled('thawReminders', false));
  expect([...pendingNotifications.keys()]).toEqual([TIMER_ID]);
});

test('a thaw reminder is scheduled from the plan without a prep night', async () => {
  await renderApp(createServices());
  await waitFor(() =>
    expect(pendingNotifications.get(THAW_ID)?.atMs).toBe(getTimestamp('2027-01-12', 20)),
  );
});

test('signing out cancels every notification', async () => {
  const services = await startTimer();
  await act(() => services.auth.signOut());
  await waitFor(() => expect(pendingNotifications.size).toBe(0));
});

test('the app rings by itself when permission is denied', async () => {
  const { notifier } = await startTimer(
    createServices({
      getPermissions: async () => ({ status: 'denied', areExactAlarmsAllowed: true }),
    }),
  );
  await advanceMinutes(10);
  expect(notifier.playAlarm).toHaveBeenCalledTimes(1);
});

test("tapping a timer's notification opens its step from another tab", async () => {
  const { notifier } = await startTimer();
  await fireEvent.press(screen.getByLabelText('Plan'));
  await tapNotification(notifier, 'timers', { stepId: 'pasta/boil' });
  expect(navigationRef.getCurrentRoute()?.name).toBe('Prep');
  expect(screen.getByText('boil')).toBeOnTheScreen();
});

test('a night that was finished offline is sent on reconnection after a restart', async () => {
  const services = await startTimer();
  await setIsOnline(false);
  await pressButton('Done, next step');
  await pressButton('End prep night');
  await pressButton('End now');
  await cleanup();
  await openPrepTab(services);
  await setIsOnline(true);
  await waitFor(() =>
    expect(services.api.getRequests(savePrepSessionEndpoint).at(-1)?.session.state).toBe('done'),
  );
});

test('a night that was finished on another phone shows as done', async () => {
  const services = createServices();
  const session = finishTestSession(createPlanSession(buildPlan(), 1), TEST_NOW_MS);
  services.api.setHandler(getPrepSessionsEndpoint, () => ({
    sessions: [session],
    memberLabels: [],
  }));
  await openPrepTab(services);
  await fireEvent.press(await screen.findByRole('radio', { name: 'Night 1 · Mon' }));
  expect(await screen.findByText('Prep night 1 is done')).toBeOnTheScreen();
});

test('Plan shows the boxes from another member’s prep night as ready to reheat', async () => {
  const services = createServices();
  const { labels } = finishTestSession(createPlanSession(buildPlan(), 1), TEST_NOW_MS);
  services.api.setHandler(getPrepSessionsEndpoint, () => ({ sessions: [], memberLabels: labels }));
  await renderApp(services);
  expect(await (await findDay(2)).findByText(/^Reheat/)).toBeOnTheScreen();
});

test('a waiting step in Dish detail schedules a notification', async () => {
  await renderApp(createServices());
  await screen.findByLabelText('Prep');
  await act(async () =>
    navigationRef.navigate('DishDetail', { weekId: PLAN_WEEK_ID, recipeId: 'beef-bolognese' }),
  );
  await fireEvent.press(await screen.findByRole('radio', { name: 'Steps' }));
  await screen.findByRole('button', { name: 'Start timer · 20 min' });
  jest.setSystemTime(TEST_NOW_MS);
  await pressButton('Start timer · 20 min');
  expect(listTimerOffsetsMin()).toEqual([20]);
});
