import type { PriceAlertList } from '@sparegryde/domain/api/price-alerts';
import { listPriceAlerts } from '../../models/price-alerts';
import type { UserContext } from '../../request-context';
import { loadAlertEvaluator } from './alert-evaluation';

export async function getPriceAlerts({
  services: { database },
  user,
  nowMs,
}: UserContext): Promise<PriceAlertList> {
  const [alerts, { evaluate }] = await Promise.all([
    listPriceAlerts(database, user.id),
    loadAlertEvaluator(database, user, nowMs),
  ]);
  return { alerts: alerts.map(evaluate) };
}
