import { formatPrice } from '@sparegryde/domain/money';
import { createIngredientMap, getIngredient } from '@sparegryde/domain/quantity';
import type { IngredientCost } from '@sparegryde/domain/schemas/week-plan';
import orderBy from 'lodash/orderBy';
import partition from 'lodash/partition';
import sumBy from 'lodash/sumBy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalizedText } from '../../hooks/use-language';
import { MenuGroup } from '../ui/menu-group';
import { Notice } from '../ui/notice';
import { DealBadges } from './deal-badges';
import type { MealProps } from './dish-schedule';
import { IngredientRow } from './ingredient-row';
import { useDishFormat } from './use-dish-format';
import { ValueRow } from './value-row';

export function PriceTab({ plan, meal: { dish } }: MealProps): ReactElement {
  const { t } = useTranslation('dish');
  const localize = useLocalizedText();
  const { formatPortions } = useDishFormat();
  if (dish.isFromFreezer)
    return <Notice tone="success" icon="snowflake" message={t('price.freezer')} />;

  const ingredientMap = createIngredientMap(plan.ingredients);
  const costs = dish.ingredientCosts.filter(({ portionCostOre }) => portionCostOre > 0);
  const [dealCosts, regularCosts] = partition(orderBy(costs, 'portionCostOre', 'desc'), 'deal');
  const totalOre = sumBy(dish.ingredientCosts, 'costOre');
  const savingsOre = sumBy(dish.ingredientCosts, 'regularCostOre') - totalOre;

  function renderRow(cost: IngredientCost): ReactElement {
    return (
      <IngredientRow
        key={cost.ingredientId}
        ingredientId={cost.ingredientId}
        title={localize(getIngredient(ingredientMap, cost.ingredientId).name)}
        subtitle={cost.deal ? `“${cost.deal.productName}”` : t('price.estimate')}
        value={formatPrice(cost.portionCostOre)}
      >
        <DealBadges cost={cost} />
      </IngredientRow>
    );
  }

  return (
    <>
      <MenuGroup footnote={t('price.footnote')}>
        <ValueRow label={t('price.perPortion')} value={formatPrice(dish.pricePerPortionOre)} />
        {dish.portions > 0 && (
          <ValueRow
            label={t('price.total', { portions: formatPortions(dish.portions) })}
            value={formatPrice(totalOre)}
          />
        )}
        {savingsOre > 0 && (
          <ValueRow
            label={t('price.savings')}
            value={formatPrice(savingsOre)}
            valueColor="success"
          />
        )}
      </MenuGroup>
      {dealCosts.length > 0 && (
        <MenuGroup title={t('price.deals')}>{dealCosts.map(renderRow)}</MenuGroup>
      )}
      {regularCosts.length > 0 && (
        <MenuGroup title={t('price.regular')}>{regularCosts.map(renderRow)}</MenuGroup>
      )}
    </>
  );
}
