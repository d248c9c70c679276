import { useEffect, useLayoutEffect } from 'react';
import { useResumeEffect } from '../../hooks/use-resume-effect';
import { synchronizeEntitlement } from '../../services/billing/submit-entitlement';
import { useServices } from '../../services/services';
import { clearOtherHouseholdData } from '../../stores/household-cache';
import { useProfile } from '../../stores/profile-store';

export function useAccountEffects(): void {
  const services = useServices();
  const { householdId } = useProfile();

  // A layout effect runs before the screens paint, and before their effects load the new data.
  useLayoutEffect(() => clearOtherHouseholdData(householdId), [householdId]);

  useEffect(() => {
    void synchronizeEntitlement(services);
  }, [services]);

  useResumeEffect(() => void synchronizeEntitlement(services));
}
