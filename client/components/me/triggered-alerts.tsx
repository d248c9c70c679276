import { useNavigation } from '@react-navigation/native';
import type { PriceAlertStatus } from '@sparegryde/domain/schemas/price-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AlertRow } from '../price-alerts/alert-row';
import { MenuGroup } from '../ui/menu-group';
import { MenuRow } from '../ui/menu-row';

const MAX_ROW_COUNT = 2;

export function TriggeredAlerts({ alerts }: { alerts: PriceAlertStatus[] }): ReactElement | null {
  const { t } = useTranslation('me');
  const navigation = useNavigation();
  if (alerts.length === 0) return null;
  return (
    <MenuGroup title={t('alerts.onOffer')}>
      {alerts.slice(0, MAX_ROW_COUNT).map((alert) => (
        <AlertRow key={alert.ingredientId} alert={alert} />
      ))}
      {alerts.length > MAX_ROW_COUNT && (
        <MenuRow
          title={t('alerts.seeAll', { count: alerts.length })}
          onPress={() => navigation.navigate('PriceAlerts')}
        />
      )}
    </MenuGroup>
  );
}
