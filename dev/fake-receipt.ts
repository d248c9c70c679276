import { TRIAL_DAY_COUNT } from '@sparegryde/domain/api/subscription';
import { DAY_MS } from '@sparegryde/domain/clock';
import { timestampSchema } from '@sparegryde/domain/schemas/common';
import { billingPeriodSchema, paidTierSchema } from '@sparegryde/domain/schemas/user';
import { z } from 'zod';

const RECEIPT_PREFIX = 'fake-receipt:';
const DAY_COUNT_BY_PERIOD = { monthly: 30, yearly: 365 };

export const fakeReceiptSchema = z.object({
  subscriptionId: z.string(),
  storeAccountId: z.string(),
  tier: paidTierSchema,
  period: billingPeriodSchema,
  expiresAt: timestampSchema,
  isTrial: z.boolean(),
});
export type FakeReceipt = z.infer<typeof fakeReceiptSchema>;

export function encodeFakeReceipt(receipt: FakeReceipt): string {
  return RECEIPT_PREFIX + JSON.stringify(receipt);
}

/** Returns null for text that `encodeFakeReceipt` did not write. */
export function decodeFakeReceipt(text: string): FakeReceipt | null {
  if (!text.startsWith(RECEIPT_PREFIX)) return null;
  return fakeReceiptSchema.parse(JSON.parse(text.slice(RECEIPT_PREFIX.length)));
}

/** Returns the receipt for a subscription that starts at `nowMs`. */
export function createFakePurchase(
  purchase: Omit<FakeReceipt, 'expiresAt'>,
  nowMs: number,
): FakeReceipt {
  const dayCount = purchase.isTrial ? TRIAL_DAY_COUNT : DAY_COUNT_BY_PERIOD[purchase.period];
  return { ...purchase, expiresAt: nowMs + dayCount * DAY_MS };
}

/** Extends an expired receipt by whole paid periods until it covers `nowMs`. */
export function renewFakeReceipt(receipt: FakeReceipt, nowMs: number): FakeReceipt {
  if (nowMs < receipt.expiresAt) return receipt;
  const periodMs = DAY_COUNT_BY_PERIOD[receipt.period] * DAY_MS;
  const periodCount = Math.floor((nowMs - receipt.expiresAt) / periodMs) + 1;
  return { ...receipt, isTrial: false, expiresAt: receipt.expiresAt + periodCount * periodMs };
}
