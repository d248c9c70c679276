import { findPlanMeal } from '@sparegryde/domain/plan-days';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MealView } from '../../components/dish/dish-view';
import { MissingDish } from '../../components/dish/missing-dish';
import { StepTimerButton } from '../../components/prep/step-timer-button';
import { Button } from '../../components/ui/button';
import { ErrorState } from '../../components/ui/error-state';
import { IconButton } from '../../components/ui/icon-button';
import { ListSkeleton } from '../../components/ui/list-skeleton';
import { Notice } from '../../components/ui/notice';
import { Screen } from '../../components/ui/screen';
import { useCookedMark } from '../../hooks/use-cooked-mark';
import { useDishFeedback } from '../../hooks/use-dish-feedback';
import { useIsCompact } from '../../hooks/use-is-compact';
import { useLocalizedText } from '../../hooks/use-language';
import { usePlanWeeksResource } from '../../hooks/use-plan-weeks-resource';
import { usePreparedSlots } from '../../hooks/use-prepared-slots';
import type { ScreenProps } from '../navigation/root-stack';

export function DishDetailScreen({ route, navigation }: ScreenProps<'DishDetail'>): ReactElement {
  const { weekId, recipeId, day } = route.params;
  const { t } = useTranslation(['dish', 'plan']);
  const localize = useLocalizedText();
  const isCompact = useIsCompact();
  const { data: weeks, error, refresh } = usePlanWeeksResource();
  const { isLiked, toggleLike } = useDishFeedback(recipeId);
  const cookedMark = useCookedMark(weekId, recipeId);
  const getPreparedStorage = usePreparedSlots(weekId);

  if (weeks === null) {
    return (
      <Screen hasBackButton>
        {error === null ? <ListSkeleton /> : <ErrorState error={error} onRetry={refresh} />}
      </Screen>
    );
  }
  const plan = weeks.find((week) => week.weekId === weekId)?.plan;
  const meal = plan && findPlanMeal(plan, recipeId, day);
  if (!plan || !meal) return <MissingDish />;

  const { slot, recipe } = meal;
  const storage = slot.isFromFreezer ? 'freezer' : getPreparedStorage(slot);
  return (
    <MealView
      plan={plan}
      meal={meal}
      heroAction={
        <IconButton
          icon={isLiked ? 'heart' : 'heart-outline'}
          label={t('actions.like')}
          isSelected={isLiked}
          onPress={toggleLike}
        />
      }
      notice={
        storage && (
          <Notice
            tone="success"
            icon={storage === 'fridge' ? 'fridge-outline' : 'snowflake'}
            title={t(
              storage === 'fridge' ? 'plan:roles.preparedFridge' : 'plan:roles.preparedFreezer',
            )}
            message={localize(recipe.reheating)}
          />
        )
      }
      renderStepControl={(step) => <StepTimerButton weekId={weekId} recipe={recipe} step={step} />}
      footerActions={
        <View className="flex-row flex-wrap gap-2">
          <Button
            variant="tonal"
            size={isCompact ? 'small' : 'regular'}
            icon="account-group-outline"
            label={t('actions.dinnerClub')}
            onPress={() => navigation.navigate('DinnerClub', { weekId, recipeId })}
            className="grow"
          />
          <Button
            variant={cookedMark.value ? 'surface' : 'primary'}
            size={isCompact ? 'small' : 'regular'}
            icon={cookedMark.value ? 'check-circle' : undefined}
            label={t(cookedMark.value ? 'actions.cooked' : 'actions.markCooked')}
            onPress={cookedMark.toggle}
            className="grow"
          />
        </View>
      }
    />
  );
}
