import { Filter, type QueryDocumentSnapshot } from 'firebase-admin/firestore';
import type { Database } from './collection';
import { householdCollection } from './households';
import { userCollection } from './users';

/**
 * Returns the documents of the user and of the household they own. Every such document has a
 * `userId` or `householdId` field, so a collection that is added later is covered too.
 */
async function listUserDocuments(
  database: Database,
  userId: string,
): Promise<QueryDocumentSnapshot[]> {
  const rootCollectionNames = [userCollection.name, householdCollection.name];
  const ownerFilter = Filter.or(
    Filter.where('userId', '==', userId),
    Filter.where('householdId', '==', userId),
  );
  const snapshots = await Promise.all(
    (await database.listCollections()).map((collection) =>
      rootCollectionNames.includes(collection.id)
        ? collection.where('id', '==', userId).get()
        : collection.where(ownerFilter).get(),
    ),
  );
  return snapshots.flatMap((snapshot) => snapshot.docs);
}

/** Returns the documents by collection name, without those that family members own. */
export async function exportUserDocuments(
  database: Database,
  userId: string,
): Promise<Record<string, Record<string, unknown>[]>> {
  const collections: Record<string, Record<string, unknown>[]> = {};
  for (const document of await listUserDocuments(database, userId)) {
    const data = document.data();
    if ((data.userId ?? userId) === userId) {
      (collections[document.ref.parent.id] ??= []).push(data);
    }
  }
  return collections;
}

export async function deleteUserDocuments(database: Database, userId: string): Promise<void> {
  const batch = database.batch();
  for (const document of await listUserDocuments(database, userId)) batch.delete(document.ref);
  await batch.commit();
}
