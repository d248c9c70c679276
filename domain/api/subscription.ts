import { z } from 'zod';
import { isoDateSchema } from '../schemas/common';
import { tierSchema } from '../schemas/user';
import { emailSchema } from './account';
import { defineEndpoint } from './endpoint';
import { profileSchema } from './profile';

export const TRIAL_DAY_COUNT = 7;

/** Reports a purchase, restore, renewal or lapse. The server reads the tier from the receipt. */
export const submitReceiptEndpoint = defineEndpoint({
  functionName: 'handleApiRequest',
  method: 'PUT',
  path: '/subscription',
  access: 'user',
  requestSchema: z.strictObject({ receipt: z.string().min(1) }),
  responseSchema: profileSchema,
});

/** Gives an account a tier through the end of `lastDate`. The tier `free` ends a grant. */
export const grantTierEndpoint = defineEndpoint({
  functionName: 'handleApiRequest',
  method: 'POST',
  path: '/operator/tier-grant',
  access: 'operator',
  requestSchema: z.strictObject({ email: emailSchema, tier: tierSchema, lastDate: isoDateSchema }),
  responseSchema: z.object({}),
});
