import { useNavigation } from '@react-navigation/native';
import { ingredientMap } from '@sparegryde/catalog/ingredients';
import { getStore } from '@sparegryde/catalog/stores';
import type { Deal } from '@sparegryde/domain/schemas/deal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalizedText } from '../../hooks/use-language';
import { useIsPaid } from '../../stores/profile-store';
import { Card } from '../ui/card';
import { Divider } from '../ui/divider';
import { Icon } from '../ui/icon';
import { MenuGroup } from '../ui/menu-group';
import { MenuRow } from '../ui/menu-row';
import { Notice } from '../ui/notice';
import { DealDishes } from './deal-dishes';
import { DealFacts } from './deal-facts';
import { DealSummary } from './deal-summary';
import { useDealContext } from './use-deal-context';
import { useDealTexts } from './use-deal-texts';

export function DealDetails({ deal, weekId }: { deal: Deal; weekId: string }): ReactElement {
  const { t } = useTranslation('deals');
  const navigation = useNavigation();
  const localize = useLocalizedText();
  const isPaid = useIsPaid();
  const { today, plan, isPlanned } = useDealContext(weekId);
  const texts = useDealTexts(deal, today, isPlanned(deal));
  const store = getStore(deal.storeId);
  const ingredients = deal.ingredientIds.flatMap((id) => ingredientMap.get(id) ?? []);

  function openPriceAlert(ingredientId: string): void {
    if (isPaid) navigation.navigate('PriceAlertEditor', { ingredientId });
    else navigation.navigate('Paywall');
  }

  return (
    <>
      <Card className="gap-3">
        <DealSummary deal={deal} texts={texts} isHeading />
        <Divider />
        <DealFacts deal={deal} />
      </Card>
      {deal.loyaltyOnly && (
        <Notice
          tone="warning"
          icon="cellphone"
          message={t('detail.appRequired', { app: store.loyaltyAppName ?? store.name })}
        />
      )}
      {deal.isConditional && <Notice message={t('detail.conditional')} />}
      {ingredients.length > 0 && (
        <MenuGroup>
          {ingredients.map(({ id, name }) => (
            <MenuRow
              key={id}
              icon="bell-ring-outline"
              title={t('detail.priceAlert', { name: localize(name) })}
              subtitle={t('detail.priceAlertHint')}
              trailing={isPaid ? undefined : <Icon name="lock-outline" color="text-muted" />}
              onPress={() => openPriceAlert(id)}
            />
          ))}
        </MenuGroup>
      )}
      {ingredients.some(({ processed }) => !processed) ? (
        <DealDishes ingredientIds={deal.ingredientIds} plan={plan} />
      ) : (
        <Notice message={t('dishes.notAnIngredient')} />
      )}
    </>
  );
}
