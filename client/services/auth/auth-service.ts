export interface AuthUser {
  id: string;
  email: string | null;
}

/** Every asynchronous method rejects with an `AppError`. */
export interface AuthService {
  signUp(email: string, password: string): Promise<void>;
  signIn(email: string, password: string): Promise<void>;
  signInWithCustomToken(token: string): Promise<void>;
  /** Makes the current sign-in recent, as changing the password and deleting the account require. */
  reauthenticate(password: string): Promise<void>;
  updatePassword(password: string): Promise<void>;
  signOut(): Promise<void>;
  getCurrentUser(): AuthUser | null;
  getIdToken(forceRefresh?: boolean): Promise<string>;
  /** Calls `listener` once the stored sign-in is known, then on every change. */
  subscribeToUser(listener: (user: AuthUser | null) => void): () => void;
}
