import { saveHouseholdEndpoint } from '@sparegryde/domain/api/profile';
import type { Person } from '@sparegryde/domain/schemas/person';
import {
  INITIAL_PLANNING_SETTINGS,
  type PlanningSettings,
} from '@sparegryde/domain/schemas/planning-settings';
import { playSuccessHaptic } from '../services/haptics';
import { useServices } from '../services/services';
import { profileResource, useProfile } from '../stores/profile-store';

interface Household {
  settings: PlanningSettings;
  persons: Person[];
}

interface HouseholdState extends Household {
  /** True for a member of another user's household. */
  isReadOnly: boolean;
  saveHousehold: (changes: Partial<Household>) => Promise<void>;
}

export function useHousehold(): HouseholdState {
  const { api } = useServices();
  const profile = useProfile();
  const household = {
    settings: profile.settings ?? INITIAL_PLANNING_SETTINGS,
    persons: profile.persons,
  };

  async function saveHousehold(changes: Partial<Household>): Promise<void> {
    profileResource.setData(await api.call(saveHouseholdEndpoint, { ...household, ...changes }));
    playSuccessHaptic();
  }

  return { ...household, isReadOnly: !profile.isHouseholdOwner, saveHousehold };
}
