import { useNavigation } from '@react-navigation/native';
import { getCurrentWeekId } from '@sparegryde/domain/week';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OverviewSkeleton } from '../../components/prep/overview-skeleton';
import { EmptyState } from '../../components/ui/empty-state';
import { ErrorState } from '../../components/ui/error-state';
import { Screen } from '../../components/ui/screen';
import { SegmentedControl } from '../../components/ui/segmented-control';
import { usePlanWeeksResource } from '../../hooks/use-plan-weeks-resource';
import { useServices } from '../../services/services';
import { NightScreen } from './night-screen';

/** Loads the plan and picks its week. On Sunday it opens on next week, whose night 1 is ahead. */
export function OverviewScreen(): ReactElement {
  const { t } = useTranslation('prep');
  const navigation = useNavigation();
  const { clock } = useServices();
  const { data, error, isLoading, isRefreshing, refresh } = usePlanWeeksResource();
  const [selectedWeekId, setSelectedWeekId] = useState<string | null>(null);

  const currentWeekId = getCurrentWeekId(clock.now());
  const weeks = (data ?? []).filter(({ weekId, plan }) => plan !== null && weekId >= currentWeekId);
  const week = weeks.find(({ weekId }) => weekId === selectedWeekId) ?? weeks.at(-1);

  if (week?.plan) {
    const weekPicker = weeks.length > 1 && (
      <SegmentedControl
        label={t('overview.weekPicker')}
        value={week.weekId}
        onChange={setSelectedWeekId}
        options={weeks.map(({ weekId }) => ({
          value: weekId,
          label: t(weekId === currentWeekId ? 'overview.thisWeek' : 'overview.nextWeek'),
        }))}
      />
    );
    return (
      <NightScreen
        key={week.weekId}
        plan={week.plan}
        cookedRecipeIds={week.cookedRecipeIds}
        weekPicker={weekPicker}
        onRefresh={refresh}
        isRefreshing={isRefreshing}
      />
    );
  }

  function renderState(): ReactElement {
    if (isLoading) return <OverviewSkeleton />;
    if (error !== null) return <ErrorState error={error} onRetry={refresh} />;
    return (
      <EmptyState
        icon="pot-steam-outline"
        title={t('noPlan.title')}
        message={t('noPlan.message')}
        action={{
          label: t('noPlan.action'),
          onPress: () => navigation.navigate('Tabs', { screen: 'Plan' }, { pop: true }),
        }}
      />
    );
  }

  return (
    <Screen title={t('title')} onRefresh={refresh} isRefreshing={isRefreshing}>
      {renderState()}
    </Screen>
  );
}
