import { getStore } from '@sparegryde/catalog/stores';
import type { DinnerClubIngredient, DinnerClubQuote } from '@sparegryde/domain/dinner-club';
import { formatKitchenAmount } from '@sparegryde/domain/kitchen-amount';
import { formatAmount } from '@sparegryde/domain/money';
import { formatPacks } from '@sparegryde/domain/shopping/format';
import partition from 'lodash/partition';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsCompact } from '../../hooks/use-is-compact';
import { useLanguage } from '../../hooks/use-language';
import { IngredientIcon } from '../artwork/ingredient-icon';
import { MenuGroup } from '../ui/menu-group';
import { Text } from '../ui/text';

function IngredientRow({ ingredient, amounts, purchase }: DinnerClubIngredient): ReactElement {
  const { t } = useTranslation('shop');
  const language = useLanguage();
  const isCompact = useIsCompact();
  const amountTexts = amounts.map(({ qty, unit }) => formatKitchenAmount(qty, unit, language));
  return (
    <View accessible className="flex-row items-center gap-3 px-4 py-2.5">
      {!isCompact && <IngredientIcon ingredientId={ingredient.id} size={32} />}
      <View className="flex-1">
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text variant="bodyStrong">{ingredient.name[language]}</Text>
          <Text variant="bodyStrong" isTabular>
            {amountTexts.join(' + ')}
          </Text>
        </View>
        {purchase?.lines.map((line) => (
          <View
            key={`${line.offer?.id}/${line.isAboveLimit}`}
            className="flex-row flex-wrap justify-between gap-x-3"
          >
            <Text variant="secondary" color={line.offer ? 'success' : 'text-muted'}>
              {formatPacks(line, language)}
              {line.offer && ` · ${t('club.dealAt', { store: getStore(line.storeId).name })}`}
            </Text>
            <Text variant="secondary" isTabular>
              {line.offer === null && `${t('line.estimate')} `}
              {formatAmount(line.lineOre)}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

export function ClubIngredients({ quote }: { quote: DinnerClubQuote }): ReactElement {
  const { t } = useTranslation('shop');
  const [boughtItems, staples] = partition(quote.ingredients, ({ purchase }) => purchase !== null);
  const renderRow = (item: DinnerClubIngredient): ReactElement => (
    <IngredientRow key={item.ingredient.id} {...item} />
  );
  return (
    <>
      <MenuGroup
        title={t('club.ingredients', { count: quote.personCount })}
        footnote={t('estimateNote')}
      >
        {boughtItems.map(renderRow)}
      </MenuGroup>
      {staples.length > 0 && (
        <MenuGroup title={t('staples.title')} footnote={t('club.staplesNote')}>
          {staples.map(renderRow)}
        </MenuGroup>
      )}
    </>
  );
}
