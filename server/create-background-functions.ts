import { TIME_ZONE } from '@sparegryde/domain/week';
import type { GlobalOptions } from 'firebase-functions/options';
import { onSchedule, type ScheduleFunction } from 'firebase-functions/scheduler';
import { onTaskDispatched, type TaskQueueFunction } from 'firebase-functions/tasks';
import { processUserPage } from './controllers/cycle/process-user-page';
import { startWeeklyCycle } from './controllers/cycle/start-weekly-cycle';
import { importFlyers } from './controllers/flyers/import-flyers';
import type { Services } from './services/services';

export interface BackgroundFunctions {
  importFlyers: ScheduleFunction;
  processUserPage: TaskQueueFunction<{ afterUserId: string }>;
}

/** The chains' flyers start between Thursday and Sunday, so all are valid by Sunday morning. */
const SUNDAY_MORNING = '0 5 * * 0';

export function createBackgroundFunctions(
  getServices: () => Services,
  sharedOptions: Pick<GlobalOptions, 'region' | 'memory' | 'secrets'>,
): BackgroundFunctions {
  return {
    importFlyers: onSchedule(
      {
        ...sharedOptions,
        schedule: SUNDAY_MORNING,
        timeZone: TIME_ZONE,
        timeoutSeconds: 540,
        retryCount: 2,
      },
      async () => {
        await importFlyers(getServices());
        await startWeeklyCycle(getServices());
      },
    ),
    processUserPage: onTaskDispatched(
      {
        ...sharedOptions,
        timeoutSeconds: 300,
        retryConfig: { maxAttempts: 5, minBackoffSeconds: 30 },
      },
      ({ data }) => processUserPage(getServices(), data.afterUserId),
    ),
  };
}
