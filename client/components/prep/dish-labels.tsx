import type { ReactElement } from 'react';
import { View } from 'react-native';
import { DishImage } from '../artwork/dish-image';
import { Badge } from '../ui/badge';
import { Icon } from '../ui/icon';
import { MenuGroup } from '../ui/menu-group';
import { Text } from '../ui/text';
import { STORAGE_ICONS } from './equipment-icons';
import type { DishLabelTexts, LabelTexts } from './label-texts';

function LabelRow({ texts }: { texts: LabelTexts }): ReactElement {
  const { storage } = texts.label;
  return (
    <View accessible className="gap-0.5 px-4 py-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="bodyStrong" className="shrink">
          {texts.meal}
        </Text>
        <Badge
          tone={storage === 'freezer' ? 'primary' : 'success'}
          icon={STORAGE_ICONS[storage]}
          label={texts.storage}
          className="self-center"
        />
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-2">
        <Text variant="secondary" className="shrink">
          {texts.portion}
        </Text>
        <Text variant="secondary">{texts.eatBy}</Text>
      </View>
      {texts.warning !== null && (
        <Badge tone="warning" icon="alert-outline" label={texts.warning} />
      )}
    </View>
  );
}

/** A dish with its reheating advice, and one row for each of its boxes. */
export function DishLabels({ dish }: { dish: DishLabelTexts }): ReactElement {
  const { id, mealType } = dish.recipe;
  return (
    <MenuGroup>
      <View className="gap-3 p-4">
        <View className="flex-row items-center gap-3">
          <DishImage recipeId={id} mealType={mealType} className="h-14 w-14 rounded-xl" />
          <View className="flex-1">
            <Text role="heading" variant="subheading" color="primary">
              {dish.name}
            </Text>
            <Text variant="secondary">{dish.cooked}</Text>
          </View>
        </View>
        <View className="flex-row gap-2">
          <Icon name="microwave" size={20} color="text-muted" />
          <Text variant="secondary" className="flex-1">
            {dish.reheating}
          </Text>
        </View>
      </View>
      {dish.labels.map((texts) => (
        <LabelRow key={texts.label.id} texts={texts} />
      ))}
    </MenuGroup>
  );
}
