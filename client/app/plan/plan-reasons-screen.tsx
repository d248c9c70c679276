import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DealList } from '../../components/plan/deal-list';
import { NoticeList } from '../../components/plan/notice-list';
import { PersonTargets } from '../../components/plan/person-targets';
import { StoreComparison } from '../../components/plan/store-comparison';
import { EmptyState } from '../../components/ui/empty-state';
import { Screen } from '../../components/ui/screen';
import { useDateFormat } from '../../hooks/use-date-format';
import { usePlanWeek } from '../../stores/plan-store';
import type { ScreenProps } from '../navigation/root-stack';

export function PlanReasonsScreen({ route, navigation }: ScreenProps<'PlanReasons'>): ReactElement {
  const { weekId } = route.params;
  const { t } = useTranslation(['plan', 'reasons', 'dish']);
  const { formatWeekRange } = useDateFormat();
  const plan = usePlanWeek(weekId)?.plan;
  return (
    <Screen hasBackButton title={t('summary.reasons')} subtitle={formatWeekRange(weekId)}>
      {plan ? (
        <>
          <NoticeList plan={plan} />
          <StoreComparison key={plan.revision} plan={plan} />
          <PersonTargets plan={plan} />
          <DealList plan={plan} />
        </>
      ) : (
        <EmptyState
          icon="calendar-remove-outline"
          title={t('reasons:missingPlan')}
          action={{ label: t('dish:missing.action'), onPress: navigation.goBack }}
        />
      )}
    </Screen>
  );
}
