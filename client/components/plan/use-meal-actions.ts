import type { Recipe } from '@sparegryde/domain/schemas/recipe';
import { useTranslation } from 'react-i18next';
import { useCookedMark } from '../../hooks/use-cooked-mark';
import { useDishFeedback } from '../../hooks/use-dish-feedback';
import { useLocalizedText } from '../../hooks/use-language';
import type { IconName } from '../ui/icon';
import type { Tone } from '../ui/tones';

export interface MealAction {
  label: string;
  /** Includes the dish's name. */
  accessibilityLabel: string;
  icon: IconName;
  tone: Tone;
  isSelected: boolean;
  onPress: () => void;
}

export type MealActions = Record<'like' | 'skip' | 'swap' | 'cooked', MealAction>;

/** Describes a card's actions once, for its buttons and for its swipe panels. */
export function useMealActions(weekId: string, recipe: Recipe, onSwap: () => void): MealActions {
  const { t } = useTranslation('dish');
  const name = useLocalizedText()(recipe.name);
  const { isLiked, skipCount, isHidden, toggleLike, skip, restore } = useDishFeedback(recipe.id);
  const cookedMark = useCookedMark(weekId, recipe.id);

  function createLabels(action: string): Pick<MealAction, 'label' | 'accessibilityLabel'> {
    return { label: action, accessibilityLabel: t('actions.label', { action, name }) };
  }

  const skipIcon = skipCount > 0 ? 'close-circle' : 'close-circle-outline';
  return {
    like: {
      ...createLabels(t(isLiked ? 'actions.liked' : 'actions.like')),
      icon: isLiked ? 'heart' : 'heart-outline',
      tone: 'primary',
      isSelected: isLiked,
      onPress: toggleLike,
    },
    skip: {
      ...createLabels(t(isHidden ? 'actions.hidden' : 'actions.skip')),
      icon: isHidden ? 'eye-off' : skipIcon,
      tone: 'warning',
      isSelected: skipCount > 0,
      onPress: isHidden ? restore : skip,
    },
    swap: {
      ...createLabels(t('actions.swap')),
      icon: 'swap-horizontal',
      tone: 'solid',
      isSelected: false,
      onPress: onSwap,
    },
    cooked: {
      ...createLabels(t('actions.cooked')),
      icon: cookedMark.value ? 'check-circle' : 'check-circle-outline',
      tone: 'success',
      isSelected: cookedMark.value,
      onPress: cookedMark.toggle,
    },
  };
}
