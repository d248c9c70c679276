import { addDays, getLocalDate, getLocalTime, getTimestamp } from '@sparegryde/domain/week';
import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';
import { restoreSession, useSessionStore } from '../../stores/session-store';
import type { Services } from '../services';
import { deliverPriceAlerts } from './deliver-price-alerts';

const TASK_NAME = 'deliver-price-alerts';
const MINIMUM_INTERVAL_MINUTES = 6 * 60;
const QUIET_START_HOUR = 22;
const QUIET_END_HOUR = 8;

/** The flyers are imported at 05:00, and iOS prefers to run background tasks at night. */
function getDeliveryTimeMs(nowMs: number): number {
  const hour = getLocalTime(nowMs).hour();
  const today = getLocalDate(nowMs);
  if (hour < QUIET_END_HOUR) return getTimestamp(today, QUIET_END_HOUR);
  if (hour >= QUIET_START_HOUR) return getTimestamp(addDays(today, 1), QUIET_END_HOUR);
  return nowMs;
}

async function runTask(services: Services): Promise<BackgroundTask.BackgroundTaskResult> {
  try {
    // A headless launch mounts no app, so nothing else loads the stores.
    if (!useSessionStore.persist.hasHydrated()) await restoreSession();
    await deliverPriceAlerts(services, getDeliveryTimeMs(services.clock.now()));
    return BackgroundTask.BackgroundTaskResult.Success;
  } catch (error) {
    console.warn(`Background task failed (name=${TASK_NAME})`, error);
    return BackgroundTask.BackgroundTaskResult.Failed;
  }
}

/** Must be called at the module scope of the entry, which is all that a headless launch runs. */
export function registerPriceAlertTask(services: Services): void {
  TaskManager.defineTask(TASK_NAME, () => runTask(services));
  BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }).catch(
    (error: unknown) =>
      console.warn(`Registering the background task failed (name=${TASK_NAME})`, error),
  );
}
