import { getCurrentWeekId, getPlanningWeekId } from '../week';

/** Returns the weeks that can be shopped for: the current one and, on Sunday, the next. */
export function listShoppingWeekIds(nowMs: number): string[] {
  return [...new Set([getCurrentWeekId(nowMs), getPlanningWeekId(nowMs)])];
}
