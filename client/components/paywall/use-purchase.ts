import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSubmission } from '../../hooks/use-submission';
import { AppError, getErrorCode, isConnectionError } from '../../services/app-error';
import type { BillingOffer, Entitlement } from '../../services/billing/billing';
import { submitEntitlement } from '../../services/billing/submit-entitlement';
import { playSuccessHaptic } from '../../services/haptics';
import { useServices } from '../../services/services';
import { getIsOnline } from '../../stores/network-store';
import { showToast } from '../ui/toast';

export interface Purchase {
  purchase: (offer: BillingOffer) => Promise<void>;
  isPending: boolean;
  error: unknown;
  /** True when the store has completed the purchase and the server has not received the receipt. */
  isUnconfirmed: boolean;
}

export function usePurchase(onPurchased: () => void): Purchase {
  const { t } = useTranslation(['paywall', 'labels']);
  const { api, billing } = useServices();
  const [unconfirmedEntitlement, setUnconfirmedEntitlement] = useState<Entitlement | null>(null);

  async function confirmEntitlement(entitlement: Entitlement): Promise<void> {
    try {
      await submitEntitlement(api, entitlement);
    } catch (submitError) {
      const isRetryable =
        isConnectionError(submitError) || getErrorCode(submitError) === 'internal';
      setUnconfirmedEntitlement(isRetryable ? entitlement : null);
      throw submitError;
    }
    playSuccessHaptic();
    showToast(t('purchased', { tier: t(`labels:tiers.${entitlement.tierId}`) }));
    onPurchased();
  }

  const { run, isPending, error } = useSubmission(async ({ tierId, period }: BillingOffer) => {
    if (!getIsOnline())
      throw new AppError('offline', `A purchase needs a connection (tierId=${tierId})`);
    await confirmEntitlement(unconfirmedEntitlement ?? (await billing.purchase(tierId, period)));
  });

  return { purchase: run, isPending, error, isUnconfirmed: unconfirmedEntitlement !== null };
}
