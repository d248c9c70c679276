import { z } from 'zod';
import { entityIdSchema, timestampSchema } from '../schemas/common';
import { defineEndpoint } from './endpoint';
import { profileSchema } from './profile';

export const INVITE_CODE_LENGTH = 8;
export const INVITE_LIFETIME_DAYS = 7;

const inviteSchema = z.object({ code: z.string(), expiresAt: timestampSchema });
export type Invite = z.infer<typeof inviteSchema>;

export const getInviteEndpoint = defineEndpoint({
  functionName: 'handleApiRequest',
  method: 'GET',
  path: '/household/invite',
  access: 'user',
  isOwnerOnly: true,
  requestSchema: z.strictObject({}),
  /** `invite` is null when there is none, or it has expired. */
  responseSchema: z.object({ invite: inviteSchema.nullable() }),
});

/** Creates an invite code that replaces any earlier one. Requires the family tier. */
export const renewInviteEndpoint = defineEndpoint({
  functionName: 'handleApiRequest',
  method: 'POST',
  path: '/household/invite',
  access: 'paid',
  isOwnerOnly: true,
  requestSchema: z.strictObject({}),
  responseSchema: z.object({ invite: inviteSchema }),
});

export const joinHouseholdEndpoint = defineEndpoint({
  functionName: 'joinHousehold',
  method: 'POST',
  path: '/',
  access: 'user',
  requestSchema: z.strictObject({
    inviteCode: z.string().trim().toUpperCase().length(INVITE_CODE_LENGTH),
  }),
  responseSchema: profileSchema,
});

export const leaveHouseholdEndpoint = defineEndpoint({
  functionName: 'handleApiRequest',
  method: 'POST',
  path: '/household/leave',
  access: 'user',
  requestSchema: z.strictObject({}),
  responseSchema: profileSchema,
});

/** Also ends the invite code, which the removed member knows. */
export const removeMemberEndpoint = defineEndpoint({
  functionName: 'handleApiRequest',
  method: 'POST',
  path: '/household/member-removal',
  access: 'user',
  isOwnerOnly: true,
  requestSchema: z.strictObject({ userId: entityIdSchema }),
  responseSchema: profileSchema,
});
