import type { WeekDeals } from '../api/deals';
import type { Deal } from '../schemas/deal';
import { STORE_IDS } from '../schemas/store';

/** Returns an unmatched Netto deal that is valid on the first days of 2027-W02. */
export function createTestDeal(overrides: Partial<Deal> = {}): Deal {
  const id = overrides.id ?? overrides.productName ?? 'deal-1';
  return {
    id,
    sourceId: id,
    storeId: 'netto',
    productName: 'Tilbud',
    description: '',
    category: 'pantry',
    ingredientIds: [],
    priceOre: 2000,
    ordinaryPriceOre: null,
    referencePrice: null,
    pack: { packSize: 500, unit: 'g' },
    loyaltyOnly: false,
    soldByWeight: false,
    isConditional: false,
    purchaseLimit: null,
    validFrom: '2027-01-09',
    validTo: '2027-01-15',
    ...overrides,
  };
}

export function createTestWeekDeals(deals: Deal[], overrides: Partial<WeekDeals> = {}): WeekDeals {
  return {
    weekId: '2027-W02',
    revision: 'revision-1',
    availableStoreIds: [...STORE_IDS],
    missingStoreIds: [],
    lockedPriceCounts: {},
    deals,
    ...overrides,
  };
}
