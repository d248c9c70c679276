import type { NamedDishFeedback } from '@sparegryde/domain/schemas/feedback';
import { getLocalDate } from '@sparegryde/domain/week';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDateFormat } from '../../hooks/use-date-format';
import { useDishFeedback } from '../../hooks/use-dish-feedback';
import { useIsCompact } from '../../hooks/use-is-compact';
import { useLocalizedText } from '../../hooks/use-language';
import { DishImage } from '../artwork/dish-image';
import { IconButton } from '../ui/icon-button';
import { MenuRow } from '../ui/menu-row';

interface DishPreferenceRowProps {
  feedback: NamedDishFeedback;
  /** The feedback that the row's button removes. */
  kind: 'like' | 'skip';
}

export function DishPreferenceRow({ feedback, kind }: DishPreferenceRowProps): ReactElement {
  const { t } = useTranslation('dish');
  const { formatDate } = useDateFormat();
  const { recipeId, hiddenUntil } = feedback;
  const name = useLocalizedText()(feedback.name);
  const { toggleLike, restore } = useDishFeedback(recipeId);
  const isLike = kind === 'like';
  const isCompact = useIsCompact();
  return (
    <MenuRow
      title={name}
      subtitle={
        isLike || hiddenUntil === null
          ? undefined
          : t('preferences.hiddenUntil', { date: formatDate(getLocalDate(hiddenUntil)) })
      }
      leading={
        !isCompact && (
          <DishImage recipeId={recipeId} mealType="dinner" className="h-14 w-14 rounded-xl" />
        )
      }
      trailing={
        <IconButton
          variant="tonal"
          icon={isLike ? 'heart' : 'undo-variant'}
          label={t('actions.label', {
            action: t(isLike ? 'preferences.unlike' : 'preferences.restore'),
            name,
          })}
          onPress={isLike ? toggleLike : restore}
        />
      }
    />
  );
}
