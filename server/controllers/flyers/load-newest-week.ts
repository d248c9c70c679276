import type { FlyerStatus } from '@sparegryde/domain/api/flyers';
import { getCurrentWeekId, getPlanningWeekId } from '@sparegryde/domain/week';

/** Loads next week on a Sunday once its flyers have been imported, and otherwise the current week. */
export async function loadNewestWeek<T extends FlyerStatus>(
  nowMs: number,
  loadWeek: (weekId: string) => Promise<T>,
): Promise<T> {
  const planningWeek = await loadWeek(getPlanningWeekId(nowMs));
  const currentWeekId = getCurrentWeekId(nowMs);
  return planningWeek.availableStoreIds.length > 0 || planningWeek.weekId === currentWeekId
    ? planningWeek
    : loadWeek(currentWeekId);
}
