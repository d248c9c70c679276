import { useNavigation } from '@react-navigation/native';
import type { PlanWeek } from '@sparegryde/domain/api/plan';
import { PREP_NIGHT_DAYS, type PrepNight } from '@sparegryde/domain/planner/food-safety';
import {
  createNightOverview,
  getDefaultNight,
  type NightOverview,
} from '@sparegryde/domain/prep/night-overview';
import { createSession } from '@sparegryde/domain/prep/session';
import { PREP_NIGHTS } from '@sparegryde/domain/schemas/prep-session';
import type { WeekPlan } from '@sparegryde/domain/schemas/week-plan';
import { getLocalDate } from '@sparegryde/domain/week';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FinishedNight } from '../../components/prep/finished-night';
import { NightDetails } from '../../components/prep/night-details';
import { Button } from '../../components/ui/button';
import { EmptyState } from '../../components/ui/empty-state';
import { OfflineBanner } from '../../components/ui/offline-banner';
import { Screen } from '../../components/ui/screen';
import { SegmentedControl } from '../../components/ui/segmented-control';
import { useDateFormat } from '../../hooks/use-date-format';
import { useDayNames } from '../../hooks/use-day-names';
import { useStableValue } from '../../hooks/use-stable-value';
import { useTimerPermissionRequest } from '../../hooks/use-timer-permission-request';
import { useServices } from '../../services/services';
import { useMemberLabelStore } from '../../stores/member-label-store';
import {
  dispatchSessionAction,
  setUsesPrepNights,
  usePrepSession,
} from '../../stores/prep-session-store';
import { useProfile } from '../../stores/profile-store';

interface NightScreenProps extends Pick<PlanWeek, 'cookedRecipeIds'> {
  plan: WeekPlan;
  weekPicker: ReactNode;
  onRefresh: () => void;
  isRefreshing: boolean;
}

/** The two prep nights of one plan, each before it has started or after it is done. */
export function NightScreen({
  plan,
  cookedRecipeIds,
  weekPicker,
  ...refreshProps
}: NightScreenProps): ReactElement {
  const { t } = useTranslation('prep');
  const navigation = useNavigation();
  const { clock } = useServices();
  const { userId, householdId } = useProfile();
  const { formatWeekRange } = useDateFormat();
  const { getShortDayLabel } = useDayNames();
  const requestTimerPermission = useTimerPermissionRequest();

  const { weekId } = plan;
  const today = getLocalDate(clock.now());
  const isFirstNightDone = usePrepSession(weekId, 1)?.state === 'done';
  const [selectedNight, setSelectedNight] = useState<PrepNight | null>(null);
  const night = selectedNight ?? getDefaultNight(weekId, today, isFirstNightDone);
  const session = usePrepSession(weekId, night);
  const isDone = session?.state === 'done';
  const memberLabels = useMemberLabelStore(
    ({ weeks }) => weeks.find((week) => week.weekId === weekId)?.labels,
  );
  // Every focus reloads the plan, and an unchanged one is not worth scheduling again.
  const week = useStableValue({ plan, cookedRecipeIds, memberLabels });
  const overview = useMemo(
    () =>
      isDone
        ? null
        : createNightOverview(week.plan, night, week.cookedRecipeIds, week.memberLabels),
    [isDone, night, week],
  );

  function startNight({ dishes, timeline }: NightOverview): void {
    const basis = { userId, householdId, weekPlanId: plan.id, weekId, night, dishes, timeline };
    dispatchSessionAction(createSession(basis, session?.updatedAt), { type: 'start' }, clock.now());
    setUsesPrepNights(true);
    requestTimerPermission();
  }

  function renderFooter(): ReactNode {
    if (isDone) {
      const openLabels = (): void => navigation.navigate('PrepLabels', { weekId, night });
      return <Button icon="label-outline" label={t('done.showLabels')} onPress={openLabels} />;
    }
    const label = t('overview.start', { night });
    return overview && <Button icon="play" label={label} onPress={() => startNight(overview)} />;
  }

  return (
    <Screen
      title={t('title')}
      subtitle={formatWeekRange(weekId)}
      footer={renderFooter()}
      {...refreshProps}
    >
      {weekPicker}
      <SegmentedControl
        label={t('overview.nightPicker')}
        value={night}
        onChange={setSelectedNight}
        options={PREP_NIGHTS.map((value) => ({
          value,
          label: t('overview.nightOption', {
            night: value,
            day: getShortDayLabel(PREP_NIGHT_DAYS[value]),
          }),
        }))}
      />
      {isDone && <FinishedNight session={session} />}
      {overview && (
        <>
          <OfflineBanner message={t('overview.offline')} />
          <NightDetails overview={overview} weekId={weekId} today={today} />
        </>
      )}
      {!isDone && !overview && (
        <EmptyState
          icon="silverware-clean"
          title={t('nothingToCook.title')}
          message={t('nothingToCook.message')}
        />
      )}
    </Screen>
  );
}
