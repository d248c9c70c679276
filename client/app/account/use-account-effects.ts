import { useEffect } from 'react';
import { useResumeEffect } from '../../hooks/use-resume-effect';
import { synchronizeEntitlement } from '../../services/billing/submit-entitlement';
import { useServices } from '../../services/services';

export function useAccountEffects(): void {
  const services = useServices();

  useEffect(() => {
    void synchronizeEntitlement(services);
  }, [services]);

  useResumeEffect(() => void synchronizeEntitlement(services));
}
