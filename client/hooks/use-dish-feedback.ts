import { getFeedbackEndpoint, setFeedbackEndpoint } from '@sparegryde/domain/api/plan';
import { SKIP_COUNT_TO_HIDE, type DishFeedback } from '@sparegryde/domain/schemas/feedback';
import { useTranslation } from 'react-i18next';
import { showErrorToast, showUndoToast } from '../components/ui/toast';
import { playSelectionHaptic } from '../services/haptics';
import { useServices } from '../services/services';
import { feedbackResource } from '../stores/feedback-resource';
import { useAction } from './use-action';
import { useOptimisticToggle } from './use-optimistic-toggle';

type FeedbackChanges = Partial<Pick<DishFeedback, 'isLiked' | 'skipCount'>>;

export interface DishFeedbackState {
  isLiked: boolean;
  skipCount: number;
  isHidden: boolean;
  toggleLike: () => void;
  skip: () => void;
  /** Clears the dish's skips. */
  restore: () => void;
}

/** Returns the user's feedback on a dish, and actions that each confirm with an undo toast. */
export function useDishFeedback(recipeId: string): DishFeedbackState {
  const { t } = useTranslation('dish');
  const { api } = useServices();
  const feedback = feedbackResource.useData()?.find((entry) => entry.recipeId === recipeId);

  async function saveFeedback(changes: FeedbackChanges): Promise<void> {
    const response = await api.call(setFeedbackEndpoint, { recipeId, ...changes });
    feedbackResource.setData(response.feedback);
  }

  function offerUndo(message: string, previousValues: FeedbackChanges): void {
    showUndoToast(message, () => void saveFeedback(previousValues).catch(showErrorToast));
  }

  const like = useOptimisticToggle(feedback?.isLiked ?? false, async (isLiked) => {
    playSelectionHaptic();
    await saveFeedback({ isLiked });
    offerUndo(t(isLiked ? 'toasts.liked' : 'toasts.unliked'), { isLiked: !isLiked });
  });

  const skip = useAction(async () => {
    playSelectionHaptic();
    // The request carries an absolute count, so the stored count must be known first.
    const entries =
      feedbackResource.getData() ?? (await api.call(getFeedbackEndpoint, {})).feedback;
    const previous = entries.find((entry) => entry.recipeId === recipeId);
    const previousValues = {
      isLiked: previous?.isLiked ?? false,
      skipCount: previous?.skipCount ?? 0,
    };
    const skipCount = Math.min(previousValues.skipCount + 1, SKIP_COUNT_TO_HIDE);
    await saveFeedback({ skipCount });
    offerUndo(
      t(skipCount === SKIP_COUNT_TO_HIDE ? 'toasts.hidden' : 'toasts.skipped'),
      previousValues,
    );
  });

  const skipCount = feedback?.skipCount ?? 0;
  const restore = useAction(async () => {
    await saveFeedback({ skipCount: 0 });
    offerUndo(t('toasts.restored'), { skipCount });
  });

  return {
    isLiked: like.value,
    skipCount,
    isHidden: skipCount === SKIP_COUNT_TO_HIDE,
    toggleLike: like.toggle,
    skip: skip.run,
    restore: restore.run,
  };
}
