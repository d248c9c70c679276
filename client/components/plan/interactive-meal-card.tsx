import { useNavigation } from '@react-navigation/native';
import type { PlanMeal } from '@sparegryde/domain/plan-days';
import type { ReactElement } from 'react';
import { MealActionRow } from './meal-action-row';
import { MealCard } from './meal-card';
import type { PreparedStorage } from './role-badge';
import { SwipeActions } from './swipe-actions';
import { useMealActions } from './use-meal-actions';

interface InteractiveMealCardProps {
  weekId: string;
  meal: PlanMeal;
  preparedStorage: PreparedStorage;
  onSwap: () => void;
}

export function InteractiveMealCard({
  weekId,
  meal,
  preparedStorage,
  onSwap,
}: InteractiveMealCardProps): ReactElement {
  const navigation = useNavigation();
  const actions = useMealActions(weekId, meal.recipe, onSwap);
  const { recipeId, day } = meal.slot;
  return (
    <SwipeActions
      leftActions={[actions.like, actions.cooked]}
      rightActions={[actions.skip, actions.swap]}
    >
      <MealCard
        meal={meal}
        preparedStorage={preparedStorage}
        onPress={() => navigation.navigate('DishDetail', { weekId, recipeId, day })}
        controls={<MealActionRow actions={actions} />}
      />
    </SwipeActions>
  );
}
