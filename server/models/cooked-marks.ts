import { catalogIdSchema, entityIdSchema, weekIdSchema } from '@sparegryde/domain/schemas/common';
import { z } from 'zod';
import { defineCollection, deleteAtSchema, type Database, type Transaction } from './collection';
import { getWeekExpiryDate } from './plans';

const cookedMarksSchema = z.object({
  schemaVersion: z.literal(1),
  userId: entityIdSchema,
  weekId: weekIdSchema,
  recipeIds: z.array(catalogIdSchema),
  deleteAt: deleteAtSchema,
});
type CookedMarksKey = Pick<z.infer<typeof cookedMarksSchema>, 'userId' | 'weekId'>;

const cookedMarksCollection = defineCollection('cookedMarks', cookedMarksSchema);

function getDocumentId({ userId, weekId }: CookedMarksKey): string {
  return `${userId}_${weekId}`;
}

export async function getCookedRecipeIds(
  database: Database,
  key: CookedMarksKey,
  transaction?: Transaction,
): Promise<string[]> {
  const document = await cookedMarksCollection.find(database, getDocumentId(key), transaction);
  return document?.recipeIds ?? [];
}

export function setCookedRecipeIds(
  database: Database,
  key: CookedMarksKey,
  recipeIds: string[],
  transaction: Transaction,
): void {
  const reference = cookedMarksCollection.getDocumentReference(database, getDocumentId(key));
  transaction.set(reference, {
    schemaVersion: 1,
    userId: key.userId,
    weekId: key.weekId,
    recipeIds,
    deleteAt: getWeekExpiryDate(key.weekId),
  });
}
