import { hasNewHardGoal } from '@sparegryde/domain/planner/hard-goals';
import { listOpenWeekIds } from '@sparegryde/domain/planner/plan-status';
import type { Person } from '@sparegryde/domain/schemas/person';
import { planScopeSchema } from '@sparegryde/domain/schemas/week-plan';
import { findPlan } from '../../models/plans';
import type { UserContext } from '../../request-context';
import { changePlan } from './change-plan';
import { findCompliantPlan } from './current-plan';

/**
 * Replaces the dishes of the household's open plans that break a hard goal of the newly saved
 * `persons`. A lapsed user's full plan is included, so that it is safe when it returns.
 */
export async function enforceHardGoals(
  context: UserContext,
  persons: readonly Person[],
): Promise<void> {
  for (const weekId of listOpenWeekIds(context.nowMs)) {
    for (const scope of planScopeSchema.options) {
      const key = { userId: context.user.householdId, weekId, scope };
      const plan = await findPlan(context.services.database, key);
      if (plan && hasNewHardGoal(plan, persons)) await changePlan(context, key, findCompliantPlan);
    }
  }
}
