import { ApiError } from '@sparegryde/domain/api/errors';
import { householdSchema, type Household } from '@sparegryde/domain/schemas/household';
import { defineCollection, type Database, type Transaction } from './collection';

export const householdCollection = defineCollection('households', householdSchema);

export const NO_INVITE = { inviteCode: null, inviteExpiresAt: null } as const;

export async function getHousehold(
  database: Database,
  householdId: string,
  transaction?: Transaction,
): Promise<Household> {
  const household = await householdCollection.find(database, householdId, transaction);
  if (!household) {
    throw new ApiError('not-found', `household does not exist (householdId=${householdId})`);
  }
  return household;
}

export function createHousehold(
  database: Database,
  ownerUserId: string,
  transaction: Transaction,
): void {
  transaction.set(householdCollection.getDocumentReference(database, ownerUserId), {
    schemaVersion: 1,
    id: ownerUserId,
    ownerUserId,
    memberUserIds: [ownerUserId],
    ...NO_INVITE,
    persons: [],
  });
}

export function updateHousehold(
  database: Database,
  householdId: string,
  changes: Partial<Household>,
  transaction: Transaction,
): void {
  transaction.update(householdCollection.getDocumentReference(database, householdId), changes);
}
