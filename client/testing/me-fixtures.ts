import type { Profile } from '@sparegryde/domain/api/profile';
import type { AlertOffer, PriceAlertStatus } from '@sparegryde/domain/schemas/price-alert';
import { TEST_NOW_MS } from './fake-services';
import { buildProfile } from './profile-builder';

export const PRO_PROFILE = buildProfile({ tier: 'pro' });

export const LAPSED_PROFILE: Profile = buildProfile({
  subscription: { tier: 'pro', period: 'monthly', expiresAt: TEST_NOW_MS - 1, trialEndsAt: null },
});

const CARROT_OFFER: AlertOffer = {
  storeId: 'netto',
  productName: 'Danske gulerødder',
  priceOre: 500,
  packSize: 500,
  unit: 'g',
  loyaltyOnly: false,
  validFrom: '2027-01-09',
  validTo: '2027-01-15',
  unitPriceOre: 1000,
};

/** Returns a triggered alert for carrots, with an offer of 10 kr./kg and a target of 12 kr./kg. */
export function buildAlert(overrides: Partial<PriceAlertStatus> = {}): PriceAlertStatus {
  return {
    ingredientId: 'carrot',
    targetOre: 1200,
    unit: 'g',
    lastNotifiedWeek: null,
    bestOffer: CARROT_OFFER,
    isTriggered: true,
    ...overrides,
  };
}
