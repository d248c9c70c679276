import type { BillingPeriod, PaidTier } from '@sparegryde/domain/schemas/user';

export interface VerifiedReceipt {
  /** Identifies the subscription across its renewals. */
  subscriptionId: string;
  /** Identifies the buyer's App Store or Google Play account. */
  storeAccountId: string;
  tier: PaidTier;
  period: BillingPeriod;
  expiresAt: number;
  isTrial: boolean;
}

export interface ReceiptVerifier {
  /** Returns null when the store does not verify `receipt`. */
  verify(receipt: string): Promise<VerifiedReceipt | null>;
}

/** Used until a store's billing is connected: no receipt grants a tier. */
export const rejectingReceiptVerifier: ReceiptVerifier = {
  verify: () => Promise.resolve(null),
};
