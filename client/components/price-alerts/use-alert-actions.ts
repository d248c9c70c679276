import {
  removePriceAlertEndpoint,
  savePriceAlertEndpoint,
} from '@sparegryde/domain/api/price-alerts';
import type { PriceAlert } from '@sparegryde/domain/schemas/price-alert';
import { useTranslation } from 'react-i18next';
import { useNotificationPermissions } from '../../hooks/use-notification-permissions';
import { useServices } from '../../services/services';
import { usePreferencesStore } from '../../stores/preferences-store';
import { priceAlertsResource } from '../../stores/price-alert-resources';
import { showErrorToast, showToast, showUndoToast } from '../ui/toast';

type AlertInput = Pick<PriceAlert, 'ingredientId' | 'targetOre'>;

interface AlertActions {
  saveAlert: (alert: AlertInput) => Promise<void>;
  removeAlert: (alert: AlertInput) => Promise<void>;
}

export function useAlertActions(): AlertActions {
  const { t } = useTranslation('me');
  const { api } = useServices();
  const { permissions, requestPermission } = useNotificationPermissions();
  const isNotificationEnabled = usePreferencesStore((state) => state.notifications.priceAlerts);

  async function storeAlert({ ingredientId, targetOre }: AlertInput): Promise<void> {
    priceAlertsResource.setData(
      await api.call(savePriceAlertEndpoint, { ingredientId, targetOre }),
    );
  }

  return {
    async saveAlert(alert) {
      await storeAlert(alert);
      // Saving an alert is the moment at which the user sees why the phone asks.
      if (isNotificationEnabled && permissions?.status === 'undetermined')
        await requestPermission();
      showToast(t('editor.saved'));
    },
    async removeAlert(alert) {
      const { ingredientId } = alert;
      priceAlertsResource.setData(await api.call(removePriceAlertEndpoint, { ingredientId }));
      showUndoToast(t('editor.removed'), () => void storeAlert(alert).catch(showErrorToast));
    },
  };
}
