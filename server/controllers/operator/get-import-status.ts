import type { EndpointRequest, EndpointResponse } from '@sparegryde/domain/api/endpoint';
import type { getImportStatusEndpoint } from '@sparegryde/domain/api/operator';
import { STORE_IDS } from '@sparegryde/domain/schemas/store';
import { getPlanningWeekId } from '@sparegryde/domain/week';
import { createReviewQueue } from '../../flyers/review/review-queue';
import { flyerImportCollection, importAttemptCollection } from '../../models/flyer-imports';
import { loadWeekOffers } from '../../models/week-offers';
import type { UserContext } from '../../request-context';

export async function getImportStatus(
  { services: { database }, nowMs }: UserContext,
  { weekId = getPlanningWeekId(nowMs) }: EndpointRequest<typeof getImportStatusEndpoint>,
): Promise<EndpointResponse<typeof getImportStatusEndpoint>> {
  const [flyerImport, attempts, { items }] = await Promise.all([
    flyerImportCollection.find(database, weekId),
    importAttemptCollection.findAllBy(database, 'weekId', weekId),
    loadWeekOffers(database, weekId),
  ]);
  const chains = STORE_IDS.map((storeId) => {
    const storeItems = items.filter(({ row }) => row.storeId === storeId);
    const offers = storeItems.flatMap((item) => item.offers);
    return {
      storeId,
      importedAt: flyerImport?.chains[storeId]?.importedAt ?? null,
      offerCount: offers.length,
      matchedOfferCount: offers.filter((offer) => offer.ingredientId !== null).length,
      reviewItemCount: createReviewQueue(storeItems).length,
      lastAttempt: attempts.find((attempt) => attempt.storeId === storeId) ?? null,
    };
  });
  return { weekId, chains };
}
