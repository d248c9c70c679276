import { z } from 'zod';
import { INITIAL_LIST_CACHE } from '../services/shopping/sync-state';
import { archivedPlanResource, historyResource } from './history-resources';
import { inviteResource } from './invite-resource';
import { planWeeksResource } from './plan-store';
import { useListCacheStore } from './shopping-stores';
import { createUserStore } from './user-store';

/** Persisted, because a user who leaves a household may go through onboarding before the tabs return. */
const useCachedHouseholdStore = createUserStore({
  name: 'cached-household',
  schemaVersion: 1,
  schema: z.object({ householdId: z.string().nullable() }),
  initialState: { householdId: null },
});

/** Deletes the cached data that was loaded for another household than `householdId`. */
export function clearOtherHouseholdData(householdId: string): void {
  const cachedHouseholdId = useCachedHouseholdStore.getState().householdId;
  if (cachedHouseholdId === householdId) return;
  if (cachedHouseholdId !== null) {
    planWeeksResource.clear();
    historyResource.clear();
    archivedPlanResource.clear();
    inviteResource.clear();
    useListCacheStore.setState(INITIAL_LIST_CACHE);
  }
  useCachedHouseholdStore.setState({ householdId });
}
