import { formatPrice, formatWholePrice } from '@sparegryde/domain/money';
import type { WeekPlan } from '@sparegryde/domain/schemas/week-plan';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProgressBar } from '../ui/progress-bar';
import { Text } from '../ui/text';

/** Shows the total against the budget, which is a cap in student mode. */
export function BudgetMeter({ plan }: { plan: WeekPlan }): ReactElement {
  const { t } = useTranslation('plan');
  const { totalOre, overBudgetOre, settings } = plan;
  const isOver = overBudgetOre > 0;
  const budgetKey = isOver ? 'summary.overBudget' : 'summary.withinBudget';
  const capKey = isOver ? 'summary.overCap' : 'summary.withinCap';
  return (
    <View className="gap-1">
      <ProgressBar
        label={t('summary.budget')}
        progress={totalOre / settings.weeklyBudgetOre}
        color={isOver ? 'warning' : 'success'}
        className="h-1.5"
      />
      <Text variant="caption" color={isOver ? 'warning' : 'text-muted'} isTabular>
        {plan.scope === 'free' && `${t('summary.freeScope')} · `}
        {t(settings.isStudent ? capKey : budgetKey, {
          total: formatWholePrice(totalOre),
          budget: formatWholePrice(settings.weeklyBudgetOre),
          // An excess is exact, because it could otherwise be shown as 0 kr.
          amount: isOver
            ? formatPrice(overBudgetOre)
            : formatWholePrice(settings.weeklyBudgetOre - totalOre),
        })}
      </Text>
    </View>
  );
}
