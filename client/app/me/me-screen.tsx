import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MeMenu } from '../../components/me/me-menu';
import { ProfileCard } from '../../components/me/profile-card';
import { LockedSavingsCard, SavingsCard } from '../../components/me/savings-card';
import { TriggeredAlerts } from '../../components/me/triggered-alerts';
import { OfflineBanner } from '../../components/ui/offline-banner';
import { Screen } from '../../components/ui/screen';
import { useAction } from '../../hooks/use-action';
import { useResource } from '../../hooks/use-resource';
import { useServices } from '../../services/services';
import { historyResource } from '../../stores/history-resources';
import { priceAlertsResource } from '../../stores/price-alert-resources';
import { profileResource, useIsPaid } from '../../stores/profile-store';
import { streakResource } from '../../stores/streak-resource';

interface MeLayoutProps extends PropsWithChildren {
  /** Reloads the data of `children`. */
  onRefresh?: () => Promise<unknown>;
}

function MeLayout({ onRefresh, children }: MeLayoutProps): ReactElement {
  const { t } = useTranslation();
  const { api } = useServices();
  const streak = useResource(streakResource);
  const refresh = useAction(() =>
    Promise.all([profileResource.refresh(api), streak.refresh(), onRefresh?.()]),
  );

  return (
    <Screen title={t('tabs.me')} onRefresh={refresh.run} isRefreshing={refresh.isPending}>
      <OfflineBanner />
      <ProfileCard streak={streak} />
      {children}
    </Screen>
  );
}

function PaidMeScreen(): ReactElement {
  const history = useResource(historyResource);
  const priceAlerts = useResource(priceAlertsResource);
  const triggeredAlerts = priceAlerts.data?.alerts.filter(({ isTriggered }) => isTriggered) ?? [];

  return (
    <MeLayout onRefresh={() => Promise.all([history.refresh(), priceAlerts.refresh()])}>
      <SavingsCard history={history} />
      <TriggeredAlerts alerts={triggeredAlerts} />
      <MeMenu triggeredAlertCount={triggeredAlerts.length} />
    </MeLayout>
  );
}

export function MeScreen(): ReactElement {
  if (useIsPaid()) return <PaidMeScreen />;
  return (
    <MeLayout>
      <LockedSavingsCard />
      <MeMenu triggeredAlertCount={0} />
    </MeLayout>
  );
}
