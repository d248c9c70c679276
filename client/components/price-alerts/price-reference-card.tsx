import { findBestDeal } from '@sparegryde/domain/deals/best-deal';
import { calculateRegularUnitPriceOre } from '@sparegryde/domain/price-alerts';
import type { Ingredient } from '@sparegryde/domain/schemas/ingredient';
import type { PriceAlertStatus } from '@sparegryde/domain/schemas/price-alert';
import { getLocalDate } from '@sparegryde/domain/week';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useHousehold } from '../../hooks/use-household';
import { useLocalizedText } from '../../hooks/use-language';
import { useResource } from '../../hooks/use-resource';
import { formatOffer, formatUnitPrice } from '../../services/price-alerts/alert-texts';
import { useServices } from '../../services/services';
import { dealsResource } from '../../stores/deals-store';
import { IconButton } from '../ui/icon-button';
import { MenuGroup } from '../ui/menu-group';
import { ROW_CLASSES } from '../ui/row-content';
import { Text, type TextColor } from '../ui/text';
import { IngredientTile } from './ingredient-tile';

interface PriceRowProps {
  label: string;
  price: string | null;
  color?: TextColor;
  details: string[];
}

function PriceRow({ label, price, color, details }: PriceRowProps): ReactElement {
  return (
    <View accessible className="px-4 py-3">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text>{label}</Text>
        <Text variant="bodyStrong" color={color} isTabular>
          {price}
        </Text>
      </View>
      {details.map((detail) => (
        <Text key={detail} variant="secondary">
          {detail}
        </Text>
      ))}
    </View>
  );
}

interface PriceReferenceCardProps {
  ingredient: Ingredient;
  alert: PriceAlertStatus | undefined;
  onChangeIngredient?: () => void;
}

/** The prices that a target can be compared with. */
export function PriceReferenceCard({
  ingredient,
  alert,
  onChangeIngredient,
}: PriceReferenceCardProps): ReactElement {
  const { t } = useTranslation('me');
  const localize = useLocalizedText();
  const { settings } = useHousehold();
  const today = getLocalDate(useServices().clock.now());
  const deals = useResource(dealsResource).data?.deals;
  const { unit } = ingredient.regularPack;
  // Undefined while this week's offers are unknown; null when there is none.
  const bestOffer = alert
    ? alert.bestOffer
    : deals && findBestDeal(deals, ingredient, { settings, today });

  return (
    <MenuGroup>
      <View className={ROW_CLASSES}>
        <IngredientTile ingredientId={ingredient.id} />
        <Text role="heading" variant="subheading" className="flex-1">
          {localize(ingredient.name)}
        </Text>
        {onChangeIngredient && (
          <IconButton
            variant="plain"
            icon="swap-horizontal"
            label={t('editor.changeItem')}
            onPress={onChangeIngredient}
          />
        )}
      </View>
      <PriceRow
        label={t('editor.regularPrice')}
        price={formatUnitPrice(calculateRegularUnitPriceOre(ingredient), unit)}
        details={[t('editor.estimate')]}
      />
      {bestOffer !== undefined && (
        <PriceRow
          label={t('editor.bestPrice')}
          price={bestOffer && formatUnitPrice(bestOffer.unitPriceOre, unit)}
          color="success"
          details={
            bestOffer
              ? [bestOffer.productName, formatOffer(bestOffer, today)]
              : [t('alerts.noOffer')]
          }
        />
      )}
    </MenuGroup>
  );
}
