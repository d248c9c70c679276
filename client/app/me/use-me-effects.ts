import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useNotificationTaps } from '../../hooks/use-notification-taps';
import { useResumeEffect } from '../../hooks/use-resume-effect';
import { isConnectionError } from '../../services/app-error';
import { deliverPriceAlerts } from '../../services/price-alerts/deliver-price-alerts';
import { useServices, type Services } from '../../services/services';
import { useIsPaid } from '../../stores/profile-store';

/** The user did not ask for the delivery and the next one repeats it, so a failure is only logged. */
function startDelivery(services: Services): void {
  deliverPriceAlerts(services).catch((error: unknown) => {
    if (!isConnectionError(error)) console.warn('Delivering price alerts failed', error);
  });
}

/** Delivers price alerts when the app opens or resumes, and opens the one that is tapped. */
export function useMeEffects(): void {
  const services = useServices();
  const navigation = useNavigation();
  const isPaid = useIsPaid();

  useEffect(() => {
    if (isPaid) startDelivery(services);
  }, [isPaid, services]);
  useResumeEffect(() => startDelivery(services));

  useNotificationTaps('priceAlerts', ({ ingredientId }) => {
    if (ingredientId === undefined) navigation.navigate('PriceAlerts');
    else navigation.navigate('PriceAlertEditor', { ingredientId });
  });
}
