import type { Tier, User } from './schemas/user';

/** Returns the tier in effect at `nowMs`, including access through the owner's family tier. */
export function resolveTier(user: User, nowMs: number): Tier {
  if (user.familyAccessExpiresAt !== null && nowMs < user.familyAccessExpiresAt) {
    return 'family';
  }
  if (user.tierExpiresAt !== null && nowMs < user.tierExpiresAt) {
    return user.tier;
  }
  return 'free';
}

export function isPaidTier(tier: Tier): boolean {
  return tier !== 'free';
}

export function isHouseholdOwner(user: User): boolean {
  return user.householdId === user.id;
}

/** Returns when the owner's family tier ends, or null when the owner has another tier. */
export function getFamilyTierExpiry(owner: Pick<User, 'tier' | 'tierExpiresAt'>): number | null {
  return owner.tier === 'family' ? owner.tierExpiresAt : null;
}
