import type { PlanStatus, WeekPlan } from '../schemas/week-plan';
import { getCurrentWeekId, getDateInWeek, getLocalDate, getPlanningWeekId } from '../week';

/** Derives the status from the clock, so that no scheduled job has to advance it. */
export function getPlanStatus(plan: Pick<WeekPlan, 'weekId'> | null, nowMs: number): PlanStatus {
  if (plan === null) return 'generating';
  const currentWeekId = getCurrentWeekId(nowMs);
  if (plan.weekId === currentWeekId) return 'active';
  return plan.weekId > currentWeekId ? 'ready' : 'archived';
}

/** Returns the weeks that can be planned at `nowMs`: the current one and, on Sunday, the next. */
export function listOpenWeekIds(nowMs: number): string[] {
  return [...new Set([getCurrentWeekId(nowMs), getPlanningWeekId(nowMs)])];
}

/** Returns true for a full plan that was first made after Monday and has no start day yet. */
export function isStartDayUndecided({ scope, weekId, createdAt, adjustments }: WeekPlan): boolean {
  const isMadeAfterMonday = getLocalDate(createdAt) > getDateInWeek(weekId, 0);
  return scope === 'full' && isMadeAfterMonday && adjustments.startDay === null;
}
