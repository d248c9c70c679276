import type { ReactElement } from 'react';
import { DishView } from '../../components/dish/dish-view';
import { MissingDish } from '../../components/dish/missing-dish';
import { LockedHistory } from '../../components/history/locked-history';
import { archivedPlanResource } from '../../stores/history-resources';
import { useIsPaid } from '../../stores/profile-store';
import type { ScreenProps } from '../navigation/root-stack';

/** Opens from `ArchivedWeek`, which has loaded the plan. */
export function ArchivedDishScreen({ route }: ScreenProps<'ArchivedDish'>): ReactElement {
  const { weekId, recipeId } = route.params;
  const plan = archivedPlanResource.useData(weekId)?.plan;
  if (!useIsPaid()) return <LockedHistory />;
  return plan ? <DishView plan={plan} recipeId={recipeId} /> : <MissingDish />;
}
