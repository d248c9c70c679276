import { getStore } from '@sparegryde/catalog/stores';
import { MAX_ESTIMATED_DISCOUNT } from '@sparegryde/domain/deals/create-deal';
import { calculateSavingPercent } from '@sparegryde/domain/plan-overview';
import type { IngredientCost } from '@sparegryde/domain/schemas/week-plan';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../ui/badge';

interface DealBadgesProps {
  cost: Pick<IngredientCost, 'deal' | 'costOre' | 'regularCostOre'>;
}

/** Names the store and the discount of an offer. Renders nothing at the regular price. */
export function DealBadges({ cost }: DealBadgesProps): ReactElement | null {
  const { t } = useTranslation('dish');
  if (cost.deal === null) return null;
  const store = getStore(cost.deal.storeId).name;
  const percent = calculateSavingPercent(cost);
  const isPlausible = percent > 0 && percent / 100 <= MAX_ESTIMATED_DISCOUNT;
  return (
    <View className="flex-row flex-wrap gap-1">
      <Badge tone="success" label={isPlausible ? t('deal.discount', { store, percent }) : store} />
      {cost.deal.loyaltyOnly && <Badge tone="warning" label={t('deal.loyalty')} />}
    </View>
  );
}
