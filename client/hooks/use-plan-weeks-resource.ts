import type { PlanWeek } from '@sparegryde/domain/api/plan';
import { planWeeksResource, usePlanWeeks } from '../stores/plan-store';
import { useResource, type ResourceState } from './use-resource';

/** `useResource` for the plan: `data` is null while the cached plan belongs to another tier. */
export function usePlanWeeksResource(): ResourceState<PlanWeek[]> {
  const resource = useResource(planWeeksResource);
  const weeks = usePlanWeeks();
  return { ...resource, data: weeks, isLoading: weeks === null && resource.error === null };
}
