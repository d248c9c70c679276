import type { ReceiptVerifier } from '@sparegryde/server/services/receipt-verifier';
import { decodeFakeReceipt } from '../fake-receipt';

export const fakeReceiptVerifier: ReceiptVerifier = {
  verify: async (receipt) => decodeFakeReceipt(receipt),
};
