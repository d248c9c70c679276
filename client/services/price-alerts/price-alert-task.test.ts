import { getTimestamp } from '@sparegryde/domain/week';
import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { useSessionStore } from '../../stores/session-store';
import { unloadUserStores } from '../../stores/user-store';
import { servePendingAlerts } from '../../testing/alert-server';
import { createFakeServices, TEST_NOW_MS, type FakeServices } from '../../testing/fake-services';
import { buildAlert, PRO_PROFILE } from '../../testing/me-fixtures';
import { seedSession } from '../../testing/render-screen';
import { registerPriceAlertTask } from './price-alert-task';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async () => undefined),
}));

function createServices(nowMs = TEST_NOW_MS): FakeServices {
  const services = createFakeServices({ clock: { now: () => nowMs } });
  servePendingAlerts(services.api, [buildAlert()]);
  return services;
}

async function runTask(services: FakeServices): Promise<unknown> {
  registerPriceAlertTask(services);
  const [taskName = '', executeTask] = jest.mocked(defineTask).mock.lastCall ?? [];
  return executeTask?.({ data: {}, error: null, executionInfo: { eventId: 'event-1', taskName } });
}

beforeEach(() => seedSession(PRO_PROFILE));

test('registerPriceAlertTask registers the task that it defines', () => {
  registerPriceAlertTask(createServices());

  const [taskName] = jest.mocked(defineTask).mock.lastCall ?? [];
  expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 360 });
});

test('the task restores the stored session in a headless launch', async () => {
  const services = createServices();
  unloadUserStores();
  jest.spyOn(useSessionStore.persist, 'hasHydrated').mockReturnValueOnce(false);

  await runTask(services);

  expect(services.notifier.schedule).toHaveBeenCalledTimes(1);
});

test.each([
  [5, '2027-01-10', 8],
  [14, '2027-01-10', 14],
  [23, '2027-01-11', 8],
])('the task at hour %i on 2027-01-10 notifies on %s at hour %i', async (hour, date, dueHour) => {
  const services = createServices(getTimestamp('2027-01-10', hour));

  await runTask(services);

  const [, atMs] = jest.mocked(services.notifier.schedule).mock.lastCall ?? [];
  expect(atMs).toBe(getTimestamp(date, dueHour));
});

test('the task returns Failed when the server is unreachable', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);

  expect(await runTask(createFakeServices())).toBe(BackgroundTaskResult.Failed);
});
