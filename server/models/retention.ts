import type { Database } from './collection';
import { planCollection } from './plans';
import { shoppingListCollection } from './shopping-lists';

/** Deletes the household's full plans and shopping lists of the weeks before `firstKeptWeekId`. */
export async function deleteWeeksBefore(
  database: Database,
  ownerUserId: string,
  firstKeptWeekId: string,
): Promise<void> {
  const queries = [
    planCollection.getReference(database).where('userId', '==', ownerUserId),
    shoppingListCollection.getReference(database).where('householdId', '==', ownerUserId),
  ];
  const batch = database.batch();
  for (const query of queries) {
    const snapshot = await query.where('weekId', '<', firstKeptWeekId).select().get();
    for (const document of snapshot.docs) batch.delete(document.ref);
  }
  await batch.commit();
}
