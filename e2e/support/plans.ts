import {
  getPlansEndpoint,
  getSwapAlternativesEndpoint,
  type PlanWeek,
} from '@sparegryde/domain/api/plan';
import type { DishPosition, PlanDish, WeekPlan } from '@sparegryde/domain/schemas/week-plan';
import { requirePlan } from '@sparegryde/domain/testing/plan-queries';
import type { ApiCaller } from './api-caller';

/** Returns the week that the Plan screen opens on. */
export async function loadWeek(user: ApiCaller): Promise<PlanWeek> {
  const [week] = (await user.call(getPlansEndpoint, {})).weeks;
  if (!week) throw new Error('weeks is empty');
  return week;
}

export async function loadPlan(user: ApiCaller): Promise<WeekPlan> {
  return requirePlan((await loadWeek(user)).plan);
}

/** As `loadPlan`, but on a Sunday it returns next week's plan. */
export async function loadNewestPlan(user: ApiCaller): Promise<WeekPlan> {
  const { weeks } = await user.call(getPlansEndpoint, {});
  return requirePlan(weeks.at(-1)?.plan ?? null);
}

/** Returns the `swapDish` request for the best alternative at `position`. */
export async function createBestSwap(
  user: ApiCaller,
  weekId: string,
  position: DishPosition,
): Promise<Pick<PlanDish, 'position' | 'recipeId' | 'isFromFreezer'> & { weekId: string }> {
  const { alternatives } = await user.call(getSwapAlternativesEndpoint, { weekId, position });
  const [alternative] = alternatives;
  if (!alternative) throw new Error(`no alternative exists (position=${position})`);
  return {
    weekId,
    position,
    recipeId: alternative.recipeId,
    isFromFreezer: alternative.isFromFreezer,
  };
}
