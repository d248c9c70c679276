import { FirebaseError } from 'firebase/app';
import {
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  onAuthStateChanged,
  reauthenticateWithCredential,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
  updatePassword,
  type Auth,
  type User,
} from 'firebase/auth';
import { AppError, type AppErrorCode } from '../app-error';
import type { AuthService, AuthUser } from './auth-service';

const APP_ERROR_CODE_BY_FIREBASE_CODE: Record<string, AppErrorCode> = {
  'auth/email-already-in-use': 'email-in-use',
  'auth/invalid-credential': 'invalid-credentials',
  'auth/invalid-custom-token': 'invalid-code',
  'auth/invalid-email': 'invalid-credentials',
  'auth/invalid-user-token': 'unauthenticated',
  'auth/network-request-failed': 'unreachable',
  'auth/password-does-not-meet-requirements': 'weak-password',
  'auth/requires-recent-login': 'recent-sign-in-required',
  'auth/too-many-requests': 'rate-limited',
  'auth/user-disabled': 'account-disabled',
  'auth/user-not-found': 'invalid-credentials',
  'auth/user-token-expired': 'unauthenticated',
  'auth/weak-password': 'weak-password',
  'auth/wrong-password': 'invalid-credentials',
};

function throwAppError(error: unknown): never {
  if (!(error instanceof FirebaseError)) throw error;
  throw new AppError(APP_ERROR_CODE_BY_FIREBASE_CODE[error.code] ?? 'internal', error.message);
}

function convertUser(user: User | null): AuthUser | null {
  return user === null ? null : { id: user.uid, email: user.email };
}

export function createFirebaseAuthService(auth: Auth): AuthService {
  async function requireUser(): Promise<User> {
    await auth.authStateReady();
    if (auth.currentUser === null) throw new AppError('unauthenticated', 'No user is signed in');
    return auth.currentUser;
  }

  return {
    async signUp(email, password) {
      await createUserWithEmailAndPassword(auth, email, password).catch(throwAppError);
    },
    async signIn(email, password) {
      await signInWithEmailAndPassword(auth, email, password).catch(throwAppError);
    },
    async signInWithCustomToken(token) {
      await signInWithCustomToken(auth, token).catch(throwAppError);
    },
    async reauthenticate(password) {
      const user = await requireUser();
      const credential = EmailAuthProvider.credential(user.email ?? '', password);
      await reauthenticateWithCredential(user, credential).catch(throwAppError);
    },
    async updatePassword(password) {
      await updatePassword(await requireUser(), password).catch(throwAppError);
    },
    signOut: () => signOut(auth).catch(throwAppError),
    getCurrentUser: () => convertUser(auth.currentUser),
    async getIdToken(forceRefresh) {
      const user = await requireUser();
      return user.getIdToken(forceRefresh).catch(throwAppError);
    },
    subscribeToUser: (listener) => onAuthStateChanged(auth, (user) => listener(convertUser(user))),
  };
}
