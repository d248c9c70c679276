import { z } from 'zod';
import { timestampSchema } from '../schemas/common';
import { listChangeSchema, refusalSchema } from '../schemas/shopping-change';
import { listAddressSchema, shoppingListSchema } from '../schemas/shopping-list';
import { defineEndpoint } from './endpoint';

export const MAX_CHANGES_PER_REQUEST = 50;
export const POLL_INTERVAL_MS = 3000;

// Both endpoints fail with `membership-required` unless `householdId` is the caller's household.

export const pollShoppingListEndpoint = defineEndpoint({
  functionName: 'handleApiRequest',
  method: 'GET',
  path: '/shopping-list',
  access: 'paid',
  requestSchema: z.strictObject({
    ...listAddressSchema.shape,
    /** The revision that the caller has, or 0. */
    revision: z.coerce.number<number>().int().nonnegative(),
  }),
  responseSchema: z.object({
    serverTime: timestampSchema,
    /** Null when the list is at `revision`, and for a week that cannot have a list. */
    list: shoppingListSchema.nullable(),
  }),
});

/** Applies the changes in order. A refused change does not affect the others. */
export const changeShoppingListEndpoint = defineEndpoint({
  functionName: 'handleApiRequest',
  method: 'POST',
  path: '/shopping-list/changes',
  access: 'paid',
  requestSchema: z.strictObject({
    ...listAddressSchema.shape,
    changes: z.array(listChangeSchema).min(1).max(MAX_CHANGES_PER_REQUEST),
  }),
  responseSchema: z.object({
    serverTime: timestampSchema,
    list: shoppingListSchema,
    refusals: z.array(refusalSchema),
  }),
});
