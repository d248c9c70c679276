import { z } from 'zod';
import { weekIdSchema } from '../schemas/common';
import { storeIdSchema } from '../schemas/store';
import { defineEndpoint } from './endpoint';

export const flyerStatusSchema = z.object({
  weekId: weekIdSchema,
  /** The two lists together hold every chain. */
  availableStoreIds: z.array(storeIdSchema),
  missingStoreIds: z.array(storeIdSchema),
});
export type FlyerStatus = z.infer<typeof flyerStatusSchema>;

/** Reports which chains have a flyer in the newest imported week. */
export const getFlyerStatusEndpoint = defineEndpoint({
  functionName: 'handleApiRequest',
  method: 'GET',
  path: '/flyers/status',
  access: 'user',
  requestSchema: z.strictObject({}),
  responseSchema: flyerStatusSchema,
});
