import { ingredientMap } from '@sparegryde/catalog/ingredients';
import { evaluatePriceAlert } from '@sparegryde/domain/price-alerts';
import { getIngredient } from '@sparegryde/domain/quantity';
import type { Offer } from '@sparegryde/domain/schemas/offer';
import type { PriceAlert, PriceAlertStatus } from '@sparegryde/domain/schemas/price-alert';
import type { User } from '@sparegryde/domain/schemas/user';
import { getLocalDate, getPlanningWeekId } from '@sparegryde/domain/week';
import type { Database } from '../../models/collection';
import type { StoredAlert } from '../../models/price-alerts';
import { getHouseholdOwner } from '../../models/users';
import { loadWeekOffers } from '../../models/week-offers';

export interface AlertEvaluator {
  weekId: string;
  evaluate(alert: PriceAlert): PriceAlertStatus;
}

/** Evaluates alerts against the newest week's offers in the stores of the user's household. */
export async function loadAlertEvaluator(
  database: Database,
  user: User,
  nowMs: number,
  loadedOffers?: readonly Offer[],
): Promise<AlertEvaluator> {
  const weekId = getPlanningWeekId(nowMs);
  const conditions = {
    offers: loadedOffers ?? (await loadWeekOffers(database, weekId)).offers,
    settings: await getHouseholdOwner(database, user),
    today: getLocalDate(nowMs),
  };
  return {
    weekId,
    evaluate: (alert) =>
      evaluatePriceAlert(alert, getIngredient(ingredientMap, alert.ingredientId), conditions),
  };
}

/** Starts this week's notification for each triggered alert that has not had one. */
export function fireTriggeredAlerts(
  alerts: readonly StoredAlert[],
  { weekId, evaluate }: AlertEvaluator,
): StoredAlert[] {
  return alerts.map((alert) =>
    alert.lastNotifiedWeek !== weekId && evaluate(alert).isTriggered
      ? { ...alert, lastNotifiedWeek: weekId, installationIds: [] }
      : alert,
  );
}
