import { ingredientMap } from '@sparegryde/catalog/ingredients';
import { isPaidTier } from '@sparegryde/domain/access';
import type { getDealsEndpoint, WeekDeals } from '@sparegryde/domain/api/deals';
import type { EndpointRequest, EndpointResponse } from '@sparegryde/domain/api/endpoint';
import { createDeal } from '@sparegryde/domain/deals/create-deal';
import { sortDeals } from '@sparegryde/domain/deals/sort-deals';
import type { Offer } from '@sparegryde/domain/schemas/offer';
import countBy from 'lodash/countBy.js';
import { loadWeekOffers, type WeekOffers } from '../../models/week-offers';
import type { UserContext } from '../../request-context';
import { loadNewestWeek } from '../flyers/load-newest-week';

type Audience = 'free' | 'paid';

const dealCaches: Record<Audience, WeakMap<WeekOffers, WeekDeals>> = {
  free: new WeakMap(),
  paid: new WeakMap(),
};

function createWeekDeals(weekOffers: WeekOffers, audience: Audience): WeekDeals {
  const { weekId, revision, availableStoreIds, missingStoreIds, items } = weekOffers;
  const isVisible = (offer: Offer): boolean => audience === 'paid' || !offer.loyaltyOnly;
  const deals = items.flatMap(
    ({ id, offers }) => createDeal(id, offers.filter(isVisible), ingredientMap) ?? [],
  );
  const lockedItems = items.filter(({ offers }) => !offers.every(isVisible));
  return {
    weekId,
    revision: `${revision}-${audience}`,
    availableStoreIds,
    missingStoreIds,
    lockedPriceCounts: countBy(lockedItems, ({ row }) => row.storeId),
    deals: sortDeals(deals, ingredientMap),
  };
}

export async function getDeals(
  { services, tier, nowMs }: UserContext,
  { revision }: EndpointRequest<typeof getDealsEndpoint>,
): Promise<EndpointResponse<typeof getDealsEndpoint>> {
  const weekOffers = await loadNewestWeek(nowMs, (weekId) =>
    loadWeekOffers(services.database, weekId),
  );
  const audience = isPaidTier(tier) ? 'paid' : 'free';
  const weekDeals = dealCaches[audience].get(weekOffers) ?? createWeekDeals(weekOffers, audience);
  dealCaches[audience].set(weekOffers, weekDeals);
  return { weekDeals: weekDeals.revision === revision ? null : weekDeals };
}
