import { isDeepStrictEqual } from 'node:util';
import { entityIdSchema } from '@sparegryde/domain/schemas/common';
import { priceAlertSchema } from '@sparegryde/domain/schemas/price-alert';
import { z } from 'zod';
import { defineCollection, type Database } from './collection';

const storedAlertSchema = priceAlertSchema.extend({
  /** The installations that have shown the notification of `lastNotifiedWeek`. */
  installationIds: z.array(entityIdSchema),
});
export type StoredAlert = z.infer<typeof storedAlertSchema>;

export const priceAlertCollection = defineCollection(
  'priceAlerts',
  z.object({
    schemaVersion: z.literal(1),
    userId: entityIdSchema,
    alerts: z.array(storedAlertSchema),
  }),
);

export async function listPriceAlerts(database: Database, userId: string): Promise<StoredAlert[]> {
  return (await priceAlertCollection.find(database, userId))?.alerts ?? [];
}

/** Applies `update` in a transaction, and writes only when it changes something. */
export function updatePriceAlerts(
  database: Database,
  userId: string,
  update: (alerts: StoredAlert[]) => StoredAlert[],
): Promise<StoredAlert[]> {
  return database.runTransaction(async (transaction) => {
    const reference = priceAlertCollection.getDocumentReference(database, userId);
    const storedAlerts = (await transaction.get(reference)).data()?.alerts ?? [];
    const alerts = update(storedAlerts);
    if (!isDeepStrictEqual(alerts, storedAlerts)) {
      transaction.set(reference, { schemaVersion: 1, userId, alerts });
    }
    return alerts;
  });
}
