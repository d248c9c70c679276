import type { Billing, Entitlement } from '@sparegryde/client/services/billing/billing';
import { BILLING_OFFERS } from '@sparegryde/client/services/billing/unconnected-billing';

export function createFakeBilling(): Billing {
  let entitlement: Entitlement | null = null;
  return {
    getOffers: async () => BILLING_OFFERS,
    async purchase(tierId, period) {
      entitlement = { tierId, period, receipt: `fake:${tierId}:${period}` };
      return entitlement;
    },
    restore: async () => entitlement,
    currentEntitlement: async () => entitlement,
  };
}
