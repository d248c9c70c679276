import type { PriceAlertStatus } from '@sparegryde/domain/schemas/price-alert';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getAlertName } from '../../services/price-alerts/alert-texts';
import { MenuGroup } from '../ui/menu-group';
import { Notice } from '../ui/notice';
import { AlertPermissionNotice } from './alert-permission-notice';
import { AlertRow } from './alert-row';

interface AlertGroupProps {
  title: string;
  alerts: PriceAlertStatus[];
}

function AlertGroup({ title, alerts }: AlertGroupProps): ReactElement | null {
  if (alerts.length === 0) return null;
  return (
    <MenuGroup title={title}>
      {sortBy(alerts, getAlertName).map((alert) => (
        <AlertRow key={alert.ingredientId} alert={alert} />
      ))}
    </MenuGroup>
  );
}

export function AlertList({ alerts }: { alerts: PriceAlertStatus[] }): ReactElement {
  const { t } = useTranslation('me');
  const [triggeredAlerts, waitingAlerts] = partition(alerts, 'isTriggered');
  return (
    <>
      <AlertPermissionNotice />
      <AlertGroup title={t('alerts.onOffer')} alerts={triggeredAlerts} />
      <AlertGroup title={t('alerts.watching')} alerts={waitingAlerts} />
      <Notice icon="clock-outline" message={t('alerts.delay')} />
    </>
  );
}
