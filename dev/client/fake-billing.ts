import { AppError } from '@sparegryde/client/services/app-error';
import type { Billing, Entitlement } from '@sparegryde/client/services/billing/billing';
import { BILLING_OFFERS } from '@sparegryde/client/services/billing/unconnected-billing';
import { createDeviceStore } from '@sparegryde/client/stores/device-store';
import { MINUTE_MS } from '@sparegryde/domain/clock';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import {
  createFakePurchase,
  encodeFakeReceipt,
  fakeReceiptSchema,
  renewFakeReceipt,
  type FakeReceipt,
} from '../fake-receipt';
import { adjustableClock } from './adjustable-clock';

export const BILLING_BEHAVIORS = ['normal', 'slow', 'cancelled', 'unavailable'] as const;

const SLOW_DELAY_MS = 4000;
/** Puts a lapse in the past for the server too, whose clock may be behind the phone's. */
const LAPSE_MARGIN_MS = MINUTE_MS;

/** The installation's store account. It exists once it has a receipt, and has then used its trial. */
export const useFakeBillingStore = createDeviceStore({
  name: 'dev-billing',
  schemaVersion: 1,
  schema: z.object({
    behavior: z.enum(BILLING_BEHAVIORS),
    isAutoRenewing: z.boolean(),
    receipt: fakeReceiptSchema.nullable(),
  }),
  initialState: { behavior: 'normal', isAutoRenewing: false, receipt: null },
});

function storeReceipt(receipt: FakeReceipt): Entitlement {
  useFakeBillingStore.setState({ receipt });
  return { tierId: receipt.tier, period: receipt.period, receipt: encodeFakeReceipt(receipt) };
}

/** Replaces the store account's subscription with a new one. */
export function grantSubscription(
  product: Pick<FakeReceipt, 'tier' | 'period' | 'isTrial'>,
): Entitlement {
  const storeAccountId = useFakeBillingStore.getState().receipt?.storeAccountId ?? randomUUID();
  return storeReceipt(
    createFakePurchase(
      { ...product, storeAccountId, subscriptionId: randomUUID() },
      adjustableClock.now(),
    ),
  );
}

export function lapseSubscription(): void {
  const { receipt } = useFakeBillingStore.getState();
  useFakeBillingStore.setState({
    isAutoRenewing: false,
    receipt: receipt && { ...receipt, expiresAt: adjustableClock.now() - LAPSE_MARGIN_MS },
  });
}

export function resetStoreAccount(): void {
  useFakeBillingStore.setState({ receipt: null });
}

function getEntitlement(): Entitlement | null {
  const { receipt, isAutoRenewing } = useFakeBillingStore.getState();
  if (receipt === null) return null;
  return storeReceipt(isAutoRenewing ? renewFakeReceipt(receipt, adjustableClock.now()) : receipt);
}

async function simulateLatency(): Promise<void> {
  if (useFakeBillingStore.getState().behavior !== 'slow') return;
  await new Promise<void>((resolve) => setTimeout(resolve, SLOW_DELAY_MS));
}

function throwIfSelected(code: 'cancelled' | 'unavailable'): void {
  if (useFakeBillingStore.getState().behavior === code) {
    throw new AppError(code, `The fake Billing is set to behavior=${code}`);
  }
}

function getIsTrialAvailable(): boolean {
  return useFakeBillingStore.getState().receipt === null;
}

export function createFakeBilling(): Billing {
  return {
    async getOffers() {
      await simulateLatency();
      return getIsTrialAvailable()
        ? BILLING_OFFERS
        : BILLING_OFFERS.map((offer) => ({ ...offer, trialDayCount: 0 }));
    },
    async purchase(tier, period) {
      await simulateLatency();
      throwIfSelected('unavailable');
      throwIfSelected('cancelled');
      return grantSubscription({ tier, period, isTrial: getIsTrialAvailable() });
    },
    async restore() {
      await simulateLatency();
      throwIfSelected('unavailable');
      return getEntitlement();
    },
    currentEntitlement: async () => getEntitlement(),
  };
}
