import type { ReactElement } from 'react';
import { CompactMealCard } from './compact-meal-card';
import { DinnerCard, type MealCardProps } from './dinner-card';

export function MealCard(props: MealCardProps): ReactElement {
  return props.meal.slot.meal === 'dinner' ? (
    <DinnerCard {...props} />
  ) : (
    <CompactMealCard {...props} />
  );
}
