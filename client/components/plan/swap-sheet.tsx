import { getSwapAlternativesEndpoint, type SwapAlternative } from '@sparegryde/domain/api/plan';
import type { PlanMeal } from '@sparegryde/domain/plan-days';
import { getSwapPosition, MEAL_TYPE_BY_POSITION } from '@sparegryde/domain/planner/week-structure';
import partition from 'lodash/partition';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/use-action';
import { useHasShopped } from '../../hooks/use-has-shopped';
import { useLocalizedText } from '../../hooks/use-language';
import { usePlanChanges } from '../../hooks/use-plan-changes';
import { useRequest } from '../../hooks/use-request';
import { formatList } from '../../locales/list-format';
import { getErrorText } from '../../services/error-text';
import { useServices } from '../../services/services';
import { useDishFormat } from '../dish/use-dish-format';
import { EmptyState } from '../ui/empty-state';
import { ErrorState } from '../ui/error-state';
import { ListSkeleton } from '../ui/list-skeleton';
import { MenuGroup } from '../ui/menu-group';
import { Notice } from '../ui/notice';
import { Sheet } from '../ui/sheet';
import { SwapAlternativeRow } from './swap-alternative-row';

interface SwapSheetProps {
  weekId: string;
  meal: PlanMeal;
  onClose: () => void;
}

export function SwapSheet({ weekId, meal, onClose }: SwapSheetProps): ReactElement {
  const { t } = useTranslation('plan');
  const { api } = useServices();
  const localize = useLocalizedText();
  const { swapDish } = usePlanChanges(weekId);
  const { formatPortions } = useDishFormat();
  const hasShopped = useHasShopped(weekId);
  const position = getSwapPosition(meal.slot);
  const { data, error, retry } = useRequest(
    useCallback(
      () => api.call(getSwapAlternativesEndpoint, { weekId, position }),
      [api, position, weekId],
    ),
  );
  const [selectedAlternative, setSelectedAlternative] = useState<SwapAlternative | null>(null);
  const [swapError, setSwapError] = useState<unknown>(null);
  const swap = useAction(async (alternative: SwapAlternative) => {
    setSelectedAlternative(alternative);
    setSwapError(null);
    await swapDish(position, alternative);
    onClose();
  }, setSwapError);

  function renderGroup(title: string, alternatives: SwapAlternative[]): ReactElement | null {
    if (alternatives.length === 0) return null;
    return (
      <MenuGroup title={title}>
        {alternatives.map((alternative) => (
          <SwapAlternativeRow
            key={alternative.recipeId}
            alternative={alternative}
            mealType={MEAL_TYPE_BY_POSITION[position]}
            isLoading={swap.isPending && alternative === selectedAlternative}
            onPress={() => swap.run(alternative)}
          />
        ))}
      </MenuGroup>
    );
  }

  const [freezerDishes, newDishes] = partition(data?.alternatives, 'isFromFreezer');
  const insufficientDishes = (data?.insufficientStock ?? []).map(
    ({ name, portions }) => `${localize(name)} (${formatPortions(portions)})`,
  );
  return (
    <Sheet
      isVisible
      isFullHeight
      title={t('swap.title')}
      subtitle={t('swap.subtitle', { name: localize(meal.recipe.name) })}
      onClose={onClose}
      footer={swapError !== null && <Notice tone="error" message={getErrorText(swapError)} />}
    >
      {data === null && error === null && <ListSkeleton rowCount={6} />}
      {error !== null && <ErrorState error={error} onRetry={retry} />}
      {data?.alternatives.length === 0 && (
        <EmptyState
          icon="swap-horizontal"
          title={t('swap.emptyTitle')}
          message={t('swap.emptyMessage')}
        />
      )}
      {data?.isFishRequired && <Notice message={t('swap.fishRequired')} />}
      {insufficientDishes.length > 0 && (
        <Notice message={t('swap.insufficientStock', { dishes: formatList(insufficientDishes) })} />
      )}
      {renderGroup(t('swap.freezer'), freezerDishes)}
      {renderGroup(t(hasShopped ? 'swap.suggestionsAfterShopping' : 'swap.suggestions'), newDishes)}
    </Sheet>
  );
}
