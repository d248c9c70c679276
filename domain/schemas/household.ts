import { z } from 'zod';
import { entityIdSchema, timestampSchema } from './common';
import { personSchema } from './person';

export const MAX_MEMBER_COUNT = 4;

/** Every user owns one household, whose id is that user's id. */
export const householdSchema = z.object({
  schemaVersion: z.literal(1),
  id: entityIdSchema,
  ownerUserId: entityIdSchema,
  /** Includes the owner. */
  memberUserIds: z.array(entityIdSchema).max(MAX_MEMBER_COUNT),
  inviteCode: z.string().nullable(),
  inviteExpiresAt: timestampSchema.nullable(),
  persons: z.array(personSchema),
});
export type Household = z.infer<typeof householdSchema>;
