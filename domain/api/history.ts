import { z } from 'zod';
import { monthlySavingsSchema, weekSummarySchema } from '../history';
import { weekIdSchema } from '../schemas/common';
import { weekPlanSchema } from '../schemas/week-plan';
import { streakSchema } from '../streak';
import { defineEndpoint } from './endpoint';

export const getStreakEndpoint = defineEndpoint({
  functionName: 'handleApiRequest',
  method: 'GET',
  path: '/streak',
  access: 'user',
  requestSchema: z.strictObject({}),
  responseSchema: streakSchema,
});

/** The household's savings by month, oldest first, and its kept plans, newest first. */
export const getHistoryEndpoint = defineEndpoint({
  functionName: 'handleApiRequest',
  method: 'GET',
  path: '/history',
  access: 'paid',
  requestSchema: z.strictObject({}),
  responseSchema: z.object({
    months: z.array(monthlySavingsSchema),
    weeks: z.array(weekSummarySchema),
  }),
});

export const getArchivedPlanEndpoint = defineEndpoint({
  functionName: 'handleApiRequest',
  method: 'GET',
  path: '/history/plan',
  access: 'paid',
  requestSchema: z.strictObject({ weekId: weekIdSchema }),
  responseSchema: z.object({ plan: weekPlanSchema }),
});
