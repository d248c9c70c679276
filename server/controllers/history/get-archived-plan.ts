import { ApiError } from '@sparegryde/domain/api/errors';
import type { getArchivedPlanEndpoint } from '@sparegryde/domain/api/history';
import { getCurrentWeekId } from '@sparegryde/domain/week';
import { findPlan } from '../../models/plans';
import type { Controller } from '../../routes/route';

export const getArchivedPlan: Controller<typeof getArchivedPlanEndpoint> = async (
  { services, user, nowMs },
  { weekId },
) => {
  const plan = await findPlan(services.database, {
    userId: user.householdId,
    weekId,
    scope: 'full',
  });
  if (!plan || weekId >= getCurrentWeekId(nowMs)) {
    throw new ApiError('not-found', `household has no archived plan for weekId=${weekId}`);
  }
  return { plan };
};
