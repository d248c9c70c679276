import type { BillingPeriod, PaidTier } from '@sparegryde/domain/schemas/user';

export interface BillingOffer {
  tierId: PaidTier;
  period: BillingPeriod;
  priceOre: number;
  /** 0 when the store account has used its trial. */
  trialDayCount: number;
}

export interface Entitlement {
  tierId: PaidTier;
  period: BillingPeriod;
  /** The store's proof of purchase, which the server verifies. */
  receipt: string;
}

export interface Billing {
  getOffers(): Promise<BillingOffer[]>;
  /** Rejects with an `AppError` whose code is `cancelled` or `unavailable`. */
  purchase(tierId: PaidTier, period: BillingPeriod): Promise<Entitlement>;
  restore(): Promise<Entitlement | null>;
  /** Returns the latest purchase, also after it has expired, so that the server learns of a lapse. */
  currentEntitlement(): Promise<Entitlement | null>;
}
