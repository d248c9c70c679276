import {
  adjustWeekEndpoint,
  cheapestWeekEndpoint,
  generatePlanEndpoint,
  swapDishEndpoint,
  undoPlanChangeEndpoint,
  type PlanWeek,
  type SwapAlternative,
} from '@sparegryde/domain/api/plan';
import { formatPrice } from '@sparegryde/domain/money';
import type { DishPosition, WeekAdjustments } from '@sparegryde/domain/schemas/week-plan';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { showErrorToast, showInfoToast, showToast, showUndoToast } from '../components/ui/toast';
import { getErrorCode } from '../services/app-error';
import { playSuccessHaptic } from '../services/haptics';
import { useServices } from '../services/services';
import { planWeeksResource, updatePlanWeek } from '../stores/plan-store';
import { useHasShopped } from './use-has-shopped';
import { useLocalizedText } from './use-language';

/** Each change stores the new week and confirms with a toast. It rejects when the request fails. */
interface PlanChanges {
  /** With `rejectedRevision`, asks for other dishes than those of that revision. */
  regeneratePlan: (rejectedRevision?: number) => Promise<void>;
  findCheapestWeek: () => Promise<void>;
  swapDish: (position: DishPosition, alternative: SwapAlternative) => Promise<void>;
  adjustWeek: (adjustments: WeekAdjustments) => Promise<void>;
  undoChange: (revision: number) => Promise<void>;
}

export function usePlanChanges(weekId: string): PlanChanges {
  const { t } = useTranslation('plan');
  const { api } = useServices();
  const localize = useLocalizedText();
  const hasShopped = useHasShopped(weekId);

  async function storeWeek<Response extends { week: PlanWeek }>(
    request: Promise<Response>,
  ): Promise<Response> {
    try {
      const response = await request;
      updatePlanWeek(weekId, response.week);
      // An earlier toast's undo refers to a revision that this change has replaced.
      toast.dismiss();
      return response;
    } catch (error) {
      // A conflict means that the cached plan is no longer the stored one.
      if (getErrorCode(error) === 'conflict') void planWeeksResource.refresh(api);
      throw error;
    }
  }

  async function undoChange(revision: number): Promise<void> {
    await storeWeek(api.call(undoPlanChangeEndpoint, { weekId, revision }));
    showToast(t('undone'));
  }

  function offerUndo(message: string, { plan }: PlanWeek): void {
    if (plan === null) return;
    playSuccessHaptic();
    showUndoToast(message, () => void undoChange(plan.revision).catch(showErrorToast));
  }

  return {
    undoChange,
    async regeneratePlan(rejectedRevision) {
      const { week, isChanged } = await storeWeek(
        api.call(generatePlanEndpoint, { weekId, rejectedRevision }),
      );
      if (week.plan === null) return;
      if (isChanged) showToast(t('regenerate.changed'));
      else showInfoToast(t('regenerate.unchanged'));
    },
    async findCheapestWeek() {
      const { week, savedOre } = await storeWeek(api.call(cheapestWeekEndpoint, { weekId }));
      if (savedOre === 0)
        showInfoToast(t(hasShopped ? 'cheapest.noneAfterShopping' : 'cheapest.none'));
      else offerUndo(t('cheapest.saved', { amount: formatPrice(savedOre) }), week);
    },
    async swapDish(position, { recipeId, isFromFreezer, name }) {
      const request = { weekId, position, recipeId, isFromFreezer };
      const { week } = await storeWeek(api.call(swapDishEndpoint, request));
      offerUndo(t('swap.done', { name: localize(name) }), week);
    },
    async adjustWeek(adjustments) {
      await storeWeek(api.call(adjustWeekEndpoint, { weekId, adjustments }));
      showToast(t('dayOptions.saved'));
    },
  };
}
