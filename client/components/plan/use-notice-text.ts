import { getStore } from '@sparegryde/catalog/stores';
import type { PlanNotice, WeekGoal } from '@sparegryde/domain/schemas/plan-notice';
import type { StoreId } from '@sparegryde/domain/schemas/store';
import type { WeekPlan } from '@sparegryde/domain/schemas/week-plan';
import { useTranslation } from 'react-i18next';
import { formatList } from '../../locales/list-format';

export function formatStoreNames(storeIds: readonly StoreId[]): string {
  // A no-break space keeps "REMA 1000" on one line.
  return formatList(storeIds.map((storeId) => getStore(storeId).name.replace(' ', '\u00a0')));
}

export function useGoalName(): (goal: WeekGoal) => string {
  const { t } = useTranslation(['reasons', 'labels']);
  return (goal) => (goal === 'energy' ? t('energyGoal') : t(`labels:goals.${goal}`));
}

export function useNoticeText({ persons }: WeekPlan): (notice: PlanNotice) => string {
  const { t } = useTranslation(['reasons', 'labels']);
  const getGoalName = useGoalName();
  const formatNames = (personIds: string[]): string =>
    formatList(persons.filter(({ id }) => personIds.includes(id)).map(({ name }) => name));

  return (notice) => {
    switch (notice.kind) {
      case 'stores-missing':
        return t('notices.storesMissing', {
          count: notice.storeIds.length,
          stores: formatStoreNames(notice.storeIds),
        });
      case 'goal-missed':
        return t('notices.goalMissed', {
          goal: getGoalName(notice.goal),
          names: formatNames(notice.personIds),
        });
      case 'carb-goals-cancelled':
        return t('notices.carbGoalsCancelled');
      case 'fish-twice-ruled-out':
        return t('notices.fishTwiceRuledOut');
      case 'meal-omitted':
        return t('notices.mealOmitted', { meal: t(`labels:meals.${notice.meal}`) });
      case 'child-energy-shortfall':
        return t('notices.childShortfall', {
          name: formatNames([notice.personId]),
          portionKcal: Math.round(notice.portionKcal),
          kcalTarget: notice.kcalTarget,
        });
    }
  };
}
