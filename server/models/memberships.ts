import { getFamilyTierExpiry } from '@sparegryde/domain/access';
import type { Household } from '@sparegryde/domain/schemas/household';
import type { User } from '@sparegryde/domain/schemas/user';
import type { Database, Transaction } from './collection';
import { getHousehold, updateHousehold } from './households';
import { updateUser } from './users';

// A membership is stored on both the household and the member. These functions keep the two in step.

export type Entitlement = Pick<
  User,
  'tier' | 'tierExpiresAt' | 'billingPeriod' | 'receiptId' | 'trialEndsAt'
>;

function listOtherMembers(household: Household): string[] {
  return household.memberUserIds.filter((userId) => userId !== household.ownerUserId);
}

export function addMember(
  database: Database,
  { household, owner, userId }: { household: Household; owner: User; userId: string },
  transaction: Transaction,
): void {
  const memberUserIds = [...household.memberUserIds, userId];
  updateHousehold(database, household.id, { memberUserIds }, transaction);
  updateUser(
    database,
    userId,
    { householdId: household.id, familyAccessExpiresAt: getFamilyTierExpiry(owner) },
    transaction,
  );
}

/** Returns `userIds` to their own households. The owner and non-members among them are ignored. */
export function removeMembers(
  database: Database,
  household: Household,
  userIds: readonly string[],
  transaction: Transaction,
): void {
  const leavingUserIds = listOtherMembers(household).filter((userId) => userIds.includes(userId));
  const memberUserIds = household.memberUserIds.filter(
    (userId) => !leavingUserIds.includes(userId),
  );
  updateHousehold(database, household.id, { memberUserIds }, transaction);
  for (const userId of leavingUserIds) {
    updateUser(database, userId, { householdId: userId, familyAccessExpiresAt: null }, transaction);
  }
}

/** Sets the user's tier and their members' access. It reads, so call it before other writes. */
export async function saveEntitlement(
  database: Database,
  userId: string,
  entitlement: Entitlement,
  transaction: Transaction,
): Promise<void> {
  const household = await getHousehold(database, userId, transaction);
  updateUser(database, userId, entitlement, transaction);
  const familyAccessExpiresAt = getFamilyTierExpiry(entitlement);
  for (const memberUserId of listOtherMembers(household)) {
    updateUser(database, memberUserId, { familyAccessExpiresAt }, transaction);
  }
}
