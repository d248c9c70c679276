import { z } from 'zod';
import { weekIdSchema } from '../schemas/common';
import { labelSchema, prepSessionSchema } from '../schemas/prep-session';
import { defineEndpoint } from './endpoint';

/** Lists the caller's own sessions of a week, and the boxes that other members have cooked. */
export const getPrepSessionsEndpoint = defineEndpoint({
  functionName: 'handleApiRequest',
  method: 'GET',
  path: '/prep-sessions',
  access: 'paid',
  requestSchema: z.strictObject({ weekId: weekIdSchema }),
  responseSchema: z.object({
    sessions: z.array(prepSessionSchema),
    memberLabels: z.array(labelSchema),
  }),
});

/**
 * Stores the caller's own session unless the stored one supersedes it, and returns the one that is
 * kept. A finished session marks its dishes cooked.
 */
export const savePrepSessionEndpoint = defineEndpoint({
  functionName: 'handleApiRequest',
  method: 'PUT',
  path: '/prep-sessions',
  access: 'paid',
  requestSchema: z.strictObject({ session: prepSessionSchema }),
  responseSchema: z.object({ session: prepSessionSchema }),
});
