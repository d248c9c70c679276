import { formatPrice, formatWholePrice } from '@sparegryde/domain/money';
import { calculateAveragePortionPriceOre } from '@sparegryde/domain/plan-overview';
import type { WeekPlan } from '@sparegryde/domain/schemas/week-plan';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAction } from '../../hooks/use-action';
import { useIsCompact } from '../../hooks/use-is-compact';
import { usePlanChangeGuard } from '../../hooks/use-plan-change-guard';
import { usePlanChanges } from '../../hooks/use-plan-changes';
import { Badge } from '../ui/badge';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { Text } from '../ui/text';
import { BudgetMeter } from './budget-meter';
import { ListTotalNote } from './list-total-note';
import { PlanLinks } from './plan-links';

/** Smaller savings would be shown as 0 kr. */
const MIN_VISIBLE_SAVINGS_ORE = 100;

export function PlanSummary({ plan }: { plan: WeekPlan }): ReactElement {
  const { t } = useTranslation('plan');
  const { guardPaidChange } = usePlanChangeGuard();
  const cheapestWeek = useAction(usePlanChanges(plan.weekId).findCheapestWeek);
  const { isStudent } = plan.settings;
  const isCompact = useIsCompact();
  const cheapestIcon = plan.scope === 'free' ? 'lock-outline' : 'piggy-bank-outline';
  const savingsOre = plan.baselineOre - plan.totalOre;

  return (
    <Card className="p-0">
      <View className="gap-2.5 px-4 pb-2.5 pt-3">
        {/* The button grows only when it has wrapped onto a row of its own. */}
        <View className="flex-row flex-wrap items-center gap-2">
          <View className="max-w-full grow-[99] gap-0.5">
            <Text variant="title" isTabular testID="plan-headline-price">
              {isStudent
                ? formatPrice(calculateAveragePortionPriceOre(plan))
                : formatWholePrice(plan.totalOre)}
              {isStudent && <Text variant="caption">{t('summary.perPortion')}</Text>}
            </Text>
            {savingsOre >= MIN_VISIBLE_SAVINGS_ORE && (
              <Badge
                tone="success"
                label={t('summary.savings', { amount: formatWholePrice(savingsOre) })}
              />
            )}
          </View>
          <Button
            variant="tonal"
            size="small"
            icon={isCompact ? undefined : cheapestIcon}
            label={t('cheapest.action')}
            isLoading={cheapestWeek.isPending}
            onPress={() => guardPaidChange(cheapestWeek.run)}
            className="grow"
          />
        </View>
        <BudgetMeter plan={plan} />
        {plan.scope === 'full' && <ListTotalNote plan={plan} />}
      </View>
      <PlanLinks plan={plan} />
    </Card>
  );
}
