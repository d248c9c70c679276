import { isHouseholdOwner } from '@sparegryde/domain/access';
import { ApiError } from '@sparegryde/domain/api/errors';
import { INITIAL_PLANNING_SETTINGS } from '@sparegryde/domain/schemas/planning-settings';
import { userSchema, type User } from '@sparegryde/domain/schemas/user';
import { defineCollection, readQuery, type Database, type Transaction } from './collection';
import { createHousehold } from './households';

export const userCollection = defineCollection('users', userSchema);

export async function getUser(
  database: Database,
  userId: string,
  transaction?: Transaction,
): Promise<User> {
  const user = await userCollection.find(database, userId, transaction);
  if (!user) {
    throw new ApiError('not-found', `user does not exist (userId=${userId})`);
  }
  return user;
}

/** Returns the user whose settings apply to `user`. It costs no read when that is `user`. */
export async function getHouseholdOwner(database: Database, user: User): Promise<User> {
  return isHouseholdOwner(user) ? user : getUser(database, user.householdId);
}

/** Returns up to `pageSize` users in id order, starting after `afterUserId`. */
export function listUserPage(
  database: Database,
  afterUserId: string,
  pageSize: number,
): Promise<User[]> {
  return readQuery(
    userCollection.getReference(database).orderBy('id').startAfter(afterUserId).limit(pageSize),
  );
}

/** Creates the free user and their empty household, unless the user already exists. */
export function ensureUser(database: Database, userId: string, nowMs: number): Promise<User> {
  return database.runTransaction(async (transaction) => {
    const existingUser = await userCollection.find(database, userId, transaction);
    if (existingUser) return existingUser;

    const user: User = {
      ...INITIAL_PLANNING_SETTINGS,
      schemaVersion: 1,
      id: userId,
      authId: userId,
      displayName: '',
      tier: 'free',
      tierExpiresAt: null,
      billingPeriod: null,
      receiptId: null,
      trialEndsAt: null,
      familyAccessExpiresAt: null,
      studentVerifiedAt: null,
      sessionsRevokedAt: null,
      householdId: userId,
      createdAt: nowMs,
    };
    transaction.set(userCollection.getDocumentReference(database, userId), user);
    createHousehold(database, userId, transaction);
    return user;
  });
}

export function updateUser(
  database: Database,
  userId: string,
  changes: Partial<User>,
  transaction: Transaction,
): void {
  transaction.update(userCollection.getDocumentReference(database, userId), changes);
}
