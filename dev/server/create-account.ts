import { DAY_MS } from '@sparegryde/domain/clock';
import { createPerson } from '@sparegryde/domain/portions';
import type { Person } from '@sparegryde/domain/schemas/person';
import {
  INITIAL_PLANNING_SETTINGS,
  type PlanningSettings,
} from '@sparegryde/domain/schemas/planning-settings';
import type { Tier, User } from '@sparegryde/domain/schemas/user';
import { getHousehold, updateHousehold } from '@sparegryde/server/models/households';
import { addMember } from '@sparegryde/server/models/memberships';
import { ensureUser, getUser, updateUser } from '@sparegryde/server/models/users';
import type { Services } from '@sparegryde/server/services/services';
import { TEST_PASSWORD } from '../test-users';

export interface AccountOptions {
  email: string;
  displayName?: string;
  tier?: Tier;
  /** Defaults to a year from now. A past instant gives a lapsed subscription. */
  tierExpiresAt?: number;
  /** Null gives an account that has not completed onboarding. */
  settings?: Partial<PlanningSettings> | null;
  persons?: Person[];
  /** Makes the account a member of this user's household. */
  ownerUserId?: string;
  isOperator?: boolean;
}

const YEAR_MS = 365 * DAY_MS;

export const SAMPLE_SETTINGS: PlanningSettings = {
  ...INITIAL_PLANNING_SETTINGS,
  postcode: '8000',
  storeIds: ['netto', 'rema-1000', 'lidl'],
};

export const SAMPLE_ADULTS: Person[] = [
  createPerson({ id: 'adult-1', name: 'Ida', isChild: false, age: 34 }),
  createPerson({ id: 'adult-2', name: 'Jonas', isChild: false, age: 36 }),
];

function getTierFields(
  { tier = 'free', tierExpiresAt }: AccountOptions,
  nowMs: number,
): Partial<User> {
  if (tier === 'free') return {};
  return {
    tier,
    tierExpiresAt: tierExpiresAt ?? nowMs + YEAR_MS,
    billingPeriod: 'yearly',
    studentVerifiedAt: tier === 'student' ? nowMs : null,
  };
}

/** Writes a test account directly, with `TEST_PASSWORD` as its password, and returns its user id. */
export async function createAccount(services: Services, options: AccountOptions): Promise<string> {
  const { auth, database, clock } = services;
  const { email, settings = {}, persons = SAMPLE_ADULTS, ownerUserId } = options;
  const { uid } = await auth.createUser({ email, password: TEST_PASSWORD, emailVerified: true });
  if (options.isOperator) await auth.setCustomUserClaims(uid, { operator: true });
  await ensureUser(database, uid, clock.now());

  await database.runTransaction(async (transaction) => {
    if (ownerUserId) {
      const owner = await getUser(database, ownerUserId, transaction);
      const household = await getHousehold(database, ownerUserId, transaction);
      addMember(database, { household, owner, userId: uid }, transaction);
    }
    if (settings) {
      updateUser(database, uid, { ...SAMPLE_SETTINGS, ...settings }, transaction);
      updateHousehold(database, uid, { persons }, transaction);
    }
    const displayName = options.displayName ?? (settings ? (persons[0]?.name ?? '') : '');
    updateUser(database, uid, { displayName, ...getTierFields(options, clock.now()) }, transaction);
  });
  return uid;
}
