import { useNavigation } from '@react-navigation/native';
import type { DishSummary } from '@sparegryde/domain/api/deals';
import { getRecipe } from '@sparegryde/domain/pricing/needs';
import type { WeekPlan } from '@sparegryde/domain/schemas/week-plan';
import differenceBy from 'lodash/differenceBy';
import uniqBy from 'lodash/uniqBy';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalizedText } from '../../hooks/use-language';
import { useResource } from '../../hooks/use-resource';
import { getErrorText } from '../../services/error-text';
import { dealDishesResource, getDealDishesKey } from '../../stores/deals-store';
import { useProfile } from '../../stores/profile-store';
import { DishImage } from '../artwork/dish-image';
import { Button } from '../ui/button';
import { ListSkeleton } from '../ui/list-skeleton';
import { MenuGroup } from '../ui/menu-group';
import { MenuRow } from '../ui/menu-row';
import { Notice } from '../ui/notice';

const INITIAL_DISH_COUNT = 6;

interface DealDishesProps {
  ingredientIds: readonly string[];
  plan: WeekPlan | null;
}

function listPlannedDishes(plan: WeekPlan, ingredientIds: readonly string[]): DishSummary[] {
  return uniqBy(plan.dishes, 'recipeId').flatMap(({ recipeId, nutrition }) => {
    const { id, name, mealType, ingredients } = getRecipe(plan.recipes, recipeId);
    const isUsed = ingredients.some(({ ingredientId }) => ingredientIds.includes(ingredientId));
    return isUsed ? [{ id, name, mealType, kcalPerPortion: Math.round(nutrition.kcal) }] : [];
  });
}

function DishRow({ dish, onPress }: { dish: DishSummary; onPress: () => void }): ReactElement {
  const { t } = useTranslation(['deals', 'labels']);
  const localize = useLocalizedText();
  return (
    <MenuRow
      title={localize(dish.name)}
      subtitle={t('dishes.summary', {
        meal: t(`labels:meals.${dish.mealType}`),
        kcal: dish.kcalPerPortion,
      })}
      leading={
        <DishImage recipeId={dish.id} mealType={dish.mealType} className="h-14 w-14 rounded-xl" />
      }
      onPress={onPress}
    />
  );
}

/** The plan's dishes with these ingredients, which need no connection, and then the catalog's. */
export function DealDishes({ ingredientIds, plan }: DealDishesProps): ReactElement {
  const { t } = useTranslation(['deals', 'common']);
  const navigation = useNavigation();
  const key = getDealDishesKey(ingredientIds, useProfile().persons);
  const { data, error, isLoading, refresh } = useResource(dealDishesResource, key);
  const [isExpanded, setIsExpanded] = useState(false);

  const plannedDishes = plan ? listPlannedDishes(plan, ingredientIds) : [];
  const otherDishes = differenceBy(data?.dishes ?? [], plannedDishes, 'id');
  const listedDishes = isExpanded ? otherDishes : otherDishes.slice(0, INITIAL_DISH_COUNT);

  return (
    <>
      {plan && plannedDishes.length > 0 && (
        <MenuGroup title={t('dishes.inPlan')}>
          {plannedDishes.map((dish) => (
            <DishRow
              key={dish.id}
              dish={dish}
              onPress={() =>
                navigation.navigate('DishDetail', { weekId: plan.weekId, recipeId: dish.id })
              }
            />
          ))}
        </MenuGroup>
      )}
      {listedDishes.length > 0 && (
        <MenuGroup title={t(plannedDishes.length > 0 ? 'dishes.moreTitle' : 'dishes.title')}>
          {listedDishes.map((dish) => (
            <DishRow
              key={dish.id}
              dish={dish}
              onPress={() => navigation.navigate('DealRecipe', { recipeId: dish.id })}
            />
          ))}
        </MenuGroup>
      )}
      {listedDishes.length < otherDishes.length && (
        <Button
          variant="text"
          label={t('dishes.showAll', { count: otherDishes.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
      {isLoading && <ListSkeleton rowCount={3} />}
      {data?.dishes.length === 0 && plannedDishes.length === 0 && (
        <Notice message={t('dishes.none')} />
      )}
      {data === null && error !== null && (
        <Notice
          tone="warning"
          title={t('dishes.title')}
          message={getErrorText(error)}
          action={{ label: t('common:retry'), onPress: refresh }}
        />
      )}
    </>
  );
}
