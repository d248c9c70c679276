import { AppError } from '../app-error';
import type { Billing, BillingOffer } from './billing';

export const BILLING_OFFERS: BillingOffer[] = [
  { tierId: 'pro', period: 'monthly', priceOre: 4900, trialDayCount: 7 },
  { tierId: 'pro', period: 'yearly', priceOre: 39_900, trialDayCount: 7 },
  { tierId: 'student', period: 'monthly', priceOre: 2900, trialDayCount: 7 },
  { tierId: 'student', period: 'yearly', priceOre: 24_900, trialDayCount: 7 },
  { tierId: 'family', period: 'monthly', priceOre: 7900, trialDayCount: 7 },
  { tierId: 'family', period: 'yearly', priceOre: 64_900, trialDayCount: 7 },
];

/** The production `Billing` until an app store is connected: it lists the tiers and sells none. */
export function createUnconnectedBilling(): Billing {
  return {
    getOffers: async () => BILLING_OFFERS,
    async purchase(tierId) {
      throw new AppError('unavailable', `No app store is connected (tierId=${tierId})`);
    },
    restore: async () => null,
    currentEntitlement: async () => null,
  };
}
