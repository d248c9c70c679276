import type { ReceiptVerifier } from '@sparegryde/server/services/receipt-verifier';

export const fakeReceiptVerifier: ReceiptVerifier = { verify: () => Promise.resolve(null) };
