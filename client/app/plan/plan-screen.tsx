import type { PlanWeek } from '@sparegryde/domain/api/plan';
import { getPlanStatus } from '@sparegryde/domain/planner/plan-status';
import type { StoreId } from '@sparegryde/domain/schemas/store';
import { getLocalDate, getWeekId } from '@sparegryde/domain/week';
import compact from 'lodash/compact';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PlanPrompt } from '../../components/plan/plan-prompt';
import { PlanSkeleton } from '../../components/plan/plan-skeleton';
import { PlannedWeek } from '../../components/plan/planned-week';
import { StreakBadge } from '../../components/plan/streak-badge';
import { UnplannedWeek } from '../../components/plan/unplanned-week';
import { formatStoreNames } from '../../components/plan/use-notice-text';
import { ErrorState } from '../../components/ui/error-state';
import { Notice } from '../../components/ui/notice';
import { OfflineBanner } from '../../components/ui/offline-banner';
import { Screen } from '../../components/ui/screen';
import { SegmentedControl } from '../../components/ui/segmented-control';
import { useDateFormat } from '../../hooks/use-date-format';
import { useIsCompact } from '../../hooks/use-is-compact';
import { usePlanWeeksResource } from '../../hooks/use-plan-weeks-resource';
import { useResource } from '../../hooks/use-resource';
import { useServices } from '../../services/services';
import { feedbackResource } from '../../stores/feedback-resource';
import { useIsOnline } from '../../stores/network-store';

/** Drops weeks that have ended since they were cached, unless the cache has no other. */
function selectVisibleWeeks(weeks: PlanWeek[], currentWeekId: string): PlanWeek[] {
  const openWeeks = weeks.filter(({ weekId }) => weekId >= currentWeekId);
  return openWeeks.length > 0 ? openWeeks : weeks.slice(-1);
}

export function PlanScreen(): ReactElement {
  const { t } = useTranslation(['plan', 'common']);
  const { formatWeekRange } = useDateFormat();
  const isCompact = useIsCompact();
  const isOnline = useIsOnline();
  const nowMs = useServices().clock.now();
  const { data, error, isRefreshing, refresh } = usePlanWeeksResource();
  // The cards read the feedback from the cache.
  useResource(feedbackResource);
  const [selectedWeekId, setSelectedWeekId] = useState<string | null>(null);

  const todayDate = getLocalDate(nowMs);
  const weeks = selectVisibleWeeks(data ?? [], getWeekId(todayDate));
  const week = weeks.find(({ weekId }) => weekId === selectedWeekId) ?? weeks[0];

  if (week === undefined) {
    return (
      <Screen
        title={t('title.active')}
        subtitle={formatWeekRange(getWeekId(todayDate))}
        onRefresh={refresh}
        isRefreshing={isRefreshing}
      >
        {error === null ? <PlanSkeleton /> : <ErrorState error={error} onRetry={refresh} />}
      </Screen>
    );
  }

  function getWeekTitle(planWeek: PlanWeek): string {
    const status = getPlanStatus(planWeek, nowMs);
    return t(`title.${status === 'generating' ? 'active' : status}`);
  }

  function describeStores(storeIds: StoreId[]): string {
    const maxNamedStoreCount = isCompact ? 1 : 2;
    return storeIds.length > maxNamedStoreCount
      ? t('storeCount', { count: storeIds.length })
      : formatStoreNames(storeIds);
  }

  const { weekId, plan } = week;
  const toolbarItems = compact([
    weeks.length > 1 && (
      <SegmentedControl
        key="weeks"
        label={t('weekSelector')}
        options={weeks.map((option) => ({ value: option.weekId, label: getWeekTitle(option) }))}
        value={weekId}
        onChange={setSelectedWeekId}
      />
    ),
    !isOnline && <OfflineBanner key="offline" message={plan ? t('offline') : undefined} />,
    isOnline && error === null && getPlanStatus(week, nowMs) === 'archived' && (
      <Notice key="loading" message={t('loadingNewWeek')} />
    ),
    isOnline && error !== null && (
      <Notice
        key="stale"
        message={t('stale')}
        action={{ label: t('common:retry'), onPress: refresh }}
      />
    ),
  ]);

  return (
    <Screen
      title={getWeekTitle(week)}
      subtitle={compact([formatWeekRange(weekId), plan && describeStores(plan.storeIds)]).join(
        ' · ',
      )}
      actions={<StreakBadge />}
      toolbar={toolbarItems.length > 0 && toolbarItems}
      isScrollable={plan === null}
      onRefresh={refresh}
      isRefreshing={isRefreshing}
    >
      {plan === null ? (
        <UnplannedWeek week={week} isRefreshing={isRefreshing} onRefresh={refresh} />
      ) : (
        <>
          {/* The key opens the list at today again on a new day and in another week. */}
          <PlannedWeek
            key={`${weekId}/${todayDate}`}
            plan={plan}
            todayDate={todayDate}
            isRefreshing={isRefreshing}
            onRefresh={refresh}
          />
          <PlanPrompt week={week} plan={plan} todayDate={todayDate} />
        </>
      )}
    </Screen>
  );
}
