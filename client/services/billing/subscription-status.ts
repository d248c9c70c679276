import type { Profile } from '@sparegryde/domain/api/profile';
import type { BillingPeriod, PaidTier, Tier } from '@sparegryde/domain/schemas/user';

export type SubscriptionStatus =
  | { kind: 'free' }
  | { kind: 'member'; ownerName: string }
  | {
      /** `granted` is a tier from an operator, which no store renews. */
      kind: 'trial' | 'paid' | 'granted' | 'lapsed';
      tier: Tier;
      period: BillingPeriod | null;
      expiresAt: number;
    };

export function getOwnerName({ members }: Profile): string {
  return members.find((member) => member.isOwner)?.displayName ?? '';
}

/** Follows `profile.tier`, which the server resolves, so that the phone's clock plays no part. */
export function getSubscriptionStatus(profile: Profile): SubscriptionStatus {
  if (profile.tier === 'family' && !profile.isHouseholdOwner) {
    return { kind: 'member', ownerName: getOwnerName(profile) };
  }
  if (profile.subscription === null) return { kind: 'free' };

  const { trialEndsAt, ...subscription } = profile.subscription;
  if (profile.tier === 'free') return { kind: 'lapsed', ...subscription };
  if (trialEndsAt !== null) return { kind: 'trial', ...subscription };
  return { kind: subscription.period === null ? 'granted' : 'paid', ...subscription };
}

/** Returns the subscription that the store bills now, or null. */
export function getCurrentPurchase(profile: Profile): Profile['subscription'] {
  const { kind } = getSubscriptionStatus(profile);
  return kind === 'trial' || kind === 'paid' ? profile.subscription : null;
}

/** Returns the tier that the paywall selects when it opens. */
export function getInitialTier({ subscription, isStudentVerified }: Profile): PaidTier {
  if (subscription !== null && subscription.tier !== 'free') return subscription.tier;
  return isStudentVerified ? 'student' : 'pro';
}
