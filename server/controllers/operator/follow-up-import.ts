import type { ImportReport } from '@sparegryde/domain/api/operator';
import { getPlanningWeekId } from '@sparegryde/domain/week';
import * as logger from 'firebase-functions/logger';
import type { UserContext } from '../../request-context';
import { startWeeklyCycle } from '../cycle/start-weekly-cycle';

/** Lets plans and price alerts see an operator's import, when it changed the planned week. */
export async function followUpImport(
  { services, nowMs }: UserContext,
  { weekId, attempts }: ImportReport,
): Promise<void> {
  const hasChanges = attempts.some(({ outcome }) => outcome === 'imported');
  if (!hasChanges || weekId !== getPlanningWeekId(nowMs)) {
    return;
  }
  try {
    await startWeeklyCycle(services);
  } catch (error) {
    // The offers are saved, and alerts are also evaluated when a phone asks for them.
    logger.error(`weekly cycle did not start after an import (weekId=${weekId})`, error);
  }
}
