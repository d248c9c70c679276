import { useEffect, useRef } from 'react';
import { useServices } from '../../services/services';
import { hasScopeMismatch, planWeeksResource } from '../../stores/plan-store';
import { profileResource, useProfile } from '../../stores/profile-store';

/** Keeps the cached plan and the profile in step, whichever of them changes first. */
export function usePlanEffects(): void {
  const { api } = useServices();
  const { tier, householdId, settings, persons } = useProfile();
  const weeks = planWeeksResource.useData();

  // Each profile response is a new object, so the inputs are compared by value.
  const inputsKey = JSON.stringify([tier, householdId, settings, persons]);
  const loadedInputsKey = useRef(inputsKey);
  useEffect(() => {
    if (loadedInputsKey.current === inputsKey) return;
    loadedInputsKey.current = inputsKey;
    void planWeeksResource.refresh(api);
  }, [api, inputsKey]);

  // A plan of another scope means that the tier has changed on the server.
  useEffect(() => {
    const profile = profileResource.getData();
    if (weeks !== null && profile !== null && hasScopeMismatch(weeks, profile.tier)) {
      void profileResource.refresh(api);
    }
  }, [api, weeks]);
}
