import { useNavigation } from '@react-navigation/native';
import { getWeekNumber } from '@sparegryde/domain/week';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HistorySkeleton } from '../../components/history/history-skeleton';
import { LockedHistory } from '../../components/history/locked-history';
import { WeekTotals } from '../../components/history/week-totals';
import { ReadOnlyWeek } from '../../components/plan/read-only-week';
import { Card } from '../../components/ui/card';
import { ErrorState } from '../../components/ui/error-state';
import { OfflineBanner } from '../../components/ui/offline-banner';
import { Screen } from '../../components/ui/screen';
import { Text } from '../../components/ui/text';
import { useDateFormat } from '../../hooks/use-date-format';
import { useResource } from '../../hooks/use-resource';
import { archivedPlanResource } from '../../stores/history-resources';
import { useIsPaid } from '../../stores/profile-store';
import type { ScreenProps } from '../navigation/root-stack';

function ArchivedWeek({ weekId }: { weekId: string }): ReactElement {
  const { t } = useTranslation('me');
  const navigation = useNavigation();
  const { formatWeekRange } = useDateFormat();
  const { data, error, isLoading, refresh } = useResource(archivedPlanResource, weekId);

  return (
    <Screen
      title={t('history.week', { number: getWeekNumber(weekId) })}
      subtitle={formatWeekRange(weekId)}
      hasBackButton
    >
      {isLoading && <HistorySkeleton />}
      {data === null && !isLoading && <ErrorState error={error} onRetry={refresh} />}
      {data !== null && (
        <>
          <OfflineBanner />
          <Card className="gap-1">
            <WeekTotals week={data.plan} variant="title" />
            <Text variant="secondary">{t('history.oldPrices')}</Text>
          </Card>
          <ReadOnlyWeek
            plan={data.plan}
            onOpenDish={(recipeId) => navigation.navigate('ArchivedDish', { weekId, recipeId })}
          />
        </>
      )}
    </Screen>
  );
}

export function ArchivedWeekScreen({ route }: ScreenProps<'ArchivedWeek'>): ReactElement {
  return useIsPaid() ? <ArchivedWeek weekId={route.params.weekId} /> : <LockedHistory />;
}
