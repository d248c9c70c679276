import { listPlanDeals } from '@sparegryde/domain/plan-overview';
import { getRecipe } from '@sparegryde/domain/pricing/needs';
import type { WeekPlan } from '@sparegryde/domain/schemas/week-plan';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalizedText } from '../../hooks/use-language';
import { DealBadges } from '../dish/deal-badges';
import { IngredientRow } from '../dish/ingredient-row';
import { MenuGroup } from '../ui/menu-group';
import { Text } from '../ui/text';

export function DealList({ plan }: { plan: WeekPlan }): ReactElement {
  const { t } = useTranslation('reasons');
  const localize = useLocalizedText();
  const deals = listPlanDeals(plan);
  return (
    <MenuGroup title={t('deals.title')} footnote={t('deals.footnote')}>
      {deals.length === 0 && (
        <Text color="text-muted" className="p-4">
          {t('deals.none')}
        </Text>
      )}
      {deals.map((planDeal) => (
        <IngredientRow
          key={planDeal.ingredientId}
          ingredientId={planDeal.ingredientId}
          title={planDeal.deal.productName}
          subtitle={planDeal.recipeIds
            .map((id) => localize(getRecipe(plan.recipes, id).name))
            .join(' · ')}
        >
          <DealBadges cost={planDeal} />
        </IngredientRow>
      ))}
    </MenuGroup>
  );
}
