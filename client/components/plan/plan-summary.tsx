import { formatPrice, formatWholePrice } from '@sparegryde/domain/money';
import { calculateAveragePortionPriceOre } from '@sparegryde/domain/plan-overview';
import type { WeekPlan } from '@sparegryde/domain/schemas/week-plan';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAction } from '../../hooks/use-action';
import { usePlanChangeGuard } from '../../hooks/use-plan-change-guard';
import { usePlanChanges } from '../../hooks/use-plan-changes';
import { Badge } from '../ui/badge';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { Text } from '../ui/text';
import { BudgetMeter } from './budget-meter';
import { PlanLinks } from './plan-links';

/** Smaller savings would be shown as 0 kr. */
const MIN_VISIBLE_SAVINGS_ORE = 100;

export function PlanSummary({ plan }: { plan: WeekPlan }): ReactElement {
  const { t } = useTranslation('plan');
  const { guardPaidChange } = usePlanChangeGuard();
  const cheapestWeek = useAction(usePlanChanges(plan.weekId).findCheapestWeek);
  const { isStudent } = plan.settings;
  const isFree = plan.scope === 'free';
  const savingsOre = plan.baselineOre - plan.totalOre;

  return (
    <Card className="p-0">
      <View className="gap-2.5 px-4 pb-2.5 pt-3">
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <View className="max-w-full gap-0.5">
            <Text variant="title" isTabular testID="plan-headline-price">
              {isStudent
                ? formatPrice(calculateAveragePortionPriceOre(plan))
                : formatWholePrice(plan.totalOre)}
              {(isStudent || isFree) && (
                <Text variant="caption">
                  {' '}
                  {t(isStudent ? 'summary.perPortion' : 'summary.freeScope')}
                </Text>
              )}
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
            icon={isFree ? 'lock-outline' : 'piggy-bank-outline'}
            label={t('cheapest.action')}
            isLoading={cheapestWeek.isPending}
            onPress={() => guardPaidChange(cheapestWeek.run)}
          />
        </View>
        <BudgetMeter plan={plan} />
      </View>
      <PlanLinks plan={plan} />
    </Card>
  );
}
