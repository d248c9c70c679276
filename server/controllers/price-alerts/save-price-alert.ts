import { ingredientMap } from '@sparegryde/catalog/ingredients';
import { ApiError } from '@sparegryde/domain/api/errors';
import type { savePriceAlertEndpoint } from '@sparegryde/domain/api/price-alerts';
import { MAX_PRICE_ALERT_COUNT } from '@sparegryde/domain/schemas/price-alert';
import { updatePriceAlerts } from '../../models/price-alerts';
import type { Controller } from '../../routes/route';
import { getPriceAlerts } from './get-price-alerts';

export const savePriceAlert: Controller<typeof savePriceAlertEndpoint> = async (
  context,
  { ingredientId, targetOre },
) => {
  const unit = ingredientMap.get(ingredientId)?.regularPack.unit;
  if (!unit) throw new ApiError('invalid-request', `ingredientId is unknown: ${ingredientId}`);

  await updatePriceAlerts(context.services.database, context.user.id, (alerts) => {
    if (alerts.some((alert) => alert.ingredientId === ingredientId)) {
      return alerts.map((alert) =>
        alert.ingredientId === ingredientId ? { ...alert, targetOre, unit } : alert,
      );
    }
    if (alerts.length >= MAX_PRICE_ALERT_COUNT) {
      throw new ApiError('limit-exceeded', `a user has at most ${MAX_PRICE_ALERT_COUNT} alerts`);
    }
    return [
      ...alerts,
      { ingredientId, targetOre, unit, lastNotifiedWeek: null, installationIds: [] },
    ];
  });
  return getPriceAlerts(context);
};
