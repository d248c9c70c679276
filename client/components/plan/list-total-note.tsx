import { formatPrice } from '@sparegryde/domain/money';
import type { WeekPlan } from '@sparegryde/domain/schemas/week-plan';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useListAddress } from '../../hooks/use-list-sync';
import { ListProvider, useListView } from '../shop/list-context';
import { Text } from '../ui/text';

function TotalDifference({ planTotalOre }: { planTotalOre: number }): ReactElement | null {
  const { t } = useTranslation('plan');
  // A list without edits differs from the plan only while it is missing or being reloaded.
  const listTotalOre = useListView(({ totals }, { basis, entries }) =>
    basis !== null && entries.length > 0 ? totals.totalOre : planTotalOre,
  );
  if (listTotalOre === planTotalOre) return null;
  return (
    <Text variant="caption" color="text-muted" isTabular>
      {t('summary.listTotal', { total: formatPrice(listTotalOre) })}
    </Text>
  );
}

/** Explains the shopping list's total when the household's edits make it differ from the plan's. */
export function ListTotalNote({ plan }: { plan: WeekPlan }): ReactElement {
  return (
    <ListProvider address={useListAddress(plan.weekId)}>
      <TotalDifference planTotalOre={plan.totalOre} />
    </ListProvider>
  );
}
