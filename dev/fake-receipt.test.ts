import { DAY_MS } from '@sparegryde/domain/clock';
import { expect, test } from 'vitest';
import { createFakePurchase, renewFakeReceipt } from './fake-receipt';

const trialReceipt = createFakePurchase(
  { subscriptionId: 's1', storeAccountId: 'a1', tier: 'pro', period: 'monthly', isTrial: true },
  0,
);

test('createFakePurchase returns a receipt that expires after 7 days when isTrial is true', () => {
  expect(trialReceipt.expiresAt).toBe(7 * DAY_MS);
});

test('renewFakeReceipt returns the receipt unchanged before it expires', () => {
  expect(renewFakeReceipt(trialReceipt, 6 * DAY_MS)).toEqual(trialReceipt);
});

test('renewFakeReceipt adds paid periods to an expired trial until they cover nowMs', () => {
  expect(renewFakeReceipt(trialReceipt, 40 * DAY_MS)).toEqual({
    ...trialReceipt,
    isTrial: false,
    expiresAt: 67 * DAY_MS,
  });
});
