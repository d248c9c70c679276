import type { ReactElement } from 'react';
import { DealRecipe } from '../../components/deals/deal-recipe';
import { ErrorState } from '../../components/ui/error-state';
import { ListSkeleton } from '../../components/ui/list-skeleton';
import { Screen } from '../../components/ui/screen';
import { useResource } from '../../hooks/use-resource';
import { dealRecipeResource } from '../../stores/deals-store';
import type { ScreenProps } from '../navigation/root-stack';

/** A dish that is not in the plan, and so has no price or day. */
export function DealRecipeScreen({ route }: ScreenProps<'DealRecipe'>): ReactElement {
  const { data, error, isLoading, refresh } = useResource(
    dealRecipeResource,
    route.params.recipeId,
  );

  if (data) return <DealRecipe {...data} />;
  return (
    <Screen hasBackButton>
      {isLoading ? <ListSkeleton /> : <ErrorState error={error} onRetry={refresh} />}
    </Screen>
  );
}
