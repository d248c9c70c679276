import { z } from 'zod';
import { entityIdSchema, timestampSchema } from '../schemas/common';
import { personListSchema, personSchema } from '../schemas/person';
import { planningSettingsSchema } from '../schemas/planning-settings';
import { billingPeriodSchema, tierSchema } from '../schemas/user';
import { defineEndpoint } from './endpoint';

export const MAX_DISPLAY_NAME_LENGTH = 40;
export const displayNameSchema = z.string().trim().min(1).max(MAX_DISPLAY_NAME_LENGTH);

export const profileSchema = z.object({
  userId: entityIdSchema,
  email: z.string().nullable(),
  displayName: z.string(),
  /** The tier in effect at the time of the request. */
  tier: tierSchema,
  /** The user's own subscription, which is kept after it has expired. */
  subscription: z
    .object({
      tier: tierSchema,
      period: billingPeriodSchema.nullable(),
      expiresAt: timestampSchema,
      trialEndsAt: timestampSchema.nullable(),
    })
    .nullable(),
  isStudentVerified: z.boolean(),
  householdId: entityIdSchema,
  isHouseholdOwner: z.boolean(),
  members: z.array(
    z.object({ userId: entityIdSchema, displayName: z.string(), isOwner: z.boolean() }),
  ),
  /** The household owner's settings; null until onboarding is complete. */
  settings: planningSettingsSchema.nullable(),
  persons: z.array(personSchema),
});
export type Profile = z.infer<typeof profileSchema>;

export const getProfileEndpoint = defineEndpoint({
  functionName: 'handleApiRequest',
  method: 'GET',
  path: '/profile',
  access: 'user',
  requestSchema: z.strictObject({}),
  responseSchema: profileSchema,
});

export const updateProfileEndpoint = defineEndpoint({
  functionName: 'handleApiRequest',
  method: 'PUT',
  path: '/profile',
  access: 'user',
  requestSchema: z.strictObject({ displayName: displayNameSchema }),
  responseSchema: profileSchema,
});

/** Completes onboarding, and saves every later change to the settings or the persons. */
export const saveHouseholdEndpoint = defineEndpoint({
  functionName: 'handleApiRequest',
  method: 'PUT',
  path: '/household',
  access: 'user',
  isOwnerOnly: true,
  requestSchema: z.strictObject({
    settings: planningSettingsSchema.strict(),
    persons: personListSchema,
  }),
  responseSchema: profileSchema,
});
