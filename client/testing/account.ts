import type { Profile } from '@sparegryde/domain/api/profile';
import type { Billing, Entitlement } from '../services/billing/billing';
import { createUnconnectedBilling } from '../services/billing/unconnected-billing';
import { buildProfile, TEST_USER } from './profile-builder';

export const TEST_ENTITLEMENT: Entitlement = {
  tierId: 'pro',
  period: 'monthly',
  receipt: 'receipt-1',
};
export const TEST_EXPIRY_MS = Date.parse('2027-02-03T12:00:00Z');

/** Returns a `Billing` whose purchases succeed. */
export function createBillingMock(overrides: Partial<Billing> = {}): Billing {
  return {
    ...createUnconnectedBilling(),
    purchase: jest.fn(async () => TEST_ENTITLEMENT),
    ...overrides,
  };
}

export function buildSubscriberProfile(overrides: Partial<Profile['subscription']> = {}): Profile {
  const subscription = {
    tier: 'pro',
    period: 'monthly',
    expiresAt: TEST_EXPIRY_MS,
    trialEndsAt: null,
    ...overrides,
  } as const;
  return buildProfile({ tier: subscription.tier, subscription });
}

/** Returns the profile of Ida in a family with Jonas. */
export function buildFamilyProfile(role: 'owner' | 'member'): Profile {
  const isOwner = role === 'owner';
  return buildProfile({
    tier: 'family',
    householdId: isOwner ? TEST_USER.id : 'user-2',
    isHouseholdOwner: isOwner,
    members: [
      { userId: TEST_USER.id, displayName: 'Ida', isOwner },
      { userId: 'user-2', displayName: 'Jonas', isOwner: !isOwner },
    ],
  });
}
