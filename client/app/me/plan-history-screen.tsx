import { useNavigation } from '@react-navigation/native';
import { KEPT_PLAN_COUNT, type WeekSummary } from '@sparegryde/domain/history';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HistorySkeleton } from '../../components/history/history-skeleton';
import { LockedHistory } from '../../components/history/locked-history';
import { WeekCard } from '../../components/history/week-card';
import { EmptyState } from '../../components/ui/empty-state';
import { ErrorState } from '../../components/ui/error-state';
import { OfflineBanner } from '../../components/ui/offline-banner';
import { Screen } from '../../components/ui/screen';
import { Section } from '../../components/ui/section';
import { useResource } from '../../hooks/use-resource';
import { historyResource } from '../../stores/history-resources';
import { useIsPaid } from '../../stores/profile-store';

function WeekList({ weeks }: { weeks: WeekSummary[] }): ReactElement {
  const { t } = useTranslation('me');
  const navigation = useNavigation();

  if (weeks.length === 0) {
    return (
      <EmptyState
        icon="history"
        title={t('history.emptyTitle')}
        message={t('history.emptyMessage')}
        action={{
          label: t('history.emptyAction'),
          onPress: () => navigation.navigate('Tabs', { screen: 'Plan' }, { pop: true }),
        }}
      />
    );
  }
  return (
    <Section className="gap-3" footnote={t('history.footnote', { count: KEPT_PLAN_COUNT })}>
      {weeks.map((week) => (
        <WeekCard key={week.weekId} week={week} />
      ))}
    </Section>
  );
}

function PlanHistory(): ReactElement {
  const { t } = useTranslation('me');
  const { data, error, isLoading, isRefreshing, refresh } = useResource(historyResource);

  return (
    <Screen
      title={t('history.title')}
      hasBackButton
      onRefresh={refresh}
      isRefreshing={isRefreshing}
    >
      {isLoading && <HistorySkeleton />}
      {data === null && !isLoading && <ErrorState error={error} onRetry={refresh} />}
      {data !== null && (
        <>
          <OfflineBanner />
          <WeekList weeks={data.weeks} />
        </>
      )}
    </Screen>
  );
}

export function PlanHistoryScreen(): ReactElement {
  return useIsPaid() ? <PlanHistory /> : <LockedHistory />;
}
