import { listPlanDays } from '@sparegryde/domain/plan-days';
import type { WeekPlan } from '@sparegryde/domain/schemas/week-plan';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { DaySection } from './day-section';
import { MealCard } from './meal-card';

interface ReadOnlyWeekProps {
  plan: WeekPlan;
  onOpenDish: (recipeId: string) => void;
}

/** The days of any plan, with the prices that it was made with and no actions. */
export function ReadOnlyWeek({ plan, onOpenDish }: ReadOnlyWeekProps): ReactElement {
  return (
    <View>
      {listPlanDays(plan).map((planDay) => (
        <DaySection key={planDay.day} planDay={planDay}>
          {planDay.meals.map((meal) => (
            <MealCard key={meal.slot.meal} meal={meal} onPress={() => onOpenDish(meal.recipe.id)} />
          ))}
        </DaySection>
      ))}
    </View>
  );
}
