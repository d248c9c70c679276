import { useAccountEffects } from '../account/use-account-effects';
import { useDealsEffects } from '../deals/use-deals-effects';
import { useMeEffects } from '../me/use-me-effects';
import { usePlanEffects } from '../plan/use-plan-effects';
import { usePrepEffects } from '../prep/use-prep-effects';
import { useShopEffects } from '../shop/use-shop-effects';

/** Runs while a user who has completed onboarding is signed in, whichever screen is open. */
export function useAppEffects(): void {
  useAccountEffects();
  useDealsEffects();
  useMeEffects();
  usePlanEffects();
  usePrepEffects();
  useShopEffects();
}
