import type { StoreComparison } from '@sparegryde/domain/api/plan';
import { compareStoreCounts } from '@sparegryde/domain/planner/store-comparison';
import type { UserContext } from '../../request-context';
import { createEditContext } from './current-plan';
import { getOpenPlanKey, loadPlanInputs } from './plan-inputs';

export async function getStoreComparison(
  context: UserContext,
  { weekId }: { weekId: string },
): Promise<StoreComparison> {
  const inputs = await loadPlanInputs(context, getOpenPlanKey(context, weekId));
  const { context: planContext, progress } = createEditContext(inputs);
  return compareStoreCounts(planContext, progress.plan);
}
