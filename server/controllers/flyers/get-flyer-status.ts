import type { FlyerStatus } from '@sparegryde/domain/api/flyers';
import { loadFlyerStatus } from '../../models/week-offers';
import type { PublicContext } from '../../request-context';
import { loadNewestWeek } from './load-newest-week';

export function getFlyerStatus({ services, nowMs }: PublicContext): Promise<FlyerStatus> {
  return loadNewestWeek(nowMs, (weekId) => loadFlyerStatus(services.database, weekId));
}
