import type { Services } from '../../services/services';

export function enqueueUserPage(services: Services, afterUserId: string): Promise<void> {
  return services.taskQueue.enqueue('processUserPage', { afterUserId });
}

/** Starts the work for all users that follows an import. Starting it twice is harmless. */
export function startWeeklyCycle(services: Services): Promise<void> {
  return enqueueUserPage(services, '');
}
