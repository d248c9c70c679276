import { useNavigation } from '@react-navigation/native';
import type { PlanNotice } from '@sparegryde/domain/schemas/plan-notice';
import type { WeekPlan } from '@sparegryde/domain/schemas/week-plan';
import minBy from 'lodash/minBy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { useNoticeText } from './use-notice-text';

const NOTICE_PRIORITY: readonly PlanNotice['kind'][] = [
  'stores-missing',
  'meal-omitted',
  'goal-missed',
  'carb-goals-cancelled',
  'fish-twice-ruled-out',
  'child-energy-shortfall',
];

/** Shows the most important notice in one row, which opens the plan's reasons with all of them. */
export function NoticeSummary({ plan }: { plan: WeekPlan }): ReactElement | null {
  const { t } = useTranslation('plan');
  const navigation = useNavigation();
  const getNoticeText = useNoticeText(plan);
  const notice = minBy(plan.notices, ({ kind }) => NOTICE_PRIORITY.indexOf(kind));
  if (notice === undefined) return null;
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('PlanReasons', { weekId: plan.weekId })}
      className="min-h-11 flex-row items-center gap-2 rounded-xl bg-warning-container py-1.5 pl-3 pr-2 active:opacity-70"
    >
      <Icon name="information-outline" size={18} color="warning" />
      <Text variant="caption" color="warning" numberOfLines={2} className="flex-1">
        {getNoticeText(notice)}
      </Text>
      {plan.notices.length > 1 && (
        <Text variant="label" color="warning">
          {t('summary.moreNotices', { count: plan.notices.length - 1 })}
        </Text>
      )}
      <Icon name="chevron-right" size={20} color="warning" />
    </Pressable>
  );
}
