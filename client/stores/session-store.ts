import { z } from 'zod';
import type { AuthUser } from '../services/auth/auth-service';
import type { Services } from '../services/services';
import { createDeviceStore, loadDeviceStores } from './device-store';
import { deleteUserStores, loadUserStores } from './user-store';

type SignOutCleanup = (services: Services) => Promise<unknown> | undefined;

const signOutCleanups: SignOutCleanup[] = [];

/**
 * The user whose stores are loaded. It is persisted because Firebase contacts its server before it
 * reports a stored sign-in, and cached data must not wait for that request.
 */
export const useSessionStore = createDeviceStore({
  name: 'session',
  schemaVersion: 1,
  schema: z.object({ user: z.object({ id: z.string(), email: z.string().nullable() }).nullable() }),
  initialState: { user: null },
});

export function useSessionUser(): AuthUser | null {
  return useSessionStore((state) => state.user);
}

/** Registers work that runs on sign-out, while the user's stores still hold their state. */
export function registerSignOutCleanup(cleanup: SignOutCleanup): void {
  signOutCleanups.push(cleanup);
}

/** Loads the device's stores and those of the last user. Needs no network and no mounted app. */
export async function restoreSession(): Promise<void> {
  await loadDeviceStores();
  const { user } = useSessionStore.getState();
  if (user !== null) await loadUserStores(user.id);
}

async function switchUser(user: AuthUser | null, services: Services): Promise<void> {
  const previousUser = useSessionStore.getState().user;
  if (previousUser?.id !== user?.id) {
    if (previousUser !== null) {
      useSessionStore.setState({ user: null });
      await Promise.allSettled(signOutCleanups.map(async (cleanup) => cleanup(services)));
      await deleteUserStores(previousUser.id);
    }
    if (user !== null) await loadUserStores(user.id);
  }
  useSessionStore.setState({ user });
}

/** Keeps the session in step with `services.auth`. Returns a function that unsubscribes. */
export function synchronizeSession(services: Services): () => void {
  let pendingSwitch = Promise.resolve();
  return services.auth.subscribeToUser((user) => {
    pendingSwitch = pendingSwitch
      .then(() => switchUser(user, services))
      .catch((error: unknown) => console.warn(`Switching user failed (id=${user?.id})`, error));
  });
}
