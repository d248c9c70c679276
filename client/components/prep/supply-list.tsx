import { formatKitchenAmount } from '@sparegryde/domain/kitchen-amount';
import type { NightOverview } from '@sparegryde/domain/prep/night-overview';
import {
  calculateEquipmentNeeds,
  getAmountKey,
  listNightAmounts,
} from '@sparegryde/domain/prep/supplies';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLanguage } from '../../hooks/use-language';
import { IngredientIcon } from '../artwork/ingredient-icon';
import { Badge } from '../ui/badge';
import { Icon } from '../ui/icon';
import { MenuGroup } from '../ui/menu-group';
import { MenuRow } from '../ui/menu-row';
import { Text } from '../ui/text';
import { EQUIPMENT_ICONS } from './equipment-icons';
import { usePrepTexts } from './prep-texts';

/** The equipment, boxes and ingredients to set out before starting. */
export function SupplyList({ overview }: { overview: NightOverview }): ReactElement {
  const { t } = useTranslation('prep');
  const language = useLanguage();
  const { getAmountName } = usePrepTexts();
  const [isExpanded, setIsExpanded] = useState(false);
  const { dishes, timeline } = overview;
  const { potCount, panCount, ovenTemperaturesC } = calculateEquipmentNeeds(dishes, timeline);
  const boxCount = sumBy(dishes, ({ boxes }) => boxes.length);
  const amounts = sortBy(listNightAmounts(dishes), ['isStaple', getAmountName]);

  return (
    <MenuGroup title={t('overview.setOut')}>
      <View className="flex-row flex-wrap gap-2 p-4">
        {potCount > 0 && (
          <Badge
            size="large"
            icon={EQUIPMENT_ICONS.pot}
            label={t('overview.pots', { count: potCount })}
          />
        )}
        {panCount > 0 && (
          <Badge
            size="large"
            icon={EQUIPMENT_ICONS.pan}
            label={t('overview.pans', { count: panCount })}
          />
        )}
        {ovenTemperaturesC.length > 0 && (
          <Badge
            size="large"
            icon={EQUIPMENT_ICONS.oven}
            label={t('equipment.oven', { temperature: ovenTemperaturesC.join(' / ') })}
          />
        )}
        <Badge size="large" icon="package-variant-closed" label={t('boxes', { count: boxCount })} />
      </View>
      <MenuRow
        icon="basket-outline"
        title={t('overview.ingredients')}
        subtitle={t('overview.ingredientCount', { count: amounts.length })}
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="text-muted" />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <View className="gap-3 p-4">
          {amounts.map((amount) => (
            <View key={getAmountKey(amount)} accessible className="flex-row items-center gap-3">
              <IngredientIcon ingredientId={amount.ingredientId} size={24} />
              <Text className="flex-1">{getAmountName(amount)}</Text>
              <Text variant="bodyStrong" isTabular>
                {formatKitchenAmount(amount.qty, amount.unit, language)}
              </Text>
            </View>
          ))}
        </View>
      )}
    </MenuGroup>
  );
}
