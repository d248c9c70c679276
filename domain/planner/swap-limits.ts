import type { SwapAlternative } from '../api/plan';
import type { LocalizedText } from '../schemas/common';
import type { DishPosition } from '../schemas/week-plan';
import { hasGoal } from './exclusions';
import { getRecipeProfile } from './planner-catalog';
import { canServeFrozenDinner, type SwapContext } from './swap';
import { isDinnerPosition } from './week-structure';

export interface SwapLimits {
  isFishRequired: boolean;
  insufficientStock: { name: LocalizedText; portions: number }[];
}

/** Returns why dishes that the user may expect are not among the `alternatives` of `position`. */
export function describeSwapLimits(
  { context, progress, preferences, freezerStock }: SwapContext,
  position: DishPosition,
  alternatives: readonly SwapAlternative[],
): SwapLimits {
  const isFishRequired =
    hasGoal(context.persons, 'fishTwice') &&
    isDinnerPosition(position) &&
    alternatives.length > 0 &&
    alternatives.every(({ recipeId }) => getRecipeProfile(context.catalog, recipeId).isFish);
  if (isFishRequired || !canServeFrozenDinner(position)) {
    return { isFishRequired, insufficientStock: [] };
  }

  const omittedIds = new Set([
    ...preferences.hiddenRecipeIds,
    ...progress.plan.dishes.map(({ recipeId }) => recipeId),
    ...alternatives.flatMap(({ recipeId, isFromFreezer }) => (isFromFreezer ? [recipeId] : [])),
  ]);
  const insufficientStock = context.allowedProfiles.flatMap(({ recipe: { id, name } }) => {
    const portions = freezerStock.get(id) ?? 0;
    return portions >= 1 && !omittedIds.has(id) ? [{ name, portions }] : [];
  });
  return { isFishRequired, insufficientStock };
}
