import type { PlanStatus, WeekPlan } from '../schemas/week-plan';
import { getCurrentWeekId } from '../week';

/** Derives the status from the clock, so that no scheduled job has to advance it. */
export function getPlanStatus(plan: Pick<WeekPlan, 'weekId'> | null, nowMs: number): PlanStatus {
  if (plan === null) return 'generating';
  const currentWeekId = getCurrentWeekId(nowMs);
  if (plan.weekId === currentWeekId) return 'active';
  return plan.weekId > currentWeekId ? 'ready' : 'archived';
}
