import { TIME_ZONE } from '@sparegryde/domain/week';
import type { GlobalOptions } from 'firebase-functions/options';
import { onSchedule, type ScheduleFunction } from 'firebase-functions/scheduler';
import { importFlyers } from './controllers/flyers/import-flyers';
import type { Services } from './services/services';

export interface BackgroundFunctions {
  importFlyers: ScheduleFunction;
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
      },
    ),
  };
}
