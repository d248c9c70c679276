import type { PlanBasis } from '@sparegryde/domain/planner/plan-context';
import { NO_ADJUSTMENTS, type PlanScope } from '@sparegryde/domain/schemas/week-plan';
import { getPlanningWeekId, getTimestamp } from '@sparegryde/domain/week';
import { createPersons, createSettings, type HouseholdOptions } from './preview-options';

const NOON_HOUR = 12;

/** Returns the inputs of a first plan that is made on `shoppingDate`. */
export function createPreviewBasis(
  household: HouseholdOptions,
  shoppingDate: string,
  scope: PlanScope,
): PlanBasis {
  const createdAt = getTimestamp(shoppingDate, NOON_HOUR);
  return {
    userId: 'preview',
    weekId: getPlanningWeekId(createdAt),
    scope,
    createdAt,
    shoppingDate,
    settings: createSettings(household),
    persons: createPersons(household),
    adjustments: NO_ADJUSTMENTS,
  };
}
