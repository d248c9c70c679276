import { timestampSchema } from '@sparegryde/domain/schemas/common';
import { billingPeriodSchema, paidTierSchema } from '@sparegryde/domain/schemas/user';
import { z } from 'zod';

const RECEIPT_PREFIX = 'fake-receipt:';

const fakeReceiptSchema = z.object({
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
