import { z } from 'zod';
import { timestampSchema } from './common';

/** A countdown in absolute time, so that it is exact after the app has been killed. */
export const timerSchema = z.object({
  /** Includes the minutes that were added. */
  durationMs: z.int().positive(),
  /** While the timer is paused: the time at which it would have ended. */
  endsAt: timestampSchema,
  pausedAt: timestampSchema.nullable(),
});
export type Timer = z.infer<typeof timerSchema>;
