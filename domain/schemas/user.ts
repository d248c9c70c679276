import { z } from 'zod';
import { entityIdSchema, timestampSchema } from './common';
import { planningSettingsSchema } from './planning-settings';
import { storeIdSchema } from './store';

export const PAID_TIERS = ['pro', 'student', 'family'] as const;
export const paidTierSchema = z.enum(PAID_TIERS);
export type PaidTier = z.infer<typeof paidTierSchema>;

export const tierSchema = z.enum(['free', ...PAID_TIERS]);
export type Tier = z.infer<typeof tierSchema>;

export const billingPeriodSchema = z.enum(['monthly', 'yearly']);
export type BillingPeriod = z.infer<typeof billingPeriodSchema>;

export const userSchema = planningSettingsSchema.extend({
  schemaVersion: z.literal(1),
  id: entityIdSchema,
  /** The Firebase uid, which is also `id`. */
  authId: entityIdSchema,
  displayName: z.string(),
  /** `postcode` and `storeIds` are empty until onboarding is complete. */
  postcode: z.string(),
  storeIds: z.array(storeIdSchema),
  /** The tier last granted. Read the tier in effect with `resolveTier`. */
  tier: tierSchema,
  tierExpiresAt: timestampSchema.nullable(),
  /** Null for a tier that an operator granted. */
  billingPeriod: billingPeriodSchema.nullable(),
  /** The receipt that granted the tier; null for a tier that an operator granted. */
  receiptId: z.string().nullable(),
  trialEndsAt: timestampSchema.nullable(),
  /**
   * A copy of the household owner's family-tier expiry, kept on each member so that an access check
   * costs one document read.
   */
  familyAccessExpiresAt: timestampSchema.nullable(),
  studentVerifiedAt: timestampSchema.nullable(),
  /** ID tokens from a sign-in before this instant are refused. Uses the time of Firebase Auth. */
  sessionsRevokedAt: timestampSchema.nullable(),
  /** The user's own id, or the owner's id while the user is a member of another household. */
  householdId: entityIdSchema,
  createdAt: timestampSchema,
});
export type User = z.infer<typeof userSchema>;
