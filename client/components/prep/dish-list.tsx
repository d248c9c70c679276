import { useNavigation } from '@react-navigation/native';
import type { PrepDish } from '@sparegryde/domain/schemas/prep-session';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalizedText } from '../../hooks/use-language';
import { DishImage } from '../artwork/dish-image';
import { useDishFormat } from '../dish/use-dish-format';
import { MenuGroup } from '../ui/menu-group';
import { MenuRow } from '../ui/menu-row';

interface DishListProps {
  dishes: readonly PrepDish[];
  /** The week in whose plan a tap opens the dish. Without it, the rows are not buttons. */
  weekId?: string;
}

export function DishList({ dishes, weekId }: DishListProps): ReactElement {
  const { t } = useTranslation(['prep', 'labels']);
  const navigation = useNavigation();
  const localize = useLocalizedText();
  const { formatPortions } = useDishFormat();
  return (
    <MenuGroup title={t('overview.dishes')}>
      {dishes.map(({ recipe: { id, name, mealType }, portions }) => (
        <MenuRow
          key={id}
          title={localize(name)}
          subtitle={`${t(`labels:meals.${mealType}`)} · ${formatPortions(portions)}`}
          leading={<DishImage recipeId={id} mealType={mealType} className="h-12 w-12 rounded-xl" />}
          onPress={
            weekId === undefined
              ? undefined
              : () => navigation.navigate('DishDetail', { weekId, recipeId: id })
          }
        />
      ))}
    </MenuGroup>
  );
}
