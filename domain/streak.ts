import { z } from 'zod';
import { weekIdSchema } from './schemas/common';
import { addWeeks } from './week';

export const streakSchema = z.object({
  current: z.int().nonnegative(),
  best: z.int().nonnegative(),
  /** The latest week that counts. */
  lastWeekId: weekIdSchema.nullable(),
  isCurrentWeekCounted: z.boolean(),
});
export type Streak = z.infer<typeof streakSchema>;

/**
 * Derives the streak from the weeks with a cooked dish or a tick, so that a tick that syncs late
 * still joins the weeks on either side of it.
 */
export function calculateStreak(activeWeekIds: readonly string[], currentWeekId: string): Streak {
  const sortedWeekIds = [...new Set(activeWeekIds)].sort();
  const lengthByLastWeekId = new Map<string, number>();
  for (const weekId of sortedWeekIds) {
    lengthByLastWeekId.set(weekId, (lengthByLastWeekId.get(addWeeks(weekId, -1)) ?? 0) + 1);
  }

  // A run that ended last week is alive until this week is over; next week can start on Sunday.
  const liveLengths = [-1, 0, 1].map(
    (weekOffset) => lengthByLastWeekId.get(addWeeks(currentWeekId, weekOffset)) ?? 0,
  );
  return {
    current: Math.max(...liveLengths),
    best: Math.max(0, ...lengthByLastWeekId.values()),
    lastWeekId: sortedWeekIds.at(-1) ?? null,
    isCurrentWeekCounted: lengthByLastWeekId.has(currentWeekId),
  };
}
