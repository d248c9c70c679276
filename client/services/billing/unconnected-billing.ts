import { TRIAL_DAY_COUNT } from '@sparegryde/domain/api/subscription';
import { PAID_TIERS, type PaidTier } from '@sparegryde/domain/schemas/user';
import { AppError } from '../app-error';
import type { Billing, BillingOffer } from './billing';

const MONTHLY_PRICE_ORE_BY_TIER: Record<PaidTier, number> = {
  pro: 4900,
  student: 2900,
  family: 6900,
};
const BILLED_MONTH_COUNT_PER_YEAR = 10;

/** The default prices. A connected store reports its own. */
export const BILLING_OFFERS = PAID_TIERS.flatMap((tierId): BillingOffer[] => {
  const monthlyPriceOre = MONTHLY_PRICE_ORE_BY_TIER[tierId];
  const yearlyPriceOre = monthlyPriceOre * BILLED_MONTH_COUNT_PER_YEAR;
  return [
    { tierId, period: 'monthly', priceOre: monthlyPriceOre, trialDayCount: TRIAL_DAY_COUNT },
    { tierId, period: 'yearly', priceOre: yearlyPriceOre, trialDayCount: TRIAL_DAY_COUNT },
  ];
});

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
