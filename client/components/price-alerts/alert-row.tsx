import { useNavigation } from '@react-navigation/native';
import type { PriceAlertStatus } from '@sparegryde/domain/schemas/price-alert';
import { getLocalDate } from '@sparegryde/domain/week';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { useHasIconSpace } from '../../hooks/use-has-icon-space';
import { useIsCompact } from '../../hooks/use-is-compact';
import {
  formatOffer,
  formatUnitPrice,
  getAlertName,
} from '../../services/price-alerts/alert-texts';
import { useServices } from '../../services/services';
import { IngredientTile } from '../artwork/ingredient-tile';
import { Badge } from '../ui/badge';
import { PriceTag } from '../ui/price-tag';
import { ROW_CLASSES } from '../ui/row-content';
import { Text } from '../ui/text';

function TargetBadge({ alert }: { alert: PriceAlertStatus }): ReactElement {
  const { t } = useTranslation('me');
  if (alert.targetOre === null) return <Badge label={t('alerts.anyOffer')} />;
  if (alert.isTriggered) return <Badge tone="success" icon="check" label={t('alerts.targetMet')} />;

  const price = formatUnitPrice(alert.targetOre, alert.unit);
  return alert.bestOffer ? (
    <Badge tone="warning" label={t('alerts.aboveTarget', { price })} />
  ) : (
    <Badge label={t('alerts.target', { price })} />
  );
}

/** An alert with its best offer. The price is per kilo, litre or piece, as the target is. */
export function AlertRow({ alert }: { alert: PriceAlertStatus }): ReactElement {
  const { t } = useTranslation('me');
  const navigation = useNavigation();
  const isCompact = useIsCompact();
  const hasIconSpace = useHasIconSpace();
  const today = getLocalDate(useServices().clock.now());
  const { ingredientId, bestOffer, unit } = alert;

  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('PriceAlertEditor', { ingredientId })}
      className={twMerge(ROW_CLASSES, 'active:bg-surface-muted', isCompact && 'items-start')}
    >
      {hasIconSpace && <IngredientTile ingredientId={ingredientId} />}
      <View className="flex-1 gap-1">
        <View>
          <Text variant="bodyStrong">{getAlertName(alert)}</Text>
          <Text variant="caption">
            {bestOffer ? formatOffer(bestOffer, today) : t('alerts.noOffer')}
          </Text>
        </View>
        {bestOffer && isCompact && (
          <View className="flex-row flex-wrap items-center gap-x-2">
            <PriceTag amountOre={bestOffer.unitPriceOre} />
            <Text variant="caption">{t(`editor.targetUnit.${unit}`)}</Text>
          </View>
        )}
        <TargetBadge alert={alert} />
      </View>
      {bestOffer && !isCompact && (
        <PriceTag amountOre={bestOffer.unitPriceOre} caption={t(`editor.targetUnit.${unit}`)} />
      )}
    </Pressable>
  );
}
