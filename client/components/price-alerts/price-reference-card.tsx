import { findBestDeal } from '@sparegryde/domain/deals/best-deal';
import { calculateRegularUnitPriceOre } from '@sparegryde/domain/price-alerts';
import type { Ingredient } from '@sparegryde/domain/schemas/ingredient';
import type { PriceAlertStatus } from '@sparegryde/domain/schemas/price-alert';
import { getLocalDate } from '@sparegryde/domain/week';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useHousehold } from '../../hooks/use-household';
import { useResource } from '../../hooks/use-resource';
import { formatOffer, formatUnitPrice } from '../../services/price-alerts/alert-texts';
import { useServices } from '../../services/services';
import { dealsResource } from '../../stores/deals-store';
import { MenuGroup } from '../ui/menu-group';
import { Text, type TextColor } from '../ui/text';

interface PriceRowProps {
  label: string;
  price: string | null;
  color?: TextColor;
  description: string;
}

function PriceRow({ label, price, color, description }: PriceRowProps): ReactElement {
  return (
    <View accessible className="px-4 py-3">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text>{label}</Text>
        <Text variant="bodyStrong" color={color} isTabular>
          {price}
        </Text>
      </View>
      <Text variant="secondary">{description}</Text>
    </View>
  );
}

interface PriceReferenceCardProps {
  ingredient: Ingredient;
  alert: PriceAlertStatus | undefined;
}

/** The prices that a target can be compared with. */
export function PriceReferenceCard({ ingredient, alert }: PriceReferenceCardProps): ReactElement {
  const { t } = useTranslation('me');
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
      <PriceRow
        label={t('editor.regularPrice')}
        price={formatUnitPrice(calculateRegularUnitPriceOre(ingredient), unit)}
        description={t('editor.estimate')}
      />
      {bestOffer !== undefined && (
        <PriceRow
          label={t('editor.bestPrice')}
          price={bestOffer && formatUnitPrice(bestOffer.unitPriceOre, unit)}
          color="success"
          description={
            bestOffer
              ? `${bestOffer.productName}\n${formatOffer(bestOffer, today)}`
              : t('alerts.noOffer')
          }
        />
      )}
    </MenuGroup>
  );
}
