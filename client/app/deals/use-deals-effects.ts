import { useEffect } from 'react';
import { useServices } from '../../services/services';
import { dealsResource, removeLoyaltyDeals } from '../../stores/deals-store';
import { useIsPaid } from '../../stores/profile-store';

/** Keeps the cached deals in step with the tier, and ready for offline use before Deals is opened. */
export function useDealsEffects(): void {
  const { api } = useServices();
  const isPaid = useIsPaid();

  useEffect(() => {
    if (!isPaid) removeLoyaltyDeals();
    void dealsResource.refresh(api);
  }, [api, isPaid]);
}
