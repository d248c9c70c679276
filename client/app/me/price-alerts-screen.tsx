import { useNavigation } from '@react-navigation/native';
import { MAX_PRICE_ALERT_COUNT } from '@sparegryde/domain/schemas/price-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AlertList } from '../../components/price-alerts/alert-list';
import { LockedAlerts } from '../../components/price-alerts/locked-alerts';
import { Button, type ButtonProps } from '../../components/ui/button';
import { EmptyState } from '../../components/ui/empty-state';
import { ErrorState } from '../../components/ui/error-state';
import { ListSkeleton } from '../../components/ui/list-skeleton';
import { Notice } from '../../components/ui/notice';
import { OfflineBanner } from '../../components/ui/offline-banner';
import { Screen } from '../../components/ui/screen';
import { useResource } from '../../hooks/use-resource';
import { priceAlertsResource } from '../../stores/price-alert-resources';
import { useIsPaid } from '../../stores/profile-store';

function PriceAlerts(): ReactElement {
  const { t } = useTranslation('me');
  const navigation = useNavigation();
  const { data, error, isLoading, isRefreshing, refresh } = useResource(priceAlertsResource);
  const alerts = data?.alerts ?? [];
  const addAction: ButtonProps = {
    icon: 'plus',
    label: t('alerts.add'),
    onPress: () => navigation.navigate('PriceAlertEditor', {}),
  };
  const footer =
    alerts.length < MAX_PRICE_ALERT_COUNT ? (
      <Button {...addAction} />
    ) : (
      <Notice message={t('alerts.limit', { count: MAX_PRICE_ALERT_COUNT })} />
    );

  return (
    <Screen
      title={t('alerts.title')}
      hasBackButton
      onRefresh={refresh}
      isRefreshing={isRefreshing}
      footer={alerts.length > 0 && footer}
    >
      {isLoading && <ListSkeleton />}
      {data === null && !isLoading && <ErrorState error={error} onRetry={refresh} />}
      {data !== null && <OfflineBanner />}
      {data?.alerts.length === 0 && (
        <EmptyState
          icon="bell-ring-outline"
          title={t('alerts.emptyTitle')}
          message={t('alerts.emptyMessage')}
          action={addAction}
        />
      )}
      {alerts.length > 0 && <AlertList alerts={alerts} />}
    </Screen>
  );
}

export function PriceAlertsScreen(): ReactElement {
  return useIsPaid() ? <PriceAlerts /> : <LockedAlerts />;
}
