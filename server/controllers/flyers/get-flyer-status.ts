import type { FlyerStatus } from '@sparegryde/domain/api/flyers';
import { getCurrentWeekId, getPlanningWeekId } from '@sparegryde/domain/week';
import { loadFlyerStatus } from '../../models/week-offers';
import type { PublicContext } from '../../request-context';

/** On Sunday this describes next week, once its flyers have been imported. */
export async function getFlyerStatus({ services, nowMs }: PublicContext): Promise<FlyerStatus> {
  const status = await loadFlyerStatus(services.database, getPlanningWeekId(nowMs));
  const currentWeekId = getCurrentWeekId(nowMs);
  return status.availableStoreIds.length > 0 || status.weekId === currentWeekId
    ? status
    : loadFlyerStatus(services.database, currentWeekId);
}
