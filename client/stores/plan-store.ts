import { isPaidTier } from '@sparegryde/domain/access';
import { getPlansEndpoint, planWeekSchema, type PlanWeek } from '@sparegryde/domain/api/plan';
import type { Tier } from '@sparegryde/domain/schemas/user';
import { useMemo } from 'react';
import { z } from 'zod';
import { useProfile } from './profile-store';
import { createResource } from './resource';

/** Read it through `usePlanWeeks`, which hides a plan that the tier has lost. */
export const planWeeksResource = createResource({
  name: 'plan-weeks',
  schemaVersion: 1,
  schema: z.array(planWeekSchema),
  load: async (api) => (await api.call(getPlansEndpoint, {})).weeks,
});

/** Returns true when a plan in `weeks` was made for another tier than `tier`. */
export function hasScopeMismatch(weeks: readonly PlanWeek[], tier: Tier): boolean {
  const scope = isPaidTier(tier) ? 'full' : 'free';
  return weeks.some(({ plan }) => plan !== null && plan.scope !== scope);
}

function selectWeeksForTier(weeks: PlanWeek[] | null, tier: Tier): PlanWeek[] | null {
  return weeks === null || hasScopeMismatch(weeks, tier) ? null : weeks;
}

/** Returns the cached weeks, oldest first, or null until they are loaded for the user's tier. */
export function usePlanWeeks(): PlanWeek[] | null {
  const weeks = planWeeksResource.useData();
  const { tier } = useProfile();
  return useMemo(() => selectWeeksForTier(weeks, tier), [weeks, tier]);
}

export function usePlanWeek(weekId: string): PlanWeek | null {
  return usePlanWeeks()?.find((week) => week.weekId === weekId) ?? null;
}

/** Merges `changes`, such as the response to a mutation, into the cached week `weekId`. */
export function updatePlanWeek(weekId: string, changes: Partial<PlanWeek>): void {
  const weeks = planWeeksResource.getData();
  if (weeks === null) return;
  planWeeksResource.setData(
    weeks.map((week) => (week.weekId === weekId ? { ...week, ...changes } : week)),
  );
}
