import type { Profile } from '@sparegryde/domain/api/profile';
import { createPerson } from '@sparegryde/domain/portions';
import {
  INITIAL_PLANNING_SETTINGS,
  type PlanningSettings,
} from '@sparegryde/domain/schemas/planning-settings';

export const TEST_USER = { id: 'user-1', email: 'ida@example.com' };

export function buildSettings(overrides: Partial<PlanningSettings> = {}): PlanningSettings {
  return {
    ...INITIAL_PLANNING_SETTINGS,
    postcode: '8000',
    storeIds: ['netto', 'rema-1000'],
    ...overrides,
  };
}

/** Returns the profile of a free user who owns a household of one and has completed onboarding. */
export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    userId: TEST_USER.id,
    email: TEST_USER.email,
    displayName: 'Ida',
    tier: 'free',
    subscription: null,
    isStudentVerified: false,
    householdId: TEST_USER.id,
    isHouseholdOwner: true,
    members: [{ userId: TEST_USER.id, displayName: 'Ida', isOwner: true }],
    settings: buildSettings(),
    persons: [createPerson({ id: 'person-1', name: 'Ida', isChild: false, age: 34 })],
    ...overrides,
  };
}
