import { calculateDinnerClub } from '@sparegryde/domain/dinner-club';
import type { Recipe } from '@sparegryde/domain/schemas/recipe';
import { MIN_DINNER_CLUB_SIZE } from '@sparegryde/domain/schemas/shopping-change';
import type { WeekPlan } from '@sparegryde/domain/schemas/week-plan';
import { listActiveEntries } from '@sparegryde/domain/shopping/entries';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ClubActions } from '../../components/dinner-club/club-actions';
import { ClubCalculator } from '../../components/dinner-club/club-calculator';
import { ClubIngredients } from '../../components/dinner-club/club-ingredients';
import { ListProvider, useListView } from '../../components/shop/list-context';
import { EmptyState } from '../../components/ui/empty-state';
import { ErrorState } from '../../components/ui/error-state';
import { ListSkeleton } from '../../components/ui/list-skeleton';
import { Screen } from '../../components/ui/screen';
import { useLocalizedText } from '../../hooks/use-language';
import { useListAddress } from '../../hooks/use-list-sync';
import { usePlanWeeksResource } from '../../hooks/use-plan-weeks-resource';
import type { ScreenProps } from '../navigation/root-stack';

function DinnerClub({ plan, recipe }: { plan: WeekPlan; recipe: Recipe }): ReactElement {
  const { t } = useTranslation('shop');
  const localize = useLocalizedText();
  const listedPersonCount = useListView(
    (_view, { entries }) =>
      listActiveEntries(entries, 'dinner-club').find(({ key }) => key === recipe.id)?.value ?? null,
  );
  const [personCount, setPersonCount] = useState(listedPersonCount ?? MIN_DINNER_CLUB_SIZE);
  const quote = calculateDinnerClub(plan, recipe, personCount);

  return (
    <Screen
      hasBackButton
      title={t('club.title')}
      subtitle={localize(recipe.name)}
      footer={
        <ClubActions
          recipeId={recipe.id}
          personCount={personCount}
          listedPersonCount={listedPersonCount}
        />
      }
    >
      <ClubCalculator recipe={recipe} quote={quote} onChangePersonCount={setPersonCount} />
      <ClubIngredients quote={quote} />
    </Screen>
  );
}

export function DinnerClubScreen({ route, navigation }: ScreenProps<'DinnerClub'>): ReactElement {
  const { t } = useTranslation(['shop', 'common']);
  const { weekId, recipeId } = route.params;
  const address = useListAddress(weekId);
  const { data: weeks, error, isLoading, refresh } = usePlanWeeksResource();
  const plan = weeks?.find((week) => week.weekId === weekId)?.plan;
  const recipe = plan?.recipes.find(({ id }) => id === recipeId);

  if (plan && recipe) {
    return (
      <ListProvider address={address}>
        <DinnerClub plan={plan} recipe={recipe} />
      </ListProvider>
    );
  }
  return (
    <Screen hasBackButton title={t('club.title')}>
      {isLoading && <ListSkeleton />}
      {weeks === null && error !== null && <ErrorState error={error} onRetry={refresh} />}
      {weeks !== null && (
        <EmptyState
          icon="account-group-outline"
          title={t('club.missingTitle')}
          message={t('club.missingMessage')}
          action={{ label: t('common:back'), onPress: navigation.goBack }}
        />
      )}
    </Screen>
  );
}
