import { useTranslation } from 'react-i18next';
import { showErrorToast, showUndoToast } from '../components/ui/toast';
import { playSuccessHaptic } from '../services/haptics';
import { useServices } from '../services/services';
import { usePlanWeek } from '../stores/plan-store';
import { setCooked } from '../stores/set-cooked';
import { useOptimisticToggle, type OptimisticToggle } from './use-optimistic-toggle';

export function useCookedMark(weekId: string, recipeId: string): OptimisticToggle {
  const { t } = useTranslation('dish');
  const { api } = useServices();
  const isMarked = usePlanWeek(weekId)?.cookedRecipeIds.includes(recipeId) ?? false;
  const saveMark = (isCooked: boolean): Promise<void> =>
    setCooked(api, { weekId, recipeIds: [recipeId], isCooked });

  return useOptimisticToggle(isMarked, async (isCooked) => {
    await saveMark(isCooked);
    if (!isCooked) return;
    playSuccessHaptic();
    showUndoToast(t('toasts.cooked'), () => void saveMark(false).catch(showErrorToast));
  });
}
