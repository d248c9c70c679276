import type { removePriceAlertEndpoint } from '@sparegryde/domain/api/price-alerts';
import { updatePriceAlerts } from '../../models/price-alerts';
import type { Controller } from '../../routes/route';
import { getPriceAlerts } from './get-price-alerts';

export const removePriceAlert: Controller<typeof removePriceAlertEndpoint> = async (
  context,
  { ingredientId },
) => {
  await updatePriceAlerts(context.services.database, context.user.id, (alerts) =>
    alerts.filter((alert) => alert.ingredientId !== ingredientId),
  );
  return getPriceAlerts(context);
};
