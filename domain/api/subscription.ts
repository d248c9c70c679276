import { z } from 'zod';
import { isoDateSchema } from '../schemas/common';
import { paidTierSchema } from '../schemas/user';
import { emailSchema } from '../schemas/credentials';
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

/** Gives an account a tier through the end of `lastDate`. A null `grant` makes it free. */
export const grantTierEndpoint = defineEndpoint({
  functionName: 'handleApiRequest',
  method: 'POST',
  path: '/operator/tier-grant',
  access: 'operator',
  requestSchema: z.strictObject({
    email: emailSchema,
    grant: z.strictObject({ tier: paidTierSchema, lastDate: isoDateSchema }).nullable(),
  }),
  responseSchema: z.object({}),
});
