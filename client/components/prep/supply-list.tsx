import { formatKitchenAmount } from '@sparegryde/domain/kitchen-amount';
import type { NightOverview } from '@sparegryde/domain/prep/night-overview';
import {
  calculateEquipmentNeeds,
  getIngredientKey,
  listNightIngredients,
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
  const { getIngredientName } = usePrepTexts();
  const [isExpanded, setIsExpanded] = useState(false);
  const { dishes, timeline } = overview;
  const { potCount, panCount, ovenTemperaturesC } = calculateEquipmentNeeds(dishes, timeline);
  const boxCount = sumBy(dishes, ({ boxes }) => boxes.length);
  const ingredients = sortBy(listNightIngredients(dishes), ['isStaple', getIngredientName]);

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
        subtitle={t('overview.ingredientCount', { count: ingredients.length })}
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="text-muted" />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <View className="gap-3 p-4">
          {ingredients.map((ingredient) => (
            <View
              key={getIngredientKey(ingredient)}
              accessible
              className="flex-row items-center gap-3"
            >
              <IngredientIcon ingredientId={ingredient.ingredientId} size={24} />
              <View className="flex-1 flex-row flex-wrap justify-between gap-x-3">
                <Text className="shrink">{getIngredientName(ingredient)}</Text>
                <Text variant="bodyStrong" isTabular className="ml-auto">
                  {ingredient.amounts
                    .map(({ qty, unit }) => formatKitchenAmount(qty, unit, language))
                    .join(' + ')}
                </Text>
              </View>
            </View>
          ))}
        </View>
      )}
    </MenuGroup>
  );
}
