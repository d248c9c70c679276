import type { AuthService, AuthUser } from '../services/auth/auth-service';
import { createUnconnectedBilling } from '../services/billing/unconnected-billing';
import type { Services } from '../services/services';
import { createFakeApi, type FakeApi } from './fake-api';
import { createNotifierMock } from './notifier-mock';
import { TEST_USER } from './profile-builder';

/** Monday 11 January 2027 (2027-W02), 10.00 in Copenhagen. */
export const TEST_NOW_MS = Date.parse('2027-01-11T09:00:00Z');

export interface FakeServices extends Services {
  api: FakeApi;
}

/** Accepts any credentials, and signs in as `TEST_USER`. */
export function createFakeAuth(initialUser: AuthUser | null): AuthService {
  const listeners = new Set<(user: AuthUser | null) => void>();
  let currentUser = initialUser;

  async function setUser(user: AuthUser | null): Promise<void> {
    currentUser = user;
    listeners.forEach((listener) => listener(user));
  }

  return {
    signUp: jest.fn(() => setUser(TEST_USER)),
    signIn: jest.fn(() => setUser(TEST_USER)),
    signInWithCustomToken: jest.fn(() => setUser(TEST_USER)),
    reauthenticate: jest.fn(async () => undefined),
    updatePassword: jest.fn(async () => undefined),
    signOut: jest.fn(() => setUser(null)),
    getCurrentUser: () => currentUser,
    getIdToken: async () => 'test-id-token',
    subscribeToUser(listener) {
      listeners.add(listener);
      listener(currentUser);
      return () => listeners.delete(listener);
    },
  };
}

export function createFakeServices(overrides: Partial<FakeServices> = {}): FakeServices {
  return {
    clock: { now: () => TEST_NOW_MS },
    api: createFakeApi(),
    auth: createFakeAuth(TEST_USER),
    billing: createUnconnectedBilling(),
    notifier: createNotifierMock(),
    legalUrls: { terms: 'https://example.com/terms', privacy: 'https://example.com/privacy' },
    ...overrides,
  };
}
